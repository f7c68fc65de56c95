import {AccessibilityInfo} from 'react-native';
import Toast, {type ToastShowParams} from 'react-native-toast-message';
import {i18n} from '~/i18n/i18n';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 7000;

export type ToastTone = 'success' | 'error' | 'info';

export interface ToastAction {
  label: string;
  onPress(): void;
}

interface ToastOptions {
  title: string;
  message?: string;
  tone?: ToastTone;
  action?: ToastAction;
}

let activeToast: ToastShowParams | null = null;

export function showToast({
  title,
  message,
  tone = 'success',
  action,
}: ToastOptions): void {
  const toast: ToastShowParams = {
    type: tone,
    text1: title,
    text2: message,
    props: {action},
    visibilityTime: action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    onHide() {
      if (activeToast === toast) {
        activeToast = null;
      }
    },
  };
  activeToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(
    [title, message].filter(Boolean).join('. '),
  );
}

export function showUndoToast(title: string, onUndo: () => void): void {
  showToast({
    title,
    tone: 'info',
    action: {label: i18n.t('common.undo'), onPress: onUndo},
  });
}

/** Shows the active toast on the topmost remaining host, after its own host was unmounted. */
export function transferActiveToast(): void {
  if (activeToast) {
    Toast.show(activeToast);
    activeToast = null;
  }
}
