import { object } from 'yup';

import { buildDateSchema } from '@/app/forms/buildDateSchema';
import {
  buildNumberSchema,
  buildOptionalTextSchema,
  toOptionalText,
  WEIGHT_RULES,
} from '@/app/forms/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { Formatter } from '@/locales/createFormatter';
import { i18n } from '@/locales/i18n';
import type { RemovalState } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

export const INITIAL_REMOVAL_VALUES = {
  state: 'harvested' as RemovalState,
  weightG: '',
  grade: '',
  cause: '',
  endedAt: '',
  note: '',
};

/** Validates only the fields that the chosen `state` shows. */
export function buildRemovalSchema(stockedAt: string, { getToday, formatDate }: Formatter) {
  const message = i18n.t('box.removal.beforeStocking', { date: formatDate(stockedAt) });
  const sharedSchema = object({
    endedAt: buildDateSchema(getToday, { date: stockedAt, message }),
    note: buildOptionalTextSchema(LIMITS.noteLength),
  });
  return sharedSchema.when('.state', {
    is: 'harvested',
    then: (schema) =>
      schema.shape({
        weightG: buildNumberSchema(WEIGHT_RULES),
        grade: buildOptionalTextSchema(LIMITS.gradeLength),
      }),
    otherwise: (schema) => schema.shape({ cause: buildOptionalTextSchema(LIMITS.causeLength) }),
  });
}

export function buildRemovalDraft(
  boxId: string,
  crabId: string,
  { state, ...values }: typeof INITIAL_REMOVAL_VALUES,
): ItemDraft {
  const outcome =
    state === 'harvested'
      ? { weightG: toOptionalNumber(values.weightG), grade: toOptionalText(values.grade) }
      : { cause: toOptionalText(values.cause) };
  const endedAt = values.endedAt || undefined;
  const payload = { crabId, state, endedAt, note: toOptionalText(values.note), ...outcome };
  return { kind: 'removal', boxId, payload };
}
