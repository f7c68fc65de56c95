import {computeLineChartLayout} from './lineChartLayout';

const SIZE = {width: 216, height: 116};

function computeLayout(values, referenceValue) {
  return computeLineChartLayout(
    values.map(value => ({label: '', value})),
    SIZE,
    referenceValue,
  );
}

describe('computeLineChartLayout', () => {
  it('breaks the line at a missing value', () => {
    const {segments} = computeLayout([null, 0.5, 0.6, null, 0.55]);

    expect(segments.map(segment => segment.length)).toEqual([2, 1]);
  });

  it('does not extend the axis to zero for a missing value', () => {
    expect(computeLayout([0.5, null, 0.6]).ticks[0].value).toBe(0.5);
  });

  it('includes the reference value in the axis', () => {
    expect(computeLayout([0.6, 0.7], 0.5).getY(0.5)).toBeLessThanOrEqual(
      SIZE.height,
    );
  });

  it('gives a constant series a range', () => {
    expect(computeLayout([0.5, 0.5]).ticks.length).toBeGreaterThan(1);
  });

  it.each([
    [-50, 0],
    [115, 2],
    [900, 4],
  ])('maps x = %p to index %p', (x, expected) => {
    expect(computeLayout([1, 2, 3, 4, 5]).getNearestIndex(x)).toBe(expected);
  });
});
