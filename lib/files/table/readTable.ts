import findLastIndex from 'lodash/findLastIndex';
import takeWhile from 'lodash/takeWhile';

import type { ParseResult } from '@/lib/input/parseResult';

import { type ColumnMapping, isLinkMapping, listMissingColumns } from './columnMapping';
import { isCoordinateHeaderRow } from './header';
import type { Table, TableRow } from './table';
import type { Assignment } from '../survey/fields';
import { readRecords, type SurveyRecord } from '../survey/readRecords';
import type { Survey } from '../survey/survey';

/** One comma whose digits cannot be a group of thousands. */
const DECIMAL_COMMA_PATTERN = /^[^.,]*\d,(\d{1,2}|\d{4,})\D*$/;

const SHIFTED_CELLS_MESSAGE =
  'The row has more cells than the header. Put quotes around values that contain the separator.';
const OTHER_TABLE_MESSAGE =
  'The row is part of a second table with other columns. Move that table to a sheet of its own.';

/** A field and the range of columns that holds it. Only a coordinate spans several. */
interface ColumnSpan extends Assignment {
  startIndex: number;
  endIndex: number;
}

function listColumnSpans(mapping: ColumnMapping): ColumnSpan[] {
  return mapping.flatMap((assignment, startIndex) => {
    if (!assignment || assignment.fieldId === 'coordinatePart') return [];
    const isAxis = assignment.fieldId === 'lat' || assignment.fieldId === 'lng';
    const parts = takeWhile(
      mapping.slice(startIndex + 1),
      (column) => isAxis && column?.fieldId === 'coordinatePart',
    );
    return [{ ...assignment, startIndex, endIndex: startIndex + 1 + parts.length }];
  });
}

/** The sums of a few coordinates can be valid coordinates. */
function isTotalRow({ cells }: TableRow): boolean {
  return /^(grand )?(totals?|sum)[^a-z]*$/i.test(cells.join(''));
}

/** An empty cell before a number is marked, or the seconds would be read as the minutes. */
function getSpanText({ cells }: TableRow, { startIndex, endIndex }: ColumnSpan): string {
  if (endIndex === startIndex + 1) return cells[startIndex] ?? '';
  const parts = cells.slice(startIndex, endIndex);
  const lastNumberIndex = findLastIndex(parts, (part) => /\d/.test(part));
  return parts
    .map((part, index) => (part === '' && index < lastNumberIndex ? '?' : part))
    .join(' ')
    .trim();
}

function detectDecimalComma(table: Table, mapping: ColumnMapping): boolean {
  return table.columns.some(({ samples }, index) => {
    const fieldId = mapping[index]?.fieldId;
    if (!fieldId || fieldId.endsWith('Name')) return false;
    const isAxis = fieldId === 'lat' || fieldId === 'lng';
    const pattern = isAxis ? /\d,\d/ : DECIMAL_COMMA_PATTERN;
    return samples.some((text) => pattern.test(text));
  });
}

/** A header that is only repeated, as on each printed page, starts no other table. */
function findOtherTableHeader({ rows, columns }: Table): TableRow | undefined {
  const isRepeatedHeader = (text: string, index: number): boolean =>
    (columns[index]?.header ?? '').toLowerCase().includes(text.toLowerCase());
  return rows.find(({ cells }) => isCoordinateHeaderRow(cells) && !cells.every(isRepeatedHeader));
}

function createRecords(table: Table, mapping: ColumnMapping): SurveyRecord[] {
  const kind = isLinkMapping(mapping) ? 'link' : 'site';
  const spans = listColumnSpans(mapping);
  const hasDecimalComma = detectDecimalComma(table, mapping);
  const otherTableRowNumber = findOtherTableHeader(table)?.rowNumber ?? Infinity;

  // An unquoted separator moves the values after it into the wrong columns. Empty cells that
  // every row has are only trailing separators.
  const minCellCount = Math.min(...table.rows.map((row) => row.cells.length));
  const hasShiftedCells = ({ cells }: TableRow): boolean =>
    cells.length > Math.max(table.headerCellCount, minCellCount) ||
    cells.slice(table.headerCellCount).some(Boolean);

  const findRowError = (row: TableRow): string | undefined => {
    if (row.rowNumber >= otherTableRowNumber) return OTHER_TABLE_MESSAGE;
    if (hasShiftedCells(row)) return SHIFTED_CELLS_MESSAGE;
    return row === table.rows.at(-1) && isTotalRow(row) ? 'This is a row of totals.' : undefined;
  };

  const createRecord = (row: TableRow): SurveyRecord => ({
    kind,
    rowNumber: row.rowNumber,
    error: findRowError(row),
    cells: spans.map((span) => ({
      fieldId: span.fieldId,
      siteId: span.siteId,
      unit: span.unit,
      text: getSpanText(row, span),
      hasDecimalComma,
    })),
  });
  return table.rows.map(createRecord);
}

/** Reads every row of `table` as a link or as a site, whichever `mapping` describes. */
export function readTable(table: Table, mapping: ColumnMapping): ParseResult<Survey> {
  const missingColumns = listMissingColumns(mapping);
  if (missingColumns.length > 0) {
    return { ok: false, error: `No column found for ${missingColumns.join(', ')}.` };
  }
  return { ok: true, value: readRecords(createRecords(table, mapping)) };
}
