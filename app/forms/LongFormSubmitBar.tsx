import { useTranslation } from 'react-i18next';

import { SubmitBar } from './SubmitBar';

type Props = {
  label: string;
  /** The result of `useForm`. */
  form: {
    formik: { submitCount: number; isValid: boolean; isSubmitting: boolean };
    formError?: string;
    submit(): void;
  };
};

/** The footer of a long form. It also reports field errors, which may be scrolled out of view. */
export function LongFormSubmitBar({ label, form }: Props) {
  const { t } = useTranslation();
  const { submitCount, isValid } = form.formik;
  const formError = submitCount > 0 && !isValid ? t('water.checkFields') : form.formError;
  return <SubmitBar label={label} form={{ ...form, formError }} />;
}
