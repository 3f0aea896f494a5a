import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useIsOwner } from '@/context/FarmProvider';

export function NoParametersState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const action = {
    label: t('water.dashboard.editParameters'),
    onPress: () => navigation.navigate('Parameters'),
  };

  return (
    <EmptyState
      icon="waves"
      title={t('water.dashboard.noParametersTitle')}
      text={t(isOwner ? 'water.dashboard.noParametersOwner' : 'water.dashboard.noParametersWorker')}
      action={isOwner ? action : undefined}
    />
  );
}
