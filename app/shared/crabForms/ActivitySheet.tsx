import { FormikProvider } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  buildNumberSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  FEED_RULES,
  toOptionalText,
  WEIGHT_RULES,
} from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { useLastFeedAmount } from '@/context/useLastFeedAmount';
import { buildActivityDrafts } from '@/domain/dailyWork/buildActivityDrafts';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { ActivityType, Box } from '@/types/api';

import { ActivityFields } from './ActivityFields';
import { formatBoxSubject } from './formatBoxSubject';

export const ACTIVITY_TYPES: ActivityType[] = ['feeding', 'moult_check', 'weighing', 'note'];

const optionalNote = buildOptionalTextSchema(LIMITS.noteLength);
const SCHEMAS = {
  feeding: object({ grams: buildNumberSchema(FEED_RULES), note: optionalNote }),
  moult_check: object({ note: optionalNote }),
  weighing: object({
    grams: buildNumberSchema({ ...WEIGHT_RULES, isRequired: true }),
    note: optionalNote,
  }),
  note: object({ note: buildRequiredTextSchema(LIMITS.noteLength) }),
};

type Props = {
  boxes: Box[];
  /** The activity to log. Undefined closes the sheet. */
  type: ActivityType | undefined;
  onClose(): void;
  /** Called after `onClose` when the activity was saved. */
  onSaved?(): void;
};

/** Logs one activity for each of `boxes`. While it stays mounted, each type keeps its input. */
export function ActivitySheet({ type, ...props }: Props) {
  return ACTIVITY_TYPES.map((formType) => (
    <ActivityForm key={formType} {...props} type={formType} isOpen={formType === type} />
  ));
}

type FormProps = Props & { type: ActivityType; isOpen: boolean };

function ActivityForm({ boxes, type, isOpen, onClose, onSaved }: FormProps) {
  const { t } = useTranslation();
  const { statuses } = useFarm();
  const { formatNumber } = useFormatter();
  const saveItems = useSaveItems();
  const { lastFeedAmountG, rememberFeedAmount } = useLastFeedAmount();
  const defaultGrams =
    type === 'feeding' && lastFeedAmountG !== undefined ? formatNumber(lastFeedAmountG) : '';
  const entryCount = isOpen ? buildActivityDrafts(boxes, statuses, { type }).length : 0;
  const skippedCount = boxes.length - entryCount;
  const subject = formatBoxSubject(boxes, entryCount);

  const form = useForm({
    initialValues: { grams: '', note: '' },
    schema: SCHEMAS[type],
    async onSubmit({ grams, note }, helpers) {
      const fields = { type, value: toOptionalNumber(grams), text: toOptionalText(note) };
      const drafts = buildActivityDrafts(boxes, statuses, fields);
      if (drafts.length === 0) return;
      if (!(await saveItems(drafts, t(`box.activity.${type}.saved`, { subject })))) return;
      if (type === 'feeding') rememberFeedAmount(fields.value);
      helpers.resetForm();
      onClose();
      onSaved?.();
    },
  });

  const { resetForm } = form.formik;
  useEffect(
    () => resetForm({ values: { grams: defaultGrams, note: '' } }),
    [resetForm, defaultGrams],
  );

  return (
    <ActionSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`box.activity.${type}.title`, { subject })}
    >
      {entryCount === 0 ? (
        <InlineNotice
          message={t(
            boxes.some(({ crab }) => crab) ? 'box.activity.notFed' : 'box.activity.noCrabs',
          )}
        />
      ) : (
        <FormikProvider value={form.formik}>
          <ActivityFields type={type} boxes={boxes} onSubmit={form.submit} />
          {skippedCount > 0 && (
            <InlineNotice message={t('box.activity.skippedCount', { count: skippedCount })} />
          )}
          <SubmitButton form={form} label={t('common.save')} />
        </FormikProvider>
      )}
    </ActionSheet>
  );
}
