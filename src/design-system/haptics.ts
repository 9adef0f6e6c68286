import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
};

export function playHaptic(kind: keyof typeof HAPTICS): void {
  // A device without a vibration motor rejects the call, which must not fail the user's action.
  void Promise.allSettled([HAPTICS[kind]()]);
}
