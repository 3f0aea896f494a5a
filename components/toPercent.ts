/** Converts a fraction to a whole percentage from 0 to 100; only a complete fraction gives 100. */
export function toPercent(fraction: number): number {
  if (Number.isNaN(fraction) || fraction <= 0) return 0;
  return fraction >= 1 ? 100 : Math.min(99, Math.round(fraction * 100));
}
