import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { buildOptionalTextSchema, toOptionalText } from '@/app/forms/fieldSchemas';
import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import {
  DisplayNameField,
  EmailField,
  NewPasswordField,
} from '@/app/shared/account/CredentialFields';
import { emailSchema, newPasswordSchema } from '@/app/shared/account/credentialSchemas';
import { useEmailCodes } from '@/context/api/useEmailCodes';
import { normalizeEmail } from '@/domain/credentials';
import { LIMITS } from '@/domain/limits';
import type { ScreenProps } from '@/types/navigation';

import { AuthScreenFrame } from './AuthScreenFrame';

const schema = object({
  displayName: buildOptionalTextSchema(LIMITS.displayNameLength),
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const { signUp } = useEmailCodes();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { displayName: '', email: '', password: '' },
    schema,
    confirmsDiscard: true,
    async onSubmit({ displayName, email, password }) {
      const credentials = { email: normalizeEmail(email), password };
      await signUp({ ...credentials, displayName: toOptionalText(displayName) });
      navigation.navigate('Verify', credentials);
    },
  });

  return (
    <AuthScreenFrame
      title={t('auth.createAnAccount')}
      footer={<SubmitBar form={form} label={t('auth.signUp')} />}
    >
      <FormIntro icon="account-plus-outline" text={t('auth.signUpIntro')} />
      <FormikProvider value={form.formik}>
        <DisplayNameField
          hint={t('common.optional')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => emailRef.current?.focus()}
        />
        <EmailField
          ref={emailRef}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <NewPasswordField ref={passwordRef} onSubmitEditing={form.submit} />
      </FormikProvider>
    </AuthScreenFrame>
  );
}
