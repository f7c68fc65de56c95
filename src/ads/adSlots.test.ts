import {buildListEntries} from './adSlots';

const items = Array.from({length: 17}, (_, index) => index);

const getAdIndexes = hasAds =>
  buildListEntries(items, hasAds).flatMap((entry, index) =>
    entry.kind === 'ad' ? index : [],
  );

describe('buildListEntries', () => {
  it('puts an ad after every eighth row', () => {
    expect(getAdIndexes(true)).toEqual([8, 17]);
  });

  it('adds no ad when hasAds is false', () => {
    expect(getAdIndexes(false)).toEqual([]);
  });

  it('does not count ads in the ranks', () => {
    expect(buildListEntries(items, true).at(-1).rank).toBe(17);
  });
});
