type ParsedDecimal =
  { kind: 'value'; value: number } | { kind: 'blank' | 'invalid' | 'tooManyDecimals' };

const DECIMAL_PATTERN = /^([+-]?\d*)(?:[.,](\d*))?$/;

/**
 * Parses a typed number with a decimal point or comma. Trailing zeros count as decimal places, so
 * that "1,000" is refused in a field for grams instead of being read as 1.
 */
export function parseDecimal(text: string, maxDecimalCount: number): ParsedDecimal {
  const normalized = text.trim().replace('\u2212', '-');
  if (normalized === '') return { kind: 'blank' };

  const match = DECIMAL_PATTERN.exec(normalized);
  const value = Number(normalized.replace(',', '.'));
  if (!match || !Number.isFinite(value)) return { kind: 'invalid' };
  if ((match[2] ?? '').length > maxDecimalCount) return { kind: 'tooManyDecimals' };
  // Adding 0 turns -0 into 0.
  return { kind: 'value', value: value + 0 };
}

/** Returns the number in a field that has passed validation, or undefined when it is blank. */
export function toOptionalNumber(text: string): number | undefined {
  const parsed = parseDecimal(text, Infinity);
  return parsed.kind === 'value' ? parsed.value : undefined;
}
