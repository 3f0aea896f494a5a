import type { IconName } from '@/components/AppIcon';
import type { Tone } from '@/components/theme';
import { toTimelineEntries, type EntryContent } from '@/domain/history/toTimelineEntries';
import { formatNumber } from '@/locales/formatNumber';
import { i18n } from '@/locales/i18n';
import type { ActivityType } from '@/types/api';
import type { QueueItem } from '@/types/queue';

import { ACTIVITY_ICONS } from './activityIcons';

export type EntryDescription = {
  title: string;
  icon: IconName;
  tone: Tone;
  /** A lot, grade, cause or dose. */
  detail?: string;
  note?: string;
};

type GetStatusName = (statusId: string) => string;

/** Describes a queue item from its own labels, without its farm's snapshot. */
export function describeItem(item: QueueItem): EntryDescription {
  const { statusName = '', parameterName, unit, systemName } = item.labels;
  const [entry] = toTimelineEntries(item);
  if (entry) return describeEntry(entry, () => statusName);

  if (item.kind !== 'reading') {
    return { title: i18n.t('timeline.entries.readingVoided'), icon: 'water-off', tone: 'neutral' };
  }
  const title = [parameterName, formatNumber(item.payload.value), unit].filter(Boolean).join(' ');
  return { title, detail: systemName, icon: 'water', tone: 'primary' };
}

export function describeEntry(entry: EntryContent, getStatusName: GetStatusName): EntryDescription {
  const { text, detail } = entry;
  switch (entry.type) {
    case 'stock':
      return describeStocking(entry);
    case 'remove':
      return describeRemoval(entry);
    case 'status': {
      const title = formatStatusTitle(entry, getStatusName);
      return { title, note: text, icon: 'swap-horizontal', tone: 'primary' };
    }
    case 'feeding':
    case 'moult_check':
    case 'weighing':
    case 'note': {
      const title = formatActivityTitle(entry.type, formatWeight(entry));
      return { title, note: text, icon: ACTIVITY_ICONS[entry.type], tone: 'primary' };
    }
    case 'issue_opened': {
      const title = i18n.t('timeline.entries.issueOpened', { title: text });
      return { title, icon: 'alert-circle-outline', tone: 'danger' };
    }
    case 'issue_resolved': {
      const title = i18n.t('timeline.entries.issueResolved', { title: text });
      return { title, icon: 'check', tone: 'success' };
    }
    case 'issue_reopened': {
      const title = i18n.t('timeline.entries.issueReopened', { title: text });
      return { title, icon: 'restore', tone: 'danger' };
    }
    case 'treatment':
      return {
        title: i18n.t('timeline.entries.treatment', { action: text }),
        detail: detail && i18n.t('timeline.entries.dose', { dose: detail }),
        icon: 'medical-bag',
        tone: 'warning',
      };
  }
}

function describeStocking(entry: EntryContent): EntryDescription {
  if (entry.transferBoxCode) {
    const title = i18n.t('timeline.entries.transferredIn', { code: entry.transferBoxCode });
    return { title, icon: 'import', tone: 'success' };
  }
  const weight = formatWeight(entry);
  return {
    title: weight
      ? i18n.t('timeline.entries.stockedAtWeight', { weight })
      : i18n.t('timeline.entries.stocked'),
    detail: entry.detail && i18n.t('box.lotName', { lot: entry.detail }),
    note: entry.text,
    icon: 'plus',
    tone: 'success',
  };
}

function describeRemoval(entry: EntryContent): EntryDescription {
  const { crabState, detail, text: note } = entry;
  if (crabState === 'transferred') {
    const title = i18n.t('timeline.entries.transferredOut', { code: entry.transferBoxCode });
    return { title, note, icon: 'export', tone: 'neutral' };
  }
  if (crabState === 'dead') {
    return {
      title: i18n.t('timeline.entries.died'),
      detail: detail && i18n.t('box.record.cause', { cause: detail }),
      note,
      icon: 'heart-off-outline',
      tone: 'danger',
    };
  }
  const weight = formatWeight(entry);
  return {
    title: weight
      ? i18n.t('timeline.entries.harvestedAtWeight', { weight })
      : i18n.t('timeline.entries.harvested'),
    detail: detail && i18n.t('box.record.grade', { grade: detail }),
    note,
    icon: 'basket-outline',
    tone: 'success',
  };
}

function formatStatusTitle(entry: EntryContent, getStatusName: GetStatusName): string {
  const { statusId = '', previousStatusId } = entry;
  const status = getStatusName(statusId);
  if (!previousStatusId) return i18n.t('timeline.entries.status', { status });
  if (previousStatusId === statusId) return i18n.t('timeline.entries.statusKept', { status });
  const previousStatus = getStatusName(previousStatusId);
  return i18n.t('timeline.entries.statusChanged', { previousStatus, status });
}

function formatActivityTitle(type: ActivityType, weight: string | undefined): string {
  switch (type) {
    case 'feeding':
      return weight
        ? i18n.t('timeline.entries.fedAmount', { weight })
        : i18n.t('timeline.entries.fed');
    case 'weighing':
      return i18n.t('timeline.entries.weighed', { weight });
    case 'moult_check':
      return i18n.t('timeline.entries.moultCheck');
    case 'note':
      return i18n.t('timeline.entries.note');
  }
}

function formatWeight({ value }: EntryContent): string | undefined {
  return value === undefined ? undefined : i18n.t('shell.grams', { value: formatNumber(value) });
}
