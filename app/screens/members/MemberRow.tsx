import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmedAction } from '@/app/hooks/useConfirmedAction';
import { ActionSheet } from '@/components/ActionSheet';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { ListRow } from '@/components/ListRow';
import { SettingsRow } from '@/components/SettingsRow';
import { ToneBadge } from '@/components/ToneBadge';
import { useMemberWrites } from '@/context/api/useMembers';
import { useIsOwner } from '@/context/FarmProvider';
import { useSession } from '@/context/SessionProvider';
import { useFormatter } from '@/context/useFormatter';
import type { Member } from '@/types/api';

export function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { removeMember, transferOwnership } = useMemberWrites();
  const { runConfirmedAction, isRunning } = useConfirmedAction();
  const [isOpen, setIsOpen] = useState(false);
  const isSelf = member.userId === useSession().userId;
  const canManage = useIsOwner() && !isSelf;
  const name = member.displayName;

  function confirmTransfer() {
    setIsOpen(false);
    runConfirmedAction({
      title: t('members.transferTitle', { name }),
      message: t('members.transferMessage', { name }),
      confirmLabel: t('members.transfer'),
      action: () => transferOwnership(member.userId),
      successMessage: t('members.transferred', { name }),
    });
  }

  function confirmRemoval() {
    setIsOpen(false);
    runConfirmedAction({
      title: t('members.removeTitle', { name }),
      message: t('members.removeMessage'),
      confirmLabel: t('common.remove'),
      action: () => removeMember(member.userId),
      successMessage: t('members.removed', { name }),
    });
  }

  return (
    <>
      <ListRow
        title={isSelf ? t('members.you', { name }) : name}
        subtitle={member.email}
        leading={<InitialsAvatar name={name} size={40} />}
        badge={
          member.role === 'owner' && <ToneBadge tone="primary" label={t('farms.roles.owner')} />
        }
        disabled={isRunning}
        onPress={canManage ? () => setIsOpen(true) : undefined}
      />
      <ActionSheet
        isOpen={isOpen}
        title={name}
        subtitle={t('members.joinedAt', { time: formatDateTime(member.joinedAt) })}
        onClose={() => setIsOpen(false)}
      >
        <View>
          <SettingsRow
            icon="account-key-outline"
            title={t('members.transfer')}
            subtitle={t('members.transferHelp')}
            onPress={confirmTransfer}
          />
          <SettingsRow
            icon="account-remove-outline"
            isDestructive
            variant="plain"
            title={t('members.remove')}
            subtitle={t('members.removeHelp')}
            onPress={confirmRemoval}
          />
        </View>
      </ActionSheet>
    </>
  );
}
