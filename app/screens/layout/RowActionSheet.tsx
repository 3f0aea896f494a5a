import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRowSummary } from '@/app/shared/boxGrid/formatRowSummary';
import { ACTIVITY_ICONS } from '@/app/shared/history/activityIcons';
import { ActionSheet } from '@/components/ActionSheet';
import type { IconName } from '@/components/AppIcon';
import { IconCircle } from '@/components/IconCircle';
import { InlineNotice } from '@/components/InlineNotice';
import { ListRow } from '@/components/ListRow';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { summarizeRow } from '@/domain/layout/boxSections';
import type { Row } from '@/types/api';

type RowAction = {
  name: 'feeding' | 'moult_check' | 'stocking' | 'selection' | 'labels' | 'editing';
  icon: IconName;
  isAvailable: boolean;
  run(): void;
};

type Props = { row: Row; onClose(): void; onSelectBoxes(): void };

export function RowActionSheet({ row: { id: rowId, name }, onClose, onSelectBoxes }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useFarm();
  const isOwner = useIsOwner();
  const { boxCount, stockedCount } = summarizeRow(state, rowId);

  const actions: RowAction[] = [
    ...(['feeding', 'moult_check'] as const).map((activityType) => ({
      name: activityType,
      icon: ACTIVITY_ICONS[activityType],
      isAvailable: stockedCount > 0,
      run: () => navigation.navigate('BatchEntry', { rowId, activityType }),
    })),
    {
      name: 'stocking',
      icon: 'plus',
      isAvailable: stockedCount < boxCount,
      run: () => navigation.navigate('BulkStocking', { rowId }),
    },
    {
      name: 'selection',
      icon: 'checkbox-multiple-marked-outline',
      isAvailable: boxCount > 0,
      run: onSelectBoxes,
    },
    {
      name: 'labels',
      icon: 'qrcode',
      isAvailable: isOwner && boxCount > 0,
      run: () => navigation.navigate('Labels', { rowId }),
    },
    {
      name: 'editing',
      icon: 'pencil-outline',
      isAvailable: isOwner,
      run: () => navigation.navigate('RowBoxes', { rowId }),
    },
  ];
  const availableActions = actions.filter((action) => action.isAvailable);

  return (
    <ActionSheet
      isOpen
      onClose={onClose}
      title={t('layout.rowTitle', { name })}
      subtitle={formatRowSummary(state, rowId)}
    >
      {availableActions.length === 0 && <InlineNotice message={t('rows.noBoxesWorkerText')} />}
      <View>
        {availableActions.map((action) => (
          <ListRow
            key={action.name}
            variant="plain"
            title={t(`layout.rowActions.${action.name}.title`)}
            subtitle={t(`layout.rowActions.${action.name}.hint`)}
            aria-label={t(`layout.rowActions.${action.name}.title`)}
            leading={<IconCircle icon={action.icon} tone="primary" />}
            onPress={() => {
              onClose();
              action.run();
            }}
          />
        ))}
      </View>
    </ActionSheet>
  );
}
