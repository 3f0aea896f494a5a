import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusChoice } from '@/app/shared/crabForms/StatusChoice';
import { formatStatusName } from '@/app/shared/history/formatStatusName';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { CheckMark } from '@/components/CheckMark';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing, type Tone } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { useServices } from '@/context/ServicesProvider';
import type { BatchActivityType, BatchEntry, BatchException } from '@/domain/dailyWork/batchEntry';
import { findById, listActive } from '@/domain/farmState';

import { EXCEPTION_ICONS } from './describeBatchTile';

const CHOICES = [
  { kind: 'skip', tone: 'neutral' },
  { kind: 'notEating', tone: 'warning' },
  { kind: 'dead', tone: 'danger' },
] as const satisfies { kind: BatchException['kind']; tone: Tone }[];

type Props = {
  entry: BatchEntry;
  activityType: BatchActivityType;
  onChoose(exception: BatchException | undefined): void;
  onClose(): void;
};

/** Marks one crab's exception with a single tap. */
export function ExceptionSheet({ entry, activityType, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { statuses } = useFarm();
  const { box, crab, exception } = entry;
  const otherStatuses = listActive(statuses).filter(({ id }) => id !== crab.statusId);

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={box.code}
      subtitle={formatStatusName(findById(statuses, crab.statusId))}
    >
      {exception && (
        <ActionButton
          variant="tinted"
          icon="undo"
          label={t('rounds.clearException')}
          onPress={() => onChoose(undefined)}
        />
      )}
      <View>
        {CHOICES.map(({ kind, tone }) => (
          <ListRow
            key={kind}
            variant="plain"
            title={t(`rounds.exceptions.${kind}`)}
            subtitle={t(`rounds.${activityType}.hints.${kind}`)}
            aria-label={t(`rounds.exceptions.${kind}`)}
            leading={<IconCircle icon={EXCEPTION_ICONS[kind]} tone={tone} />}
            trailing={exception?.kind === kind && <CheckMark isChecked shape="circle" />}
            hasChevron={false}
            onPress={() => onChoose(exception?.kind === kind ? exception : { kind })}
          />
        ))}
      </View>
      {otherStatuses.length > 0 && (
        <SectionHeader title={t('box.actions.changeStatus')} style={styles.heading} />
      )}
      {otherStatuses.map((status) => (
        <StatusChoice
          key={status.id}
          status={status}
          isCurrent={false}
          onPress={() =>
            onChoose({
              kind: 'status',
              statusId: status.id,
              markedAt: clock.getNow().toISOString(),
            })
          }
        />
      ))}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } });
