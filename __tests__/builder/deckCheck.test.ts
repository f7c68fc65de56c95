import {bundledCatalog as catalog} from '~/assets/bundledCatalog';
import {
  createSampleDeck,
  getSampleCardIds,
  HOG_CYCLE,
} from '../../dev/fakeServer/sampleDecks';
import {
  findDeckProblems,
  selectCardToAdd,
  selectCardToReplace,
} from '~/domain/deckCheck';
import {createDraft} from '~/domain/deckDraft';

const createSlots = names => createDraft(createSampleDeck(names)).slots;
const getName = cardId => catalog.getCard(cardId).name;

describe('findDeckProblems', () => {
  it('accepts a balanced deck', () => {
    expect(findDeckProblems(HOG_CYCLE.cards, catalog)).toEqual([]);
  });

  it.each([
    ['noWinCondition', 'Knight, Archers, Zap, Cannon, Skeletons'],
    ['noAirDefense', 'Knight, Hog Rider, Zap, Cannon, Skeletons'],
    ['noSpell', 'Knight, Hog Rider, Archers, Cannon, Goblin Barrel'],
    ['tooManyChampions', 'Knight, Monk, Mighty Miner, Golden Knight'],
    ['misplacedChampion', 'Knight, Archers, Zap, Monk'],
  ])('reports %s', (problem, names) => {
    expect(findDeckProblems(createSlots(names), catalog)).toEqual([problem]);
  });

  it('reports no missing role before the fifth card', () => {
    const slots = createSlots('Knight, Cannon, Skeletons, Valkyrie');

    expect(findDeckProblems(slots, catalog)).toEqual([]);
  });
});

describe('selectCardToReplace', () => {
  it('replaces nothing while a slot is empty', () => {
    expect(selectCardToReplace(createSlots('Knight'), catalog)).toBeNull();
  });

  it('replaces the last of three champions', () => {
    const slots = createSlots('Monk, Mighty Miner, Golden Knight, Zap');

    expect(getName(selectCardToReplace(slots, catalog))).toBe('Golden Knight');
  });

  it('replaces a card whose role other cards cover', () => {
    const slots = createSlots(
      'Zap, The Log, Arrows, Knight, Cannon, Fireball, Skeletons, Hog Rider',
    );

    expect(getName(selectCardToReplace(slots, catalog))).toBe('Arrows');
  });
});

describe('selectCardToAdd', () => {
  const candidateIds = getSampleCardIds('Zap, Archer Queen, Tesla, Musketeer');

  it('offers the best ranked card with the missing role', () => {
    const cardId = selectCardToAdd('noAirDefense', candidateIds, true, catalog);

    expect(getName(cardId)).toBe('Tesla');
  });

  it('offers a staple without a ranking', () => {
    const cardId = selectCardToAdd(
      'noAirDefense',
      candidateIds,
      false,
      catalog,
    );

    expect(getName(cardId)).toBe('Musketeer');
  });
});
