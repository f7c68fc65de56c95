import {trigger} from 'react-native-haptic-feedback';
import type {HapticsService} from '../services';

const FEEDBACK_TYPE_BY_PATTERN = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const systemHaptics: HapticsService = {
  trigger: pattern => trigger(FEEDBACK_TYPE_BY_PATTERN[pattern]),
};
