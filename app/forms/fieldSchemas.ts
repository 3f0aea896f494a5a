import { string } from 'yup';

import { GRAM_DECIMAL_COUNT, LIMITS, MIN_WEIGHT_G } from '@/domain/limits';
import { parseDecimal } from '@/domain/parseDecimal';
import { formatNumber } from '@/locales/formatNumber';
import { i18n } from '@/locales/i18n';
import type { WaterParameter } from '@/types/api';

// Messages are functions, so that a schema built at import time follows a change of language.

export function buildOptionalTextSchema(maxLength: number) {
  return string()
    .trim()
    .max(maxLength, () => i18n.t('errors.input.maxLength', { max: maxLength }));
}

export function buildRequiredTextSchema(maxLength: number) {
  return buildOptionalTextSchema(maxLength).required(() => i18n.t('errors.field.required'));
}

export type NumberRules = {
  min: number;
  max: number;
  decimalCount: number;
  unit?: string;
  isRequired?: boolean;
};

export const WEIGHT_RULES: NumberRules = {
  min: MIN_WEIGHT_G,
  max: LIMITS.weightG,
  decimalCount: GRAM_DECIMAL_COUNT,
  unit: 'g',
};

export const FEED_RULES: NumberRules = { ...WEIGHT_RULES, min: 0 };

export function getReadingRules(parameter: WaterParameter): NumberRules {
  const { validMin, validMax, decimals, unit } = parameter;
  return { min: validMin, max: validMax, decimalCount: decimals, unit };
}

/** Returns the error message for a typed number, or undefined when it is acceptable. */
export function validateNumber(text: string, rules: NumberRules): string | undefined {
  const parsed = parseDecimal(text, rules.decimalCount);
  switch (parsed.kind) {
    case 'blank':
      return rules.isRequired ? i18n.t('errors.field.required') : undefined;
    case 'invalid':
      return i18n.t('errors.input.number');
    case 'tooManyDecimals':
      return rules.decimalCount === 0
        ? i18n.t('errors.input.wholeNumber')
        : i18n.t('errors.input.decimals', { count: rules.decimalCount });
    case 'value': {
      if (parsed.value >= rules.min && parsed.value <= rules.max) return undefined;
      const max = `${formatNumber(rules.max)} ${rules.unit ?? ''}`.trim();
      return i18n.t('errors.input.range', { min: formatNumber(rules.min), max });
    }
  }
}

/** Validates a number that the form holds as text. Read it with `toOptionalNumber`. */
export function buildNumberSchema(rules: NumberRules) {
  return string().test((text, context) => {
    const message = validateNumber(text ?? '', rules);
    // A function keeps Yup from expanding `${…}` in a unit that the owner typed.
    return message === undefined || context.createError({ message: () => message });
  });
}

/** Returns trimmed text, or undefined when the field is blank. */
export function toOptionalText(text: string): string | undefined {
  return text.trim() || undefined;
}
