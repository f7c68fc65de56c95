import {MAX_ELIXIR} from './elixirClock';
import {findOverCommit} from './mistakes';
import {getElixir, isPushStopped, type Round} from './round';

const EVENT_SECONDS = 1.5;

export type RoundEvent = 'leaking' | 'overCommitted' | 'stopped';

/** What to call out at `time`: a full bar, or the outcome of a play just made. */
export function getRoundEvent(round: Round, time: number): RoundEvent | null {
  if (getElixir(round, time) >= MAX_ELIXIR) {
    return 'leaking';
  }
  const play = round.plays.at(-1);
  if (!play || time - play.time > EVENT_SECONDS) {
    return null;
  }
  if (play.defendedPushIndex !== null) {
    return isPushStopped(round, play.defendedPushIndex) ? 'stopped' : null;
  }
  return findOverCommit(round, play) ? 'overCommitted' : null;
}
