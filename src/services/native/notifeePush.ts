import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import {i18n} from '~/i18n/i18n';
import type {PushPermission, PushService} from '../pushService';

const TILT_CHANNEL_ID = 'tilt-alerts';
/** A drawable in the Android project. */
const SMALL_ICON_NAME = 'ic_notification';

/** Android reports `denied` until the user has allowed notifications, also before any prompt. */
const PERMISSION_BY_STATUS: Record<AuthorizationStatus, PushPermission> = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

function toPermission(settings: NotificationSettings): PushPermission {
  return PERMISSION_BY_STATUS[settings.authorizationStatus];
}

export const notifeePush: PushService = {
  getPermission: () => notifee.getNotificationSettings().then(toPermission),
  requestPermission: () =>
    notifee.requestPermission({badge: false}).then(toPermission),
  getToken: async () => null,
  async show({title, body}) {
    // Idempotent on Android, and a no-op on iOS.
    await notifee.createChannel({
      id: TILT_CHANNEL_ID,
      name: i18n.t('session.alerts.title'),
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      // A fixed id makes a new alert replace the previous one.
      id: TILT_CHANNEL_ID,
      title,
      body,
      android: {
        channelId: TILT_CHANNEL_ID,
        smallIcon: SMALL_ICON_NAME,
        pressAction: {id: 'default'},
      },
    });
  },
};
