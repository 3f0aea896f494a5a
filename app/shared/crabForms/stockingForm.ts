import { object } from 'yup';

import {
  buildNumberSchema,
  buildOptionalTextSchema,
  toOptionalText,
  WEIGHT_RULES,
} from '@/app/forms/fieldSchemas';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { Sex } from '@/types/api';
import type { ItemDraft } from '@/types/queue';

export type StockingValues = { weightG: string; sex: Sex; lot: string; stockedAt?: string };

export const INITIAL_STOCKING_VALUES: StockingValues = { weightG: '', sex: 'unknown', lot: '' };

export const stockingSchema = object({
  weightG: buildNumberSchema(WEIGHT_RULES),
  lot: buildOptionalTextSchema(LIMITS.lotLength),
});

/** Expects `values` that `stockingSchema` accepts. Without `stockedAt`, the crab is stocked today. */
export function buildStockingDraft(boxId: string, values: StockingValues): ItemDraft {
  const payload = {
    boxId,
    weightG: toOptionalNumber(values.weightG),
    sex: values.sex,
    lot: toOptionalText(values.lot),
    stockedAt: values.stockedAt || undefined,
  };
  return { kind: 'stocking', boxId, payload };
}
