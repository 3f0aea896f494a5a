import { ACTIVITY_ICONS } from '@/app/shared/history/activityIcons';
import type { IconName } from '@/components/AppIcon';
import type { Tone } from '@/components/theme';
import type { Alert, BoxAlert } from '@/domain/dailyWork/listAlerts';
import { findTargetDeviation } from '@/domain/water/classifyReading';
import type { Formatter } from '@/locales/createFormatter';
import { formatReading } from '@/locales/formatReading';
import { i18n } from '@/locales/i18n';
import { joinParts } from '@/locales/joinParts';

type AlertDescription = { title: string; subtitle: string; icon: IconName; tone: Tone };

export function describeAlert(alert: Alert, now: Date, formatter: Formatter): AlertDescription {
  const tone = alert.isUrgent ? 'danger' : 'warning';
  switch (alert.kind) {
    case 'timeLimit':
    case 'notAlive':
      return { ...describeBoxAlert(alert, now, formatter), tone };
    case 'reading': {
      const { parameter, reading, system } = alert;
      const state = alert.isUrgent ? 'outOfRange' : findTargetDeviation(reading.value, parameter);
      const parts = [formatReading(reading.value, parameter), system.name];
      if (alert.isOld) parts.push(formatter.formatDateTime(reading.at));
      const title = i18n.t(`today.reading.${state ?? 'outOfRange'}`, { name: parameter.name });
      return { title, subtitle: joinParts(parts), icon: 'waves', tone };
    }
    case 'issues': {
      const { row, issueCount } = alert.worstRow;
      return {
        title: i18n.t('today.issues.title', { count: alert.issueCount }),
        subtitle: i18n.t('today.issues.worstRow', { count: issueCount, name: row.name }),
        icon: 'medical-bag',
        tone: 'danger',
      };
    }
    case 'untested': {
      const { lastTestedAt, system } = alert;
      const subtitle = lastTestedAt
        ? i18n.t('today.untested.lastReading', {
            duration: formatter.formatDuration(now.getTime() - Date.parse(lastTestedAt)),
          })
        : i18n.t('today.untested.noReading');
      const title = i18n.t('today.untested.title', { name: system.name });
      return { title, subtitle, icon: 'clock-alert-outline', tone };
    }
  }
}

/** "20 min overdue", "40 min left", or "for 3 h" in a status that does not count as alive. */
export function formatBoxTime(
  kind: BoxAlert['kind'],
  timeMs: number,
  now: Date,
  { formatDuration }: Formatter,
): string {
  const elapsedMs = now.getTime() - timeMs;
  if (kind === 'notAlive') return i18n.t('today.elapsed', { duration: formatDuration(elapsedMs) });
  const duration = formatDuration(Math.abs(elapsedMs));
  return i18n.t(elapsedMs >= 0 ? 'today.overdue' : 'today.remaining', { duration });
}

function describeBoxAlert({ kind, status, boxes }: BoxAlert, now: Date, formatter: Formatter) {
  const rule = kind === 'notAlive' ? kind : status.timeLimitBasis;
  const icons = {
    status_change: 'timer-outline',
    last_check: ACTIVITY_ICONS.moult_check,
    notAlive: 'close-octagon-outline',
  } as const;
  const [first] = boxes;
  return {
    title: i18n.t(`today.boxAlerts.${rule}`, { status: status.name, count: boxes.length }),
    subtitle: first
      ? `${first.box.code} · ${formatBoxTime(kind, first.timeMs, now, formatter)}`
      : '',
    icon: icons[rule],
  };
}
