import type {AdvisedDeck, CardUpgrade, UpgradeAdvice} from '~/api/schema';
import {getDeckKey, type Deck} from '~/domain/deck';
import type {FakeServer} from './fakeServer';
import {SAMPLE_META_CONTEXT} from './metaRoutes';
import {SAMPLE_PROFILE} from './playersRoutes';
import {
  createSampleDeck,
  getSampleCardIds,
  HOG_CYCLE,
  LOG_BAIT,
} from './sampleDecks';

const GIANT_BEATDOWN = createSampleDeck(
  'Giant, Prince, Dark Prince, Mega Minion, Electro Wizard, Miner, Zap, Fireball',
);

function createAdvisedDeck(
  name: string,
  deck: Deck,
  expectedWinRate: number,
): AdvisedDeck {
  return {
    deckKey: getDeckKey(deck),
    name,
    cards: deck.cards.map(card => ({
      ...card,
      level:
        SAMPLE_PROFILE.cards.find(({cardId}) => cardId === card.cardId)
          ?.level ?? null,
    })),
    towerTroopId: SAMPLE_PROFILE.towerTroopId,
    avgElixir: 3.3,
    meanLevel: 13.5,
    expectedWinRate,
    baseWinRate: 0.54,
    battles: 8_412,
    isLowData: false,
    missingForms: [],
  };
}

function createUpgrades(names: string, copiesHeld: number): CardUpgrade[] {
  return getSampleCardIds(names).map(cardId => ({
    cardId,
    level: 12,
    targetLevel: 13,
    copiesHeld,
    copiesNeeded: 550,
    gold: 40_000,
    winRateGain: 0.01,
    decks: [
      {deckKey: getDeckKey(HOG_CYCLE), name: 'Hog 2.6', winRateGain: 0.014},
    ],
  }));
}

/** For `SAMPLE_PROFILE`, who lacks the Princess of the near deck. */
export const SAMPLE_ADVICE: UpgradeAdvice = {
  ...SAMPLE_META_CONTEXT,
  trophyBand: {id: 'from8000', minTrophies: 8000, maxTrophies: 10_999},
  minLevel: 11,
  opponentLevel: 13.8,
  hasLevelEffect: true,
  currentDeck: createAdvisedDeck('Hog 2.6', HOG_CYCLE, 0.53),
  decks: [
    createAdvisedDeck('Giant Double Prince', GIANT_BEATDOWN, 0.551),
    createAdvisedDeck('Hog 2.6', HOG_CYCLE, 0.53),
  ],
  builtDecks: [],
  nearDecks: [
    {
      ...createAdvisedDeck('Log Bait', LOG_BAIT, 0.52),
      missingCardIds: getSampleCardIds('Princess'),
      steps: [],
      formDeficit: 0,
    },
  ],
  upgrades: [
    ...createUpgrades('Fireball', 120),
    ...createUpgrades('Musketeer', 550),
  ],
  formUnlocks: [],
  fetchedAt: SAMPLE_PROFILE.fetchedAt,
  isStale: false,
};

export function addAdvisorRoutes(server: FakeServer): void {
  server.reply('get', '/players/{tag}/upgrades', () => SAMPLE_ADVICE);
}
