import type {ClanEfficiency, MemberEfficiency} from '~/api/schema';
import {i18n} from '~/i18n/i18n';
import {
  formatDecimal,
  formatPercent,
  formatSigned,
  joinDetails,
} from '../format';
import {isolateName} from './labels';

export const EFFICIENCY_SORT_KEYS = [
  'medalsPerDeck',
  'attendance',
  'trend',
] as const;

export interface EfficiencyOrder {
  key: (typeof EFFICIENCY_SORT_KEYS)[number];
  isDescending: boolean;
}

/** In either direction, low data follows reliable figures, and missing figures come last. */
export function sortByEfficiency(
  members: readonly MemberEfficiency[],
  {key, isDescending}: EfficiencyOrder,
): MemberEfficiency[] {
  const getTier = (member: MemberEfficiency): number => {
    if (member[key] === null) {
      return 2;
    }
    // Few decks make medals per deck uncertain, but attendance exact.
    return key === 'medalsPerDeck' && member.isLowData ? 1 : 0;
  };
  const direction = isDescending ? -1 : 1;
  return [...members].sort(
    (left, right) =>
      getTier(left) - getTier(right) ||
      direction * ((left[key] ?? 0) - (right[key] ?? 0)) ||
      direction * (left.decksUsed - right.decksUsed),
  );
}

/** "94% attendance". */
export function formatAttendance({attendance}: MemberEfficiency): string {
  return attendance === null
    ? i18n.t('war.efficiency.newMember')
    : i18n.t('war.efficiency.attendanceShare', {
        percent: formatPercent(attendance, 0),
      });
}

/** "Marlow · 182 medals per deck · 94% attendance · trend +6". */
export function describeEfficiency(member: MemberEfficiency): string {
  const {medalsPerDeck, trend} = member;
  return joinDetails(
    isolateName(member.name),
    medalsPerDeck !== null &&
      i18n.t('war.efficiency.perDeck', {
        medals: formatDecimal(medalsPerDeck, 0),
      }),
    formatAttendance(member),
    trend !== null &&
      i18n.t('war.efficiency.trendChange', {change: formatSigned(trend, 0)}),
    medalsPerDeck !== null && member.isLowData && i18n.t('common.lowData'),
  );
}

/** Lists the members that have a finished week, in `order`. */
export function buildEfficiencyText(
  efficiency: ClanEfficiency,
  order: EfficiencyOrder,
): string {
  const title = joinDetails(
    isolateName(efficiency.clanName),
    i18n.t('war.efficiency.weeks', {count: efficiency.weeks.length}),
  );
  const lines = sortByEfficiency(efficiency.items, order)
    .filter(member => member.attendance !== null)
    .map((member, index) => `${index + 1}. ${formatSharedRow(member)}`);
  return [title, i18n.t('war.efficiency.legend'), '', ...lines].join('\n');
}

function formatSharedRow(member: MemberEfficiency): string {
  const figures = joinDetails(
    formatDecimal(member.medalsPerDeck, 0),
    formatPercent(member.attendance, 0),
    member.trend !== null && formatSigned(member.trend, 0),
    member.medalsPerDeck !== null &&
      member.isLowData &&
      i18n.t('common.lowData'),
  );
  return `${isolateName(member.name)}: ${figures}`;
}
