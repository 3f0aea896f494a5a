import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatStatusName } from '@/app/shared/history/formatStatusName';
import { OpenIssueRow } from '@/app/shared/issues/OpenIssueRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { useNow } from '@/context/useNow';
import { findById } from '@/domain/farmState';
import { countDaysBetween, toFarmDate } from '@/domain/farmTime';
import type { ActivityType, Crab } from '@/types/api';

import { CrabCard } from './CrabCard';
import { QuickActions } from './QuickActions';

type Props = {
  boxId: string;
  crab: Crab;
  onLogActivity(type: ActivityType): void;
  /** Shown between the quick actions and the open issues. */
  children: ReactNode;
};

export function CurrentCrabSection({ boxId, crab, onLogActivity, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = findById(useFarm().statuses, crab.statusId);
  const sinceText = useSinceText(crab.statusAt);
  const openIssues = crab.openIssues ?? [];

  return (
    <>
      <CrabCard
        crab={crab}
        title={formatStatusName(status)}
        caption={sinceText}
        color={status?.colour}
        onPress={() => navigation.navigate('CrabRecord', { crabId: crab.id })}
      />
      <QuickActions
        onLogActivity={onLogActivity}
        onAddIssue={() => navigation.navigate('IssueForm', { boxId })}
      />
      {children}
      {openIssues.length > 0 && <SectionHeader title={t('issues.openIssues')} />}
      {openIssues.map((issue) => (
        <OpenIssueRow key={issue.id} issue={issue} />
      ))}
    </>
  );
}

function useSinceText(instant: string): string {
  const { t } = useTranslation();
  const { timezone } = useFarm().farm;
  const { formatDate, formatTime } = useFormatter();
  const date = toFarmDate(instant, timezone);
  const dayCount = countDaysBetween(date, toFarmDate(useNow(), timezone));
  const time = formatTime(instant);

  if (dayCount <= 0) return t('box.sinceToday', { time });
  if (dayCount === 1) return t('box.sinceYesterday', { time });
  return t('box.sinceDate', { date: formatDate(date), time });
}
