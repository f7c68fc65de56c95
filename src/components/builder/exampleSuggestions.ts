import type {CardSuggestion} from '~/api/schema';

const COMMON_FIELDS = {basis: 'decks', isLowData: false} as const;

/** Shown, labelled as an example, in the locked preview of "My collection". */
export const EXAMPLE_SUGGESTIONS: CardSuggestion[] = [
  {
    ...COMMON_FIELDS,
    cardId: 27000006,
    form: 'evolution',
    winRate: 0.552,
    battles: 8412,
    elixir: 4,
    avgElixir: 3.3,
    collectionFit: {level: 15, winRateChange: 0.024},
  },
  {
    ...COMMON_FIELDS,
    cardId: 26000000,
    form: 'hero',
    winRate: 0.541,
    battles: 6930,
    elixir: 3,
    avgElixir: 3.2,
    collectionFit: {level: 14, winRateChange: 0.011},
  },
  {
    ...COMMON_FIELDS,
    cardId: 28000011,
    form: 'base',
    winRate: 0.546,
    battles: 9930,
    elixir: 2,
    avgElixir: 3,
    collectionFit: {level: 14, winRateChange: 0},
  },
  {
    ...COMMON_FIELDS,
    cardId: 28000000,
    form: 'base',
    winRate: 0.538,
    battles: 6177,
    elixir: 4,
    avgElixir: 3.3,
    collectionFit: {level: 12, winRateChange: -0.031},
  },
];
