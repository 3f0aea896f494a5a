import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { EmailCodeField } from '@/app/shared/account/CredentialFields';
import { emailCodeSchema } from '@/app/shared/account/credentialSchemas';
import { AppText } from '@/components/AppText';
import { useEmailCodes } from '@/context/api/useEmailCodes';
import { normalizeCode } from '@/domain/credentials';
import type { ScreenProps } from '@/types/navigation';

import { AuthScreenFrame } from './AuthScreenFrame';
import { ResendCodeButton } from './ResendCodeButton';

const schema = object({ code: emailCodeSchema });

export function VerifyScreen({ route }: ScreenProps<'Verify'>) {
  const { t } = useTranslation();
  const { email, password } = route.params;
  const { verifyAndSignIn, sendVerificationCode } = useEmailCodes();

  const form = useForm({
    initialValues: { code: '' },
    schema,
    onSubmit: ({ code }) => verifyAndSignIn({ email, password }, normalizeCode(code)),
  });

  return (
    <AuthScreenFrame
      title={t('auth.verifyTitle')}
      footer={<SubmitBar form={form} label={t('auth.verify')} />}
    >
      <FormIntro icon="email-check-outline" text={t('auth.verifyIntro', { email })} />
      <FormikProvider value={form.formik}>
        <EmailCodeField onSubmitEditing={form.submit} />
      </FormikProvider>
      <ResendCodeButton sendCode={() => sendVerificationCode(email)} />
      <AppText variant="caption" align="center">
        {t('auth.verifyHelp')}
      </AppText>
    </AuthScreenFrame>
  );
}
