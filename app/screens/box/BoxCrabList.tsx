import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryState } from '@/app/shell/QueryState';
import { InlineNotice } from '@/components/InlineNotice';
import { ListRow } from '@/components/ListRow';
import { useBoxCrabs } from '@/context/api/useCrabHistory';
import { useFormatter } from '@/context/useFormatter';
import type { CrabSummary } from '@/types/api';

type Props = { boxId: string; onPressCrab(crabId: string): void };

/** The crabs that a box has held, newest first. */
export function BoxCrabList({ boxId, onPressCrab }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatGrams } = useFormatter();
  const query = useBoxCrabs(boxId);
  const crabs = query.data;

  function formatSubtitle({ stockedAt, endedAt, weightG }: CrabSummary): string {
    const startDate = formatDate(stockedAt);
    const period = endedAt
      ? t('timeline.period', { startDate, endDate: formatDate(endedAt) })
      : t('box.record.stockedOn', { date: startDate });
    return weightG ? `${period} · ${formatGrams(weightG)}` : period;
  }

  return (
    <View>
      <QueryState query={query} hasData={crabs !== undefined} />
      {crabs?.length === 0 && <InlineNotice message={t('box.record.noCrabs')} />}
      {crabs?.map((crab) => (
        <ListRow
          key={crab.id}
          title={t(`box.record.states.${crab.state}`)}
          subtitle={formatSubtitle(crab)}
          onPress={() => onPressCrab(crab.id)}
        />
      ))}
    </View>
  );
}
