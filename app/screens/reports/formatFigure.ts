import { formatNumber } from '@/locales/formatNumber';

export const NO_FIGURE = '—';

/** Pads a figure of the API to `minDecimalCount` places. It never rounds: the server has. */
export function formatFigure(value: number | null | undefined, minDecimalCount = 0): string {
  return value === null || value === undefined ? NO_FIGURE : formatNumber(value, minDecimalCount);
}

/** Returns the decimal places at which all of `values` align without losing a digit. */
export function countColumnDecimals(values: (number | null)[], minDecimalCount: number): number {
  const counts = values.map((value) => String(value ?? 0).split('.')[1]?.length ?? 0);
  return Math.max(minDecimalCount, ...counts);
}
