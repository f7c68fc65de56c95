import {SAMPLE_META_DECKS} from '../../dev/fakeServer/metaRoutes';
import {getSampleCardIds} from '../../dev/fakeServer/sampleDecks';
import {
  EMPTY_DECK_FILTER,
  filterDecks,
  sortDecks,
  toggleCardRule,
} from './deckList';

const findNames = filter =>
  filterDecks(SAMPLE_META_DECKS, {...EMPTY_DECK_FILTER, ...filter}).map(
    deck => deck.name,
  );

describe('filterDecks', () => {
  it('requires every included card', () => {
    const includedCardIds = getSampleCardIds('Fireball, The Log');

    expect(findNames({includedCardIds})).toEqual(['Hog 2.6', 'X-Bow 3.0']);
  });

  it('drops a deck with any excluded card', () => {
    const excludedCardIds = getSampleCardIds('Skeletons, Golem');

    expect(findNames({excludedCardIds})).toEqual(['Log Bait']);
  });

  it('accepts any of the chosen archetypes', () => {
    expect(findNames({archetypes: ['Golem', 'Log Bait']})).toEqual([
      'Log Bait',
      'Golem Night Witch',
    ]);
  });
});

describe('sortDecks', () => {
  const decks = [
    {avgElixir: 3, battles: 10},
    {avgElixir: 4, battles: 20},
    {avgElixir: 3, battles: 30},
  ];

  it.each([
    [true, [20, 30, 10]],
    [false, [30, 10, 20]],
  ])(
    'breaks ties by battles when isDescending is %s',
    (isDescending, order) => {
      const sorted = sortDecks(decks, {key: 'avgElixir', isDescending});

      expect(sorted.map(deck => deck.battles)).toEqual(order);
    },
  );
});

describe('toggleCardRule', () => {
  const filter = {...EMPTY_DECK_FILTER, includedCardIds: [1]};

  it('moves a card from included to excluded', () => {
    expect(toggleCardRule(filter, 'excludedCardIds', 1)).toMatchObject({
      includedCardIds: [],
      excludedCardIds: [1],
    });
  });

  it('removes a card that already has the rule', () => {
    expect(toggleCardRule(filter, 'includedCardIds', 1)).toEqual(
      EMPTY_DECK_FILTER,
    );
  });
});
