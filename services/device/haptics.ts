import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './DeviceServices';

function playFeedback(type: NotificationFeedbackType) {
  // Every haptic accompanies a visible message, so a failed one needs no report.
  notificationAsync(type).catch(() => undefined);
}

export const haptics: Haptics = {
  signalSuccess: () => playFeedback(NotificationFeedbackType.Success),
  signalError: () => playFeedback(NotificationFeedbackType.Error),
};
