import { useField } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { buildNumberSchema, validateNumber, type NumberRules } from '@/app/forms/fieldSchemas';
import { FormTextField } from '@/components/FormTextField';
import { useFarm } from '@/context/FarmProvider';
import { findNextBoxNumber, formatBoxCode } from '@/domain/layout/boxCodes';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';

const BOX_COUNT_RULES: NumberRules = {
  min: 1,
  max: LIMITS.boxCreationCount,
  decimalCount: 0,
  isRequired: true,
};

export const boxCountSchema = buildNumberSchema(BOX_COUNT_RULES);

type Props = { rowName: string; autoFocus?: boolean; onSubmitEditing(): void };

/** The form's `boxCount` field, with a preview of the codes that the new boxes get. */
export function BoxCountField({ rowName, ...fieldProps }: Props) {
  const { t } = useTranslation();
  const { boxesById } = useFarm();
  const [{ value }] = useField<string>('boxCount');
  const prefix = rowName.trim();
  const firstNumber = useMemo(
    () => findNextBoxNumber(boxesById.values(), prefix),
    [boxesById, prefix],
  );

  function formatPreview(): string | undefined {
    const boxCount = toOptionalNumber(value);
    if (!prefix || !boxCount || validateNumber(value, BOX_COUNT_RULES)) return undefined;
    return t(boxCount === 1 ? 'rows.form.code' : 'rows.form.codeRange', {
      firstCode: formatBoxCode(prefix, firstNumber),
      lastCode: formatBoxCode(prefix, firstNumber + boxCount - 1),
    });
  }

  return (
    <FormTextField
      {...fieldProps}
      name="boxCount"
      label={t('rows.form.boxCount')}
      hint={t('rows.form.boxCountHint', { max: LIMITS.boxCreationCount })}
      helperText={formatPreview()}
      keyboardType="number-pad"
    />
  );
}
