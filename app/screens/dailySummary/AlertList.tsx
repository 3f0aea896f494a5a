import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useDailySummary } from '@/context/DailySummaryProvider';
import { useFormatter } from '@/context/useFormatter';
import type { Alert } from '@/domain/dailyWork/listAlerts';

import { AllClearState } from './AllClearState';
import { describeAlert } from './describeAlert';

export function AlertList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { alerts, now } = useDailySummary();
  if (alerts.length === 0) return <AllClearState text={t('today.allClearText')} />;

  function openAlert(alert: Alert) {
    switch (alert.kind) {
      case 'timeLimit':
      case 'notAlive':
        return navigation.navigate('AlertBoxes', { alertId: alert.id });
      case 'reading':
        return navigation.navigate('Readings', {
          parameterId: alert.parameter.id,
          systemId: alert.system.id,
        });
      case 'issues':
        return navigation.navigate('OpenIssues');
      case 'untested':
        return navigation.navigate('Tabs', {
          screen: 'Water',
          params: { systemId: alert.system.id },
        });
    }
  }

  return (
    <View>
      <SectionHeader title={t('today.needsAttention')} />
      {alerts.map((alert, index) => {
        const { icon, tone, ...texts } = describeAlert(alert, now, formatter);
        return (
          <ListRow
            key={alert.id}
            {...texts}
            variant={index < alerts.length - 1 ? 'ruled' : 'plain'}
            leading={<IconCircle icon={icon} tone={tone} />}
            onPress={() => openAlert(alert)}
          />
        );
      })}
    </View>
  );
}
