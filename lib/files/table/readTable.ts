import takeWhile from 'lodash/takeWhile';

import type { ParseResult } from '@/lib/input/parseResult';

import { type ColumnMapping, isLinkMapping, listMissingColumns } from './columnMapping';
import type { Table, TableRow } from './table';
import type { Assignment } from '../survey/fields';
import { readRecords, type SurveyRecord } from '../survey/readRecords';
import type { Survey } from '../survey/survey';

/** One comma whose digits cannot be a group of thousands. */
const DECIMAL_COMMA_PATTERN = /^[^.,]*\d,(\d{1,2}|\d{4,})\D*$/;

const SHIFTED_CELLS_MESSAGE =
  'The row has more cells than the header. Put quotes around values that contain the separator.';

/** A field and the range of columns that holds it. Only a coordinate spans several. */
interface ColumnSpan {
  assignment: Assignment;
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
    return [{ assignment, startIndex, endIndex: startIndex + 1 + parts.length }];
  });
}

/** The sums of a few coordinates can be valid coordinates. */
function isTotalRow({ cells }: TableRow): boolean {
  return /^(grand )?(totals?|sum)[^a-z]*$/i.test(cells.join(''));
}

function createRecords(table: Table, mapping: ColumnMapping): SurveyRecord[] {
  const kind = isLinkMapping(mapping) ? 'link' : 'site';
  const spans = listColumnSpans(mapping);
  const hasDecimalComma = table.columns.some(
    ({ samples }, index) =>
      mapping[index]?.fieldId.endsWith('Name') === false &&
      samples.some((text) => DECIMAL_COMMA_PATTERN.test(text)),
  );

  // An unquoted separator moves the values after it into the wrong columns. Empty cells that
  // every row has are only trailing separators.
  const minCellCount = Math.min(...table.rows.map((row) => row.cells.length));
  const hasShiftedCells = ({ cells }: TableRow): boolean =>
    cells.length > Math.max(table.headerCellCount, minCellCount) ||
    cells.slice(table.headerCellCount).some(Boolean);

  const findRowError = (row: TableRow): string | undefined => {
    if (hasShiftedCells(row)) return SHIFTED_CELLS_MESSAGE;
    return row === table.rows.at(-1) && isTotalRow(row) ? 'This is a row of totals.' : undefined;
  };

  const createRecord = (row: TableRow): SurveyRecord => ({
    kind,
    rowNumber: row.rowNumber,
    error: findRowError(row),
    cells: spans.map(({ assignment, startIndex, endIndex }) => ({
      ...assignment,
      text: row.cells.slice(startIndex, endIndex).join(' ').trim(),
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
