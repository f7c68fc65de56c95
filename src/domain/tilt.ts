import type {Battle} from '~/api/schema';

const WARNING_LOSS_COUNT = 2;
export const TILT_LOSS_COUNT = 3;
const TILT_LEAK_SECONDS = 8;

export type TiltState = 'ok' | 'warning' | 'tilt';

/** The latest run of equal results in `battles` (newest first). Draws are skipped. */
export function getStreakBattles(battles: Battle[]): Battle[] {
  const decidedBattles = battles.filter(battle => battle.result !== 'draw');
  const endIndex = decidedBattles.findIndex(
    battle => battle.result !== decidedBattles[0]?.result,
  );
  return endIndex === -1 ? decidedBattles : decidedBattles.slice(0, endIndex);
}

/** Positive for wins in a row, negative for losses in a row. */
export function getStreak(battles: Battle[]): number {
  const streakBattles = getStreakBattles(battles);
  return streakBattles[0]?.result === 'loss'
    ? -streakBattles.length
    : streakBattles.length;
}

export function getTiltState(battles: Battle[]): TiltState {
  const losses = getStreakBattles(battles).filter(
    battle => battle.result === 'loss',
  );
  if (losses.length < WARNING_LOSS_COUNT) {
    return 'ok';
  }
  return losses.length >= TILT_LOSS_COUNT || losses.every(hasHighLeak)
    ? 'tilt'
    : 'warning';
}

function hasHighLeak(battle: Battle): boolean {
  return (battle.insight.leakSeconds ?? 0) > TILT_LEAK_SECONDS;
}
