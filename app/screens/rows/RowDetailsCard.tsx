import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { useFarm, useIsOwner } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import { joinParts } from '@/locales/joinParts';
import type { Row } from '@/types/api';

export function RowDetailsCard({ row }: { row: Row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const system = findById(useFarm().systems, row.waterSystemId);
  const details = [
    system?.name ?? t('rows.noWaterSystem'),
    row.columnCount && t('rows.columnCount', { count: row.columnCount }),
  ];

  return (
    <ListRow
      variant="card"
      title={t('rows.details')}
      subtitle={joinParts(details)}
      leading={<IconCircle icon="view-grid-outline" tone="primary" />}
      trailing={
        isOwner && (
          <AppText variant="label" color="primary">
            {t('common.edit')}
          </AppText>
        )
      }
      hasChevron={false}
      onPress={isOwner ? () => navigation.navigate('RowForm', { rowId: row.id }) : undefined}
    />
  );
}
