import type {
  ArchetypeList,
  CardDailyList,
  CardDetail,
  CardStat,
  CardStatList,
  RelatedCard,
} from '~/api/schema';
import {getCardIds, type MetaMode} from '~/domain/deck';
import type {FakeServer} from './fakeServer';
import {
  createWinRecord,
  SAMPLE_META_CONTEXT,
  SAMPLE_META_DECKS,
} from './metaRoutes';
import {getSampleCardIds} from './sampleDecks';

const LOW_DATA_BATTLES = 200;

export const SAMPLE_ARCHETYPE_LIST: ArchetypeList = {
  ...SAMPLE_META_CONTEXT,
  items: SAMPLE_META_DECKS.map(
    ({archetype, family, deck, usage, avgElixir, wins, losses}) => ({
      ...createWinRecord(wins, losses),
      archetype,
      family,
      cardId: deck.cards[0]?.cardId ?? null,
      usage,
      avgElixir,
      threeCrownRate: family === 'beatdown' ? 0.52 : 0.1 + usage,
      isLowData: false,
    }),
  ),
};

function createCardStat(name: string, wins: number, losses: number): CardStat {
  const [cardId = 0] = getSampleCardIds(name);
  const battles = wins + losses;
  return {
    cardId,
    battles,
    usage: battles / SAMPLE_META_CONTEXT.battleCount,
    record: createWinRecord(wins, losses),
    isLowData: battles < LOW_DATA_BATTLES,
  };
}

const SAMPLE_CARD_STAT_LIST: CardStatList = {
  ...SAMPLE_META_CONTEXT,
  items: [
    createCardStat('The Log', 33_280, 30_720),
    createCardStat('Musketeer', 21_600, 18_400),
    createCardStat('Hog Rider', 16_440, 13_560),
    createCardStat('P.E.K.K.A', 4_900, 5_100),
    createCardStat('Barbarian Hut', 9, 1),
  ],
};

function createRelatedCard(
  name: string,
  wins: number,
  losses: number,
): RelatedCard {
  const {cardId, isLowData} = createCardStat(name, wins, losses);
  return {...createWinRecord(wins, losses), cardId, isLowData};
}

/** A card outside `SAMPLE_CARD_STAT_LIST` has no battles. */
function createCardDetail(cardId: number): CardDetail {
  const stat = SAMPLE_CARD_STAT_LIST.items.find(item => item.cardId === cardId);
  return {
    ...SAMPLE_META_CONTEXT,
    ...(stat ?? {cardId, battles: 0, usage: 0, record: null, isLowData: true}),
    forms: [
      {
        ...createWinRecord(5_100, 4_900),
        form: 'base',
        share: 0.25,
        isLowData: false,
      },
      {
        ...createWinRecord(16_500, 13_500),
        form: 'evolution',
        share: 0.75,
        isLowData: false,
      },
    ],
    partners: [createRelatedCard('Hog Rider', 5_700, 4_300)],
    bestMatchups: [createRelatedCard('Balloon', 2_440, 1_560)],
    worstMatchups: [createRelatedCard('Lightning', 1_320, 1_680)],
    topDecks: SAMPLE_META_DECKS.filter(({deck}) =>
      getCardIds(deck).includes(cardId),
    ),
  };
}

function createCardDailyList(cardId: number): CardDailyList {
  return {
    ...SAMPLE_META_CONTEXT,
    items: [
      {cardId, date: '2027-01-07', battles: 5_000, usage: 0.18, winRate: 0.513},
      {cardId, date: '2027-01-08', battles: 0, usage: null, winRate: null},
      {cardId, date: '2027-01-09', battles: 6_000, usage: 0.21, winRate: 0.556},
    ],
  };
}

export function addCardsRoutes(server: FakeServer): void {
  server.reply('get', '/meta/archetypes', ({query}) => ({
    ...SAMPLE_ARCHETYPE_LIST,
    mode: query.mode as MetaMode,
  }));
  server.reply('get', '/meta/cards', ({query}) => ({
    ...SAMPLE_CARD_STAT_LIST,
    mode: query.mode as MetaMode,
  }));
  server.reply('get', '/cards/{id}', ({path, query}) => ({
    ...createCardDetail(Number(path.id)),
    mode: query.mode as MetaMode,
  }));
  server.reply('get', '/cards/{id}/daily', ({path}) =>
    createCardDailyList(Number(path.id)),
  );
}
