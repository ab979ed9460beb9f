import findLast from 'lodash/findLast';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import type { ParseResult } from '@/lib/input/parseResult';
import { RANGES } from '@/lib/link/limits';

import type { ModeTable } from './splitModeTable';
import {
  CAPACITY_UNIT_SCALES,
  isBlankCell,
  isModulationCell,
  isNumericCell,
  isThresholdCell,
  listUnits,
  parseNumericCell,
} from './tableCells';

type ColumnRole = 'modulation' | 'capacity' | 'threshold' | 'power' | 'other';

export interface Column {
  heading: string;
  cells: string[];
  /** The unit in the heading or, without one, in the first cell that has a unit. */
  unit: string | undefined;
  role: ColumnRole | undefined;
}

export interface ModeColumns {
  modulation: Column | undefined;
  capacity: Column;
  threshold: Column;
  power: Column | undefined;
}

/** In order of precedence: "Code rate" is not a capacity, and "Rx power" is a threshold. */
const HEADING_PATTERNS: [ColumnRole, RegExp][] = [
  ['threshold', /thresh|sensitiv|\brs[sl]|\brx|receiv/i],
  [
    'other',
    /cod(e|ing)|\bfec\b|si?nr|c\/n|\bmse\b|gain|eirp|\bmin.*power|symbol|consum|latency|efficien|^(#|no\.?)$/i,
  ],
  ['capacity', /capacity|throughput|rate|speed/i],
  ['power', /power|\btx|\bpout|transmit/i],
  ['modulation', /modulation|\bmode\b|\bmcs\b|\bacm\b|profile/i],
  ['other', /channel|width|spacing/i],
];

/** Units of level other than dBm. */
const UNSUPPORTED_UNIT_PATTERN = /\b(mw|dbw|watts?)\b|[([]w[)\]]/i;

function getRole(heading: string, unit: string | undefined, cells: string[]): Column['role'] {
  if (unit && CAPACITY_UNIT_SCALES[unit]) return 'capacity';
  const headingRole = HEADING_PATTERNS.find(([, pattern]) => pattern.test(heading))?.[0];
  if (headingRole) return headingRole;
  if (unit && unit !== 'dbm') return 'other';
  if (cells.some(isThresholdCell)) return 'threshold';
  return unit === 'dbm' ? 'power' : undefined;
}

/** Splits a header whose cell boundaries were lost at the first keyword of each numeric column. */
function splitHeaderAtKeywords(header: string): string[] {
  const keywordIndexes = HEADING_PATTERNS.filter(([role]) => role !== 'modulation')
    .map(([, pattern]) => header.search(pattern))
    .filter((index) => index >= 0);
  const starts = sortBy(keywordIndexes);
  return starts.map((start, index) => header.slice(start, starts[index + 1]));
}

/** One heading for each column. Headings that cannot be matched with the columns are dropped. */
function alignHeadings(headings: string[], columns: string[][]): string[] {
  if (headings.length >= columns.length && !headings.some(isNumericCell)) return headings;
  const numericColumns = columns.filter((cells) => cells.some(isNumericCell));
  const numericHeadings = splitHeaderAtKeywords(headings.join(' '));
  if (numericHeadings.length !== numericColumns.length) return [];
  return columns.map((cells) => numericHeadings[numericColumns.indexOf(cells)] ?? '');
}

function listColumns({ headings, rows }: ModeTable): Column[] {
  const columnCount = Math.max(...rows.map((row) => row.length));
  const columns = range(columnCount).map((index) => rows.map((row) => row[index] ?? ''));
  const alignedHeadings = alignHeadings(headings, columns);
  return columns
    .map((cells, index) => {
      const heading = alignedHeadings[index] ?? '';
      const unit =
        listUnits(heading)[0] ?? cells.map((cell) => parseNumericCell(cell)?.unit).find(Boolean);
      return { heading, cells, unit, role: getRole(heading, unit, cells) };
    })
    .filter((column) => !column.cells.every(isBlankCell));
}

/** Enough to compare magnitudes. Each cell is validated later, once its column is known. */
function estimateValue(cell: string): number {
  return Number.parseFloat(cell.replaceAll(' ', '').replace(',', '.'));
}

/**
 * Transmit power falls as the threshold rises, unlike a capacity, an index or a signal-to-noise
 * ratio. A constant column may be a channel width, so it counts only where `mayBeConstant`.
 */
function isPowerColumn(column: Column, threshold: Column, mayBeConstant: boolean): boolean {
  const rowIndexes = sortBy(range(column.cells.length), (index) =>
    estimateValue(threshold.cells[index]),
  );
  const values = rowIndexes
    .map((index) => estimateValue(column.cells[index]))
    .filter(Number.isFinite);
  const neverRises = values.every(
    (value, index) => value <= (values[index - 1] ?? RANGES.txPowerDbm.max),
  );
  return neverRises && (mayBeConstant || new Set(values).size > 1);
}

/** Assigns the numeric columns that have no known heading or unit by their values. */
function inferRoles(columns: Column[], threshold: Column): Column[] {
  const hasCapacity = columns.some((column) => column.role === 'capacity');
  const numericColumns = columns.filter((column) => column.cells.some(isNumericCell));
  return columns.map((column) => {
    if (column.role || !numericColumns.includes(column)) return column;
    const followsRequiredColumns = numericColumns.indexOf(column) >= 2;
    if (isPowerColumn(column, threshold, followsRequiredColumns))
      return { ...column, role: 'power' };
    return { ...column, role: hasCapacity ? 'other' : 'capacity' };
  });
}

function findModulationColumn(columns: Column[]): Column | undefined {
  return (
    columns.find((column) => column.cells.some(isModulationCell)) ??
    columns.find((column) => column.role === 'modulation') ??
    columns.find((column) => column.role === undefined)
  );
}

/** Why the roles of `columns` are ambiguous or their levels unusable, in the user's words. */
function findColumnProblem(columns: Column[]): string | null {
  for (const role of ['threshold', 'capacity', 'power'] as const) {
    const matches = columns.filter((column) => column.role === role);
    if (matches.length > 1) {
      return `${matches.length} columns could be the ${role}. Check that the rows line up, and keep only one or head the columns Capacity, Threshold and Power.`;
    }
    if (matches.some((column) => UNSUPPORTED_UNIT_PATTERN.test(column.heading))) {
      return `Convert the ${role} column to dBm.`;
    }
  }
  return null;
}

/** For a capacity column whose own heading is lost or has no unit. */
function findCapacityUnit(headerText: string): string | undefined {
  return findLast(listUnits(headerText), (unit) => unit in CAPACITY_UNIT_SCALES);
}

/** Identifies the columns of `table` by their headings, their units and then their values. */
export function identifyModeColumns(table: ModeTable): ParseResult<ModeColumns> {
  const labeledColumns = listColumns(table);
  const threshold = labeledColumns.find((column) => column.role === 'threshold');
  if (!threshold) {
    return {
      ok: false,
      error: 'No receiver thresholds found. They are negative, such as −80 dBm.',
    };
  }

  const columns = inferRoles(labeledColumns, threshold);
  const problem = findColumnProblem(columns);
  if (problem !== null) return { ok: false, error: problem };

  const capacity = columns.find((column) => column.role === 'capacity');
  if (!capacity) return { ok: false, error: 'No capacities found. Add a column in Mbit/s.' };
  return {
    ok: true,
    value: {
      modulation: findModulationColumn(columns),
      capacity: { ...capacity, unit: capacity.unit ?? findCapacityUnit(table.headerText) },
      threshold,
      power: columns.find((column) => column.role === 'power'),
    },
  };
}
