import type { BandLimits } from './classifyReading';

type ValueRange = { min: number; max: number };

const PADDING_FRACTION = 0.12;
const FLAT_RANGE_PADDING = 1;

/** Returns a value axis that holds `values` and the targets, with room at both ends. */
export function computeValueRange(values: number[], limits: BandLimits): ValueRange {
  const targets = [limits.targetLow, limits.targetHigh].filter((target) => target !== undefined);
  const min = Math.min(...values, ...targets);
  const max = Math.max(...values, ...targets);
  const padding = (max - min) * PADDING_FRACTION || FLAT_RANGE_PADDING;
  // An axis of non-negative values does not extend below zero.
  return { min: min < 0 ? min - padding : Math.max(0, min - padding), max: max + padding };
}

/** Returns the part of `range` that is on target, or undefined when there is no target. */
export function findTargetRange(range: ValueRange, limits: BandLimits): ValueRange | undefined {
  if (limits.targetLow === undefined && limits.targetHigh === undefined) return undefined;
  return { min: limits.targetLow ?? range.min, max: limits.targetHigh ?? range.max };
}
