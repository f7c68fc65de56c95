/** The labelled example that users without Pro see. */
import type {PlannedWarDeck} from '~/api/schema';
import {bundledCatalog} from '~/assets/bundledCatalog';
import {calculateMeanLevel} from '~/domain/battle';
import {getDeckKey} from '~/domain/deck';
import {createDeckCard} from '~/domain/deckSlots';
import {calculateAverageElixir} from '~/domain/elixir';

const EXAMPLE_LEVELS = [14, 14, 13, 14, 13, 14, 13, 14];
const EXAMPLE_DECKS = [
  {
    name: 'Hog 2.6',
    cardIds: [
      26000014, 26000038, 26000010, 26000021, 27000000, 26000030, 28000000,
      28000011,
    ],
    expectedWinRate: 0.571,
    battles: 18240,
    changedCardCount: 0,
  },
  {
    name: 'PEKKA Bridge Spam',
    cardIds: [
      26000036, 26000004, 26000050, 26000046, 26000042, 26000062, 28000009,
      28000008,
    ],
    expectedWinRate: 0.553,
    battles: 9410,
    changedCardCount: 0,
  },
  {
    name: 'Golem Night Witch',
    cardIds: [
      26000015, 26000009, 26000035, 26000048, 26000039, 28000012, 28000007,
      28000015,
    ],
    expectedWinRate: 0.532,
    battles: 6120,
    changedCardCount: 0,
  },
  {
    name: 'Goblin Barrel Bait',
    cardIds: [
      28000004, 26000000, 26000026, 26000041, 27000003, 26000031, 28000003,
      28000001,
    ],
    expectedWinRate: 0.516,
    battles: 840,
    changedCardCount: 1,
  },
];

export const EXAMPLE_PLAN = {
  expectedWinRate: 0.543,
  opponentLevel: 13.5,
  decks: EXAMPLE_DECKS.map(({cardIds, ...fields}): PlannedWarDeck => {
    const cards = cardIds.map((cardId, slotIndex) => ({
      ...createDeckCard(cardId, 'base'),
      level: EXAMPLE_LEVELS[slotIndex]!,
    }));
    return {
      ...fields,
      cards,
      deckKey: getDeckKey({cards}),
      avgElixir: calculateAverageElixir(cardIds, bundledCatalog),
      meanLevel: calculateMeanLevel(cards),
      isLowData: false,
      isLocked: false,
      alternatives: [],
    };
  }),
};
