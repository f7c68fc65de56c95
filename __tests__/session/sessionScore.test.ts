import {
  createBattle,
  createDuel,
  createResults,
} from '../../dev/fakeServer/battleFactories';
import {calculateSessionScore} from '~/domain/sessionScore';

const getScore = (results, options) =>
  calculateSessionScore(createResults(results, {leakSeconds: 0, ...options}))
    .score;

describe('calculateSessionScore', () => {
  it.each([
    ['WL', 50],
    ['WWL', 60],
    ['WLL', 40],
    ['WD', 60],
    ['WWWWW', 100],
    ['WWWWWW', 100],
    ['LLLLL', 0],
    ['LLLLLL', 0],
  ])('scores %s as %i', (results, expectedScore) => {
    expect(getScore(results)).toBe(expectedScore);
  });

  it('adds 5 for each three-crown win', () => {
    expect(getScore('WW', {myCrowns: 3})).toBe(80);
  });

  it.each([
    [0.4, 50],
    [0.5, 49],
    [20, 30],
    [21, 30],
  ])(
    'scores an even session with a %f s leak as %i',
    (leakSeconds, expectedScore) => {
      expect(getScore('WL', {leakSeconds})).toBe(expectedScore);
    },
  );

  it('subtracts the leak before clamping', () => {
    expect(getScore('WWWWWW', {leakSeconds: 15})).toBe(95);
  });

  it('averages the leak over the battles that have one', () => {
    const battles = [
      createBattle({leakSeconds: 6}),
      createBattle({leakSeconds: null}),
    ];

    expect(calculateSessionScore(battles).leakPenalty).toBe(6);
  });

  it('has no leak penalty when no battle has a leak', () => {
    expect(
      calculateSessionScore([createBattle({leakSeconds: null})]),
    ).toMatchObject({
      averageLeakSeconds: null,
      leakPenalty: 0,
    });
  });

  it('does not count three rounds won in a duel', () => {
    expect(calculateSessionScore([createDuel({myCrowns: 3})]).threeCrowns).toBe(
      0,
    );
  });
});
