import * as ExpoNotifications from 'expo-notifications';
import pLimit from 'p-limit';

import { createPermission } from './createPermission';
import type { LocalNotification, Notifications } from './DeviceServices';

const CHANNEL_ID = 'reminders';

/** iOS keeps at most 64 scheduled notifications for an app. */
const MAX_SCHEDULED_COUNT = 64;

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
function createChannel() {
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Brackish',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  await createChannel();
  return ExpoNotifications.requestPermissionsAsync();
}

async function replaceScheduled(notifications: LocalNotification[]) {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await createChannel();
  const earliestNotifications = [...notifications]
    .sort((left, right) => left.triggerAt.getTime() - right.triggerAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
  for (const { id, title, body, triggerAt } of earliestNotifications) {
    // iOS rejects a date trigger in the past.
    if (triggerAt.getTime() <= Date.now()) {
      continue;
    }
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAt,
        channelId: CHANNEL_ID,
      },
    });
  }
}

function subscribeToTap(listener: (notificationId: string) => void) {
  const handleResponse = (response: ExpoNotifications.NotificationResponse) => {
    ExpoNotifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  };
  // The tap that launched the app precedes every subscription.
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Local notifications only: the app registers no push token. */
export function createNotifications(): Notifications {
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  // Overlapping replacements would keep notifications from both lists.
  const runSerially = pLimit(1);

  return {
    permission: createPermission(ExpoNotifications.getPermissionsAsync, requestPermission),
    replaceScheduled: (notifications) => runSerially(replaceScheduled, notifications),
    subscribeToTap,
  };
}
