import { normalizePunctuation } from '@/lib/input/punctuation';

export type Hemisphere = 'N' | 'S' | 'E' | 'W';

/** One coordinate as it was written, before any check of its ranges. */
export interface AngleNotation {
  sign: '+' | '-' | null;
  hemisphere: Hemisphere | null;
  /** Degrees, then minutes and seconds where they were written. */
  components: number[];
  hasDegreeSign: boolean;
}

const AFFIX_PATTERN = /^(?:([NSEW]) ?)?(?:([+-]) ?)?([\d.,][^NSEW]*?)(?:[ :-]?([NSEW]))?$/;

/** Only the last component may have a fraction. */
const COMPONENT_PATTERNS = [
  /^(\d+(?:[.,]\d*)?|[.,]\d+) ?°?$/,
  /^(\d+)(?: ?°[ -]?|[ :-])(\d+(?:[.,]\d*)?) ?'?$/,
  /^(\d+)(?: ?°[ -]?|[ :-])(\d+)(?: ?'[ -]?|[ :-])(\d+(?:[.,]\d*)?) ?"?$/,
];

/** Reduces the symbols that keyboards and documents use for °, ′ and ″ to `°`, `'` and `"`. */
export function normalizeAngleText(text: string): string {
  return normalizePunctuation(text)
    .toUpperCase()
    .replace(/[º˚⁰*]|DEG(?:REES)?/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“„]|''/g, '"')
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0]);
}

/** Splits the result of `normalizeAngleText` into its parts. Null unless it is one coordinate. */
export function parseAngleNotation(text: string): AngleNotation | null {
  const [, prefix, sign, body, suffix] = AFFIX_PATTERN.exec(text) ?? [];
  if (!body || (prefix && suffix)) return null;
  const match = COMPONENT_PATTERNS.find((pattern) => pattern.test(body))?.exec(body);
  if (!match) return null;
  return {
    sign: (sign as AngleNotation['sign']) ?? null,
    hemisphere: ((prefix ?? suffix) as Hemisphere) ?? null,
    components: match.slice(1).map((digits) => Number(digits.replace(',', '.'))),
    hasDegreeSign: body.includes('°'),
  };
}

/** Two written coordinates are at most about 60 characters. The limit bounds the split search. */
const MAX_PAIR_LENGTH = 120;
/** "47,42" is one coordinate, and "10 46 35 5" is more likely a mistyped 35.5″ than a pair. */
const SINGLE_COORDINATE_PATTERN = /^[+-]?\d+(,\d+|( \d+){3})$/;
/** A decimal separator without a digit on both sides, as in the first half of "10. 5". */
const INCOMPLETE_DECIMAL_PATTERN = /(^|\D)[.,]|[.,](\D|$)/;

function hasSameNotation(first: AngleNotation, second: AngleNotation): boolean {
  return (
    first.components.length === second.components.length &&
    first.hasDegreeSign === second.hasDegreeSign &&
    (first.hemisphere === null) === (second.hemisphere === null)
  );
}

function parsePairAtIndex(text: string, index: number): [AngleNotation, AngleNotation] | null {
  const firstText = text.slice(0, index);
  const [, separator, secondText] = /^( ?[,;/|] ?| ?)(.*)$/.exec(text.slice(index)) ?? [];
  const first = parseAngleNotation(firstText);
  const second = first && parseAngleNotation(secondText);
  if (!first || !second || firstText.endsWith(' ')) return null;

  const halves = `${firstText} ${secondText}`;
  const hasMixedDecimalSeparators = halves.includes('.') && halves.includes(',');
  if (hasMixedDecimalSeparators || INCOMPLETE_DECIMAL_PATTERN.test(halves)) return null;
  if (separator === '' && first.hemisphere === null) return null;
  // Without this check, the invalid latitude "10 61 00 N" would be read as 10° E, 61°00′ N.
  const isSeparatorDistinct = /[;/|]|, /.test(separator);
  return isSeparatorDistinct || hasSameNotation(first, second) ? [first, second] : null;
}

/** Every way to read the result of `normalizeAngleText` as two coordinates. */
export function listAnglePairs(text: string): [AngleNotation, AngleNotation][] {
  if (text.length > MAX_PAIR_LENGTH || SINGLE_COORDINATE_PATTERN.test(text)) return [];
  return Array.from({ length: text.length }, (_, index) => parsePairAtIndex(text, index)).filter(
    (pair) => pair !== null,
  );
}
