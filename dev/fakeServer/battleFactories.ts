import type {
  Battle,
  BattleCard,
  BattleInsight,
  BattleResult,
  BattleRound,
} from '~/api/schema';
import type {Deck} from '~/domain/deck';
import {DEFAULT_TOWER_TROOP_ID} from '~/domain/deckLink';
import {FAKE_PLAYER_TAGS} from './playersRoutes';
import {getSampleCardIds, HOG_CYCLE, LOG_BAIT} from './sampleDecks';

const BATTLE_INTERVAL_MS = 4 * 60_000;
const SECONDS_PER_ELIXIR = 2.1;
const RESULT_BY_LETTER: Record<string, BattleResult> = {
  W: 'win',
  L: 'loss',
  D: 'draw',
};

interface BattleOptions extends Partial<
  Omit<Battle, 'id' | 'time' | 'insight'>
> {
  timestamp?: number;
  leakSeconds?: number | null;
  insight?: Partial<BattleInsight>;
}

/** By default a ladder win a minute ago: Hog Cycle at level 13 against Log Bait at 14. */
export function createBattle({
  timestamp = Date.now() - 60_000,
  playerTag = FAKE_PLAYER_TAGS.member,
  result = 'win',
  leakSeconds = 4.2,
  insight,
  ...fields
}: BattleOptions = {}): Battle {
  const time = new Date(timestamp).toISOString();
  const id = `${playerTag}-${time}`;
  return {
    id,
    playerTag,
    playerName: 'River Fox',
    mode: 'ladder',
    time,
    oppTag: '#8QU',
    oppName: 'Stone Owl',
    result,
    myCrowns: Number(result === 'win'),
    oppCrowns: Number(result === 'loss'),
    myCards: createBattleCards(HOG_CYCLE, 13),
    oppCards: createBattleCards(LOG_BAIT, 14),
    myTowerTroop: createTowerTroop(13),
    oppTowerTroop: createTowerTroop(14),
    elixirLeaked: leakSeconds && leakSeconds / SECONDS_PER_ELIXIR,
    oppElixirLeaked: 5,
    trophies: 8400,
    trophyChange: {win: 30, loss: -28, draw: null}[result],
    teammate: null,
    oppTeammate: null,
    rounds: [],
    insight: {
      battleId: id,
      counters: getSampleCardIds('Inferno Tower'),
      isCounterDataLow: false,
      levelDiff: -1,
      myLevelDiffs: HOG_CYCLE.cards.map(() => -1),
      oppLevelDiffs: LOG_BAIT.cards.map(() => 1),
      leakSeconds,
      oppLeakSeconds: 10.5,
      elixirScore:
        leakSeconds === null
          ? null
          : {score: 64, mode: 'ladder', battleCount: 120_000},
      winChance: {
        total: 0.41,
        levelEffect: -0.12,
        matchupEffect: 0.03,
        battleCount: 250_000,
      },
      takeaways: [
        'The opponent’s cards were 1.0 levels higher.',
        'Faced Inferno Tower, a counter to this deck.',
      ],
      ...insight,
    },
    ...fields,
  };
}

/** One session. `results` is in the order played, such as "WLD"; the battles are newest first. */
export function createResults(
  results: string,
  {timestamp = Date.now() - 60_000, ...options}: BattleOptions = {},
): Battle[] {
  return [...results].reverse().map((letter, index) =>
    createBattle({
      ...options,
      result: RESULT_BY_LETTER[letter],
      timestamp: timestamp - index * BATTLE_INTERVAL_MS,
    }),
  );
}

/** A war duel won 2–1 after losing the first round. */
export function createDuel(options: BattleOptions = {}): Battle {
  const rounds: BattleRound[] = [
    createBattle({result: 'loss'}),
    createBattle({
      myCards: createBattleCards(LOG_BAIT, 13),
      insight: {takeaways: ['Held on with 120 HP left on a tower.']},
    }),
    createBattle(),
  ];
  return createBattle({
    mode: 'warDuel',
    myCrowns: 2,
    oppCrowns: 1,
    trophies: null,
    trophyChange: null,
    rounds,
    insight: {
      winChance: null,
      counters: [],
      takeaways: ['Came back from a round down to win the duel 2–1.'],
    },
    ...options,
  });
}

export function createBattleCards(deck: Deck, level: number): BattleCard[] {
  return deck.cards.map(card => ({...card, level}));
}

function createTowerTroop(level: number): BattleCard {
  return {
    cardId: DEFAULT_TOWER_TROOP_ID,
    level,
    evolutionLevel: 0,
    isHero: false,
  };
}
