import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import type { RowSummary } from '@/domain/dailyWork/summarizeCrabs';

export function RowProgress({ row, fedCount, liveCount }: RowSummary) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('layout.rowTitle', { name: row.name });
  const progress = t('today.feeding.rowProgress', { fedCount, count: liveCount });

  return (
    <ListRow
      title={title}
      subtitle={progress}
      aria-label={`${title}, ${progress}`}
      trailing={
        <View aria-hidden style={styles.bar}>
          <ProgressBar fraction={fedCount / liveCount} label={progress} tone="success" />
        </View>
      }
      onPress={() => navigation.navigate('BatchEntry', { rowId: row.id, activityType: 'feeding' })}
    />
  );
}

const styles = StyleSheet.create({ bar: { width: '35%' } });
