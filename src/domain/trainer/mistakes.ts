import {
  getFullBarTime,
  getGeneratedElixir,
  ROUND_SECONDS,
  STARTING_ELIXIR,
} from './elixirClock';
import {getPendingPush, type Play, type Round} from './round';

export const MAX_SCORE = 100;
export const POINTS_PER_LEAKED_SECOND = 2;
export const POINTS_PER_OVER_COMMIT = 20;

/** A full bar for less than this is reaction time, not a leak. */
const MIN_LEAK_SECONDS = 0.25;

export interface Leak {
  kind: 'leak';
  t: number;
  seconds: number;
}

export interface OverCommit {
  kind: 'overCommit';
  t: number;
  cardId: number;
  pushCost: number;
  /** The most elixir that the player can have by the push's deadline. */
  availableElixir: number;
}

export type Mistake = Leak | OverCommit;

/** The mistakes made up to `endTime`, in order. */
export function findMistakes(round: Round, endTime = ROUND_SECONDS): Mistake[] {
  const plays = round.plays.filter(play => play.time <= endTime);
  return [
    ...findLeaks(plays, endTime),
    ...plays.flatMap(play => findOverCommit(round, play) ?? []),
  ].sort((first, second) => first.t - second.t);
}

/** A defending play is never an over-commit. */
export function findOverCommit(
  round: Round,
  play: Play,
): OverCommit | undefined {
  const push = getPendingPush(round, play.time);
  if (!push || play.defendedPushIndex !== null) {
    return undefined;
  }
  const availableElixir =
    play.elixirAfter + getGeneratedElixir(play.time, push.deadline);
  return availableElixir < push.cost
    ? {
        kind: 'overCommit',
        t: play.time,
        cardId: play.cardId,
        pushCost: push.cost,
        availableElixir,
      }
    : undefined;
}

function findLeaks(plays: Play[], endTime: number): Leak[] {
  return [{time: 0, elixirAfter: STARTING_ELIXIR}, ...plays]
    .map(({time, elixirAfter}, index): Leak => {
      const fullBarTime = getFullBarTime(time, elixirAfter);
      const nextPlayTime = plays[index]?.time ?? endTime;
      return {
        kind: 'leak',
        t: fullBarTime,
        seconds: nextPlayTime - fullBarTime,
      };
    })
    .filter(leak => leak.seconds >= MIN_LEAK_SECONDS);
}

export function getPenalty(mistake: Mistake): number {
  return mistake.kind === 'leak'
    ? Math.ceil(mistake.seconds * POINTS_PER_LEAKED_SECOND)
    : POINTS_PER_OVER_COMMIT;
}

export function calculateRoundScore(mistakes: Mistake[]): number {
  return Math.max(
    0,
    mistakes.reduce((score, mistake) => score - getPenalty(mistake), MAX_SCORE),
  );
}

export function sumLeakedSeconds(mistakes: Mistake[]): number {
  return mistakes.reduce(
    (total, mistake) => total + (mistake.kind === 'leak' ? mistake.seconds : 0),
    0,
  );
}

export function countOverCommits(mistakes: Mistake[]): number {
  return mistakes.filter(mistake => mistake.kind === 'overCommit').length;
}
