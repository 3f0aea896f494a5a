import { useField } from 'formik';

import { FieldFrame } from '@/components/FieldFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import type { SelectOption } from '@/components/SelectField';

type Props = {
  name: string;
  label: string;
  isLabelHidden?: boolean;
  options: SelectOption<string>[];
};

/** A labelled SegmentedControl bound to the field `name` of the enclosing Formik form. */
export function FormSegmentField({ name, label, isLabelHidden, options }: Props) {
  const [field, { error }, helpers] = useField<string>(name);
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} error={error}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={(value) => void helpers.setValue(value)}
      />
    </FieldFrame>
  );
}
