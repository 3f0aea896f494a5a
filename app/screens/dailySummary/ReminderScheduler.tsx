import { useEffect, useRef } from 'react';

import { navigationRef } from '@/app/navigation/navigationRef';
import { useDailySummary } from '@/context/DailySummaryProvider';
import { useServices } from '@/context/ServicesProvider';
import { useSession } from '@/context/SessionProvider';
import { useFormatter } from '@/context/useFormatter';
import { buildTimeLimitAlertId } from '@/domain/dailyWork/listAlerts';
import { listReminders, type Reminder } from '@/domain/dailyWork/listReminders';
import { MINUTE_MS } from '@/domain/farmTime';
import type { Formatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';

const ID_SEPARATOR = '@';
const MAX_LISTED_CODE_COUNT = 4;

/** Keeps the phone's local notifications equal to the open farm's reminders. */
export function ReminderScheduler() {
  const { clock, device, authentication } = useServices();
  const { notifications } = device;
  const session = useSession();
  const formatter = useFormatter();
  const { crabs, now, notificationPermission } = useDailySummary();
  const isAllowed = notificationPermission.state === 'granted';
  const scheduledJson = useRef<string>(undefined);

  useEffect(() => {
    if (!isAllowed) return;
    // Whole minutes, so that the jitter of each clock calibration does not count as a change.
    const offsetMs = Math.round((clock.getNow().getTime() - Date.now()) / MINUTE_MS) * MINUTE_MS;
    const scheduled = listReminders(crabs.deadlineGroups, now).map((reminder) =>
      buildNotification(reminder, offsetMs, formatter),
    );
    const json = JSON.stringify(scheduled);
    if (json === scheduledJson.current) return;
    scheduledJson.current = json;
    // A failure is retried when `now` next changes.
    notifications.replaceScheduled(scheduled).catch(() => (scheduledJson.current = undefined));
  }, [isAllowed, crabs, now, clock, formatter, notifications]);

  useEffect(() => notifications.subscribeToTap(openAlert), [notifications]);

  useEffect(
    () => () => {
      // Android also unmounts the app when its activity closes, and the reminders must outlive that.
      const isSignedIn = authentication.store.getState().session === session;
      if (isSignedIn && session.farmStore.getState().state) return;
      notifications.replaceScheduled([]).catch(() => undefined);
    },
    [authentication, session, notifications],
  );

  return null;
}

/** `offsetMs` is the server's clock minus the phone's, which is the one that triggers it. */
function buildNotification(reminder: Reminder, offsetMs: number, { formatTime }: Formatter) {
  const { status, boxCodes, triggerMs, deadlineMs } = reminder;
  const count = boxCodes.length;
  const values = {
    time: formatTime(deadlineMs),
    codes: boxCodes.slice(0, MAX_LISTED_CODE_COUNT).join(', '),
    otherCount: count - MAX_LISTED_CODE_COUNT,
  };
  return {
    id: [buildTimeLimitAlertId(status.id), triggerMs].join(ID_SEPARATOR),
    title: i18n.t(`today.boxAlerts.${status.timeLimitBasis}`, { status: status.name, count }),
    body: i18n.t(`today.reminders.${values.otherCount > 0 ? 'bodyWithOthers' : 'body'}`, values),
    triggerAt: new Date(triggerMs - offsetMs),
  };
}

function openAlert(notificationId: string) {
  const [alertId = ''] = notificationId.split(ID_SEPARATOR);
  navigationRef.navigate('AlertBoxes', { alertId });
}
