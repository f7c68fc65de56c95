import type {ResultRecord} from '~/domain/playerResults';
import {i18n} from '~/i18n/i18n';
import {getWinRateColor, type ColorName} from '~/theme';

/** "12 W – 8 L", with the draws if there are any. */
export function formatRecord({wins, losses, draws}: ResultRecord): string {
  return draws === 0
    ? i18n.t('stats.record', {wins, losses})
    : i18n.t('stats.recordWithDraws', {wins, losses, draws});
}

/** A low-data win rate gets no colour. */
export function getRecordColor({winRate, isLowData}: ResultRecord): ColorName {
  return isLowData ? 'textSecondary' : getWinRateColor(winRate);
}
