import type {WarDay, WarStanding, WarStatus} from '~/api/schema';
import {i18n} from '~/i18n/i18n';
import {joinDetails} from '../format';
import {formatTimeLeft, formatWarDay, isolateName} from './labels';
import {
  findExemption,
  findOwnStanding,
  type MemberGroups,
} from './memberGroups';

/** The message for the clan chat: who has to attack first, since a chat may cut off the rest. */
export function buildStatusText(
  status: WarStatus,
  day: WarDay,
  groups: MemberGroups,
  now: number,
): string {
  const decksLeft = findOwnStanding(status)?.decksLeftToday ?? 0;
  const exemption = findExemption(status, groups);
  const paragraphs = [
    [
      joinDetails(
        isolateName(status.clanName),
        formatWarDay(status.phase, day),
      ),
      joinDetails(
        formatTimeLeft(day, now),
        decksLeft > 0 && i18n.t('war.share.decksLeft', {count: decksLeft}),
      ),
    ],
    listNotAttacked(groups),
    listPartial(groups),
    exemption ? [i18n.t(`war.exemptions.${exemption}.title`)] : [],
    status.standings.map(standing => formatStanding(standing, status)),
  ];
  return paragraphs
    .filter(lines => lines.length > 0)
    .map(lines => lines.join('\n'))
    .join('\n\n');
}

function listNotAttacked({notAttacked}: MemberGroups): string[] {
  if (notAttacked.length === 0) {
    return [];
  }
  return [
    i18n.t('war.share.notAttacked', {count: notAttacked.length}),
    notAttacked.map(({name}) => isolateName(name)).join(', '),
  ];
}

function listPartial({partial}: MemberGroups): string[] {
  if (partial.length === 0) {
    return [];
  }
  return [
    i18n.t('war.share.partial'),
    partial
      .map(({name, decksOwed}) => `${isolateName(name)} (${decksOwed})`)
      .join(', '),
  ];
}

function formatStanding(standing: WarStanding, status: WarStatus): string {
  const name = isolateName(standing.name);
  if (status.phase === 'training') {
    return `• ${name}`;
  }
  const title = `${standing.rank}. ${name}`;
  if (status.phase === 'colosseum') {
    const medals = i18n.t('war.member.medals', {count: standing.medals});
    return joinDetails(title, medals);
  }
  if (standing.hasFinished) {
    return joinDetails(title, i18n.t('war.standings.finished'));
  }
  return joinDetails(
    title,
    i18n.t('war.share.boat', {count: standing.fame}),
    i18n.t('war.share.medalsToday', {count: standing.medals}),
  );
}
