import round from 'lodash/round';

import { formatCompactNumber } from '@/lib/format/numbers';
import type { Range } from '@/lib/link/limits';

import type { ParseResult } from './parseResult';
import { normalizePunctuation } from './punctuation';

export interface NumberRules {
  range: Range;
  /** Spellings of the unit that may follow the number. Messages use the first. */
  units: readonly string[];
}

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" or "1 200.5". A point is never taken for a group separator: 18.195 GHz is common. */
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}((,\d{3})+(\.\d*)?|( \d{3})+([.,]\d*)?)$/;

function removeUnit(text: string, units: readonly string[]): string {
  const [, digits = '', suffix = ''] = /^(.*[\d.,]) ?(\D*)$/.exec(text) ?? [];
  return units.some((unit) => unit.toLowerCase() === suffix.toLowerCase()) ? digits : text;
}

/** Every value that the text can mean. Only text such as "1,200" has two. */
function listCandidates(text: string): number[] {
  const candidates: number[] = [];
  if (GROUPED_PATTERN.test(text)) {
    const groupSeparator = text.includes(' ') ? ' ' : ',';
    candidates.push(Number(text.replaceAll(groupSeparator, '').replace(',', '.')));
  }
  if (DECIMAL_PATTERN.test(text)) candidates.push(Number(text.replace(',', '.')));
  return candidates;
}

function describeRange({ range, units }: NumberRules): string {
  const [min, max] = [range.min, range.max].map((limit) => formatCompactNumber(limit, 4));
  return `Must be ${min} to ${max} ${units[0] ?? ''}`.trim();
}

/** Reads a number with a decimal point or comma, any minus sign, and optionally its unit. */
export function parseNumber(text: string, rules: NumberRules): ParseResult<number> {
  const { range, units } = rules;
  const signedText = normalizePunctuation(text).replace(/^([+-]) /, '$1');
  const candidates = listCandidates(removeUnit(signedText, units));
  if (candidates.length === 0) {
    return { ok: false, error: units[0] ? `Enter a number in ${units[0]}` : 'Enter a number' };
  }

  const values = candidates.filter((value) => value >= range.min && value <= range.max);
  if (values.length === 0) return { ok: false, error: describeRange(rules) };
  if (values.length > 1) {
    const spellings = values.map((value) => formatCompactNumber(value, 3));
    return { ok: false, error: `Unclear comma: type ${spellings.join(' or ')}` };
  }
  // Adding zero turns −0 into 0.
  return { ok: true, value: values[0] + 0 };
}

/** As `parseNumber`, times `scale`. `rules` apply to the number as it was typed. */
export function parseScaledNumber(
  text: string,
  rules: NumberRules,
  scale: number,
): ParseResult<number> {
  const result = parseNumber(text, rules);
  // Rounding removes the binary error of the product: 3 ft is stored as 0.9144 m.
  return result.ok ? { ok: true, value: round(result.value * scale, 9) } : result;
}
