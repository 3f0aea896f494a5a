import type { ComponentProps } from 'react';

import { FormTextField } from '@/components/FormTextField';

export function GramsField(props: ComponentProps<typeof FormTextField>) {
  return <FormTextField unit="g" keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}
