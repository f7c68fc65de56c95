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
    const {isEnabled, alertedBattleId, markAlerted} =
      useTiltAlertsStore.getState();
    const firstLoss = getStreakBattles(session.battles).at(-1);
    if (!isEnabled || !firstLoss || firstLoss.id === alertedBattleId) {
      return;
    }
    const alert = getTiltAlert(session);
    if (permission === 'granted') {
      markAlerted(firstLoss.id);
      push.show(alert).catch(() => showInAppAlert(alert));
    } else if (navigationRef.getCurrentRoute()?.name !== 'Session') {
      // The Session tab has its own banner.
      markAlerted(firstLoss.id);
      showInAppAlert(alert);
    }
  }, [permission, push, session]);
}

function showInAppAlert({title, body}: PushAlert): void {
  showToast({title, message: body, tone: 'info'});
}
