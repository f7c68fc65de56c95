import {prioritizeSubstitutes, selectKeyMatchups} from './deckDetail';

const selectBattleCounts = battleCounts =>
  selectKeyMatchups(
    battleCounts.map(battles => ({battles, isLowData: battles < 200})),
  ).map(matchup => matchup.battles);

describe('selectKeyMatchups', () => {
  it('takes three from each end', () => {
    expect(selectBattleCounts([201, 202, 203, 204, 205, 206, 207])).toEqual([
      201, 202, 203, 205, 206, 207,
    ]);
  });

  it('prefers matchups with enough data', () => {
    expect(selectBattleCounts([10, 90, 201, 202, 203, 204, 205, 20])).toEqual([
      90, 201, 202, 203, 204, 205,
    ]);
  });

  it('keeps a short list whole', () => {
    expect(selectBattleCounts([10, 300])).toEqual([10, 300]);
  });
});

describe('prioritizeSubstitutes', () => {
  it('puts swaps for missing cards first', () => {
    const substitutes = [1, 2, 3].map(removedCardId => ({removedCardId}));

    const sorted = prioritizeSubstitutes(substitutes, [3]);

    expect(sorted.map(each => each.removedCardId)).toEqual([3, 1, 2]);
  });
});
