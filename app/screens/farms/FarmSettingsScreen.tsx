import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnerSettingNotice } from '@/app/shell/OwnerSettingNotice';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import { ScrollBody } from '@/components/ScrollBody';
import { SettingsRow } from '@/components/SettingsRow';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { describeTimeZone } from '@/domain/timeZones';

import { FarmSettingsForm } from './FarmSettingsForm';

export function FarmSettingsScreen() {
  const { t } = useTranslation();
  const { farm } = useFarm();
  const isOwner = useIsOwner();

  if (isOwner) return <FarmSettingsForm />;
  return (
    <StackScreenFrame title={t('farms.settingsTitle')} subtitle={farm.name}>
      <ScrollBody>
        <OwnerSettingNotice />
        <View>
          <SettingsRow icon="warehouse" title={t('farms.name')} subtitle={farm.name} />
          <SettingsRow
            icon="earth"
            title={t('farms.timeZone')}
            subtitle={describeTimeZone(farm.timezone)}
          />
          <SettingsRow
            icon="email-alert-outline"
            title={t('farms.alertEmails')}
            subtitle={t(farm.alertEmailsEnabled ? 'farms.on' : 'farms.off')}
          />
        </View>
      </ScrollBody>
    </StackScreenFrame>
  );
}
