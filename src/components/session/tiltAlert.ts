import type {Session} from '~/domain/sessions';
import {TILT_LOSS_COUNT} from '~/domain/tilt';
import {i18n} from '~/i18n/i18n';
import type {PushAlert} from '~/services/pushService';

/** The text of the banner and the notification, for a session whose `tiltState` is not `ok`. */
export function getTiltAlert({streak, tiltState}: Session): PushAlert {
  const lossCount = -streak;
  if (tiltState === 'warning') {
    return {
      title: i18n.t('session.tilt.warningTitle'),
      body: i18n.t('session.tilt.warningBody'),
    };
  }
  return {
    title: i18n.t('session.tilt.title', {lossCount}),
    body: i18n.t(
      lossCount < TILT_LOSS_COUNT
        ? 'session.tilt.leakBody'
        : 'session.tilt.body',
    ),
  };
}
