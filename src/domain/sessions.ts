import {milliseconds} from 'date-fns/milliseconds';
import {v5} from 'uuid';
import type {Battle} from '~/api/schema';
import {
  averageKnownValues,
  calculateSessionScore,
  type ScoreBreakdown,
} from './sessionScore';
import {getStreak, getTiltState, type TiltState} from './tilt';

export const SESSION_GAP_MINUTES = 30;
const SESSION_GAP_MS = milliseconds({minutes: SESSION_GAP_MINUTES});
const EARLIER_BATTLE_COUNT = 10;
const SESSION_ID_NAMESPACE = 'c2b7f0a4-6d1e-4f3b-9a58-3e7d41c90b26';
const MODES_OUTSIDE_SESSIONS: Battle['mode'][] = ['boatDefense', 'friendly'];

/** Newest first. */
type SessionBattles = [Battle, ...Battle[]];

export interface Session extends ScoreBreakdown {
  startedAt: string;
  lastBattleAt: string;
  battles: SessionBattles;
  battleIds: string[];
  streak: number;
  tiltState: TiltState;
  averageLeak: number | null;
  /** Null when no battle was played for trophies. */
  netTrophies: number | null;
}

/** Kept after a deletion, since the server goes on returning the session's battles. */
export interface DeletedSession extends Pick<
  Session,
  'startedAt' | 'lastBattleAt'
> {
  playerTag: string;
}

export function isBattleDeleted(
  battle: Battle,
  deletedSessions: DeletedSession[],
): boolean {
  return deletedSessions.some(
    ({playerTag, startedAt, lastBattleAt}) =>
      battle.playerTag === playerTag &&
      battle.time >= startedAt &&
      battle.time <= lastBattleAt,
  );
}

/** `battles` and the result are newest first. */
export function groupIntoSessions(battles: Battle[]): Session[] {
  return splitAtGaps(battles).map(createSession);
}

export function findLatestSession(battles: Battle[]): Session | undefined {
  const [latestBattles] = splitAtGaps(battles);
  return latestBattles && createSession(latestBattles);
}

/** The last few battles of the sessions before `session`. Many sessions have only one or two. */
export function getEarlierBattles(
  battles: Battle[],
  session: Session,
): Battle[] {
  return battles
    .filter(
      battle => battle.time < session.startedAt && countsTowardSessions(battle),
    )
    .slice(0, EARLIER_BATTLE_COUNT);
}

function splitAtGaps(battles: Battle[]): SessionBattles[] {
  const groups: SessionBattles[] = [];
  let newerTimestamp = Infinity;
  for (const battle of battles.filter(countsTowardSessions)) {
    const timestamp = Date.parse(battle.time);
    if (newerTimestamp - timestamp > SESSION_GAP_MS) {
      groups.push([battle]);
    } else {
      groups.at(-1)?.push(battle);
    }
    newerTimestamp = timestamp;
  }
  return groups;
}

function countsTowardSessions(battle: Battle): boolean {
  return !MODES_OUTSIDE_SESSIONS.includes(battle.mode);
}

/** The time of the last battle, or null while another battle could still join the session. */
export function getEndedAt(session: Session, now: number): string | null {
  return now - Date.parse(session.lastBattleAt) > SESSION_GAP_MS
    ? session.lastBattleAt
    : null;
}

/** A UUID derived from the first battle, so it stays the same while the session grows. */
export function getSessionId({battles, startedAt}: Session): string {
  return v5(`${battles[0].playerTag}-${startedAt}`, SESSION_ID_NAMESPACE);
}

function createSession(battles: SessionBattles): Session {
  const firstBattle = battles.at(-1) ?? battles[0];
  return {
    ...calculateSessionScore(battles),
    startedAt: firstBattle.time,
    lastBattleAt: battles[0].time,
    battles,
    battleIds: battles.map(battle => battle.id),
    streak: getStreak(battles),
    tiltState: getTiltState(battles),
    averageLeak: averageKnownValues(battles.map(battle => battle.elixirLeaked)),
    netTrophies: sumTrophyChanges(battles),
  };
}

/** Ranked reports its rating, and a challenge its win count, in the same field. */
function sumTrophyChanges(battles: Battle[]): number | null {
  const ladderBattles = battles.filter(
    battle => battle.mode === 'ladder' || battle.mode === 'seasonalLadder',
  );
  if (ladderBattles.length === 0) {
    return null;
  }
  return ladderBattles.reduce(
    (sum, battle) => sum + (battle.trophyChange ?? 0),
    0,
  );
}
