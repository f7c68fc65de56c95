import {formatRole, formatTimeLeft} from './labels';

const DAY = {number: 3, count: 4, endsAt: '2027-01-09T09:30:00Z'};

describe('formatTimeLeft', () => {
  it.each([
    ['04:20', 'Ends in about 5 h'],
    ['08:45', 'Ends within the hour'],
    ['09:45', 'Ending about now'],
    ['10:05', 'This day has ended'],
  ])('describes the time left at %s UTC', (time, expectedText) => {
    const now = Date.parse(`2027-01-09T${time}:00Z`);

    expect(formatTimeLeft(DAY, now)).toBe(expectedText);
  });
});

describe('formatRole', () => {
  it('shows an unknown role as a member', () => {
    expect(formatRole('admin')).toBe('Member');
  });
});
