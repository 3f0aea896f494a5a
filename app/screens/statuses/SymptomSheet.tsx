import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { describeFieldError } from '@/app/forms/describeError';
import { buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionSheet } from '@/components/ActionSheet';
import { FormTextField } from '@/components/FormTextField';
import { useStatusWrites } from '@/context/api/useStatusWrites';
import { useFarm } from '@/context/FarmProvider';
import { LIMITS } from '@/domain/limits';

type Props = {
  isOpen: boolean;
  /** The symptom to rename. Without it the sheet adds one. */
  symptom?: string;
  onClose(): void;
};

/** Stays mounted while it is closed, so that closing it keeps the typed name. */
export function SymptomSheet({ isOpen, symptom, onClose }: Props) {
  const { t } = useTranslation();
  const { symptoms } = useFarm();
  const { replaceSymptoms } = useStatusWrites();
  const { showSuccess } = useFeedback();
  const isRenaming = symptom !== undefined && symptoms.includes(symptom);
  const otherNames = symptoms.filter((name) => name !== symptom).map((name) => name.toLowerCase());

  const form = useForm({
    initialValues: { name: symptom ?? '' },
    schema: object({
      name: buildRequiredTextSchema(LIMITS.symptomLength)
        .test('unique', describeFieldError('duplicate_name'), (name = '') => {
          return !otherNames.includes(name.toLowerCase());
        })
        .test('count', describeFieldError('limit_reached'), () => {
          return otherNames.length < LIMITS.symptomCount;
        }),
    }),
    async onSubmit(values, { resetForm }) {
      const name = values.name.trim();
      await replaceSymptoms(
        isRenaming
          ? symptoms.map((entry) => (entry === symptom ? name : entry))
          : [...symptoms, name],
      );
      onClose();
      resetForm();
      showSuccess(t('statuses.saved', { name }));
    },
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      title={t(symptom ? 'statuses.symptoms.editTitle' : 'statuses.symptoms.newTitle')}
      onClose={onClose}
    >
      <FormikProvider value={form.formik}>
        <FormTextField
          name="name"
          label={t('statuses.symptoms.name')}
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
      </FormikProvider>
      <SubmitButton form={form} label={t('common.save')} />
    </ActionSheet>
  );
}
