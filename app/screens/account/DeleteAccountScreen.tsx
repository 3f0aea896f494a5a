import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { useFeedback } from '@/app/hooks/useFeedback';
import { PasswordField } from '@/app/shared/account/CredentialFields';
import { currentPasswordSchema } from '@/app/shared/account/credentialSchemas';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { useConfirm } from '@/components/ConfirmProvider';
import { InlineNotice } from '@/components/InlineNotice';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarmList } from '@/context/api/useFarmList';
import { useProfile } from '@/context/api/useProfile';
import { useQueueItems } from '@/context/SessionProvider';
import { isPending } from '@/domain/queue/queueItems';
import type { ScreenProps } from '@/types/navigation';

const schema = object({ password: currentPasswordSchema });

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation();
  const { deleteAccount } = useProfile();
  const { showSuccess } = useFeedback();
  const confirm = useConfirm();
  const pendingCount = useQueueItems().filter(isPending).length;
  const { farms = [] } = useFarmList();
  const ownedFarmNames = farms.filter(({ role }) => role === 'owner').map(({ name }) => name);
  const canDelete = ownedFarmNames.length === 0;

  const form = useForm({
    initialValues: { password: '' },
    schema,
    async onSubmit({ password }) {
      const isConfirmed = await confirm({
        title: t('account.deleteTitle'),
        message: t('account.deleteMessage'),
        confirmLabel: t('account.deleteForGood'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteAccount(password);
      showSuccess(t('account.deleted'));
    },
  });

  return (
    <StackScreenFrame
      title={t('account.delete')}
      footer={canDelete && <SubmitBar form={form} variant="danger" label={t('account.delete')} />}
    >
      <ScrollBody>
        <FormIntro icon="account-remove-outline" tone="danger" text={t('account.deleteIntro')} />
        {pendingCount > 0 && (
          <InlineNotice
            tone="warning"
            message={t('account.deletePending', { count: pendingCount })}
          />
        )}
        {canDelete ? (
          <FormikProvider value={form.formik}>
            <PasswordField onSubmitEditing={form.submit} />
          </FormikProvider>
        ) : (
          <InlineNotice
            tone="warning"
            title={t('account.ownedFarmsTitle', { farmNames: ownedFarmNames.join(', ') })}
            message={t('account.ownedFarmsMessage')}
            action={{
              label: t('farms.pickerTitle'),
              onPress: () => navigation.navigate('FarmPicker', undefined, { pop: true }),
            }}
          />
        )}
      </ScrollBody>
    </StackScreenFrame>
  );
}
