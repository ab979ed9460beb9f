/** Shown for every value that is not known. */
export const UNKNOWN_TEXT = '—';

const MINUS_SIGN = '−';

/** A fixed number of decimals with a typographic minus, which a rounded zero never gets. */
export function formatNumber(value: number, decimalCount = 2): string {
  const digits = Math.abs(value).toFixed(decimalCount);
  return value < 0 && Number(digits) !== 0 ? MINUS_SIGN + digits : digits;
}

/** As `formatNumber`, without trailing zeros: 30 and 0.6 rather than 30.00 and 0.60. */
export function formatCompactNumber(value: number, maxDecimalCount = 2): string {
  const text = formatNumber(value, maxDecimalCount);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}

/** For text that other programs parse. */
export function toAsciiMinus(text: string): string {
  return text.replaceAll(MINUS_SIGN, '-');
}
