import type { Box } from '@/types/api';

const MIN_DIGIT_COUNT = 3;

/** Splits "A-003" into the prefix "A" and the digits "003". */
export function splitBoxCode(code: string): { prefix: string; digits: string } {
  const separatorIndex = code.lastIndexOf('-');
  return { prefix: code.slice(0, separatorIndex), digits: code.slice(separatorIndex + 1) };
}

/** Returns the number that the server gives to the next box whose code starts with `prefix`. */
export function findNextBoxNumber(boxes: Iterable<Box>, prefix: string): number {
  const lowerCasePrefix = prefix.toLowerCase();
  let highestNumber = 0;
  for (const box of boxes) {
    const parts = splitBoxCode(box.code);
    if (parts.prefix.toLowerCase() !== lowerCasePrefix) continue;
    highestNumber = Math.max(highestNumber, Number(parts.digits));
  }
  return highestNumber + 1;
}

export function formatBoxCode(prefix: string, boxNumber: number): string {
  return `${prefix}-${String(boxNumber).padStart(MIN_DIGIT_COUNT, '0')}`;
}
