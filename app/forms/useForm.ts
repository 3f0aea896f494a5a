import { useFormik, type FormikHelpers, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { AnySchema } from 'yup';

import { classifyFailure } from '@/context/classifyFailure';
import { useServices } from '@/context/ServicesProvider';

import { describeError, describeFieldError } from './describeError';
import { useDiscardConfirmation } from './useDiscardConfirmation';

type FormOptions<Values> = {
  initialValues: Values;
  schema?: AnySchema;
  onSubmit(values: Values, helpers: FormikHelpers<Values>): Promise<unknown>;
  /** Asks before the screen is left with unsaved changes. */
  confirmsDiscard?: boolean;
};

/**
 * Formik with the app's handling of a failed save: typed values stay, a server's field error
 * appears beside the field of the same name, and any other error becomes `formError`.
 */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>) {
  const { haptics } = useServices().device;
  const [formError, setFormError] = useState<string>();
  const isSubmitting = useRef(false);

  const formik = useFormik({
    initialValues: options.initialValues,
    validationSchema: options.schema,
    // Validation on blur would clear a server's field error before the value changes.
    validateOnBlur: false,
    async onSubmit(values, helpers) {
      try {
        await options.onSubmit(values, helpers);
      } catch (error) {
        haptics.signalError();
        const fieldErrors = classifyFailure(error).fields.filter(({ field }) => field in values);
        for (const { field, code } of fieldErrors) {
          helpers.setFieldError(field, describeFieldError(code));
        }
        if (fieldErrors.length === 0) setFormError(describeError(error));
      }
    },
  });

  useDiscardConfirmation(Boolean(options.confirmsDiscard) && formik.dirty, isSubmitting);

  /** Ignores a call made while an earlier one is in progress. */
  function submit() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    setFormError(undefined);
    void formik.submitForm().finally(() => (isSubmitting.current = false));
  }

  return { formik, formError, submit };
}
