import {formatPeriod, formatTrophyBand} from './metaLabels';

describe('formatPeriod', () => {
  const period = {periodStart: '2026-08-18', periodEnd: '2026-08-24'};

  it('counts the days of a current period', () => {
    expect(formatPeriod(period, new Date(2026, 7, 25).getTime())).toBe(
      'Last 7 days',
    );
  });

  it('gives the dates of an older period', () => {
    expect(formatPeriod(period, new Date(2026, 7, 26).getTime())).toBe(
      'Aug 18 – Aug 24',
    );
  });
});

describe('formatTrophyBand', () => {
  it.each([
    [0, 4_999, 'Under 5K'],
    [5_000, 7_999, '5K–8K'],
    [11_000, null, '11K+'],
  ])('writes %s to %s as %s', (minTrophies, maxTrophies, label) => {
    expect(formatTrophyBand({minTrophies, maxTrophies})).toBe(label);
  });
});
