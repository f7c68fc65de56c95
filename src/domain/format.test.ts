import {
  formatCompactCount,
  formatCount,
  formatDate,
  formatDateTime,
  formatMinutes,
  formatPercent,
  formatSigned,
  formatTimeAgo,
  joinDetails,
} from './format';

const NOW = new Date(2027, 0, 10, 15, 0).getTime();

describe('figures', () => {
  it.each([
    [0.5481, '54.8%'],
    [0, '0.0%'],
    [null, '–'],
  ])('formats the ratio %p as %s', (ratio, expected) => {
    expect(formatPercent(ratio)).toBe(expected);
  });

  it.each([
    [1.23, '+1.2'],
    [-0.4, '−0.4'],
    [-0.04, '0.0'],
  ])('formats the change %p as %s', (change, expected) => {
    expect(formatSigned(change)).toBe(expected);
  });

  it.each([
    [999, '999'],
    [1_284_310, '1,284,310'],
  ])('formats the count %p as %s', (count, expected) => {
    expect(formatCount(count)).toBe(expected);
  });

  it.each([
    [9_999, '9,999'],
    [31_207, '31.2K'],
    [999_499, '999K'],
    [999_500, '1M'],
    [1_284_310, '1.28M'],
  ])('shortens %p to %s', (count, expected) => {
    expect(formatCompactCount(count)).toBe(expected);
  });

  it('joins only the details that are present', () => {
    expect(joinDetails('Rare', null, false, '', '4 elixir')).toBe(
      'Rare · 4 elixir',
    );
  });
});

describe('times', () => {
  it('formats a date without a time as that calendar day', () => {
    expect(formatDate('2026-08-24')).toBe('Aug 24');
  });

  it('omits the date for a time on the same day', () => {
    expect(formatDateTime(new Date(2027, 0, 10, 9, 20), NOW)).toBe('9:20 AM');
  });

  it('includes the date for a time on another day', () => {
    expect(formatDateTime(new Date(2027, 0, 9, 21, 5), NOW)).toBe(
      'Jan 9, 9:05 PM',
    );
  });

  it.each([
    [-3, 'just now'],
    [4, '4 min ago'],
    [150, '2 h ago'],
    [1_500, '1 day ago'],
    [4_400, '3 days ago'],
    [11_520, 'Jan 2'],
  ])('formats %p minutes ago as %s', (minutes, expected) => {
    expect(formatTimeAgo(NOW - minutes * 60_000, NOW)).toBe(expected);
  });

  it.each([
    [45, '45 min'],
    [59.7, '1 h'],
    [75, '1 h 15 min'],
  ])('formats a duration of %p minutes as %s', (minutes, expected) => {
    expect(formatMinutes(minutes)).toBe(expected);
  });
});
