import type { Notifications, PermissionState } from '@/services/device/DeviceServices';

const PERMISSION_STATES: Record<NotificationPermission, PermissionState> = {
  default: 'undetermined',
  granted: 'granted',
  denied: 'blocked',
};

/** `setTimeout` fires at once for a longer delay. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Shows browser notifications from timers, which last only while the page is open. */
export function createNotifications(): Notifications {
  const tapListeners = new Set<(notificationId: string) => void>();
  let timers: number[] = [];

  return {
    permission: {
      getState: async () => PERMISSION_STATES[Notification.permission],
      request: async () => PERMISSION_STATES[await Notification.requestPermission()],
      openSettings: async () => window.alert("Allow notifications in the browser's site settings."),
    },
    async replaceScheduled(notifications) {
      timers.forEach((timer) => window.clearTimeout(timer));
      timers = notifications.flatMap(({ id, title, body, triggerAt }) => {
        const delayMs = triggerAt.getTime() - Date.now();
        if (delayMs <= 0 || delayMs > MAX_DELAY_MS) {
          return [];
        }
        return window.setTimeout(() => {
          const notification = new Notification(title, { body, tag: id });
          notification.onclick = () => tapListeners.forEach((listener) => listener(id));
        }, delayMs);
      });
    },
    subscribeToTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
}
