import {createPersistedStore} from './createPersistedStore';

interface TiltAlertsState {
  isEnabled: boolean;
  hasDismissedOffer: boolean;
  /** Android reports the same permission before its prompt as after a refusal. */
  hasRequestedPermission: boolean;
  /** Identifies the streak and the channel of the last alert. */
  lastAlertKey: string | null;
  setIsEnabled(isEnabled: boolean): void;
  dismissOffer(): void;
  markPermissionRequested(): void;
  markAlerted(alertKey: string): void;
}

export const useTiltAlertsStore = createPersistedStore<TiltAlertsState>(
  {name: 'tiltAlerts', version: 1},
  set => ({
    isEnabled: true,
    hasDismissedOffer: false,
    hasRequestedPermission: false,
    lastAlertKey: null,
    setIsEnabled: isEnabled => set({isEnabled}),
    dismissOffer: () => set({hasDismissedOffer: true}),
    markPermissionRequested: () => set({hasRequestedPermission: true}),
    markAlerted: lastAlertKey => set({lastAlertKey}),
  }),
);
