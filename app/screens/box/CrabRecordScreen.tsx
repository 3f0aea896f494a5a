import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatStatusName } from '@/app/shared/history/formatStatusName';
import { IssueHistoryCard } from '@/app/shared/issues/IssueHistoryCard';
import { QueryState } from '@/app/shell/QueryState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { useColors } from '@/components/theme';
import { useCrabRecord } from '@/context/api/useCrabHistory';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { findById } from '@/domain/farmState';
import type { CrabSummary } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { CrabCard } from './CrabCard';
import { TimelineList } from './TimelineList';
import { WeightChart } from './WeightChart';

export function CrabRecordScreen({ route }: ScreenProps<'CrabRecord'>) {
  const { t } = useTranslation();
  const { crabId } = route.params;
  const { record, query, isLoaded } = useCrabRecord(crabId);

  if (!record) {
    return (
      <StackScreenFrame title={t('box.record.title')}>
        <ScrollBody>
          <QueryState query={query} hasData={false} />
        </ScrollBody>
      </StackScreenFrame>
    );
  }

  const { crab, weights, issues } = record;
  // A crab that has left its box gets no more weights.
  const showsGrowth = crab.state === 'active' || weights.length > 1;
  return (
    <StackScreenFrame
      title={t('box.record.title')}
      subtitle={t('box.record.subtitle', { code: crab.boxCode })}
    >
      <TimelineList key={crabId} crabId={crabId}>
        <CrabOutcome crab={crab} />
        {showsGrowth && <SectionHeader title={t('box.record.growth')} />}
        {!isLoaded && <QueryState query={query} hasData={false} />}
        {isLoaded && showsGrowth && <WeightChart weights={weights} />}
        {(isLoaded || issues.length > 0) && <SectionHeader title={t('box.record.issues')} />}
        {isLoaded && issues.length === 0 && <InlineNotice message={t('box.record.noIssues')} />}
        {issues.map((issue) => (
          <IssueHistoryCard key={issue.id} issue={issue} />
        ))}
      </TimelineList>
    </StackScreenFrame>
  );
}

function CrabOutcome({ crab }: { crab: CrabSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { formatRelativeDate } = useFormatter();
  const status = findById(useFarm().statuses, crab.statusId);
  const { state, endedAt, nextCrabId } = crab;

  if (state === 'active') {
    const caption = t('box.record.states.active');
    return (
      <CrabCard
        crab={crab}
        title={formatStatusName(status)}
        caption={caption}
        color={status?.colour}
      />
    );
  }

  const colorByState = {
    harvested: colors.successVivid,
    dead: colors.dangerVivid,
    transferred: colors.accent,
  };
  return (
    <>
      <CrabCard
        crab={crab}
        title={t(`box.record.states.${state}`)}
        caption={endedAt && formatRelativeDate(endedAt)}
        color={colorByState[state]}
      />
      {!!nextCrabId && (
        <ActionButton
          variant="tinted"
          icon="arrow-right"
          label={t('box.record.followTransfer')}
          onPress={() => navigation.navigate('CrabRecord', { crabId: nextCrabId })}
        />
      )}
    </>
  );
}
