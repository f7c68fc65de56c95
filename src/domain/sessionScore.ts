import type {Battle} from '~/api/schema';
import {countResults, isThreeCrownWin} from './battle';

export const BASE_SCORE = 50;
export const MAX_SCORE = 100;
export const POINTS_PER_NET_WIN = 10;
export const POINTS_PER_THREE_CROWN = 5;
export const MAX_LEAK_PENALTY = 20;

export interface ScoreBreakdown {
  wins: number;
  losses: number;
  threeCrowns: number;
  /** Null when no battle has a comparable leak. */
  averageLeakSeconds: number | null;
  resultPoints: number;
  threeCrownPoints: number;
  leakPenalty: number;
  /** The base score plus the parts above, clamped to 0–100. */
  score: number;
}

export function calculateSessionScore(battles: Battle[]): ScoreBreakdown {
  const wins = countResults(battles, 'win');
  const losses = countResults(battles, 'loss');
  const threeCrowns = battles.filter(isThreeCrownWin).length;
  const averageLeakSeconds = averageKnownValues(
    battles.map(battle => battle.insight.leakSeconds),
  );
  const resultPoints = POINTS_PER_NET_WIN * (wins - losses);
  const threeCrownPoints = POINTS_PER_THREE_CROWN * threeCrowns;
  // Rounded here, so that the parts shown to the player add up to the score.
  const leakPenalty = Math.min(
    MAX_LEAK_PENALTY,
    Math.round(averageLeakSeconds ?? 0),
  );
  const total = BASE_SCORE + resultPoints + threeCrownPoints - leakPenalty;
  return {
    wins,
    losses,
    threeCrowns,
    averageLeakSeconds,
    resultPoints,
    threeCrownPoints,
    leakPenalty,
    score: Math.max(0, Math.min(MAX_SCORE, total)),
  };
}

export function averageKnownValues(values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  if (knownValues.length === 0) {
    return null;
  }
  return knownValues.reduce((sum, value) => sum + value) / knownValues.length;
}
