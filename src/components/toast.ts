import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from '../utils/haptics';

export type ToastKind = 'success' | 'info' | 'error';

interface ToastOptions {
  kind?: ToastKind;
  detail?: string;
}

export function showToast(title: string, { kind = 'success', detail }: ToastOptions = {}): void {
  Toast.show({ type: kind, text1: title, text2: detail });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** `title` names what failed; the message of `error` gives the cause. */
export function showErrorToast(title: string, error: unknown): void {
  playHaptic('error');
  showToast(title, { kind: 'error', detail: error instanceof Error ? error.message : undefined });
}
