import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const FEEDBACK_TYPES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function playHaptic(kind: 'selection' | keyof typeof FEEDBACK_TYPES): void {
  void (kind === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK_TYPES[kind]));
}
