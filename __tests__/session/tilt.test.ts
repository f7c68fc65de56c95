import {
  createBattle,
  createResults,
} from '../../dev/fakeServer/battleFactories';
import {getStreak, getTiltState} from '~/domain/tilt';

describe('getStreak', () => {
  it.each([
    ['', 0],
    ['D', 0],
    ['LWW', 2],
    ['WLLL', -3],
    ['WDW', 2],
    ['LLD', -2],
  ])('of "%s" is %i', (results, expectedStreak) => {
    expect(getStreak(createResults(results))).toBe(expectedStreak);
  });
});

describe('getTiltState', () => {
  it.each([
    ['L', 'ok'],
    ['LL', 'warning'],
    ['LLL', 'tilt'],
    ['LLLW', 'ok'],
    ['LLWL', 'ok'],
    ['WWW', 'ok'],
    ['LDL', 'warning'],
    ['LLLD', 'tilt'],
  ])('after %s is %s', (results, expectedState) => {
    expect(getTiltState(createResults(results))).toBe(expectedState);
  });

  it.each([
    [[8.1, 8.1], 'tilt'],
    [[8.1, 8], 'warning'],
    [[8, 8.1], 'warning'],
    [[30, null], 'warning'],
    [[30], 'ok'],
  ])('after losses with leaks of %j s is %s', (leaks, expectedState) => {
    const losses = leaks.map(leakSeconds =>
      createBattle({result: 'loss', leakSeconds}),
    );

    expect(getTiltState(losses)).toBe(expectedState);
  });
});
