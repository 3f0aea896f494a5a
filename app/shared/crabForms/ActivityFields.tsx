import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { FormTextField } from '@/components/FormTextField';
import { useFormatter } from '@/context/useFormatter';
import type { ActivityType, Box } from '@/types/api';

import { GramsField } from './GramsField';
import { NoteField } from './NoteField';

type Props = { type: ActivityType; boxes: Box[]; onSubmit(): void };

/** The `grams` and `note` fields that an activity of `type` takes. */
export function ActivityFields({ type, boxes, onSubmit }: Props) {
  const { t } = useTranslation();
  const { formatDateTime, formatGrams } = useFormatter();
  const crab = boxes.length === 1 ? boxes[0]?.crab : undefined;
  const perCrabText = crab ? undefined : t('box.activity.perCrab');

  switch (type) {
    case 'feeding':
      return (
        <>
          <GramsField
            name="grams"
            label={t('box.fields.feedAmount')}
            hint={t('common.optional')}
            helperText={
              crab?.lastFedAt
                ? t('box.activity.lastFed', { time: formatDateTime(crab.lastFedAt) })
                : perCrabText
            }
            onSubmitEditing={onSubmit}
          />
          <NoteField />
        </>
      );
    case 'moult_check':
      return (
        <>
          {!!crab?.lastCheckedAt && (
            <AppText variant="caption">
              {t('box.activity.lastChecked', { time: formatDateTime(crab.lastCheckedAt) })}
            </AppText>
          )}
          <NoteField />
        </>
      );
    case 'weighing':
      return (
        <>
          <GramsField
            name="grams"
            label={t('box.fields.weight')}
            hint={
              crab?.weightG
                ? t('box.fields.lastWeight', { weight: formatGrams(crab.weightG) })
                : undefined
            }
            helperText={
              crab?.weighedAt
                ? t('box.activity.lastWeighed', { time: formatDateTime(crab.weighedAt) })
                : perCrabText
            }
            autoFocus
            onSubmitEditing={onSubmit}
          />
          <NoteField />
        </>
      );
    case 'note':
      return <FormTextField name="note" label={t('box.fields.note')} multiline autoFocus />;
  }
}
