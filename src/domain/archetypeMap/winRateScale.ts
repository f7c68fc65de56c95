import {winRateScaleColors} from '~/theme';
import {clamp} from './geometry';

/** The win-rate difference between neighbouring colours. */
export const WIN_RATE_STEP = 0.015;

const MIDDLE_INDEX = (winRateScaleColors.length - 1) / 2;

export function getWinRateScaleColor(
  winRate: number,
  averageWinRate: number,
): string {
  const stepCount = Math.round((winRate - averageWinRate) / WIN_RATE_STEP);
  return winRateScaleColors[
    MIDDLE_INDEX + clamp(stepCount, -MIDDLE_INDEX, MIDDLE_INDEX)
  ] as string;
}
