import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { object } from 'yup';
import { useStore } from 'zustand';

import { describeError } from '@/app/forms/describeError';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useAction } from '@/app/hooks/useAction';
import { EmailField, PasswordField } from '@/app/shared/account/CredentialFields';
import { currentPasswordSchema, emailSchema } from '@/app/shared/account/credentialSchemas';
import { ActionButton } from '@/components/ActionButton';
import { InlineNotice } from '@/components/InlineNotice';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { spacing } from '@/components/theme';
import { useEmailCodes } from '@/context/api/useEmailCodes';
import { classifyFailure } from '@/context/classifyFailure';
import { useServices } from '@/context/ServicesProvider';
import { normalizeEmail } from '@/domain/credentials';
import type { SignInRequest } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { BrandPanel } from './BrandPanel';
import { SignUpPrompt } from './SignUpPrompt';

const MAX_FORM_WIDTH = 480;

const schema = object({ email: emailSchema, password: currentPasswordSchema });

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { authentication, device } = useServices();
  const { revokedSignIn } = useStore(authentication.store);
  const { sendVerificationCode } = useEmailCodes();
  const { runAction } = useAction();
  const [unverifiedCredentials, setUnverifiedCredentials] = useState<SignInRequest>();
  const passwordRef = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { email: revokedSignIn?.email ?? '', password: '' },
    schema,
    async onSubmit({ email, password }, { setFieldError }) {
      const credentials = { email: normalizeEmail(email), password };
      setUnverifiedCredentials(undefined);
      try {
        await authentication.signIn(credentials);
      } catch (error) {
        const { code } = classifyFailure(error);
        if (code === 'invalid_credentials') setFieldError('password', describeError(error));
        else if (code === 'unverified') setUnverifiedCredentials(credentials);
        else throw error;
        device.haptics.signalError();
      }
    },
  });

  function startVerification(credentials: SignInRequest) {
    navigation.navigate('Verify', credentials);
    runAction(() => sendVerificationCode(credentials.email));
  }

  return (
    <ScreenFrame isFullWidth footer={<SignUpPrompt />}>
      <ScrollBody contentStyle={styles.body}>
        <BrandPanel />
        <View style={styles.form}>
          {revokedSignIn && (
            <InlineNotice
              tone="primary"
              title={t('auth.revokedTitle')}
              message={t('auth.revokedMessage')}
            />
          )}
          <FormikProvider value={form.formik}>
            <EmailField
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => passwordRef.current?.focus()}
            />
            <PasswordField ref={passwordRef} onSubmitEditing={form.submit} />
          </FormikProvider>
          {unverifiedCredentials && (
            <InlineNotice
              tone="danger"
              message={t('errors.request.unverified')}
              action={{
                label: t('auth.verifyNow'),
                onPress: () => startVerification(unverifiedCredentials),
              }}
            />
          )}
          <SubmitButton form={form} label={t('auth.signIn')} />
          <ActionButton
            variant="link"
            label={t('auth.forgotPassword')}
            onPress={() =>
              navigation.navigate('PasswordReset', { email: form.formik.values.email })
            }
            style={styles.link}
          />
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { padding: 0, gap: spacing.xl },
  form: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  link: { alignSelf: 'center', marginTop: -spacing.xs },
});
