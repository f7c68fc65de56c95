import {createPersistedStore} from './createPersistedStore';

interface TiltAlertsState {
  isEnabled: boolean;
  hasDismissedOffer: boolean;
  /** Android reports the same permission before its prompt as after a refusal. */
  hasRequestedPermission: boolean;
  /** The first loss of the streak that the last alert was about. */
  alertedBattleId: string | null;
  setIsEnabled(isEnabled: boolean): void;
  dismissOffer(): void;
  markPermissionRequested(): void;
  markAlerted(battleId: string): void;
}

export const useTiltAlertsStore = createPersistedStore<TiltAlertsState>(
  {name: 'tiltAlerts', version: 1},
  set => ({
    isEnabled: true,
    hasDismissedOffer: false,
    hasRequestedPermission: false,
    alertedBattleId: null,
    setIsEnabled: isEnabled => set({isEnabled}),
    dismissOffer: () => set({hasDismissedOffer: true}),
    markPermissionRequested: () => set({hasRequestedPermission: true}),
    markAlerted: alertedBattleId => set({alertedBattleId}),
  }),
);
