import { object, string } from 'yup';

import { buildNumberSchema, getReadingRules } from '@/app/forms/fieldSchemas';
import { MINUTE_MS } from '@/domain/farmTime';
import { toOptionalNumber } from '@/domain/parseDecimal';
import { i18n } from '@/locales/i18n';
import type { WaterParameter, WaterSystem } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

const FUTURE_TOLERANCE_MS = 5 * MINUTE_MS;

export type ReadingFormValues = {
  systemId: string;
  /** The picked time in RFC 3339. When it is empty, the time is that of the save. */
  at: string;
  textByParameterId: Record<string, string>;
};

export function getLatestAllowedTime(now: Date): Date {
  return new Date(now.getTime() + FUTURE_TOLERANCE_MS);
}

export function buildReadingSchema(
  parameters: WaterParameter[],
  systems: WaterSystem[],
  getNow: () => Date,
) {
  const valueSchemas = parameters.map(
    (parameter) => [parameter.id, buildNumberSchema(getReadingRules(parameter))] as const,
  );
  return object({
    systemId: string().oneOf(
      systems.map(({ id }) => id),
      () => i18n.t('water.form.chooseSystem'),
    ),
    at: string().test({
      message: () => i18n.t('errors.field.future_time'),
      test: (at) => !at || new Date(at) <= getLatestAllowedTime(getNow()),
    }),
    textByParameterId: object(Object.fromEntries(valueSchemas)),
  });
}

/** Returns one draft for each parameter whose field holds a number. */
export function buildReadingDrafts(values: ReadingFormValues, parameters: WaterParameter[]) {
  return parameters.flatMap(({ id: parameterId }): ItemDraft[] => {
    const value = toOptionalNumber(values.textByParameterId[parameterId] ?? '');
    if (value === undefined) return [];
    const payload = { systemId: values.systemId, parameterId, value };
    return [{ kind: 'reading', payload, at: values.at || undefined }];
  });
}

/** Whether typing more digits could still make `text` valid, as with "-", or "2" before "28". */
export function isIncompleteNumber(text: string, validMin: number): boolean {
  const value = toOptionalNumber(text);
  if (value === undefined) return /^[+\u2212-]?[.,]?$/.test(text.trim());
  return value >= 0 && value < validMin;
}
