import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { FieldFrame } from '@/components/FieldFrame';
import { FilterChip } from '@/components/FilterChip';
import { InlineNotice } from '@/components/InlineNotice';
import { LoadingSkeleton } from '@/components/LoadingSkeleton';
import { MIN_TOUCH_SIZE } from '@/components/theme';
import { useParameterPresets } from '@/context/api/useWaterSettings';
import { useFarm } from '@/context/FarmProvider';
import type { WaterParameterInput } from '@/types/api';

type Props = { selectedType: string; onSelect: (preset: WaterParameterInput) => void };

/** Offers the presets whose type the farm has no parameter for. */
export function PresetChips({ selectedType, onSelect }: Props) {
  const { t } = useTranslation();
  const { parameters } = useFarm();
  const query = useParameterPresets();
  const presets = query.data?.filter(
    (preset) => !parameters.some(({ parameterType }) => parameterType === preset.parameterType),
  );

  if (query.isError) {
    return (
      <InlineNotice
        message={t('parameters.presetsFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
      />
    );
  }
  if (presets?.length === 0) return null;
  return (
    <FieldFrame label={t('parameters.presets')} helperText={t('parameters.presetsHint')}>
      {presets ? (
        <ChipRow>
          {presets.map((preset) => (
            <FilterChip
              key={preset.name}
              label={preset.name}
              isSelected={preset.parameterType === selectedType}
              onPress={() => onSelect(preset)}
            />
          ))}
        </ChipRow>
      ) : (
        <LoadingSkeleton rowCount={1} columnCount={3} rowHeight={MIN_TOUCH_SIZE} />
      )}
    </FieldFrame>
  );
}
