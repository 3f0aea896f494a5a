import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { FormIntro } from '@/app/forms/FormIntro';
import { SubmitBar } from '@/app/forms/SubmitBar';
import { useForm } from '@/app/forms/useForm';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { FormTextField } from '@/components/FormTextField';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarmAddition } from '@/context/api/useFarmList';
import { INVITE_CODE_LENGTH, normalizeCode } from '@/domain/credentials';
import { i18n } from '@/locales/i18n';

import { useFarmSwitch } from './useFarmSwitch';

const describeInvalidCode = () => i18n.t('farms.inviteCodeInvalid', { length: INVITE_CODE_LENGTH });

const schema = object({
  code: string()
    .transform(normalizeCode)
    .required(describeInvalidCode)
    .length(INVITE_CODE_LENGTH, describeInvalidCode),
});

export function JoinFarmScreen() {
  const { t } = useTranslation();
  const { joinFarm } = useFarmAddition();
  const { switchToAddedFarm } = useFarmSwitch();

  const form = useForm({
    initialValues: { code: '' },
    schema,
    async onSubmit({ code }) {
      const farm = await joinFarm(normalizeCode(code));
      await switchToAddedFarm(farm.id, t('farms.joined', { farmName: farm.name }));
    },
  });

  return (
    <StackScreenFrame
      title={t('farms.join')}
      footer={<SubmitBar form={form} label={t('farms.acceptInvite')} />}
    >
      <ScrollBody>
        <FormIntro icon="account-group-outline" text={t('farms.joinIntro')} />
        <FormikProvider value={form.formik}>
          <FormTextField
            name="code"
            label={t('farms.inviteCode')}
            icon="ticket-confirmation-outline"
            autoFocus
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="go"
            onSubmitEditing={form.submit}
          />
        </FormikProvider>
      </ScrollBody>
    </StackScreenFrame>
  );
}
