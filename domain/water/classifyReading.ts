import type { WaterParameter } from '@/types/api';

export type Band = 'noTarget' | 'inRange' | 'warning' | 'outOfRange';

export type BandLimits = Pick<
  WaterParameter,
  'targetLow' | 'targetHigh' | 'warningLow' | 'warningHigh'
>;

type Deviation = 'low' | 'high';

/** A higher number is a worse band. */
export const BAND_SEVERITY: Record<Band, number> = {
  noTarget: 0,
  inRange: 1,
  warning: 2,
  outOfRange: 3,
};

/** Edges are inclusive: a value on a target is in range, and one on a warning limit a warning. */
export function classifyReading(value: number, limits: BandLimits): Band {
  if (limits.targetLow === undefined && limits.targetHigh === undefined) return 'noTarget';
  if (!findTargetDeviation(value, limits)) return 'inRange';
  return findDeviation(value, limits.warningLow, limits.warningHigh) ? 'outOfRange' : 'warning';
}

/** Returns the side on which `value` leaves its target, or undefined when it does not. */
export function findTargetDeviation(value: number, limits: BandLimits): Deviation | undefined {
  return findDeviation(value, limits.targetLow, limits.targetHigh);
}

export function isOutsideTarget(band: Band): boolean {
  return BAND_SEVERITY[band] > BAND_SEVERITY.inRange;
}

/** Returns the owner's advice for the side on which `value` leaves its target. */
export function findAdvice(
  value: number,
  parameter: BandLimits & Pick<WaterParameter, 'adviceLow' | 'adviceHigh'>,
): string | undefined {
  const deviation = findTargetDeviation(value, parameter);
  if (!deviation) return undefined;
  return (deviation === 'low' ? parameter.adviceLow : parameter.adviceHigh) || undefined;
}

function findDeviation(value: number, low?: number, high?: number): Deviation | undefined {
  const thousandths = toThousandths(value);
  if (low !== undefined && thousandths < toThousandths(low)) return 'low';
  if (high !== undefined && thousandths > toThousandths(high)) return 'high';
  return undefined;
}

/** Values are exact to three decimal places, and floats would misclassify one on an edge. */
function toThousandths(value: number): number {
  return Math.round(value * 1000);
}
