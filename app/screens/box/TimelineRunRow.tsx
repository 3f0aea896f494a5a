import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { IconCircle } from '@/components/IconCircle';
import { ListRow } from '@/components/ListRow';
import { useFarm } from '@/context/FarmProvider';
import { useFormatter } from '@/context/useFormatter';
import { toFarmDate } from '@/domain/farmTime';
import type { RunLine } from '@/domain/history/foldTimeline';
import { joinParts } from '@/locales/joinParts';

type Props = { run: RunLine; onToggle(): void };

export function TimelineRunRow({ run, onToggle }: Props) {
  const { t } = useTranslation();
  const { timezone } = useFarm().farm;
  const { formatRelativeDate, formatGrams } = useFormatter();
  const startDate = formatRelativeDate(toFarmDate(run.oldestAt, timezone));
  const endDate = formatRelativeDate(toFarmDate(run.newestAt, timezone));

  const titleParts = [
    run.feedingCount > 0 && t('timeline.feedingCount', { count: run.feedingCount }),
    run.checkCount > 0 && t('timeline.checkCount', { count: run.checkCount }),
  ];
  const subtitleParts = [
    startDate === endDate ? endDate : t('timeline.period', { startDate, endDate }),
    run.feedTotalG > 0 && t('timeline.feedTotal', { weight: formatGrams(run.feedTotalG) }),
  ];

  return (
    <ListRow
      title={joinParts(titleParts)}
      subtitle={joinParts(subtitleParts)}
      leading={<IconCircle icon="repeat" tone="neutral" />}
      trailing={<AppIcon name={run.isExpanded ? 'chevron-up' : 'chevron-down'} />}
      hasChevron={false}
      aria-expanded={run.isExpanded}
      onPress={onToggle}
    />
  );
}
