import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/components/AppBar';
import { useFarm } from '@/context/FarmProvider';
import { useAccount } from '@/context/SessionProvider';
import { countStockedBoxes } from '@/domain/farmState';

export function FarmAppBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useFarm();
  const { user } = useAccount();
  const stockedCount = useMemo(() => countStockedBoxes(state), [state]);
  const boxCount = state.boxesById.size;

  return (
    <AppBar
      farmName={state.farm.name}
      subtitle={
        boxCount === 0 ? t('shell.noBoxes') : t('shell.stockedCount', { stockedCount, boxCount })
      }
      userName={user?.displayName ?? ''}
      onPressFarm={() => navigation.navigate('FarmPicker')}
      onPressSearch={() => navigation.navigate('BoxSearch')}
      onPressScan={() => navigation.navigate('Scanner')}
      onPressAvatar={() => navigation.navigate('Account')}
    />
  );
}
