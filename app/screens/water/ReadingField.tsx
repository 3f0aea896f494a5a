import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getReadingRules, validateNumber } from '@/app/forms/fieldSchemas';
import { getNumberKeyboard } from '@/app/forms/getNumberKeyboard';
import { BandBadge } from '@/components/BandBadge';
import { TextField } from '@/components/TextField';
import { toOptionalNumber } from '@/domain/parseDecimal';
import { classifyReading, findAdvice } from '@/domain/water/classifyReading';
import { formatNumber } from '@/locales/formatNumber';
import { formatLimits, formatTarget } from '@/locales/formatReading';
import type { WaterParameter } from '@/types/api';

import { isIncompleteNumber } from './readingForm';

type Props = { parameter: WaterParameter; lastValue?: number };

/** A parameter's field, which shows the value's band or its error as it is typed. */
export function ReadingField({ parameter, lastValue }: Props) {
  const { t } = useTranslation();
  const { submitCount } = useFormikContext();
  // The value is undefined for a parameter that was added while the form was open.
  const [field, , helpers] = useField<string | undefined>(`textByParameterId.${parameter.id}`);
  const [isFocused, setIsFocused] = useState(false);

  const text = field.value ?? '';
  const error = validateNumber(text, getReadingRules(parameter));
  const value = error ? undefined : toOptionalNumber(text);
  const defersError =
    isFocused && submitCount === 0 && isIncompleteNumber(text, parameter.validMin);

  function formatHint() {
    if (lastValue === undefined) return formatTarget(parameter);
    const limits = formatLimits(parameter.targetLow, parameter.targetHigh);
    const formattedValue = formatNumber(lastValue, parameter.decimals);
    return limits
      ? t('water.form.lastAndTarget', { value: formattedValue, limits })
      : t('water.form.last', { value: formattedValue });
  }

  return (
    <TextField
      label={parameter.name}
      hint={formatHint()}
      unit={parameter.unit}
      keyboardType={getNumberKeyboard(parameter.validMin < 0)}
      value={text}
      onChangeText={(typedText) => void helpers.setValue(typedText)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      error={defersError ? undefined : error}
      // Advice waits for the whole number, so that it does not flash at "2" on the way to "28".
      helperText={value === undefined || isFocused ? undefined : findAdvice(value, parameter)}
      accessory={value !== undefined && <BandBadge band={classifyReading(value, parameter)} />}
    />
  );
}
