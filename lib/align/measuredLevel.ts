import { isInvalidEntry, type NumberEntry } from '@/lib/input/numberEntry';
import { getNumberFormat, type NumberFormat } from '@/lib/input/numberFormats';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

// The unit, dBm, does not depend on the settings.
const SIGNED_FORMAT = getNumberFormat('measuredRxDbm', DEFAULT_SETTINGS);

/** The level that unsigned `text` would be with a minus. Null for signed or invalid text. */
function parseNegatedDbm(text: string): number | null {
  const result = SIGNED_FORMAT.parse(`-${text}`);
  return result.ok && result.value < 0 ? result.value : null;
}

/** Accepts a positive level only with its plus sign, since an unsigned one has lost its minus. */
export const MEASURED_LEVEL_FORMAT: NumberFormat = {
  ...SIGNED_FORMAT,
  parse: (text) =>
    parseNegatedDbm(text) === null
      ? SIGNED_FORMAT.parse(text)
      : { ok: false, error: 'No minus sign' },
  format: (value) => (value > 0 ? '+' : '') + SIGNED_FORMAT.format(value),
};

/** The level to offer for an entry that was typed without its minus, otherwise null. */
export function suggestNegatedDbm(entry: NumberEntry): number | null {
  return isInvalidEntry(entry) ? parseNegatedDbm(entry.text) : null;
}
