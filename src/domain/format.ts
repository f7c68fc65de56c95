import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {parseISO} from 'date-fns/parseISO';
import {i18n} from '~/i18n/i18n';

/** An ISO 8601 string, epoch milliseconds or a Date. */
type DateInput = string | number | Date;

/** Stands for a null figure. */
export const MISSING_FIGURE = '–';

const MINUS_SIGN = '−';
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 1440;
const MAX_RELATIVE_DAYS = 7;

/** 0.5481 becomes "54.8%". */
export function formatPercent(ratio: number | null, digits = 1): string {
  return ratio === null
    ? MISSING_FIGURE
    : `${formatDecimal(ratio * 100, digits)}%`;
}

/** 3 becomes "3.0". */
export function formatDecimal(value: number | null, digits = 1): string {
  return value === null ? MISSING_FIGURE : value.toFixed(digits);
}

/** 1.23 becomes "+1.2". A value that rounds to zero has no sign. */
export function formatSigned(value: number, digits = 1): string {
  const magnitude = Math.abs(value).toFixed(digits);
  if (Number(magnitude) === 0) {
    return magnitude;
  }
  return `${value > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

/** 12480 becomes "12,480". */
export function formatCount(count: number): string {
  return String(Math.round(count)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** 31207 becomes "31.2K". Counts under 10,000 stay exact. */
export function formatCompactCount(count: number): string {
  if (count < 10_000) {
    return formatCount(count);
  }
  if (count < 999_500) {
    return `${Number((count / 1000).toPrecision(3))}K`;
  }
  return `${Number((count / 1_000_000).toPrecision(3))}M`;
}

/** "9:20 AM", in the device's time zone. */
export function formatTime(date: DateInput): string {
  return format(toLocalDate(date), 'p');
}

/** "Aug 24". A date without a time stays the same day in every time zone. */
export function formatDate(date: DateInput): string {
  return format(toLocalDate(date), 'MMM d');
}

/** "9:20 AM" on the day of `now`, otherwise "Aug 24, 9:20 AM". */
export function formatDateTime(
  date: DateInput,
  now: number = Date.now(),
): string {
  return isSameDay(toLocalDate(date), now)
    ? formatTime(date)
    : `${formatDate(date)}, ${formatTime(date)}`;
}

/** "4 min ago", or the date after a week. */
export function formatTimeAgo(
  date: DateInput,
  now: number = Date.now(),
): string {
  const minutes = differenceInMinutes(now, toLocalDate(date));
  if (minutes < 1) {
    return i18n.t('common.justNow');
  }
  if (minutes < MINUTES_PER_HOUR) {
    return i18n.t('common.minutesAgo', {count: minutes});
  }
  if (minutes < MINUTES_PER_DAY) {
    return i18n.t('common.hoursAgo', {
      count: Math.floor(minutes / MINUTES_PER_HOUR),
    });
  }
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  return days < MAX_RELATIVE_DAYS
    ? i18n.t('common.daysAgo', {count: days})
    : formatDate(date);
}

/** 75 becomes "1 h 15 min". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(Math.round(totalMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.round(totalMinutes) % MINUTES_PER_HOUR;
  if (hours === 0) {
    return i18n.t('common.minutes', {minutes});
  }
  return minutes === 0
    ? i18n.t('common.hours', {hours})
    : i18n.t('common.hoursAndMinutes', {hours, minutes});
}

/** Joins the non-empty parts with " · ". */
export function joinDetails(
  ...parts: (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

function toLocalDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : new Date(date);
}
