import {createBattle} from '../../dev/fakeServer/battleFactories';
import {
  groupChangedDays,
  limitBattles,
  mergeBattles,
} from '~/domain/mergeBattles';

const createBattleOn = (day, options) =>
  createBattle({timestamp: Date.UTC(2027, 0, day), ...options});
const getDays = battles =>
  battles.map(battle => new Date(battle.time).getUTCDate());

describe('mergeBattles', () => {
  it('merges overlapping polls without duplicates, newest first', () => {
    const stored = [4, 2].map(day => createBattleOn(day));
    const fetched = [5, 4, 3].map(day => createBattleOn(day));

    expect(getDays(mergeBattles(stored, fetched))).toEqual([5, 4, 3, 2]);
  });

  it('returns the stored list itself when a poll brings nothing new', () => {
    const stored = [createBattleOn(1)];

    expect(mergeBattles(stored, [createBattleOn(1)])).toBe(stored);
  });

  it('replaces a battle whose insight has changed', () => {
    const fetched = [createBattleOn(1, {leakSeconds: 9})];

    expect(mergeBattles([createBattleOn(1)], fetched)).toEqual(fetched);
  });

  it('keeps simultaneous battles of two players apart', () => {
    const fetched = [createBattleOn(1, {playerTag: '#8QU'})];

    expect(mergeBattles([createBattleOn(1)], fetched)).toHaveLength(2);
  });
});

describe('limitBattles', () => {
  it('drops the oldest battles', () => {
    const battles = [3, 2, 1].map(day =>
      createBattleOn(day, {playerTag: '#2PP'}),
    );

    expect(getDays(limitBattles(battles, '#2PP', 2))).toEqual([3, 2]);
  });

  it('drops battles of other tags first', () => {
    const battles = [
      createBattleOn(3, {playerTag: '#8QU'}),
      createBattleOn(2, {playerTag: '#8QU'}),
      createBattleOn(1, {playerTag: '#2PP'}),
    ];

    expect(getDays(limitBattles(battles, '#2PP', 2))).toEqual([3, 1]);
  });
});

describe('groupChangedDays', () => {
  it('returns the days that gained or lost a battle, each with all its battles', () => {
    const [removed, unchanged, kept] = [1, 2, 3].map(day =>
      createBattleOn(day),
    );
    const added = createBattleOn(3, {playerTag: '#8QU'});

    expect(
      groupChangedDays([kept, unchanged, removed], [added, kept, unchanged]),
    ).toEqual(
      new Map([
        ['2027-01-03', [added, kept]],
        ['2027-01-01', []],
      ]),
    );
  });
});
