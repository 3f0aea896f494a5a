import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { QueryState } from '@/app/shell/QueryState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { IconCircle } from '@/components/IconCircle';
import { InlineNotice } from '@/components/InlineNotice';
import { ListRow } from '@/components/ListRow';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionHeader } from '@/components/SectionHeader';
import { useIssue } from '@/context/useCrabHistory';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { buildIssueReference, type MergedIssue } from '@/domain/issues';
import type { ScreenProps } from '@/types/navigation';
import type { ItemDraft } from '@/types/queue';

import { IssueCard } from './IssueCard';
import { ResolutionSheet } from './ResolutionSheet';
import { TreatmentList } from './TreatmentList';
import { TreatmentSheet } from './TreatmentSheet';

export function IssueDetailScreen({ route, navigation }: ScreenProps<'IssueDetail'>) {
  const { t } = useTranslation();
  const { issue, query, isLoaded } = useIssue(route.params.issueId);
  const refreshProps = usePullToRefresh();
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
  return (
    <StackScreenFrame
      title={title}
      subtitle={box && t('box.record.subtitle', { code: box.code })}
      footer={box && <IssueActions key={issue.id} issue={issue} />}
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
            icon="cloud-off-outline"
            message={t('issues.detail.unloadedCount', { count: unloadedCount })}
            action={{ label: t('common.tryAgain'), onPress: query.reload }}
          />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}

function IssueActions({ issue }: { issue: MergedIssue }) {
  const { t } = useTranslation();
  const saveItems = useSaveItems();
  const { runAction } = useAction();
  const [sheetName, setSheetName] = useState<'treatment' | 'resolution'>();
  const closeSheet = () => setSheetName(undefined);

  function reopenIssue() {
    const draft: ItemDraft = {
      kind: 'issueStateChange',
      ...buildIssueReference(issue),
      payload: { issueId: issue.id, state: 'open' },
    };
    runAction(() => saveItems([draft], t('issues.detail.reopened')));
  }

  return (
    <>
      <ActionBar>
        {issue.state === 'open' ? (
          <ActionButton
            variant="secondary"
            label={t('issues.detail.resolve')}
            onPress={() => setSheetName('resolution')}
          />
        ) : (
          <ActionButton
            variant="secondary"
            icon="restore"
            label={t('issues.detail.reopen')}
            onPress={reopenIssue}
          />
        )}
        {issue.state === 'open' && (
          <ActionButton
            label={t('issues.detail.addTreatment')}
            onPress={() => setSheetName('treatment')}
          />
        )}
      </ActionBar>
      <TreatmentSheet issue={issue} isOpen={sheetName === 'treatment'} onClose={closeSheet} />
      <ResolutionSheet issue={issue} isOpen={sheetName === 'resolution'} onClose={closeSheet} />
    </>
  );
}
