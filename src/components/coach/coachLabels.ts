import {isToday} from 'date-fns/isToday';
import type {
  CoachBucket,
  CoachRecord,
  CoachReportSummary,
  CoachStepOutcome,
} from '~/api/schema';
import {
  formatDate,
  formatDecimal,
  formatPercent,
  formatTime,
} from '~/domain/format';
import {i18n} from '~/i18n/i18n';

export function countBattles({wins, losses}: CoachRecord): number {
  return wins + losses;
}

export function getWinRate(record: CoachRecord): number {
  return record.wins / countBattles(record);
}

export function getReportName({name, createdAt}: CoachReportSummary): string {
  return name ?? i18n.t('coach.defaultName', {date: formatDate(createdAt)});
}

/** "tomorrow at 1:00 AM", in the device's time zone. `time` is less than a day away. */
export function formatUnlockTime(time: string): string {
  return i18n.t(isToday(time) ? 'coach.limit.today' : 'coach.limit.tomorrow', {
    time: formatTime(time),
  });
}

/** "2", "4–6" or "10+". */
export function formatBucketRange({first, last}: CoachBucket): string {
  if (last === null) {
    return `${first}+`;
  }
  return first === last ? String(first) : `${first}–${last}`;
}

export function describeOutcome({
  step,
  status,
  record,
  value,
}: CoachStepOutcome): string {
  if (status === 'untested') {
    return i18n.t('coach.review.untested');
  }
  const figures = {
    wins: record?.wins ?? 0,
    count: record ? countBattles(record) : 0,
    rate: formatPercent(record?.expectedWinRate ?? null, 0),
  };
  switch (step.kind) {
    case 'stopAfterLosses':
    case 'limitSession':
      return status === 'met'
        ? i18n.t('coach.review.tookBreak')
        : i18n.t('coach.review.playedOn', figures);
    case 'prepareMatchup':
    case 'reviewUpsets':
      return i18n.t('coach.review.results', figures);
    case 'switchDeck':
    case 'swapCard':
    case 'keepDeck':
      return record
        ? i18n.t('coach.review.played', figures)
        : i18n.t('coach.review.notPlayed');
    case 'cutLeak':
      return i18n.t('coach.review.leak', {leak: formatDecimal(value)});
    case 'upgradeCard':
      return i18n.t('coach.review.level', {level: formatDecimal(value, 0)});
    case 'playMore':
      return i18n.t('coach.review.battles', figures);
  }
}
