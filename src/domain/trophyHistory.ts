import type {Battle} from '~/api/schema';

export const MAX_TROPHY_BATTLES = 100;

/** Each has its own trophy count, so they never share a line. */
const TROPHY_MODES = ['ladder', 'seasonalLadder', 'ranked'] as const;

export type TrophyMode = (typeof TROPHY_MODES)[number];

export interface TrophyPoint {
  trophies: number;
  battle: Battle;
  /** True for the first point, which is the count before its battle. */
  isStart: boolean;
}

export interface TrophyHistory {
  mode: TrophyMode;
  /** Oldest first. */
  points: TrophyPoint[];
  netChange: number;
}

/** `battles` is newest first. Returns one history per mode that was played for trophies. */
export function getTrophyHistories(battles: Battle[]): TrophyHistory[] {
  return TROPHY_MODES.flatMap(mode => {
    const modeBattles = battles
      .filter(battle => battle.mode === mode && battle.trophies !== null)
      .slice(0, MAX_TROPHY_BATTLES)
      .reverse();
    const [first] = modeBattles;
    const last = modeBattles.at(-1);
    if (!first || !last) {
      return [];
    }
    const start = {trophies: first.trophies ?? 0, battle: first, isStart: true};
    const points = modeBattles.map(battle => ({
      trophies: getTrophiesAfter(battle),
      battle,
      isStart: false,
    }));
    const netChange = getTrophiesAfter(last) - start.trophies;
    return [{mode, points: [start, ...points], netChange}];
  });
}

/** A loss at an arena's minimum has no trophy change. */
function getTrophiesAfter(battle: Battle): number {
  return (battle.trophies ?? 0) + (battle.trophyChange ?? 0);
}
