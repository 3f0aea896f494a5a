import { useTranslation } from 'react-i18next';

import { describeError } from '@/app/forms/describeError';
import { QueryState } from '@/app/shell/QueryState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { IconCircle } from '@/components/IconCircle';
import { InlineNotice } from '@/components/InlineNotice';
import { ListRow } from '@/components/ListRow';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { useIssue } from '@/context/api/useCrabHistory';
import { useIsOffline } from '@/context/SessionProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import type { ScreenProps } from '@/types/navigation';

import { IssueActions } from './IssueActions';
import { IssueCard } from './IssueCard';
import { TreatmentList } from './TreatmentList';

export function IssueDetailScreen({ route, navigation }: ScreenProps<'IssueDetail'>) {
  const { t } = useTranslation();
  const { issue, query, isLoaded } = useIssue(route.params.issueId);
  const refreshProps = usePullToRefresh();
  const isOffline = useIsOffline();
  const title = t('issues.detail.title');

  if (!issue) {
    return (
      <StackScreenFrame title={title}>
        <ScrollBody>
          <QueryState query={query} hasData={false} />
        </ScrollBody>
      </StackScreenFrame>
    );
  }

  const box = issue.currentBox;
  const unloadedCount = issue.treatmentCount - issue.treatments.length;
  const hasServerError = !!query.error && !isOffline;
  return (
    <StackScreenFrame
      title={title}
      subtitle={box && t('box.record.subtitle', { code: box.code })}
      footer={<IssueActions key={issue.id} issue={issue} />}
    >
      <ScrollBody {...refreshProps}>
        <IssueCard issue={issue} />
        <ListRow
          variant="card"
          title={box ? t('box.record.subtitle', { code: box.code }) : t('box.record.title')}
          subtitle={t(box ? 'issues.detail.openBox' : 'issues.detail.crabLeft')}
          leading={<IconCircle icon={box ? 'cube-outline' : 'history'} />}
          onPress={() =>
            box
              ? navigation.navigate('BoxDetail', { boxId: box.id }, { pop: true })
              : navigation.navigate('CrabRecord', { crabId: issue.crabId }, { pop: true })
          }
        />
        <SectionHeader title={t('issues.detail.treatments')} />
        {isLoaded && <QueryState query={query} hasData />}
        <TreatmentList issue={issue} />
        {unloadedCount > 0 && !isLoaded && !query.error && <LoadingSkeleton rowCount={1} />}
        {unloadedCount > 0 && (!!query.error || !!query.staleCopyLoadedAt) && (
          <InlineNotice
            tone={hasServerError ? 'danger' : 'neutral'}
            icon={hasServerError ? undefined : 'cloud-off-outline'}
            message={
              hasServerError
                ? describeError(query.error)
                : t('issues.detail.unloadedCount', { count: unloadedCount })
            }
            action={{ label: t('common.tryAgain'), onPress: query.reload }}
          />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
