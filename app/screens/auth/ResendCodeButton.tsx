import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionButton } from '@/components/ActionButton';

type Props = { sendCode(): Promise<void> };

export function ResendCodeButton({ sendCode }: Props) {
  const { t } = useTranslation();
  const { runAction, isRunning } = useAction();
  const { showSuccess } = useFeedback();

  async function resendCode() {
    await sendCode();
    showSuccess(t('auth.codeSent'));
  }

  return (
    <ActionButton
      variant="link"
      label={t('auth.resendCode')}
      isLoading={isRunning}
      onPress={() => runAction(resendCode)}
    />
  );
}
