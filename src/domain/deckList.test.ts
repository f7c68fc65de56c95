import {
  EMPTY_DECK_FILTER,
  filterDecks,
  sortDecks,
  toggleCardRule,
} from './deckList';

const DECKS = [
  ['Hog 2.6', 'Hog Cycle', [1, 2, 3]],
  ['Log Bait', 'Bait', [2, 4, 5]],
  ['Golem', 'Golem', [6, 7, 8]],
  ['X-Bow', 'Siege', [1, 2, 9]],
].map(([name, archetype, cardIds]) => ({
  name,
  archetype,
  deck: {cards: cardIds.map(cardId => ({cardId}))},
}));

const findNames = filter =>
  filterDecks(DECKS, {...EMPTY_DECK_FILTER, ...filter}).map(deck => deck.name);

describe('filterDecks', () => {
  it('requires every included card', () => {
    const includedCardIds = [1, 2];

    expect(findNames({includedCardIds})).toEqual(['Hog 2.6', 'X-Bow']);
  });

  it('drops a deck with any excluded card', () => {
    const excludedCardIds = [1, 6];

    expect(findNames({excludedCardIds})).toEqual(['Log Bait']);
  });

  it('accepts any of the chosen archetypes', () => {
    expect(findNames({archetypes: ['Golem', 'Bait']})).toEqual([
      'Log Bait',
      'Golem',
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
