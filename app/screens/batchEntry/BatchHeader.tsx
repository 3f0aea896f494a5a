import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FeedAmountRow } from '@/app/shared/crabForms/FeedAmountRow';
import { ActionButton } from '@/components/ActionButton';
import { ButtonRow } from '@/components/ButtonRow';
import { InlineNotice } from '@/components/InlineNotice';
import { spacing } from '@/components/theme';
import { useFormatter } from '@/context/useFormatter';
import { countExceptions, type BatchActivityType } from '@/domain/dailyWork/batchEntry';

import type { Batch } from './useBatch';

type Props = { activityType: BatchActivityType; batch: Batch };

/** The notices and the feed amount above a batch's tiles. */
export function BatchHeader({ activityType, batch }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isEditingAmount, setIsEditingAmount] = useState(false);
  const { staleBatch, voidExceptionCount } = batch;

  return (
    <View style={styles.header}>
      {staleBatch && (
        <>
          <InlineNotice
            tone="warning"
            icon="history"
            title={t('rounds.stale.title', { time: formatDateTime(staleBatch.updatedAt) })}
            message={t('rounds.stale.message', { count: countExceptions(staleBatch) })}
          />
          <ButtonRow>
            <ActionButton
              isCompact
              variant="secondary"
              label={t('rounds.stale.discard')}
              onPress={batch.clearChoices}
            />
            <ActionButton
              isCompact
              variant="tinted"
              label={t('rounds.stale.restore')}
              onPress={() => batch.saveChoices({ ...staleBatch, repeatsFeeding: false })}
            />
          </ButtonRow>
        </>
      )}
      {voidExceptionCount > 0 && (
        <InlineNotice message={t('rounds.voidExceptions', { count: voidExceptionCount })} />
      )}
      {activityType === 'feeding' && (
        <>
          {batch.fedCrabs.length > 0 && <AlreadyFedNotice batch={batch} />}
          <FeedAmountRow isOpen={isEditingAmount} onOpenChange={setIsEditingAmount} />
        </>
      )}
    </View>
  );
}

function AlreadyFedNotice({ batch: { choices, fedCrabs, saveChoices } }: { batch: Batch }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { repeatsFeeding } = choices;
  const lastFedMs = fedCrabs.reduce(
    (latestMs, { lastFedAt = '' }) => Math.max(latestMs, Date.parse(lastFedAt)),
    0,
  );
  const state = repeatsFeeding ? 'included' : 'excluded';

  return (
    <InlineNotice
      tone={repeatsFeeding ? 'warning' : 'success'}
      title={t('rounds.alreadyFed.title', { count: fedCrabs.length, time: formatTime(lastFedMs) })}
      message={t(`rounds.alreadyFed.${state}.message`)}
      action={{
        label: t(`rounds.alreadyFed.${state}.action`),
        onPress: () => saveChoices({ ...choices, repeatsFeeding: !repeatsFeeding }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
