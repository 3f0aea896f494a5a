import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { NewPasswordField, PasswordField } from '@/app/shared/account/CredentialFields';
import { currentPasswordSchema, newPasswordSchema } from '@/app/shared/account/credentialSchemas';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { useProfile } from '@/context/api/useProfile';
import type { ScreenProps } from '@/types/navigation';

const schema = object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema });

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { changePassword } = useProfile();
  const { showSuccess } = useFeedback();
  const newPasswordRef = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema,
    confirmsDiscard: true,
    async onSubmit(values) {
      await changePassword(values);
      showSuccess(t('auth.passwordChanged'));
      navigation.goBack();
    },
  });

  return (
    <StackScreenFrame
      title={t('account.changePassword')}
      footer={<SubmitBar form={form} label={t('common.save')} />}
    >
      <ScrollBody>
        <FormIntro icon="shield-key-outline" text={t('account.changePasswordIntro')} />
        <FormikProvider value={form.formik}>
          <PasswordField
            name="currentPassword"
            label={t('account.currentPassword')}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordRef.current?.focus()}
          />
          <NewPasswordField
            ref={newPasswordRef}
            name="newPassword"
            label={t('auth.newPassword')}
            onSubmitEditing={form.submit}
          />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}
