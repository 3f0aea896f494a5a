import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { describeFieldError } from '@/app/forms/describeError';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionButton } from '@/components/ActionButton';
import { ActionSheet } from '@/components/ActionSheet';
import { InlineNotice } from '@/components/InlineNotice';
import { SelectField } from '@/components/SelectField';
import { useFarm } from '@/context/FarmProvider';
import { useRowWrites } from '@/context/useRowWrites';
import { findById } from '@/domain/farmState';

import { useRowOptions } from './useRowOptions';

const schema = object({ rowId: string().required(() => describeFieldError('required')) });

type Props = { boxIds: string[]; onClose(): void; onMoved(): void };

export function BoxMoveSheet({ boxIds, onClose, onMoved }: Props) {
  const { t } = useTranslation();
  const { rows } = useFarm();
  const rowOptions = useRowOptions(rows);
  const { moveBoxes } = useRowWrites();
  const { showSuccess } = useFeedback();
  const count = boxIds.length;

  const { formik, formError, submit } = useForm({
    initialValues: { rowId: '' },
    schema,
    async onSubmit({ rowId }) {
      await moveBoxes(boxIds, rowId);
      showSuccess(t('rows.boxMove.done', { count, name: findById(rows, rowId)?.name ?? '' }));
      onClose();
      onMoved();
    },
  });

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('rows.boxMove.title', { count })}
      subtitle={t('rows.boxMove.subtitle')}
    >
      <SelectField
        {...rowOptions}
        label={t('rows.boxMove.target')}
        placeholder={t('rows.boxMove.targetPlaceholder')}
        value={formik.values.rowId}
        error={formik.errors.rowId}
        onChange={(rowId) => void formik.setFieldValue('rowId', rowId)}
      />
      {!!formError && <InlineNotice tone="danger" message={formError} />}
      <ActionButton
        label={t('rows.boxMove.submit')}
        isLoading={formik.isSubmitting}
        onPress={submit}
      />
    </ActionSheet>
  );
}
