import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { SubmitButton } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { DisplayNameField } from '@/app/shared/account/CredentialFields';
import { AppText } from '@/components/AppText';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { spacing } from '@/components/theme';
import { useProfile } from '@/context/api/useProfile';
import { LIMITS } from '@/domain/limits';
import type { User } from '@/types/api';

const schema = object({ displayName: buildRequiredTextSchema(LIMITS.displayNameLength) });

export function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { saveDisplayName } = useProfile();
  const { showSuccess } = useFeedback();

  const form = useForm({
    initialValues: { displayName: user.displayName },
    schema,
    confirmsDiscard: true,
    async onSubmit(values, { resetForm }) {
      const displayName = values.displayName.trim();
      await saveDisplayName(displayName);
      resetForm({ values: { displayName } });
      showSuccess(t('account.nameSaved'));
    },
  });

  return (
    <FormikProvider value={form.formik}>
      <View style={styles.identity}>
        <InitialsAvatar name={user.displayName} size={80} />
        <View style={styles.texts}>
          <AppText variant="title" align="center">
            {user.displayName}
          </AppText>
          <AppText color="textSecondary" align="center">
            {user.email}
          </AppText>
        </View>
      </View>
      <DisplayNameField returnKeyType="done" onSubmitEditing={form.submit} />
      {form.formik.dirty && <SubmitButton form={form} label={t('account.saveName')} />}
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  texts: { alignSelf: 'stretch' },
});
