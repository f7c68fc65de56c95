import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {parseISO} from 'date-fns/parseISO';
import type {MetaDeckList, TrophyBandRange} from '~/api/schema';
import {i18n} from '~/i18n/i18n';
import {formatDate} from './format';

/** "Last 7 days" while the period reaches today or yesterday, otherwise its dates. */
export function formatPeriod(
  {periodStart, periodEnd}: Pick<MetaDeckList, 'periodStart' | 'periodEnd'>,
  now: number = Date.now(),
): string {
  const end = parseISO(periodEnd);
  if (differenceInCalendarDays(now, end) > 1) {
    return `${formatDate(periodStart)} – ${formatDate(periodEnd)}`;
  }
  const count = differenceInCalendarDays(end, parseISO(periodStart)) + 1;
  return i18n.t('decks.period', {count});
}

/** "Under 5K", "5K–8K" or "11K+". */
export function formatTrophyBand({
  minTrophies,
  maxTrophies,
}: TrophyBandRange): string {
  const min = minTrophies / 1000;
  if (maxTrophies === null) {
    return i18n.t('decks.bands.from', {min});
  }
  const max = (maxTrophies + 1) / 1000;
  return min === 0
    ? i18n.t('decks.bands.under', {max})
    : i18n.t('decks.bands.between', {min, max});
}
