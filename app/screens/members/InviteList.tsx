import { useTranslation } from 'react-i18next';

import { QueryState } from '@/app/shell/QueryState';
import { AppText } from '@/components/AppText';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSection } from '@/components/SettingsSection';
import { useInvites } from '@/context/api/useMembers';
import { useFormatter } from '@/context/useFormatter';
import type { Invite } from '@/types/api';

type Props = { onPressInvite(invite: Invite): void };

export function InviteList({ onPressInvite }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const query = useInvites();
  const invites = query.data;

  return (
    <SettingsSection title={t('members.invites')}>
      {/* The member list above already marks a stale copy. */}
      {!invites && <QueryState query={query} hasData={false} />}
      {invites?.length === 0 && <AppText color="textSecondary">{t('members.noInvites')}</AppText>}
      {invites?.map((invite) => (
        <SettingsRow
          key={invite.code}
          icon="ticket-confirmation-outline"
          title={invite.code}
          subtitle={t('members.validUntil', { time: formatDateTime(invite.expiresAt) })}
          onPress={() => onPressInvite(invite)}
        />
      ))}
    </SettingsSection>
  );
}
