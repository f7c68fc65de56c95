import type {WarParticipant, WarStanding, WarStatus} from '~/api/schema';

export const DECKS_PER_DAY = 4;

/** In display order. `exempt` members have decks, but cannot score with them today. */
export const MEMBER_GROUP_KINDS = [
  'notAttacked',
  'partial',
  'excused',
  'done',
  'exempt',
] as const;

export type MemberGroupKind = (typeof MEMBER_GROUP_KINDS)[number];
export type MemberGroups = Record<MemberGroupKind, WarParticipant[]>;

/** Why some or all members need no reminder. */
export type Exemption = 'training' | 'finished' | 'attackerLimit' | 'allDone';

export function groupMembers(
  status: WarStatus,
  excusedTags: readonly string[],
): MemberGroups {
  const groups: MemberGroups = {
    notAttacked: [],
    partial: [],
    excused: [],
    done: [],
    exempt: [],
  };
  for (const member of status.participants) {
    groups[classifyMember(member, status, excusedTags)].push(member);
  }
  groups.exempt.sort(
    (left, right) =>
      right.decksUsedToday - left.decksUsedToday || right.fame - left.fame,
  );
  groups.done.sort((left, right) => right.fame - left.fame);
  return groups;
}

export function findExemption(
  status: WarStatus,
  groups: MemberGroups,
): Exemption | null {
  if (status.phase === 'training' || status.phase === 'finished') {
    return status.phase;
  }
  if (status.isAttackerLimitReached && groups.exempt.length > 0) {
    return 'attackerLimit';
  }
  const reminderCount = groups.notAttacked.length + groups.partial.length;
  return reminderCount === 0 ? 'allDone' : null;
}

export function isScoringDay({phase}: WarStatus): boolean {
  return phase === 'warDay' || phase === 'colosseum';
}

export function findOwnStanding(status: WarStatus): WarStanding | undefined {
  return status.standings.find(({clanTag}) => clanTag === status.clanTag);
}

function classifyMember(
  member: WarParticipant,
  status: WarStatus,
  excusedTags: readonly string[],
): MemberGroupKind {
  if (member.decksOwed === 0) {
    const isDone = isScoringDay(status) && member.decksUsedToday > 0;
    return isDone ? 'done' : 'exempt';
  }
  if (excusedTags.includes(member.tag)) {
    return 'excused';
  }
  return member.decksUsedToday === 0 ? 'notAttacked' : 'partial';
}
