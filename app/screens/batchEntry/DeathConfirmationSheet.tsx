import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { InlineNotice } from '@/components/InlineNotice';
import { SectionHeader } from '@/components/SectionHeader';
import { useFarm } from '@/context/FarmProvider';
import type { BatchEntry } from '@/domain/dailyWork/batchEntry';
import type { Crab } from '@/types/api';

type Props = {
  isOpen: boolean;
  deaths: BatchEntry[];
  onChangeCause(crab: Crab, cause: string | undefined): void;
  onConfirm(): void;
  onClose(): void;
};

/** Names every crab that the batch removes, and takes an optional cause for each. */
export function DeathConfirmationSheet({ deaths, onChangeCause, onConfirm, ...sheet }: Props) {
  const { t } = useTranslation();
  const { symptoms } = useFarm();
  const count = deaths.length;
  const hasSymptoms = symptoms.length > 0;

  return (
    <ActionSheet {...sheet} title={t('rounds.deaths.title', { count })}>
      <InlineNotice tone="danger" message={t('rounds.deaths.message', { count })} />
      {deaths.map(({ box, crab, exception }) => {
        const cause = exception?.kind === 'dead' ? exception.cause : undefined;
        return (
          <Fragment key={crab.id}>
            <SectionHeader
              title={box.code}
              trailingText={hasSymptoms ? (cause ?? t('rounds.deaths.cause')) : undefined}
            />
            {hasSymptoms && (
              <ChipRow>
                {symptoms.map((symptom) => (
                  <FilterChip
                    key={symptom}
                    label={symptom}
                    isSelected={symptom === cause}
                    onPress={() => onChangeCause(crab, symptom === cause ? undefined : symptom)}
                  />
                ))}
              </ChipRow>
            )}
          </Fragment>
        );
      })}
      <ActionButton
        variant="danger"
        label={t('rounds.deaths.submit', { count })}
        onPress={onConfirm}
      />
      {/* Last, so that a double tap on the screen's footer button lands here. */}
      <ActionButton variant="secondary" label={t('common.cancel')} onPress={sheet.onClose} />
    </ActionSheet>
  );
}
