import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { describeFieldError } from '@/app/forms/describeError';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useRowOptions } from '@/app/forms/useRowOptions';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionSheet } from '@/components/ActionSheet';
import { SelectField } from '@/components/SelectField';
import { useRowWrites } from '@/context/api/useRowWrites';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';

const schema = object({ rowId: string().required(() => describeFieldError('required')) });

type Props = { boxIds: string[]; onClose(): void; onMoved(): void };

export function BoxMoveSheet({ boxIds, onClose, onMoved }: Props) {
  const { t } = useTranslation();
  const { rows } = useFarm();
  const rowOptions = useRowOptions(rows);
  const { moveBoxes } = useRowWrites();
  const { showSuccess } = useFeedback();
  const count = boxIds.length;

  const form = useForm({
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
        value={form.formik.values.rowId}
        error={form.formik.errors.rowId}
        onChange={(rowId) => void form.formik.setFieldValue('rowId', rowId)}
      />
      <SubmitButton form={form} label={t('rows.boxMove.submit')} />
    </ActionSheet>
  );
}
