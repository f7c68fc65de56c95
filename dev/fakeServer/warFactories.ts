import type {
  MemberEfficiency,
  WarParticipant,
  WarStanding,
  WarStatus,
} from '~/api/schema';
import {FAKE_CLAN_TAGS, FAKE_PLAYER_TAGS} from './playersRoutes';

export const WAR_FETCHED_AT = '2027-01-09T04:30:00Z';

export function createParticipant(
  name: string,
  decksUsedToday: number,
  changes: Partial<WarParticipant> = {},
): WarParticipant {
  return {
    tag: `#${name}`,
    name,
    role: 'member',
    lastSeen: WAR_FETCHED_AT,
    fame: 1_400 + 150 * decksUsedToday,
    decksUsed: 8 + decksUsedToday,
    decksUsedToday,
    decksOwed: 4 - decksUsedToday,
    ...changes,
  };
}

function createStanding(changes: Partial<WarStanding>): WarStanding {
  return {
    clanTag: FAKE_CLAN_TAGS.open,
    name: 'Night Harbor',
    rank: 2,
    fame: 6_240,
    medals: 1_200,
    decksUsedToday: 8,
    decksLeftToday: 12,
    projectedMedals: 3_000,
    hasFinished: false,
    ...changes,
  };
}

/** A war day on which Juniper and Marlow have not attacked. */
export function createWarStatus(changes: Partial<WarStatus> = {}): WarStatus {
  return {
    clanTag: FAKE_CLAN_TAGS.open,
    clanName: 'Night Harbor',
    phase: 'warDay',
    periodIndex: 5,
    day: {number: 3, count: 4, endsAt: '2027-01-09T09:30:00Z'},
    standings: [
      createStanding({
        clanTag: '#9RR',
        name: 'Red Lantern',
        rank: 1,
        fame: 6_820,
        medals: 900,
        projectedMedals: null,
      }),
      createStanding({}),
    ],
    participants: [
      createParticipant('Juniper', 0),
      createParticipant('Marlow', 0, {
        tag: FAKE_PLAYER_TAGS.otherMember,
        role: 'elder',
      }),
      createParticipant('Tako', 1),
      createParticipant('River Fox', 3, {tag: FAKE_PLAYER_TAGS.member}),
      createParticipant('Quill', 4, {role: 'leader'}),
    ],
    formerParticipants: [
      {
        tag: '#9YY',
        name: 'Drifter',
        fame: 600,
        decksUsed: 4,
        decksUsedToday: 0,
      },
    ],
    isAttackerLimitReached: false,
    fetchedAt: WAR_FETCHED_AT,
    isStale: false,
    ...changes,
  };
}

export function createMemberEfficiency(
  name: string,
  changes: Partial<MemberEfficiency> = {},
): MemberEfficiency {
  const week = {decksUsed: 16, medals: 2_400, medalsPerDeck: 150};
  return {
    tag: `#${name}`,
    name,
    role: 'member',
    decksUsed: 32,
    medalsPerDeck: 150,
    attendance: 1,
    trend: null,
    isLowData: false,
    weeks: [week, week],
    ...changes,
  };
}
