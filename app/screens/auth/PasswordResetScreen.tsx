import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { EmailField } from '@/app/shared/account/CredentialFields';
import { emailSchema } from '@/app/shared/account/credentialSchemas';
import { useEmailCodes } from '@/context/api/useEmailCodes';
import { normalizeEmail } from '@/domain/credentials';
import type { ScreenProps } from '@/types/navigation';

import { AuthScreenFrame } from './AuthScreenFrame';

const schema = object({ email: emailSchema });

export function PasswordResetScreen({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const { sendResetCode } = useEmailCodes();

  const form = useForm({
    initialValues: { email: route.params?.email ?? '' },
    schema,
    async onSubmit(values) {
      const email = normalizeEmail(values.email);
      await sendResetCode(email);
      navigation.navigate('NewPassword', { email });
    },
  });

  return (
    <AuthScreenFrame
      title={t('auth.resetTitle')}
      footer={<SubmitBar form={form} label={t('auth.sendCode')} />}
    >
      <FormIntro icon="lock-reset" text={t('auth.resetIntro')} />
      <FormikProvider value={form.formik}>
        <EmailField autoFocus returnKeyType="send" onSubmitEditing={form.submit} />
      </FormikProvider>
    </AuthScreenFrame>
  );
}
