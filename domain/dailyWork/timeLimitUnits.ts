export const MINUTES_BY_UNIT = { minutes: 1, hours: 60, days: 24 * 60 } as const;

export type TimeLimitUnit = keyof typeof MINUTES_BY_UNIT;

/** Expresses a time limit in the largest unit that divides it. */
export function splitTimeLimit(minutes: number): { amount: number; unit: TimeLimitUnit } {
  const largerUnits = ['days', 'hours'] as const;
  const unit = largerUnits.find((name) => minutes % MINUTES_BY_UNIT[name] === 0) ?? 'minutes';
  return { amount: minutes / MINUTES_BY_UNIT[unit], unit };
}
