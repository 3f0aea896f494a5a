import { object, type TestContext } from 'yup';

import {
  buildNumberSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
  toOptionalText,
  validateNumber,
  type NumberRules,
} from '@/app/forms/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';
import { formatNumber } from '@/locales/formatNumber';
import { i18n } from '@/locales/i18n';
import type { ParameterType, Targets, WaterParameterInput } from '@/types/api';

export const MAX_DECIMAL_COUNT = 3;

/** The values that a new parameter starts with, so that a name and a unit are enough. */
export const NEW_PARAMETER: WaterParameterInput = {
  name: '',
  unit: '',
  decimals: 2,
  validMin: 0,
  validMax: 1000,
};

const LIMIT_RULES: NumberRules = {
  min: -LIMITS.parameterValue,
  max: LIMITS.parameterValue,
  decimalCount: MAX_DECIMAL_COUNT,
};
const MARGIN_RULES: NumberRules = { ...LIMIT_RULES, min: 0 };

export type ParameterFormValues = ReturnType<typeof toFormValues>;

export function toFormValues(parameter: WaterParameterInput) {
  const toText = (value?: number) => (value === undefined ? '' : formatNumber(value));
  const parameterType: ParameterType | 'other' = parameter.parameterType ?? 'other';
  return {
    name: parameter.name,
    unit: parameter.unit,
    parameterType,
    decimals: String(parameter.decimals),
    validMin: toText(parameter.validMin),
    validMax: toText(parameter.validMax),
    targetLow: toText(parameter.targetLow),
    targetHigh: toText(parameter.targetHigh),
    warningMargin: toText(parameter.warningMargin),
    adviceLow: parameter.adviceLow ?? '',
    adviceHigh: parameter.adviceHigh ?? '',
  } as const;
}

/** Expects values that have passed `parameterSchema`. */
export function toParameterInput(values: ParameterFormValues): WaterParameterInput {
  return {
    name: values.name.trim(),
    unit: values.unit.trim(),
    parameterType: values.parameterType === 'other' ? undefined : values.parameterType,
    decimals: Number(values.decimals),
    validMin: toOptionalNumber(values.validMin) ?? NEW_PARAMETER.validMin,
    validMax: toOptionalNumber(values.validMax) ?? NEW_PARAMETER.validMax,
    ...parseTargets(values),
    adviceLow: toOptionalText(values.adviceLow),
    adviceHigh: toOptionalText(values.adviceHigh),
  };
}

/** Returns undefined while the typed targets or margin are invalid. */
export function parseTargets(values: ParameterFormValues): Targets | undefined {
  const targetLow = toOptionalNumber(values.targetLow);
  const targetHigh = toOptionalNumber(values.targetHigh);
  const isInvalid =
    validateNumber(values.targetLow, LIMIT_RULES) ||
    validateNumber(values.targetHigh, LIMIT_RULES) ||
    validateNumber(values.warningMargin, MARGIN_RULES) ||
    (targetLow ?? -Infinity) > (targetHigh ?? Infinity);
  if (isInvalid) return undefined;
  return { targetLow, targetHigh, warningMargin: toOptionalNumber(values.warningMargin) };
}

/** A blank or malformed field yields NaN, with which every comparison is false. */
function readNumber(context: TestContext, field: keyof ParameterFormValues): number {
  return toOptionalNumber(context.parent[field] ?? '') ?? NaN;
}

function buildTargetSchema(field: 'targetLow' | 'targetHigh') {
  return buildNumberSchema(LIMIT_RULES).test((_text, context) => {
    const target = readNumber(context, field);
    const min = readNumber(context, 'validMin');
    const max = readNumber(context, 'validMax');
    if (!(min < max && (target < min || target > max))) return true;
    const limits = { min: formatNumber(min), max: formatNumber(max) };
    return context.createError({ message: i18n.t('parameters.outsideValidRange', limits) });
  });
}

export const parameterSchema = object({
  name: buildRequiredTextSchema(LIMITS.parameterNameLength),
  unit: buildOptionalTextSchema(LIMITS.unitLength),
  validMin: buildNumberSchema({ ...LIMIT_RULES, isRequired: true }).test({
    message: () => i18n.t('parameters.validMinNotBelowMax'),
    test: (_text, context) => !(readNumber(context, 'validMin') >= readNumber(context, 'validMax')),
  }),
  validMax: buildNumberSchema({ ...LIMIT_RULES, isRequired: true }),
  targetLow: buildTargetSchema('targetLow').test({
    message: () => i18n.t('errors.field.low_above_high'),
    test: (_text, context) =>
      !(readNumber(context, 'targetLow') > readNumber(context, 'targetHigh')),
  }),
  targetHigh: buildTargetSchema('targetHigh'),
  warningMargin: buildNumberSchema(MARGIN_RULES),
  adviceLow: buildOptionalTextSchema(LIMITS.noteLength),
  adviceHigh: buildOptionalTextSchema(LIMITS.noteLength),
});
