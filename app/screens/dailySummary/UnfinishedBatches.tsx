import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { useStoredBatches } from '@/context/useStoredBatch';
import { countExceptions } from '@/domain/dailyWork/batchEntry';
import { findById } from '@/domain/farmState';

/** Links to each batch whose exceptions are still unconfirmed. */
export function UnfinishedBatches() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rows } = useFarm();
  const { formatDateTime } = useFormatter();

  return useStoredBatches().value.map((batch) => {
    const { rowId, activityType, updatedAt } = batch;
    const row = findById(rows, rowId);
    const count = countExceptions(batch);
    if (!row || count === 0) return null;
    return (
      <ListRow
        key={`${activityType}/${rowId}`}
        variant="card"
        title={t(`today.unfinished.${activityType}`, { name: row.name })}
        subtitle={t('today.unfinished.detail', { count, time: formatDateTime(updatedAt) })}
        leading={<IconCircle icon="history" tone="primary" />}
        onPress={() => navigation.navigate('BatchEntry', { rowId, activityType })}
      />
    );
  });
}
