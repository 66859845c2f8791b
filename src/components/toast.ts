import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from '../utils/haptics';

export type ToastKind = 'success' | 'info' | 'error';

interface ToastOptions {
  kind?: ToastKind;
  detail?: string;
}

export type ToastArguments = [title: string, options?: ToastOptions];

let interceptor: ((toast: ToastArguments) => void) | undefined;

/** Passes toasts to `onToast` instead of showing them, until the returned function is called. */
export function interceptToasts(onToast: (toast: ToastArguments) => void): () => void {
  interceptor = onToast;
  return () => (interceptor = undefined);
}

export function showToast(title: string, { kind = 'success', detail }: ToastOptions = {}): void {
  if (interceptor) return interceptor([title, { kind, detail }]);
  Toast.show({ type: kind, text1: title, text2: detail });
  AccessibilityInfo.announceForAccessibility(detail ? `${title}. ${detail}` : title);
}

/** `title` names what failed; the message of `error` gives the cause. */
export function showErrorToast(title: string, error: unknown): void {
  playHaptic('error');
  showToast(title, { kind: 'error', detail: error instanceof Error ? error.message : undefined });
}
