import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BoxesIllustration } from '@/components/BoxesIllustration';
import { EmptyState } from '@/components/EmptyState';
import { ScrollBody } from '@/components/ScrollBody';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { usePullToRefresh } from '@/context/usePullToRefresh';

/** The body of a screen that needs boxes, on a farm that has none. */
export function EmptyFarmState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [firstRow] = useFarm().rows;
  const action = firstRow
    ? {
        label: t('rows.addBoxes'),
        onPress: () => navigation.navigate('RowBoxes', { rowId: firstRow.id }),
      }
    : { label: t('layout.emptyFarm.action'), onPress: () => navigation.navigate('RowForm') };

  return (
    <ScrollBody {...usePullToRefresh()}>
      <EmptyState
        illustration={<BoxesIllustration />}
        title={t(isOwner ? 'layout.emptyFarm.title' : 'layout.emptyFarm.workerTitle')}
        text={t(isOwner ? 'layout.emptyFarm.text' : 'layout.emptyFarm.workerText')}
        action={isOwner ? { ...action, icon: 'plus' } : undefined}
      />
    </ScrollBody>
  );
}
