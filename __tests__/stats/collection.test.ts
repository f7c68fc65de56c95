import {bundledCatalog} from '~/assets/bundledCatalog';
import {
  buildCollection,
  countByStatus,
  DEFAULT_COLLECTION_OPTIONS,
  selectCollectionCards,
} from '~/domain/collection';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';

function createOwnedCard(name, fields = {}) {
  return {
    cardId: getSampleCardIds(name)[0],
    level: 12,
    maxLevel: 16,
    evolutionLevel: 0,
    isHero: false,
    masteryLevel: 0,
    count: 0,
    nextUpgrade: {copies: 100, gold: 40_000},
    ...fields,
  };
}

const collection = buildCollection(
  [
    createOwnedCard('Knight', {evolutionLevel: 1, isHero: true, count: 99}),
    createOwnedCard('Archers', {evolutionLevel: 1, level: 14, count: 100}),
    createOwnedCard('Fireball', {level: 16, nextUpgrade: null, count: 500}),
    createOwnedCard('Mirror', {level: 9, masteryLevel: 3}),
  ],
  bundledCatalog,
);

const selectNames = options =>
  selectCollectionCards(collection, {
    ...DEFAULT_COLLECTION_OPTIONS,
    ...options,
  }).map(card => card.name);

describe('the collection', () => {
  it.each([
    ['upgradable', ['Archers']],
    ['evolution', ['Archers', 'Knight']],
    ['hero', ['Knight']],
    ['maxed', ['Fireball']],
  ])('filters by the status %s', (status, expectedNames) => {
    expect(selectNames({status})).toEqual(expectedNames);
  });

  it('counts every other catalogue card as missing', () => {
    expect(countByStatus(collection, 'missing')).toBe(
      bundledCatalog.cards.length - 4,
    );
  });

  it('combines the status, the rarity and the search text', () => {
    expect(
      selectNames({
        status: 'missing',
        rarity: 'champion',
        searchText: 'knight',
      }),
    ).toEqual(['Golden Knight']);
  });

  it.each([
    ['level', true, ['Fireball', 'Archers', 'Knight', 'Mirror']],
    ['level', false, ['Mirror', 'Knight', 'Archers', 'Fireball']],
    ['progress', true, ['Archers', 'Knight', 'Mirror', 'Fireball']],
    ['mastery', true, ['Mirror', 'Archers', 'Fireball', 'Knight']],
  ])(
    'sorts by %s (descending: %s) with missing cards last',
    (key, isDescending, expectedNames) => {
      expect(selectNames({order: {key, isDescending}}).slice(0, 4)).toEqual(
        expectedNames,
      );
    },
  );

  it('keeps an owned card that is newer than the catalogue', () => {
    const newCard = createOwnedCard('Knight', {cardId: 26999999});

    expect(buildCollection([newCard], bundledCatalog).at(-1)).toMatchObject({
      id: 26999999,
      owned: newCard,
    });
  });
});
