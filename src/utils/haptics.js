import * as Haptics from 'expo-haptics';

// A device without a vibration motor rejects the call, which must not fail the action.
function ignoreRejection() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreRejection);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreRejection);
}

export function playErrorHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreRejection);
}
