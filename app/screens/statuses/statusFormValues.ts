import { object, string } from 'yup';

import { buildNumberSchema, buildRequiredTextSchema } from '@/app/forms/fieldSchemas';
import { statusPalette } from '@/components/theme';
import {
  MINUTES_BY_UNIT,
  splitTimeLimit,
  type TimeLimitUnit,
} from '@/domain/dailyWork/timeLimitUnits';
import { LIMITS } from '@/domain/limits';
import { toOptionalNumber } from '@/domain/parseDecimal';
import type { CrabStatus, CrabStatusInput, TimeLimitBasis } from '@/types/api';

export type StatusFormValues = {
  name: string;
  colour: string;
  countsAlive: boolean;
  hasTimeLimit: boolean;
  timeLimitAmount: string;
  timeLimitUnit: TimeLimitUnit;
  timeLimitBasis: TimeLimitBasis;
};

export const statusSchema = object({
  name: buildRequiredTextSchema(LIMITS.statusNameLength),
  timeLimitAmount: string().when(
    ['hasTimeLimit', 'timeLimitUnit'],
    ([hasTimeLimit, unit], schema) => (hasTimeLimit ? buildAmountSchema(unit) : schema),
  ),
});

function buildAmountSchema(unit: TimeLimitUnit) {
  const max = LIMITS.timeLimitMinutes / MINUTES_BY_UNIT[unit];
  return buildNumberSchema({ min: 1, max, decimalCount: 0, isRequired: true });
}

/** A new status starts with the first colour that none of `statuses` has. */
export function buildStatusFormValues(
  statuses: CrabStatus[],
  status?: CrabStatus,
): StatusFormValues {
  const unusedColor = statusPalette.find(
    ({ hex }) => !statuses.some(({ colour }) => colour === hex),
  );
  const timeLimit = status?.timeLimitMinutes ? splitTimeLimit(status.timeLimitMinutes) : undefined;
  return {
    name: status?.name ?? '',
    colour: status?.colour ?? (unusedColor ?? statusPalette[0]).hex,
    countsAlive: status?.countsAlive ?? true,
    hasTimeLimit: timeLimit !== undefined,
    timeLimitAmount: String(timeLimit?.amount ?? ''),
    timeLimitUnit: timeLimit?.unit ?? 'hours',
    timeLimitBasis: status?.timeLimitBasis ?? 'status_change',
  };
}

export function toStatusInput(values: StatusFormValues): CrabStatusInput {
  const { name, colour, countsAlive, timeLimitBasis } = values;
  const amount = values.hasTimeLimit ? toOptionalNumber(values.timeLimitAmount) : undefined;
  const timeLimitMinutes = amount && amount * MINUTES_BY_UNIT[values.timeLimitUnit];
  return { name: name.trim(), colour, countsAlive, timeLimitMinutes, timeLimitBasis };
}
