/** A practice round is its setup plus the plays so far; every other value is derived from them. */
import {
  getGeneratedElixir,
  MAX_ELIXIR,
  ROUND_SECONDS,
  STARTING_ELIXIR,
} from './elixirClock';

export const HAND_SIZE = 4;

export interface RoundCard {
  cardId: number;
  /** Null for Mirror, which costs one more than the previous play. */
  elixir: number | null;
}

export interface Push {
  cardIds: number[];
  /** The elixir that the player must spend between `arrivalTime` and `deadline` to stop it. */
  cost: number;
  announceTime: number;
  arrivalTime: number;
  deadline: number;
}

export interface Play {
  time: number;
  handIndex: number;
  cardId: number;
  cost: number;
  elixirAfter: number;
  /** The index of the push that this play defends against, or null for an attack. */
  defendedPushIndex: number | null;
}

export interface Round {
  /** The opening hand, then the draw order. */
  cards: RoundCard[];
  pushes: Push[];
  plays: Play[];
}

export function getElixir(round: Round, time: number): number {
  const lastPlay = round.plays.filter(play => play.time <= time).at(-1);
  const elixir = lastPlay?.elixirAfter ?? STARTING_ELIXIR;
  return Math.min(
    MAX_ELIXIR,
    elixir + getGeneratedElixir(lastPlay?.time ?? 0, time),
  );
}

/** The hand, then the draw order. A played card's slot takes the next card. */
export function getCardCycle(round: Round): RoundCard[] {
  const cycle = [...round.cards];
  for (const {handIndex} of round.plays) {
    const nextCards = cycle.splice(HAND_SIZE, 1);
    const playedCards = cycle.splice(handIndex, 1, ...nextCards);
    cycle.push(...playedCards);
  }
  return cycle;
}

export function getPlayCost(round: Round, card: RoundCard): number {
  return (
    card.elixir ?? Math.min(MAX_ELIXIR, (round.plays.at(-1)?.cost ?? 0) + 1)
  );
}

/** The elixir still to be spent on the push at `pushIndex`, counting plays up to `time`. */
function getRemainingCost(
  round: Round,
  pushIndex: number,
  time: number,
): number {
  const spentElixir = round.plays
    .filter(play => play.defendedPushIndex === pushIndex && play.time <= time)
    .reduce((total, play) => total + play.cost, 0);
  return Math.max(0, (round.pushes[pushIndex]?.cost ?? 0) - spentElixir);
}

export interface PendingPush extends Push {
  index: number;
  remainingCost: number;
  hasArrived: boolean;
}

/** The first push that is neither stopped nor past its deadline at `time`. */
export function getPendingPush(
  round: Round,
  time: number,
): PendingPush | undefined {
  return round.pushes
    .map((push, index) => ({
      ...push,
      index,
      remainingCost: getRemainingCost(round, index, time),
      hasArrived: time >= push.arrivalTime,
    }))
    .find(push => time < push.deadline && push.remainingCost > 0);
}

export function isPushStopped(round: Round, pushIndex: number): boolean {
  return getRemainingCost(round, pushIndex, ROUND_SECONDS) === 0;
}

export function countStoppedPushes(round: Round): number {
  return round.pushes.filter((_push, index) => isPushStopped(round, index))
    .length;
}

/** Returns `round` itself when the card at `handIndex` is unaffordable or the round is over. */
export function playCard(round: Round, handIndex: number, time: number): Round {
  const card = getCardCycle(round)[handIndex];
  if (!card || time >= ROUND_SECONDS) {
    return round;
  }
  const cost = getPlayCost(round, card);
  const elixirAfter = getElixir(round, time) - cost;
  if (elixirAfter < 0) {
    return round;
  }
  const push = getPendingPush(round, time);
  const defendedPushIndex = push?.hasArrived ? push.index : null;
  const play = {
    time,
    handIndex,
    cardId: card.cardId,
    cost,
    elixirAfter,
    defendedPushIndex,
  };
  return {...round, plays: [...round.plays, play]};
}
