import fc from 'fast-check';
import {getCardIds, getDeckKey} from './deck';
import {
  arrangeDeck,
  arrangeSlots,
  canSlotHoldCard,
  createDeckCard,
  findDeckViolation,
  getCardForm,
} from './deckSlots';

const FIRST_CHAMPION_ID = 100;
const getCard = cardId => ({
  rarity: cardId >= FIRST_CHAMPION_ID ? 'champion' : 'common',
  hasEvolution: true,
  hasHero: true,
});

/** `forms` maps a card id to its form. */
function createDeck(cardIds, forms = {}) {
  const cards = cardIds.map(id => createDeckCard(id, forms[id] ?? 'base'));
  return {cards, towerTroopId: null};
}

describe('arrangeDeck', () => {
  it.each([
    [[1, 2, 3, 4, 5, 6, 7, 8], {1: 'evolution', 2: 'hero', 3: 'evolution'}],
    [[1, 2, 100, 4, 5, 6, 7, 8], {}],
    [[1, 2, 3, 4, 5, 6, 7, 8], {3: 'evolution'}],
    [[1, 2, 100, 4, 5, 6, 7, 8], {2: 'evolution', 100: 'evolution'}],
  ])('keeps the played order %j with forms %j', (cardIds, forms) => {
    const deck = createDeck(cardIds, forms);

    expect(arrangeDeck(deck, getCard)).toEqual(deck);
  });

  it('swaps a champion into the Hero slot', () => {
    const deck = arrangeDeck(createDeck([1, 2, 3, 4, 5, 100, 7, 8]), getCard);

    expect(getCardIds(deck)).toEqual([1, 100, 3, 4, 5, 2, 7, 8]);
  });

  it('orders evolution, hero, wild', () => {
    const forms = {6: 'hero', 7: 'evolution', 8: 'evolution'};

    const deck = arrangeDeck(
      createDeck([1, 2, 3, 4, 5, 6, 7, 8], forms),
      getCard,
    );

    expect(getCardIds(deck).slice(0, 3)).toEqual([7, 6, 8]);
  });

  it('drops a form to make room for a second champion', () => {
    const forms = {1: 'evolution', 3: 'evolution'};

    const deck = arrangeDeck(
      createDeck([1, 100, 3, 4, 5, 6, 7, 101], forms),
      getCard,
    );

    expect(getCardIds(deck)).toEqual([1, 100, 101, 4, 5, 6, 7, 3]);
    expect(getCardForm(deck.cards[7])).toBe('base');
  });

  it('gives every card of a legal deck a slot that accepts it', () => {
    const cardIds = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7, 8, 100, 101], {
      minLength: 8,
      maxLength: 8,
    });
    const form = fc.constantFrom('base', 'evolution', 'hero');
    const forms = fc.array(form, {minLength: 9, maxLength: 9});

    fc.assert(
      fc.property(cardIds, forms, (ids, formById) => {
        const deck = createDeck(ids, formById);
        const arranged = arrangeDeck(deck, getCard);
        expect(getDeckKey(arranged)).toBe(getDeckKey(deck));
        arranged.cards.forEach((card, slotIndex) =>
          expect(canSlotHoldCard(slotIndex, card, getCard)).toBe(true),
        );
      }),
      {seed: 1, numRuns: 300},
    );
  });
});

describe('arrangeSlots', () => {
  it('moves a champion out of the Evolution slot into an empty slot', () => {
    const champion = createDeckCard(100, 'base');

    expect(arrangeSlots([champion, null, null], getCard)).toEqual([
      null,
      champion,
      null,
    ]);
  });
});

describe('findDeckViolation', () => {
  it.each([
    [null, [1, 100, 101, 4, 5, 6, 7, 8]],
    ['tooManyChampions', [102, 100, 101, 4, 5, 6, 7, 8]],
    ['incomplete', [1, 2, 3, 4, 5, 6, 7]],
    ['duplicateCard', [1, 1, 3, 4, 5, 6, 7, 8]],
  ])('returns %s for %j', (violation, cardIds) => {
    expect(findDeckViolation(createDeck(cardIds), getCard)).toBe(violation);
  });
});
