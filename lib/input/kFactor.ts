import { formatCompactNumber } from '@/lib/format/numbers';
import { RANGES } from '@/lib/link/limits';

import { parseNumber } from './parseNumber';
import type { ParseResult } from './parseResult';

const FRACTION_PATTERN = /^\s*(\d+)\s*\/\s*(\d+)\s*$/;
const INCOMPLETE_PATTERN = /^\s*(0?[.,]?|\d+\s*\/)\s*$/;

/** Reads a decimal number or a fraction such as "4/3". */
export function parseKFactor(text: string): ParseResult<number> {
  const fraction = FRACTION_PATTERN.exec(text);
  const decimalText = fraction ? String(Number(fraction[1]) / Number(fraction[2])) : text;
  return parseNumber(decimalText, { range: RANGES.kFactor, units: [] });
}

/** True for empty text, and for the start of "0.67" or "4/3". */
export function isIncompleteKFactor(text: string): boolean {
  return INCOMPLETE_PATTERN.test(text);
}

/** Writes thirds as a fraction, as engineers do: "4/3", "2/3". */
export function formatKFactor(kFactor: number): string {
  const numerator = Math.round(kFactor * 3);
  const isFraction = !Number.isInteger(kFactor) && numerator / 3 === kFactor;
  return isFraction ? `${numerator}/3` : formatCompactNumber(kFactor, 4);
}
