import { i18n } from './i18n';

const MAX_DECIMAL_COUNT = 4;

// Constructing a NumberFormat is slow on Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

/**
 * Formats with the language's decimal separator, padded to `minDecimalCount` places. Digits are
 * not grouped, so the text can be typed back into a field.
 */
export function formatNumber(value: number, minDecimalCount = 0): string {
  const key = `${i18n.language}:${minDecimalCount}`;
  let numberFormat = numberFormats.get(key);
  if (!numberFormat) {
    numberFormat = new Intl.NumberFormat(i18n.language, {
      useGrouping: false,
      minimumFractionDigits: minDecimalCount,
      maximumFractionDigits: MAX_DECIMAL_COUNT,
    });
    numberFormats.set(key, numberFormat);
  }
  return numberFormat.format(value);
}
