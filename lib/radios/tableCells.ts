import escapeRegExp from 'lodash/escapeRegExp';

const CAPACITY_PREFIX_SCALES = { k: 0.001, m: 1, g: 1000 };
const BIT_RATE_SPELLINGS = ['bits/s', 'bit/s', 'bit', 'b/s', 'bps'];

/** Megabits per second in one of each unit, by lower-case spelling. */
export const CAPACITY_UNIT_SCALES: Record<string, number | undefined> = Object.fromEntries(
  Object.entries(CAPACITY_PREFIX_SCALES).flatMap(([prefix, scale]) =>
    BIT_RATE_SPELLINGS.map((spelling) => [prefix + spelling, scale]),
  ),
);

const UNIT_SOURCE = [...Object.keys(CAPACITY_UNIT_SCALES), 'dbm', 'dbw', 'db', 'mw', 'mhz', 'ghz']
  .map(escapeRegExp)
  .join('|');
const MODULATION_SOURCE = String.raw`\d+[ -]?(?:qam|a?psk)(?!\d)|(?:qam|mcs)[ -]?\d+|[bq]psk`;

const NUMERIC_CELL_PATTERN = new RegExp(
  String.raw`^([+-]? ?\d(?:[\d., ]*\d)?) ?(${UNIT_SOURCE})?\**$`,
  'i',
);
const UNIT_PATTERN = new RegExp(`(?:^|[^a-z])(${UNIT_SOURCE})(?![a-z])`, 'gi');
const QUANTITY_PATTERN = new RegExp(String.raw`\b\d+ ?(?:${UNIT_SOURCE})|gbit.eth`, 'gi');
const MODULATION_PATTERN = new RegExp(MODULATION_SOURCE, 'i');
/** A modulation such as "16 QAM", a grouped "1 020", a number with its unit, or any other word. */
const TOKEN_PATTERN = new RegExp(
  String.raw`(?:${MODULATION_SOURCE})\S*|\d\d? 0\d\d(?!\S)|[+-]?\d[\d.,]* (?:${UNIT_SOURCE})\**(?!\S)|\S+`,
  'gi',
);

interface NumericCell {
  numberText: string;
  /** In lower case. */
  unit: string | undefined;
}

/** Null unless `cell` is a number, optionally followed by a unit and footnote asterisks. */
export function parseNumericCell(cell: string): NumericCell | null {
  const match = NUMERIC_CELL_PATTERN.exec(cell);
  return match && { numberText: match[1], unit: match[2]?.toLowerCase() };
}

export function isNumericCell(cell: string): boolean {
  return NUMERIC_CELL_PATTERN.test(cell);
}

/** Whether `cell` is a number of −20 or less, as a receiver threshold is. */
export function isThresholdCell(cell: string): boolean {
  return /^- ?([2-9]\d|\d{3})([.,]\d+)? ?(dbm?)?\**$/i.test(cell);
}

export function isModulationCell(cell: string): boolean {
  return MODULATION_PATTERN.test(cell);
}

/** Whether `cell` is empty or holds one of the marks that datasheets print for no value. */
export function isBlankCell(cell: string): boolean {
  return /^(-*|n\/?a)$/i.test(cell);
}

/** The units in `heading`, in lower case, without those in "at 56 MHz" or "Gbit Ethernet". */
export function listUnits(heading: string): string[] {
  const matches = heading.replace(QUANTITY_PATTERN, '').matchAll(UNIT_PATTERN);
  return Array.from(matches, (match) => match[1].toLowerCase());
}

/** Splits a line copied from a PDF, in which a space separates both cells and the words in a cell. */
export function splitAtSpaces(line: string): string[] {
  const cells: string[] = [];
  const signedLine = line.replace(/ - (?=\d)/g, ' -');
  for (const token of signedLine.match(TOKEN_PATTERN) ?? []) {
    const lastIndex = cells.length - 1;
    const startsCell =
      lastIndex < 0 ||
      isNumericCell(cells[lastIndex]) ||
      isNumericCell(token) ||
      isModulationCell(token);
    if (startsCell) cells.push(token);
    else cells[lastIndex] += ` ${token}`;
  }
  return cells;
}
