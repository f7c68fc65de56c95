import {validate} from 'uuid';
import {createBattle} from '../../dev/fakeServer/battleFactories';
import {
  findLatestSession,
  getEndedAt,
  getSessionId,
  groupIntoSessions,
  isBattleDeleted,
} from '~/domain/sessions';

const NOON = Date.parse('2027-01-05T12:00:00.000Z');
const MINUTE_MS = 60_000;
const GAP_MS = 30 * MINUTE_MS;

const createBattleAt = (offsetMs, options) =>
  createBattle({timestamp: NOON + offsetMs, ...options});
const countBattlesPerSession = battles =>
  groupIntoSessions(battles).map(session => session.battles.length);

describe('groupIntoSessions', () => {
  it('keeps battles exactly 30 minutes apart together', () => {
    expect(
      countBattlesPerSession([createBattleAt(GAP_MS), createBattleAt(0)]),
    ).toEqual([2]);
  });

  it('starts a session after a gap 1 ms longer', () => {
    expect(
      countBattlesPerSession([createBattleAt(GAP_MS + 1), createBattleAt(0)]),
    ).toEqual([1, 1]);
  });

  it('measures the gap from the previous battle', () => {
    const battles = [2 * GAP_MS, GAP_MS, 0].map(offset =>
      createBattleAt(offset),
    );

    expect(countBattlesPerSession(battles)).toEqual([3]);
  });

  it.each(['friendly', 'boatDefense'])(
    'lets no %s battle join or bridge sessions',
    mode => {
      const battles = [
        createBattleAt(2 * GAP_MS),
        createBattleAt(GAP_MS, {mode}),
        createBattleAt(0),
      ];

      expect(countBattlesPerSession(battles)).toEqual([1, 1]);
    },
  );

  it('does not carry a losing streak into the next session', () => {
    const battles = [2 * GAP_MS, MINUTE_MS, 0].map(offset =>
      createBattleAt(offset, {result: 'loss'}),
    );

    expect(
      groupIntoSessions(battles).map(session => session.tiltState),
    ).toEqual(['ok', 'warning']);
  });

  it('keeps the UUID of a session that grows', () => {
    const id = getSessionId(findLatestSession([createBattleAt(0)]));
    const grownSession = findLatestSession([
      createBattleAt(MINUTE_MS),
      createBattleAt(0),
    ]);

    expect(validate(id)).toBe(true);
    expect(getSessionId(grownSession)).toBe(id);
  });

  it('sums the trophies of ladder battles only', () => {
    const session = findLatestSession([
      createBattleAt(3, {trophyChange: 30}),
      createBattleAt(2, {trophyChange: -26}),
      createBattleAt(1, {trophyChange: null}),
      createBattleAt(0, {mode: 'classic', trophyChange: 1}),
    ]);

    expect(session.netTrophies).toBe(4);
  });

  it('has no net trophies without a ladder battle', () => {
    expect(
      findLatestSession([createBattleAt(0, {mode: 'ranked'})]).netTrophies,
    ).toBeNull();
  });
});

describe('getEndedAt', () => {
  const session = findLatestSession([createBattleAt(0)]);

  it('is null for 30 minutes after the last battle', () => {
    expect(getEndedAt(session, NOON + GAP_MS)).toBeNull();
  });

  it('is the time of the last battle 1 ms later', () => {
    expect(getEndedAt(session, NOON + GAP_MS + 1)).toBe(
      '2027-01-05T12:00:00.000Z',
    );
  });
});

describe('isBattleDeleted', () => {
  const deletedSessions = [
    {
      playerTag: '#2PP',
      startedAt: createBattleAt(0).time,
      lastBattleAt: createBattleAt(MINUTE_MS).time,
    },
  ];

  it.each([
    [-1, false],
    [0, true],
    [MINUTE_MS, true],
    [MINUTE_MS + 1, false],
  ])('at %i ms from the start is %s', (offset, isDeleted) => {
    expect(
      isBattleDeleted(
        createBattleAt(offset, {playerTag: '#2PP'}),
        deletedSessions,
      ),
    ).toBe(isDeleted);
  });

  it('is false for another player at the same time', () => {
    expect(
      isBattleDeleted(createBattleAt(0, {playerTag: '#8QU'}), deletedSessions),
    ).toBe(false);
  });
});
