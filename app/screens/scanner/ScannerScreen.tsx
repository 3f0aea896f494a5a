import { useTranslation } from 'react-i18next';

import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

import { BoxScanner } from './BoxScanner';

export function ScannerScreen({ navigation }: ScreenProps<'Scanner'>) {
  const { t } = useTranslation();

  function openBox(box: Box, hasSwitchedFarm: boolean) {
    const params = { boxId: box.id, opensStatusSheet: true };
    if (!hasSwitchedFarm) return navigation.navigate('BoxDetail', params);
    // The screens below the scanner belong to the previous farm.
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'BoxDetail', params }] });
  }

  return (
    <StackScreenFrame title={t('scanner.title')} isFullWidth>
      <BoxScanner
        canSwitchFarm
        onScanBox={openBox}
        onTypeCode={() => navigation.navigate('BoxSearch', { opensStatusSheet: true })}
      />
    </StackScreenFrame>
  );
}
