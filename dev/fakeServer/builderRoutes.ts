import type {CardSuggestion, FilledDeck, SuggestionList} from '~/api/schema';
import {bundledCatalog} from '~/assets/bundledCatalog';
import {DECK_SIZE, getCardIds} from '~/domain/deck';
import {createDeckCard} from '~/domain/deckSlots';
import {calculateAverageElixir} from '~/domain/elixir';
import type {FakeRequest, FakeServer} from './fakeServer';
import {SAMPLE_META_CONTEXT} from './metaRoutes';
import {getSampleCardIds, HOG_CYCLE} from './sampleDecks';

const RANKED_CARD_IDS = getSampleCardIds(
  'Hog Rider, Tesla, The Log, Valkyrie, Skeletons, Fireball, Archers, Ice Spirit, Miner',
);

/** The fourth item is low on data. */
export function createSuggestionList(
  cardIds: number[],
  collectionFit: CardSuggestion['collectionFit'] = null,
): SuggestionList {
  const rankedCardIds = RANKED_CARD_IDS.filter(id => !cardIds.includes(id));
  return {
    ...SAMPLE_META_CONTEXT,
    basis: 'decks',
    rankedCardIds,
    items: rankedCardIds.map((cardId, index) => ({
      cardId,
      form: 'base',
      basis: 'decks',
      winRate: 0.552 - index * 0.005,
      battles: index === 3 ? 142 : 8_412,
      isLowData: index === 3,
      elixir: bundledCatalog.getCard(cardId).elixir,
      avgElixir: calculateAverageElixir([...cardIds, cardId], bundledCatalog),
      collectionFit,
    })),
  };
}

export function createFilledDeck(cardIds: number[]): FilledDeck {
  const cards = [...new Set([...cardIds, ...getCardIds(HOG_CYCLE)])]
    .slice(0, DECK_SIZE)
    .map(cardId => createDeckCard(cardId, 'base'));
  return {deck: {cards, towerTroopId: null}, recordedBattles: 30_000};
}

function readCardIds({query}: FakeRequest): number[] {
  return query.cardIds as number[];
}

export function addBuilderRoutes(server: FakeServer): void {
  server.reply('get', '/meta/suggestions', request =>
    createSuggestionList(readCardIds(request)),
  );
  server.reply('get', '/players/{tag}/suggestions', request =>
    createSuggestionList(readCardIds(request), {
      level: 14,
      winRateChange: 0.012,
    }),
  );
  server.reply('get', '/meta/fill', request =>
    createFilledDeck(readCardIds(request)),
  );
  server.reply('get', '/players/{tag}/fill', request =>
    createFilledDeck(readCardIds(request)),
  );
}
