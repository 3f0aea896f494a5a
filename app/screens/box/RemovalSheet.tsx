import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { FormDateField } from '@/app/forms/FormDateField';
import { FormSegmentField } from '@/app/forms/FormSegmentField';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useSaveItems } from '@/app/hooks/useSaveItems';
import { GramsField } from '@/app/shared/crabForms/GramsField';
import { NoteField } from '@/app/shared/crabForms/NoteField';
import { SymptomChips } from '@/app/shared/crabForms/SymptomChips';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { useConfirm } from '@/components/ConfirmProvider';
import { FormTextField } from '@/components/FormTextField';
import { InlineNotice } from '@/components/InlineNotice';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import type { Box, Crab, RemovalState } from '@/types/api';

import { buildRemovalDraft, buildRemovalSchema, INITIAL_REMOVAL_VALUES } from './removalForm';

const REMOVAL_STATES: RemovalState[] = ['harvested', 'dead'];

type Props = { box: Box; crab: Crab; isOpen: boolean; onTransfer(): void; onClose(): void };

export function RemovalSheet({ box, crab, isOpen, onTransfer, onClose }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const saveItems = useSaveItems();
  const isCrabInBox = useFarm().boxesById.get(box.id)?.crab?.id === crab.id;
  const { code } = box;

  const form = useForm({
    initialValues: INITIAL_REMOVAL_VALUES,
    schema: buildRemovalSchema(crab.stockedAt, formatter),
    async onSubmit(values) {
      const isConfirmed = await confirm({
        title: t(`box.removal.${values.state}.confirmTitle`, { code }),
        message: t('box.removal.confirmMessage'),
        confirmLabel: t(`box.removal.${values.state}.submit`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const draft = buildRemovalDraft(box.id, crab.id, values);
      if (await saveItems([draft], t(`box.removal.${values.state}.saved`, { code }))) onClose();
    },
  });

  const { state } = form.formik.values;
  // The form's own save empties the box just before the sheet closes.
  const hasCrabLeft = !isCrabInBox && !form.formik.isSubmitting;
  const optional = t('common.optional');
  const lastWeight = crab.weightG ? formatter.formatGrams(crab.weightG) : undefined;

  return (
    <ActionSheet isOpen={isOpen} onClose={onClose} title={t('box.removal.title', { code })}>
      <FormikProvider value={form.formik}>
        <FormSegmentField
          name="state"
          label={t('box.removal.reason')}
          isLabelHidden
          options={REMOVAL_STATES.map((value) => ({
            value,
            label: t(`box.removal.${value}.option`),
          }))}
        />
        {state === 'harvested' ? (
          <>
            <GramsField
              name="weightG"
              label={t('box.fields.weight')}
              hint={optional}
              helperText={lastWeight && t('box.fields.lastWeight', { weight: lastWeight })}
            />
            <FormTextField name="grade" label={t('box.removal.grade')} hint={optional} />
          </>
        ) : (
          <>
            <FormTextField name="cause" label={t('box.removal.cause')} hint={optional} />
            <SymptomChips name="cause" />
          </>
        )}
        <FormDateField name="endedAt" label={t('box.removal.date')} />
        <NoteField />
        {hasCrabLeft && <InlineNotice tone="danger" message={t('box.crabLeft', { code })} />}
        <SubmitButton
          form={form}
          variant={state === 'dead' ? 'danger' : 'primary'}
          label={t(`box.removal.${state}.submit`)}
          disabled={hasCrabLeft}
        />
        <ActionButton
          variant="link"
          icon="export"
          label={t('box.actions.transfer')}
          disabled={hasCrabLeft}
          onPress={onTransfer}
        />
      </FormikProvider>
    </ActionSheet>
  );
}
