import {bundledCatalog as catalog} from '~/assets/bundledCatalog';
import {getCardIds, getDeckKey} from '~/domain/deck';
import {
  EMPTY_PLAN_OPTIONS,
  lockDeck,
  toggleExclusion,
} from '~/domain/warDecks/planOptions';
import {
  listRecentWarDecks,
  selectLatestWarDecks,
} from '~/domain/warDecks/recentWarDecks';
import {rankReplacements, replaceCard} from '~/domain/warDecks/replacements';
import {findWarDeckConflicts} from '~/domain/warDecks/warDeckSet';
import {
  createBattle,
  createBattleCards,
  createDuel,
} from '../../dev/fakeServer/battleFactories';
import {
  createSampleDeck,
  getSampleCardIds,
  HOG_CYCLE,
  LOG_BAIT,
} from '../../dev/fakeServer/sampleDecks';
import {GIANT_WITCH} from '../../dev/fakeServer/warDecksRoutes';

const [LOG_ID, MONK_ID] = getSampleCardIds('The Log, Monk');

function listReplacementNames(name, context = {}, deck = HOG_CYCLE) {
  return rankReplacements(deck, getSampleCardIds(name)[0], {
    catalog,
    usedCardIds: getCardIds(deck),
    rankedCardIds: [],
    ...context,
  }).map(card => card.name);
}

describe('findWarDeckConflicts', () => {
  it('reports a card once, however many decks hold it', () => {
    const deck = createSampleDeck('The Log');
    expect(findWarDeckConflicts([deck, null, deck, deck])).toEqual([LOG_ID]);
  });

  it('counts an evolution as its base card', () => {
    const decks = [
      createSampleDeck('Knight', ['evolution']),
      createSampleDeck('Knight'),
    ];
    expect(findWarDeckConflicts(decks)).toEqual(getSampleCardIds('Knight'));
  });
});

describe('rankReplacements', () => {
  it.each([
    ['The Log', 'smallSpell'],
    ['Fireball', 'bigSpell'],
    ['Musketeer', 'airDefense'],
    ['Hog Rider', 'winCondition'],
    ['Cannon', 'building'],
  ])('replaces %s with another %s without any ranking', (name, role) => {
    const [cardId] = getSampleCardIds(listReplacementNames(name)[0]);
    expect(catalog.getCard(cardId).roles).toContain(role);
  });

  it('follows the ranking only among similar cards that suit any deck', () => {
    const rankedCardIds = getSampleCardIds('Golem, Rage, Giant Snowball, Zap');
    expect(listReplacementNames('The Log', {rankedCardIds})[0]).toBe(
      'Giant Snowball',
    );
  });

  it('offers only owned cards, and an underlevelled one last', () => {
    const ownedCards = getSampleCardIds('The Log, Zap, Arrows').map(
      (cardId, index) => ({cardId, level: [14, 9, 13][index]}),
    );
    expect(listReplacementNames('The Log', {ownedCards})).toEqual([
      'Arrows',
      'Zap',
    ]);
  });

  it('never offers a third champion', () => {
    const deck = createSampleDeck('Knight, Golden Knight, Archer Queen');
    expect(listReplacementNames('Knight', {}, deck)).not.toContain('Monk');
  });
});

describe('replaceCard', () => {
  it('moves a new champion into a special slot', () => {
    const deck = replaceCard(HOG_CYCLE, LOG_ID, MONK_ID, catalog.getCard);
    expect(getCardIds(deck).slice(1, 3)).toContain(MONK_ID);
  });
});

describe('recent war decks', () => {
  it('lists each deck of war battles and duel rounds once', () => {
    const myCards = createBattleCards(GIANT_WITCH, 13);
    const battles = [
      createBattle({myCards}),
      createDuel(),
      createBattle({mode: 'war'}),
    ];
    expect(listRecentWarDecks(battles).map(getDeckKey)).toEqual(
      [HOG_CYCLE, LOG_BAIT].map(getDeckKey),
    );
  });

  it('skips an older deck that shares a card with a newer one', () => {
    expect(selectLatestWarDecks([HOG_CYCLE, LOG_BAIT, GIANT_WITCH])).toEqual([
      HOG_CYCLE,
      GIANT_WITCH,
    ]);
  });
});

describe('plan options', () => {
  const hogLocked = lockDeck(EMPTY_PLAN_OPTIONS, HOG_CYCLE);

  it('replaces a lock that shares a card with the new one', () => {
    expect(lockDeck(hogLocked, LOG_BAIT).lockedDeckKeys).toEqual([
      getDeckKey(LOG_BAIT),
    ]);
  });

  it('unlocks the deck of an excluded card', () => {
    expect(toggleExclusion(hogLocked, LOG_ID)).toEqual({
      lockedDeckKeys: [],
      excludedCardIds: [LOG_ID],
    });
  });

  it('allows the cards of a newly locked deck again', () => {
    const options = toggleExclusion(EMPTY_PLAN_OPTIONS, LOG_ID);
    expect(lockDeck(options, HOG_CYCLE)).toEqual(hogLocked);
  });
});
