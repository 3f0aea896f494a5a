import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/app/hooks/useAction';
import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { QueryState } from '@/app/shell/QueryState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsSection } from '@/components/SettingsSection';
import { useMembers, useMemberWrites } from '@/context/api/useMembers';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import type { Invite } from '@/types/api';

import { InviteList } from './InviteList';
import { InviteSheet } from './InviteSheet';
import { LeaveFarmButton } from './LeaveFarmButton';
import { MemberRow } from './MemberRow';

export function MembersScreen() {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const isOwner = useIsOwner();
  const query = useMembers();
  const { createInvite } = useMemberWrites();
  const { runAction, isRunning } = useAction();
  const refreshProps = usePullToRefresh();
  const [openInvite, setOpenInvite] = useState<Invite>();
  const members = query.data;

  return (
    <StackScreenFrame
      title={t('members.title')}
      subtitle={farm.name}
      footer={
        <ActionBar>
          {isOwner ? (
            <ActionButton
              icon="account-plus-outline"
              label={t('members.invite')}
              isLoading={isRunning}
              onPress={() => runAction(() => createInvite().then(setOpenInvite))}
            />
          ) : (
            <LeaveFarmButton />
          )}
        </ActionBar>
      }
    >
      <ScrollBody {...refreshProps}>
        {!query.error && <OwnerSettingNotice />}
        <QueryState query={query} hasData={members !== undefined} />
        {members && (
          <SettingsSection title={t('members.people')}>
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} />
            ))}
          </SettingsSection>
        )}
        {members && isOwner && <InviteList onPressInvite={setOpenInvite} />}
      </ScrollBody>
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInvite(undefined)} />}
    </StackScreenFrame>
  );
}
