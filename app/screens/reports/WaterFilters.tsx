import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/components/FieldRow';
import { SelectField } from '@/components/SelectField';
import type { WaterSelection } from '@/context/api/useReports';
import { useFarm } from '@/context/FarmProvider';
import { listActive } from '@/domain/farmState';
import type { WaterSystem } from '@/types/api';

import { PeriodControls } from './PeriodControls';

const WHOLE_FARM = 'wholeFarm';

type Props = { selection: WaterSelection; onChange: (changes: Partial<WaterSelection>) => void };

export function WaterFilters({ selection, onChange }: Props) {
  const { t } = useTranslation();
  const { parameters, systems } = useFarm();

  function listOptions(entities: Pick<WaterSystem, 'id' | 'name' | 'archived'>[]) {
    const archivedEntities = entities.filter((entity) => entity.archived);
    return [...listActive(entities), ...archivedEntities].map(({ id, name, archived }) => ({
      value: id,
      label: archived ? t('reports.archivedName', { name }) : name,
    }));
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label={t('reports.parameter')}
          isLabelHidden
          options={listOptions(parameters)}
          value={selection.parameterId}
          onChange={(parameterId) => onChange({ parameterId })}
        />
        <SelectField
          label={t('water.system')}
          isLabelHidden
          options={[{ value: WHOLE_FARM, label: t('water.wholeFarm') }, ...listOptions(systems)]}
          value={selection.systemId ?? WHOLE_FARM}
          onChange={(value) => onChange({ systemId: value === WHOLE_FARM ? undefined : value })}
        />
      </FieldRow>
      <PeriodControls
        periods={['day', 'month', 'year']}
        selection={selection}
        onChange={onChange}
      />
    </>
  );
}
