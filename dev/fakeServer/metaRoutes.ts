import type {
  CardList,
  MetaDeck,
  MetaDeckDetail,
  MetaDeckList,
  WinRecord,
} from '~/api/schema';
import {bundledCatalog} from '~/assets/bundledCatalog';
import bundledCardList from '~/assets/cards.json';
import {getCardIds, getDeckKey, type MetaMode} from '~/domain/deck';
import {createDeckCard} from '~/domain/deckSlots';
import {calculateAverageElixir, calculateCycleCost} from '~/domain/elixir';
import type {FakeServer} from './fakeServer';
import {createSampleDeck, getSampleCardIds, SAMPLE_DECKS} from './sampleDecks';

export const SAMPLE_META_CONTEXT = {
  mode: 'ladder' as MetaMode,
  periodStart: '2027-01-03',
  periodEnd: '2027-01-09',
  updatedAt: '2027-01-09T09:20:00Z',
  isSampleData: false,
  battleCount: 200_000,
  averageWinRate: 0.52,
};

export function createWinRecord(wins: number, losses: number): WinRecord {
  const battles = wins + losses;
  const margin = 0.98 / Math.sqrt(battles);
  return {battles, wins, losses, winRate: wins / battles, margin};
}

export const SAMPLE_META_DECKS: MetaDeck[] = SAMPLE_DECKS.map(
  (sample, index) => ({
    ...sample,
    ...createWinRecord(sample.wins, sample.losses),
    deckKey: getDeckKey(sample.deck),
    mode: 'ladder',
    periodEnd: SAMPLE_META_CONTEXT.periodEnd,
    avgElixir: calculateAverageElixir(getCardIds(sample.deck), bundledCatalog),
    usage: (sample.wins + sample.losses) / SAMPLE_META_CONTEXT.battleCount,
    winRateChange: [0.004, -0.012, 0.021][index] ?? null,
    usageChange: null,
  }),
);

export const SAMPLE_DECK_LIST: MetaDeckList = {
  ...SAMPLE_META_CONTEXT,
  items: SAMPLE_META_DECKS,
  minBattles: 500,
  trophyBand: null,
  isBandFallback: false,
  trophyBands: [
    {id: 'under5000', minTrophies: 0, maxTrophies: 4_999},
    {id: 'from5000', minTrophies: 5_000, maxTrophies: 7_999},
    {id: 'from8000', minTrophies: 8_000, maxTrophies: 10_999},
    {id: 'from11000', minTrophies: 11_000, maxTrophies: null},
  ],
};

const [cannonId = 0, teslaId = 0, barrelId = 0, megaKnightId = 0] =
  getSampleCardIds('Cannon, Tesla, Goblin Barrel, Mega Knight');
const teslaVariant = createSampleDeck(
  'Musketeer, Ice Golem, Skeletons, Hog Rider, Tesla, Ice Spirit, Fireball, The Log',
);

/** A sample deck has full figures; any other deck has none. */
export function createDeckDetail(deckKey: string): MetaDeckDetail {
  const cardIds = deckKey.split('-').map(Number);
  const listed = SAMPLE_META_DECKS.find(deck => deck.deckKey === deckKey);
  return {
    ...SAMPLE_META_CONTEXT,
    deckKey,
    name: listed?.name ?? 'Giant Beatdown',
    archetype: listed?.archetype ?? 'Giant',
    family: listed?.family ?? 'beatdown',
    deck: listed?.deck ?? {
      cards: cardIds.map(cardId => createDeckCard(cardId, 'base')),
      towerTroopId: null,
    },
    hasObservedArrangement: listed !== undefined,
    avgElixir: calculateAverageElixir(cardIds, bundledCatalog),
    cycleCost: calculateCycleCost(cardIds, bundledCatalog),
    record: listed ? createWinRecord(listed.wins, listed.losses) : null,
    usage: listed?.usage ?? 0,
    winRateChange: listed?.winRateChange ?? null,
    isThinData: !listed,
    expectedWinRate: listed?.winRate ?? 0.49,
    trend: (listed ? [0.53, null, 0.55] : []).map((winRate, index) => ({
      date: `2027-01-0${7 + index}`,
      battles: winRate === null ? 0 : 4_000,
      usage: winRate === null ? null : 0.15,
      winRate,
    })),
    matchups: [
      {
        ...createWinRecord(1_776, 1_224),
        archetype: 'Log Bait',
        family: 'bait',
        cardId: barrelId,
        isLowData: false,
      },
      {
        ...createWinRecord(38, 42),
        archetype: 'Mega Knight',
        family: 'bridgeSpam',
        cardId: megaKnightId,
        isLowData: true,
      },
    ],
    matchupBasis: listed ? 'deck' : 'archetype',
    hardestCards: [
      {cardId: megaKnightId, winRateChange: -0.041, battles: 5_200},
    ],
    isHardestCardsLowData: false,
    substitutes: cardIds.includes(cannonId)
      ? [
          {
            ...createWinRecord(1_062, 938),
            removedCardId: cannonId,
            addedCardId: teslaId,
            deckKey: getDeckKey(teslaVariant),
            deck: teslaVariant,
            avgElixir: 2.8,
            isLowData: false,
          },
        ]
      : [],
  };
}

export function addMetaRoutes(server: FakeServer): void {
  server.reply('get', '/cards', () => bundledCardList as CardList);
  server.reply('get', '/meta/decks', ({query}) => {
    const {mode, trophyBand = null} = query as Partial<MetaDeckList>;
    return {
      ...SAMPLE_DECK_LIST,
      mode: mode ?? 'ladder',
      trophyBand,
      trophyBands: mode === 'ladder' ? SAMPLE_DECK_LIST.trophyBands : [],
    };
  });
  server.reply('get', '/meta/decks/{deckKey}', ({path, query}) => ({
    ...createDeckDetail(path.deckKey ?? ''),
    mode: query.mode as MetaMode,
  }));
  server.reply('get', '/meta/decks/{deckKey}/at-levels', () => ({
    winRate: 0.512,
    baseWinRate: 0.548,
    opponentLevel: 13.5,
    levelGap: -0.5,
  }));
}
