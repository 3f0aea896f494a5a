import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';

import { useForm } from '@/app/forms/useForm';
import { ActionButton } from '@/components/ActionButton';
import { FormTextField } from '@/components/FormTextField';
import { InlineNotice } from '@/components/InlineNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { useServices } from '@/context/ServicesProvider';

export function SignInScreen() {
  const { t } = useTranslation();
  const { authentication } = useServices();
  const { formik, formError, submit } = useForm({
    initialValues: { email: '', password: '' },
    onSubmit: authentication.signIn,
  });

  return (
    <ScreenFrame>
      <ScrollBody>
        <FormikProvider value={formik}>
          <FormTextField name="email" label={t('auth.email')} />
          <FormTextField name="password" label={t('auth.password')} isPassword />
        </FormikProvider>
        {formError && <InlineNotice tone="danger" message={formError} />}
        <ActionButton label={t('auth.signIn')} isLoading={formik.isSubmitting} onPress={submit} />
      </ScrollBody>
    </ScreenFrame>
  );
}
