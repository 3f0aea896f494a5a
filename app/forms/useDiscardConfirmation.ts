import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ConfirmProvider';

/** Asks before a screen with unsaved changes is left, unless a save is what leaves it. */
export function useDiscardConfirmation(hasChanges: boolean, isSaving: RefObject<boolean>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSaving.current ||
      (await confirm({
        title: t('shell.discardTitle'),
        message: t('shell.discardMessage'),
        confirmLabel: t('shell.discard'),
        cancelLabel: t('shell.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
