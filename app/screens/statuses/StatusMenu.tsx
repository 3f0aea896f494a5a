import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAction } from '@/app/hooks/useAction';
import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { useFeedback } from '@/app/hooks/useFeedback';
import { ActionSheet } from '@/components/ActionSheet';
import { SettingsRow } from '@/components/SettingsRow';
import { SquareButton } from '@/components/SquareButton';
import { useStatusWrites } from '@/context/api/useStatusWrites';
import type { CrabStatus } from '@/types/api';

export function StatusMenu({ status }: { status: CrabStatus }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { setStatusArchived, deleteStatus } = useStatusWrites();
  const { showSuccess } = useFeedback();
  const archiving = useAction();
  const deletion = useConfirmedAction();
  const [isOpen, setIsOpen] = useState(false);
  const { id: statusId, name, archived } = status;

  function openForm() {
    setIsOpen(false);
    navigate('StatusForm', { statusId });
  }

  function toggleArchived() {
    setIsOpen(false);
    archiving.runAction(async () => {
      await setStatusArchived(status, !archived);
      showSuccess(t(archived ? 'statuses.restored' : 'statuses.archived', { name }));
    });
  }

  function confirmDeletion() {
    setIsOpen(false);
    deletion.runConfirmedAction({
      title: t('statuses.deleteTitle', { name }),
      message: t('statuses.deleteMessage'),
      confirmLabel: t('common.delete'),
      action: () => deleteStatus(statusId),
      successMessage: t('statuses.deleted', { name }),
    });
  }

  return (
    <>
      <SquareButton
        variant="plain"
        icon="dots-vertical"
        label={t('statuses.actions', { name })}
        disabled={archiving.isRunning || deletion.isRunning}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} title={name} onClose={() => setIsOpen(false)}>
        <View>
          <SettingsRow icon="pencil-outline" title={t('common.edit')} onPress={openForm} />
          <SettingsRow
            icon={archived ? 'archive-arrow-up-outline' : 'archive-outline'}
            title={t(archived ? 'common.restore' : 'common.archive')}
            subtitle={t(archived ? 'statuses.restoreHelp' : 'statuses.archiveHelp')}
            hasChevron={false}
            onPress={toggleArchived}
          />
          <SettingsRow
            icon="trash-can-outline"
            isDestructive
            variant="plain"
            title={t('common.delete')}
            subtitle={t('statuses.deleteHelp')}
            hasChevron={false}
            onPress={confirmDeletion}
          />
        </View>
      </ActionSheet>
    </>
  );
}
