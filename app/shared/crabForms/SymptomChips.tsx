import { useField } from 'formik';

import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { useFarm } from '@/context/FarmProvider';

type Props = { name: string; isWrapped?: boolean };

/** Fills the text field `name` of the enclosing form from the farm's symptom list. */
export function SymptomChips({ name, isWrapped }: Props) {
  const { symptoms } = useFarm();
  const [field, , helpers] = useField<string>(name);
  if (symptoms.length === 0) return null;

  return (
    <ChipRow isWrapped={isWrapped}>
      {symptoms.map((symptom) => (
        <FilterChip
          key={symptom}
          label={symptom}
          isSelected={symptom === field.value}
          onPress={() => void helpers.setValue(symptom === field.value ? '' : symptom)}
        />
      ))}
    </ChipRow>
  );
}
