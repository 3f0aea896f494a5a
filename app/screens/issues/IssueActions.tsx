import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { buildIssueReference, type MergedIssue } from '@/domain/history/issues';
import type { ItemDraft } from '@/types/queue';

import { ResolutionSheet } from './ResolutionSheet';
import { TreatmentSheet } from './TreatmentSheet';

/** The sheets stay mounted when the crab leaves the farm, so that a typed treatment is kept. */
export function IssueActions({ issue }: { issue: MergedIssue }) {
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
      {issue.currentBox && (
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
      )}
      <TreatmentSheet issue={issue} isOpen={sheetName === 'treatment'} onClose={closeSheet} />
      <ResolutionSheet issue={issue} isOpen={sheetName === 'resolution'} onClose={closeSheet} />
    </>
  );
}
