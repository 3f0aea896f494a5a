import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useFarm } from '@/context/FarmProvider';
import { useFarmDay } from '@/context/useFarmDay';
import { findNextRow, type BatchTarget } from '@/domain/dailyWork/batchEntry';

export type BatchOutcome = { activityCount: number; exceptionSummary: string };

type Props = {
  title: string;
  target: BatchTarget;
  outcome: BatchOutcome;
  onOpenRow(rowId: string): void;
};

/** It has no footer, so that a repeated tap on the previous footer cannot record the next row. */
export function BatchResult({ title, target, outcome, onOpenRow }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nextRow = findNextRow(useFarm(), target, useFarmDay().dayStartMs);
  const count = outcome.activityCount;
  const message =
    count > 0 ? t(`rounds.${target.activityType}.saved`, { count }) : t('common.saved');
  useAnnouncement(message);

  return (
    <StackScreenFrame title={title}>
      <ScrollBody>
        <EmptyState
          icon="check-bold"
          tone="success"
          title={message}
          text={outcome.exceptionSummary}
          action={
            nextRow
              ? {
                  label: t('rounds.nextRow', { name: nextRow.name }),
                  onPress: () => onOpenRow(nextRow.id),
                }
              : { label: t('common.done'), onPress: navigation.goBack }
          }
        >
          {nextRow && (
            <ActionButton variant="link" label={t('common.done')} onPress={navigation.goBack} />
          )}
        </EmptyState>
      </ScrollBody>
    </StackScreenFrame>
  );
}
