import { useTranslation } from 'react-i18next';

import { BoxSearchList } from '@/app/shared/boxPicker/BoxSearchList';
import { EmptyFarmState } from '@/app/shared/setup/EmptyFarmState';
import { StackScreenFrame } from '@/app/shell/StackScreenFrame';
import type { Box } from '@/types/api';
import type { ScreenProps } from '@/types/navigation';

export function BoxSearchScreen({ navigation, route }: ScreenProps<'BoxSearch'>) {
  const { t } = useTranslation();
  const opensStatusSheet = route.params?.opensStatusSheet;

  function openBox(box: Box) {
    navigation.replace('BoxDetail', { boxId: box.id, opensStatusSheet });
  }

  return (
    <StackScreenFrame title={t('layout.search.title')}>
      <BoxSearchList autoFocus onSelect={openBox} emptyState={<EmptyFarmState />} />
    </StackScreenFrame>
  );
}
