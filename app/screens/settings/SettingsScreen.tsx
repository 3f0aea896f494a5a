import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PreferenceRows } from '@/app/shared/account/PreferenceRows';
import { useSignOut } from '@/app/shared/account/useSignOut';
import { TabScreenFrame } from '@/app/shell/TabScreenFrame';
import { ActionButton } from '@/components/ActionButton';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { ListRow } from '@/components/ListRow';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsRow } from '@/components/SettingsRow';
import { SettingsSection } from '@/components/SettingsSection';
import { useFarm } from '@/context/FarmProvider';
import { useAccount, useQueueItems } from '@/context/SessionProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';
import { isPending, isRejected } from '@/domain/queue/queueItems';
import { joinParts } from '@/locales/joinParts';

import { FarmSections } from './FarmSections';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { farm } = useFarm();
  const { user } = useAccount();
  const signOut = useSignOut();
  const pullToRefresh = usePullToRefresh();

  return (
    <TabScreenFrame>
      <ScrollBody {...pullToRefresh}>
        {user && (
          <ListRow
            variant="card"
            title={user.displayName}
            subtitle={`${t(`farms.roles.${farm.role}`)} · ${user.email}`}
            leading={<InitialsAvatar name={user.displayName} size={44} />}
            onPress={() => navigate('Account')}
          />
        )}
        <FarmSections />
        <SettingsSection title={t('settings.phoneSection')}>
          <SyncQueueRow />
          <PreferenceRows />
        </SettingsSection>
        <ActionButton
          variant="secondary"
          icon="logout"
          label={t('account.signOut')}
          onPress={signOut}
        />
      </ScrollBody>
    </TabScreenFrame>
  );
}

function SyncQueueRow() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const items = useQueueItems();
  const pendingCount = items.filter(isPending).length;
  const rejectedCount = items.filter(isRejected).length;
  const counts = [
    pendingCount > 0 && t('settings.waitingCount', { count: pendingCount }),
    rejectedCount > 0 && t('sync.rejectedCount', { count: rejectedCount }),
  ];

  return (
    <SettingsRow
      icon="cloud-upload-outline"
      title={t('settings.syncQueue')}
      subtitle={joinParts(counts) || t('settings.allSent')}
      onPress={() => navigate('SyncQueue')}
    />
  );
}
