import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { ChipRow } from '@/components/ChipRow';
import { FieldFrame } from '@/components/FieldFrame';
import { FilterChip } from '@/components/FilterChip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TIMELINE_FILTERS, type TimelineFilter } from '@/domain/history/timeline';

const SCOPE_NAMES = ['crab', 'box'] as const;
const FILTERS = Object.keys(TIMELINE_FILTERS) as TimelineFilter[];

export type TimelineView = { scopeName: (typeof SCOPE_NAMES)[number]; filter: TimelineFilter };

type Props = {
  isOpen: boolean;
  view: TimelineView;
  canChooseScope: boolean;
  onChange(view: TimelineView): void;
  onClose(): void;
};

export function TimelineFilterSheet({ isOpen, view, canChooseScope, onChange, onClose }: Props) {
  const { t } = useTranslation();

  function changeView(changes: Partial<TimelineView>) {
    onChange({ ...view, ...changes });
    onClose();
  }

  return (
    <ActionSheet isOpen={isOpen} onClose={onClose} title={t('timeline.filterTitle')}>
      {canChooseScope && (
        <FieldFrame label={t('timeline.scopeLabel')}>
          <SegmentedControl
            label={t('timeline.scopeLabel')}
            options={SCOPE_NAMES.map((value) => ({ value, label: t(`timeline.scopes.${value}`) }))}
            value={view.scopeName}
            onChange={(scopeName) => changeView({ scopeName })}
          />
        </FieldFrame>
      )}
      <FieldFrame label={t('timeline.kindLabel')}>
        <ChipRow isWrapped>
          {FILTERS.map((filter) => (
            <FilterChip
              key={filter}
              label={t(`timeline.filters.${filter}`)}
              isSelected={filter === view.filter}
              onPress={() => changeView({ filter })}
            />
          ))}
        </ChipRow>
      </FieldFrame>
    </ActionSheet>
  );
}
