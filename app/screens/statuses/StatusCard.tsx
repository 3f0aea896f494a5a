import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ColorDot } from '@/components/ColorDot';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { spacing } from '@/components/theme';
import { useFarm } from '@/context/FarmProvider';
import { splitTimeLimit } from '@/domain/dailyWork/timeLimitUnits';
import { findInitialStatus } from '@/domain/farmState';
import { joinParts } from '@/locales/joinParts';
import type { CrabStatus } from '@/types/api';

type Props = Pick<ListRowProps, 'actions' | 'onPress'> & { status: CrabStatus };

export function StatusCard({ status, actions, onPress }: Props) {
  const { t } = useTranslation();
  const isInitial = findInitialStatus(useFarm().statuses)?.id === status.id;

  function describeTimeLimit(minutes: number): string {
    const { amount, unit } = splitTimeLimit(minutes);
    const duration = t(`dates.${unit}`, { count: amount, hours: amount, minutes: amount });
    return t(`statuses.limitSummary.${status.timeLimitBasis}`, { duration });
  }

  const details = [
    isInitial && t('statuses.initial'),
    !status.countsAlive && t('statuses.notAlive'),
    status.timeLimitMinutes && describeTimeLimit(status.timeLimitMinutes),
  ];

  return (
    <ListRow
      variant="card"
      title={status.name}
      titleColor={status.archived ? 'textSecondary' : undefined}
      subtitle={joinParts(details)}
      leading={<ColorDot color={status.colour} size={14} />}
      actions={actions}
      onPress={onPress}
      style={!!actions && styles.withActions}
    />
  );
}

const styles = StyleSheet.create({
  withActions: { paddingRight: spacing.xs },
});
