import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { EmailCodeField, NewPasswordField } from '@/app/shared/account/CredentialFields';
import { emailCodeSchema, newPasswordSchema } from '@/app/shared/account/credentialSchemas';
import { useEmailCodes } from '@/context/api/useEmailCodes';
import { normalizeCode } from '@/domain/credentials';
import type { ScreenProps } from '@/types/navigation';

import { AuthScreenFrame } from './AuthScreenFrame';
import { ResendCodeButton } from './ResendCodeButton';

const schema = object({ code: emailCodeSchema, password: newPasswordSchema });

/** The second step of a password reset. */
export function NewPasswordScreen({ route }: ScreenProps<'NewPassword'>) {
  const { t } = useTranslation();
  const { email } = route.params;
  const { resetPasswordAndSignIn, sendResetCode } = useEmailCodes();
  const { showSuccess } = useFeedback();

  const form = useForm({
    initialValues: { code: '', password: '' },
    schema,
    async onSubmit({ code, password }) {
      await resetPasswordAndSignIn({ email, password }, normalizeCode(code));
      showSuccess(t('auth.passwordChanged'));
    },
  });

  return (
    <AuthScreenFrame
      title={t('auth.newPasswordTitle')}
      footer={<SubmitBar form={form} label={t('auth.resetPassword')} />}
    >
      <FormIntro icon="email-check-outline" text={t('auth.resetCodeIntro', { email })} />
      <FormikProvider value={form.formik}>
        <EmailCodeField />
        <NewPasswordField label={t('auth.newPassword')} onSubmitEditing={form.submit} />
      </FormikProvider>
      <ResendCodeButton sendCode={() => sendResetCode(email)} />
    </AuthScreenFrame>
  );
}
