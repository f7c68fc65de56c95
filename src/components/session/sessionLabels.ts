import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {subHours} from 'date-fns/subHours';
import {formatDateTime, formatMinutes, joinDetails} from '~/domain/format';
import type {Session} from '~/domain/sessions';
import {i18n} from '~/i18n/i18n';
import {useCustomSessionName} from '~/store/sessionEditsStore';

/** A session after midnight belongs to the night of the day before. */
const DAY_START_HOUR = 5;
const DAY_PERIODS = [
  {endHour: DAY_START_HOUR, name: 'night'},
  {endHour: 12, name: 'morning'},
  {endHour: 17, name: 'afternoon'},
  {endHour: 22, name: 'evening'},
] as const;

/** The player's name for the session, or one like "Saturday evening". */
export function useSessionName(session: Session): string {
  const customName = useCustomSessionName(session);
  const start = new Date(session.startedAt);
  const period =
    DAY_PERIODS.find(({endHour}) => start.getHours() < endHour)?.name ??
    'night';
  return (
    customName ??
    i18n.t('session.history.defaultName', {
      weekday: format(subHours(start, DAY_START_HOUR), 'EEEE'),
      dayPeriod: i18n.t(`session.history.dayPeriods.${period}`),
    })
  );
}

/** "Jan 9, 8:15 PM · 42 min". */
export function formatSessionTime({startedAt, lastBattleAt}: Session): string {
  const minutes = differenceInMinutes(lastBattleAt, startedAt);
  return joinDetails(
    formatDateTime(startedAt),
    minutes > 0 && formatMinutes(minutes),
  );
}
