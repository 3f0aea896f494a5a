import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PreferenceRows } from '@/app/shared/account/PreferenceRows';
import { useSignOut } from '@/app/shared/account/useSignOut';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsRow } from '@/components/SettingsRow';
import { useAccount } from '@/context/SessionProvider';
import type { ScreenProps } from '@/types/navigation';

import { ProfileForm } from './ProfileForm';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation();
  const { user, openFarmId } = useAccount();
  const signOut = useSignOut();

  return (
    <StackScreenFrame title={t('account.title')}>
      <ScrollBody>
        {user && <ProfileForm user={user} />}
        <View>
          {/* The Settings tab, which holds these rows, exists only in an open farm. */}
          {!openFarmId && <PreferenceRows />}
          <SettingsRow
            icon="key-outline"
            title={t('account.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SettingsRow
            icon="logout"
            title={t('account.signOut')}
            hasChevron={false}
            onPress={signOut}
          />
          <SettingsRow
            icon="account-remove-outline"
            isDestructive
            title={t('account.delete')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </ScrollBody>
    </StackScreenFrame>
  );
}
