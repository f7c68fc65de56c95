import {winRateScaleColors} from '~/theme';
import {getWinRateScaleColor} from './winRateScale';

it.each([
  [0.3, 0],
  [0.525, 2],
  [0.54, 3],
  [0.57, 5],
  [0.9, 6],
])(
  'gives a win rate of %p colour %p when the average is 0.54',
  (winRate, index) => {
    expect(getWinRateScaleColor(winRate, 0.54)).toBe(winRateScaleColors[index]);
  },
);
