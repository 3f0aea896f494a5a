import type { WaterParameter } from '@/types/api';

import { formatNumber } from './formatNumber';
import { i18n } from './i18n';

/** "21.5 ppt", or "8.60" for a parameter without a unit. */
export function formatReading(
  value: number,
  { decimals, unit }: Pick<WaterParameter, 'decimals' | 'unit'>,
): string {
  return `${formatNumber(value, decimals)} ${unit}`.trim();
}

/** "15–25", "≥ 5" or "≤ 1". Returns undefined when neither limit is set. */
export function formatLimits(low?: number, high?: number): string | undefined {
  if (low === undefined) return high === undefined ? undefined : `≤ ${formatNumber(high)}`;
  if (high === undefined) return `≥ ${formatNumber(low)}`;
  // A dash beside a minus sign is hard to read.
  const key = low < 0 ? 'water.signedRange' : 'water.range';
  return i18n.t(key, { low: formatNumber(low), high: formatNumber(high) });
}

/** "Target 15–25" or "No target". */
export function formatTarget(parameter: Pick<WaterParameter, 'targetLow' | 'targetHigh'>): string {
  const limits = formatLimits(parameter.targetLow, parameter.targetHigh);
  return limits ? i18n.t('water.target', { limits }) : i18n.t('water.bands.noTarget');
}
