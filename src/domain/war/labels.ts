import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {parseISO} from 'date-fns/parseISO';
import type {WarDay, WarPhase} from '~/api/schema';
import {i18n} from '~/i18n/i18n';

const RESET_WINDOW_MINUTES = 30;
const ROLES = ['elder', 'coLeader', 'leader'] as const;
const RIGHT_TO_LEFT_CHARACTER =
  /[\u0590-\u08FF\u202B\u202E\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** "War day 3 of 4". */
export function formatWarDay(phase: WarPhase, day: WarDay): string {
  const kind = phase === 'training' || phase === 'colosseum' ? phase : 'warDay';
  return i18n.t(`war.day.${kind}`, {number: day.number, total: day.count});
}

/** "Ends in about 5 h". */
export function formatTimeLeft(day: WarDay, now: number): string {
  const minutes = differenceInMinutes(parseISO(day.endsAt), now);
  if (minutes >= 60) {
    return i18n.t('war.day.endsInHours', {hours: Math.round(minutes / 60)});
  }
  if (minutes > 0) {
    return i18n.t('war.day.endsSoon');
  }
  return i18n.t(
    minutes >= -RESET_WINDOW_MINUTES ? 'war.day.endingNow' : 'war.day.ended',
  );
}

export function formatRole(role: string): string {
  return i18n.t(`war.roles.${ROLES.find(known => known === role) ?? 'member'}`);
}

/** Keeps a right-to-left name from reordering the names and figures around it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(name) ? `\u2068${name}\u2069` : name;
}
