import {useEffect} from 'react';
import {useBattleSync} from '~/api/battles';
import {getTiltAlert} from '~/components/session/tiltAlert';
import {showToast} from '~/components/ui/toast';
import {getEndedAt} from '~/domain/sessions';
import {getStreakBattles} from '~/domain/tilt';
import {navigationRef} from '~/navigation/navigationRef';
import type {PushAlert} from '~/services/pushService';
import {useServices} from '~/services/servicesContext';
import {useTiltAlertsStore} from '~/store/tiltAlertsStore';
import {useLatestSession} from './useLinkedBattles';
import {usePushPermission} from './usePushPermission';

/** Keeps the linked player's battles current on every screen, and alerts once per tilt. */
export function useTiltAlerts(): void {
  useBattleSync();
  const {push} = useServices();
  const {permission} = usePushPermission();
  const session = useLatestSession();

  useEffect(() => {
    if (
      !permission ||
      session?.tiltState !== 'tilt' ||
      getEndedAt(session, Date.now()) !== null
    ) {
      return;
    }
    const {isEnabled, lastAlertKey, markAlerted} =
      useTiltAlertsStore.getState();
    const firstLoss = getStreakBattles(session.battles).at(-1);
    // With the permission in the key, allowing notifications during a tilt sends the first one.
    const alertKey = `${firstLoss?.id} ${permission === 'granted' ? 'push' : 'toast'}`;
    if (!isEnabled || alertKey === lastAlertKey) {
      return;
    }
    const alert = getTiltAlert(session);
    if (permission === 'granted') {
      markAlerted(alertKey);
      push.show(alert).catch(() => showInAppAlert(alert));
    } else if (navigationRef.getCurrentRoute()?.name !== 'Session') {
      // The Session tab has its own banner.
      markAlerted(alertKey);
      showInAppAlert(alert);
    }
  }, [permission, push, session]);
}

function showInAppAlert({title, body}: PushAlert): void {
  showToast({title, message: body, tone: 'info'});
}
