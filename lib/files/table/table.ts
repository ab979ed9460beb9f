import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import times from 'lodash/times';

import { parseCoordinate, parsePosition } from '@/lib/geo/parseCoordinates';
import type { ParseResult } from '@/lib/input/parseResult';
import { truncateName } from '@/lib/link/names';

import { LIMIT_MESSAGES, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import { FIELDS } from '../survey/fields';
import { findUnit } from '../survey/parseCell';
import { recognizeHeader } from '../survey/recognizeHeader';

/** A row with at least one value. Its cells are trimmed. */
export interface TableRow {
  rowNumber: number;
  cells: string[];
}

export interface TableColumn {
  /** Empty where the file has none. */
  header: string;
  /** The column's first values. */
  samples: string[];
}

export interface Table {
  /** The name of the worksheet. Empty for a text file. */
  name: string;
  columns: TableColumn[];
  /** The rows below the header. */
  rows: TableRow[];
  /** The length of the header row, empty cells included. */
  headerCellCount: number;
}

/** The number of rows searched for the header, and of the samples of a column. */
export const SAMPLE_ROW_COUNT = 30;

/** "(ft)" or "m AGL". A lone "South" is more likely the heading of a group of rows. */
const UNIT_CELL_PATTERN = /^[([°]*(?!north|south|east|west)([a-z/%]+)(?: a[gms]+l)?[.)\]]*$/i;
const ALL_UNITS = Object.values(FIELDS).flatMap((field) => field.units ?? []);

export function getColumnLabel(table: Table, columnIndex: number): string {
  return truncateName(table.columns[columnIndex].header) || `Column ${columnIndex + 1}`;
}

/** Null for a row without values. */
export function createRow(rowNumber: number, texts: string[]): TableRow | null {
  const cells = texts.map((text) => text.trim());
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

export function countRecognizedHeaders(cells: string[]): number {
  return cells.slice(0, MAX_COLUMN_COUNT).filter((cell) => recognizeHeader(cell)).length;
}

function isDataRow({ cells }: TableRow): boolean {
  return cells.some((cell) => parseCoordinate(cell, 'lng').ok || parsePosition(cell).ok);
}

/** The row with the most known headers, or else the fullest row of text above the data. */
function findHeaderRow(rows: TableRow[]): TableRow | undefined {
  const lastDataIndex = findLastIndex(rows, isDataRow);
  const textRows = rows
    .slice(0, lastDataIndex === -1 ? undefined : lastDataIndex)
    .filter((row) => !isDataRow(row) || countRecognizedHeaders(row.cells) >= 4);
  const bestRow = maxBy(textRows, (row) => countRecognizedHeaders(row.cells));
  if (bestRow && countRecognizedHeaders(bestRow.cells) >= 2) return bestRow;
  const leadingRows = rows.slice(0, Math.max(0, rows.findIndex(isDataRow)));
  return maxBy(leadingRows.reverse(), (row) => row.cells.filter(Boolean).length);
}

/** The units in a row of units below the header, by column. Null for any other row. */
function readUnitRow(row: TableRow | undefined): string[] | null {
  if (!row || row.cells.some((cell) => /^\W?\d/.test(cell))) return null;
  const units = row.cells.map((cell) => {
    const word = UNIT_CELL_PATTERN.exec(cell)?.[1] ?? '';
    return findUnit(ALL_UNITS, word) ? word : '';
  });
  return units.some(Boolean) ? units : null;
}

/** Separates the header from the data, and drops the titles above it. */
export function createTable(name: string, allRows: TableRow[]): ParseResult<Table> {
  const columnCount = allRows.reduce(
    (count, row) => Math.max(count, findLastIndex(row.cells, Boolean) + 1),
    0,
  );
  if (columnCount === 0) return { ok: false, error: 'The file is empty.' };
  if (columnCount > MAX_COLUMN_COUNT) return { ok: false, error: LIMIT_MESSAGES.columnCount };

  const headerRow = findHeaderRow(allRows.slice(0, SAMPLE_ROW_COUNT));
  const bodyRows = headerRow ? allRows.slice(allRows.indexOf(headerRow) + 1) : allRows;
  const units = headerRow ? readUnitRow(bodyRows[0]) : null;
  const rows = units ? bodyRows.slice(1) : bodyRows;
  if (rows.length === 0) return { ok: false, error: 'The file has no rows below its header.' };
  if (rows.length > MAX_ROW_COUNT) return { ok: false, error: LIMIT_MESSAGES.rowCount };

  const columns = times(columnCount, (index) => ({
    header: `${headerRow?.cells[index] ?? ''}${units?.[index] ? ` (${units[index]})` : ''}`,
    samples: rows
      .map((row) => row.cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_ROW_COUNT),
  }));
  const headerCellCount = headerRow?.cells.length ?? columnCount;
  return { ok: true, value: { name, columns, rows, headerCellCount } };
}
