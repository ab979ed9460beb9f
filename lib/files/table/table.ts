import findLastIndex from 'lodash/findLastIndex';
import times from 'lodash/times';

import type { ParseResult } from '@/lib/input/parseResult';
import { truncateName } from '@/lib/link/names';

import { LIMIT_MESSAGES, MAX_COLUMN_COUNT, MAX_ROW_COUNT } from '../limits';
import { findHeader } from './header';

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

export function getColumnLabel(table: Table, columnIndex: number): string {
  return truncateName(table.columns[columnIndex].header) || `Column ${columnIndex + 1}`;
}

/** Null for a row without values. */
export function createRow(rowNumber: number, texts: string[]): TableRow | null {
  const cells = texts.map((text) => text.trim());
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

/** Separates the header from the data, and drops the titles above it. */
export function createTable(name: string, allRows: TableRow[]): ParseResult<Table> {
  const columnCount = allRows.reduce(
    (count, row) => Math.max(count, findLastIndex(row.cells, Boolean) + 1),
    0,
  );
  if (columnCount === 0) return { ok: false, error: 'The file is empty.' };
  if (columnCount > MAX_COLUMN_COUNT) return { ok: false, error: LIMIT_MESSAGES.columnCount };

  const header = findHeader(allRows.slice(0, SAMPLE_ROW_COUNT).map((row) => row.cells));
  const rows = allRows.slice(header?.endIndex);
  if (rows.length === 0) return { ok: false, error: 'The file has no rows below its header.' };
  if (rows.length > MAX_ROW_COUNT) return { ok: false, error: LIMIT_MESSAGES.rowCount };

  const columns = times(columnCount, (index) => ({
    header: header?.texts[index] ?? '',
    samples: rows
      .map((row) => row.cells[index])
      .filter(Boolean)
      .slice(0, SAMPLE_ROW_COUNT),
  }));
  const headerCellCount = header?.texts.length ?? columnCount;
  return { ok: true, value: { name, columns, rows, headerCellCount } };
}
