import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useFarm } from '@/context/FarmProvider';
import { findById } from '@/domain/farmState';
import type { BoxFilter } from '@/domain/layout/boxSections';

type Props = { filter: BoxFilter; onClearFilter(): void };

export function NoMatchState({ filter, onClearFilter }: Props) {
  const { t } = useTranslation();
  const status = findById(useFarm().statuses, filter);

  return (
    <EmptyState
      icon="filter-outline"
      title={
        status ? t('layout.noMatch.status', { name: status.name }) : t('layout.noMatch.emptyBoxes')
      }
      action={{ label: t('layout.noMatch.action'), onPress: onClearFilter }}
    />
  );
}
