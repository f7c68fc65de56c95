import type {WarDeckPlan} from '~/api/schema';
import {EXAMPLE_PLAN} from '~/components/warDeckBuilder/examplePlan';
import {getDeckKey} from '~/domain/deck';
import {createBattleCards} from './battleFactories';
import type {FakeServer} from './fakeServer';
import {SAMPLE_META_CONTEXT} from './metaRoutes';
import {createSampleDeck} from './sampleDecks';

export const GIANT_WITCH = createSampleDeck(
  'Giant, Witch, Mini P.E.K.K.A, Minions, Guards, Archers, Void, Giant Snowball',
);

/** Only the first deck has an alternative. */
export const SAMPLE_WAR_DECK_PLAN: WarDeckPlan = {
  ...SAMPLE_META_CONTEXT,
  ...EXAMPLE_PLAN,
  missingCardCount: 0,
  decks: EXAMPLE_PLAN.decks.map((deck, index) => {
    const alternative = {
      deckKey: getDeckKey(GIANT_WITCH),
      name: 'Giant Witch',
      cards: createBattleCards(GIANT_WITCH, 13),
      avgElixir: 3.5,
      meanLevel: 13,
      expectedWinRate: 0.49,
      battles: 0,
      isLowData: true,
      changedCardCount: 2,
    };
    return {...deck, alternatives: index === 0 ? [alternative] : []};
  }),
};

export function addWarDecksRoutes(server: FakeServer): void {
  server.reply('get', '/players/{tag}/war-decks', () => SAMPLE_WAR_DECK_PLAN);
}
