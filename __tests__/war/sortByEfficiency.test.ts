import {sortByEfficiency} from '~/domain/war/efficiency';
import {createMemberEfficiency} from '../../dev/fakeServer/warFactories';

const MEMBERS = [
  createMemberEfficiency('new', {medalsPerDeck: null}),
  createMemberEfficiency('lowData', {medalsPerDeck: 225, isLowData: true}),
  createMemberEfficiency('weak', {medalsPerDeck: 120}),
  createMemberEfficiency('strong', {medalsPerDeck: 200}),
];

describe('sortByEfficiency', () => {
  it.each([
    [true, ['strong', 'weak', 'lowData', 'new']],
    [false, ['weak', 'strong', 'lowData', 'new']],
  ])(
    'puts low and missing data last when isDescending is %s',
    (isDescending, expectedNames) => {
      const members = sortByEfficiency(MEMBERS, {
        key: 'medalsPerDeck',
        isDescending,
      });

      expect(members.map(({name}) => name)).toEqual(expectedNames);
    },
  );
});
