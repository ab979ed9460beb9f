import attempt from 'lodash/attempt';
import round from 'lodash/round';
import type { z } from 'zod';

import type { Axis } from '@/lib/geo/coordinates';
import { parseCoordinate } from '@/lib/geo/parseCoordinates';
import { createScaledFormat } from '@/lib/input/numberFormats';
import { parseNumber, parseScaledNumber } from '@/lib/input/parseNumber';
import type { ParseResult } from '@/lib/input/parseResult';
import { type Quantity, type Range, RANGES } from '@/lib/link/limits';
import type { Polarization } from '@/lib/link/schema';

import { type Assignment, type FieldId, FIELDS } from './fields';
import { FRACTION_UNIT, type Unit } from './units';

/** The text of a cell with the meaning of its column. */
export interface Cell extends Assignment {
  text: string;
  /** The file writes decimal commas, so a point in "1.234" separates thousands. */
  hasDecimalComma?: boolean;
}

export type NumericFieldId = Exclude<FieldId & Quantity, Axis>;

const EXPONENT_PATTERN = /^[+-]?\d+([.,]\d+)?e[+-]\d+$/i;
const POINT_GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d+)?\D*$/;
const SPACE_GROUPED_PATTERN = /^\d{1,3}(\s\d{3})+([.,]\d+)?\D*$/;
const LIST_SEPARATOR_PATTERN = /(?:\s?[/;|&]\s*|,?\s+)(?=\d)/;

const HEMISPHERES = {
  lat: { pattern: /^([NS]|north|south)$/i, error: 'Must be N or S' },
  lng: { pattern: /^([EW]|east|west)$/i, error: 'Must be E or W' },
};

function expandExponent(text: string): string {
  return EXPONENT_PATTERN.test(text) ? Number(text.replace(',', '.')).toFixed(25) : text;
}

export function parseCoordinateCell({ text, unit }: Cell, axis: Axis): ParseResult<number> {
  const hasImpliedHemisphere = unit?.scale === -1 && !/^[NSEW]|[NSEW]$/i.test(text);
  const suffix = hasImpliedHemisphere ? ` ${unit.spellings[0]}` : '';
  return parseCoordinate(expandExponent(text) + suffix, axis);
}

export function parseHemisphere(text: string, axis: Axis): ParseResult<string> {
  const { pattern, error } = HEMISPHERES[axis];
  return pattern.test(text) ? { ok: true, value: text[0] } : { ok: false, error };
}

export function findUnit(units: Unit[], spelling: string): Unit | undefined {
  const lowerCaseSpelling = spelling.toLowerCase();
  return units.find((unit) =>
    unit.spellings.some((text) => text.toLowerCase() === lowerCaseSpelling),
  );
}

/** `createScaledFormat` rounds its limits to two decimals, which would exclude 0.9999. */
function parseFraction(text: string, rangePct: Range): ParseResult<number> {
  const { scale, spellings } = FRACTION_UNIT;
  const range = { min: rangePct.min / scale, max: round(rangePct.max / scale, 9) };
  return parseScaledNumber(text, { range, units: spellings }, scale);
}

function parseInUnit(text: string, fieldId: NumericFieldId, unit: Unit): ParseResult<number> {
  const range = RANGES[fieldId];
  if (unit === FRACTION_UNIT) return parseFraction(text, range);
  return unit.scale === 1
    ? parseNumber(text, { range, units: unit.spellings })
    : createScaledFormat(range, unit.spellings, unit.scale).parse(text);
}

/** Returns the value in the stored unit. A unit in the cell takes precedence over the column's. */
export function parseNumberCell(cell: Cell, fieldId: NumericFieldId): ParseResult<number> {
  const text = expandExponent(cell.text);
  const units = FIELDS[fieldId].units ?? [];
  const suffix = /\d\s?(\D+)$/.exec(text)?.[1];
  const unit = (suffix ? findUnit(units, suffix) : null) ?? cell.unit ?? units[0];

  if (cell.hasDecimalComma && POINT_GROUPED_PATTERN.test(text)) {
    const groupedResult = parseInUnit(text.replaceAll('.', ''), fieldId, unit);
    if (groupedResult.ok) return groupedResult;
  }
  return parseInUnit(text, fieldId, unit);
}

/** Splits "7020.0 7100.0" or "18195/19205", but not "18 195". */
export function splitNumberList(text: string): string[] {
  return SPACE_GROUPED_PATTERN.test(text) ? [text] : text.split(LIST_SEPARATOR_PATTERN);
}

export function parsePolarization(text: string): ParseResult<Polarization> {
  if (/^h(or|orizontal)?\.?$/i.test(text)) return { ok: true, value: 'horizontal' };
  if (/^v(ert?|ertical)?\.?$/i.test(text)) return { ok: true, value: 'vertical' };
  return { ok: false, error: 'Must be H or V' };
}

export function parseJsonCell<T>(text: string, schema: z.ZodType<T>): ParseResult<T> {
  const result = schema.safeParse(attempt(JSON.parse, text));
  return result.success
    ? { ok: true, value: result.data }
    : { ok: false, error: 'Not as Clearhop exported it' };
}
