import findLast from 'lodash/findLast';
import findLastIndex from 'lodash/findLastIndex';
import Papa from 'papaparse';

import { normalizePunctuation } from '@/lib/input/punctuation';

import {
  isBlankCell,
  isModulationCell,
  isNumericCell,
  isThresholdCell,
  splitAtSpaces,
} from './tableCells';

type Row = string[];

export interface ModeTable {
  /** Empty when the table has no header. */
  headings: Row;
  /** All the text above the first mode, since a header may span several lines. */
  headerText: string;
  /** One row for each mode. */
  rows: Row[];
}

/** The comma is last because it is also a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];

function isValueRow(row: Row): boolean {
  return row.filter(isNumericCell).length >= 2;
}

/** Some PDF readers copy each cell as a line of its own. A modulation then starts a row. */
function groupAtModulations(cells: string[]): Row[] {
  const rows: Row[] = [[]];
  for (const cell of cells) {
    if (isModulationCell(cell)) rows.push([]);
    rows[rows.length - 1].push(cell);
  }
  return rows;
}

function splitAtDelimiter(lines: string[], delimiter: string): Row[] {
  const { data } = Papa.parse<Row>(lines.join('\n'), { delimiter });
  return data.map((row) => row.map(normalizePunctuation));
}

function splitRows(text: string): Row[] {
  const lines = text.split(/\r\n?|\n/);
  const textLines = lines.map(normalizePunctuation).filter(Boolean);
  const candidates = [
    ...DELIMITERS.map((delimiter) => splitAtDelimiter(lines, delimiter)),
    textLines.map(splitAtSpaces),
  ].filter((rows) => rows.some(isValueRow));
  // Splitting "80,5 -85,5 23,5" at its decimal commas gives numbers, but no threshold.
  const thresholdRows = candidates.find((rows) => rows.flat().some(isThresholdCell));
  return thresholdRows ?? candidates[0] ?? groupAtModulations(textLines);
}

/** Whether `row` heads a table that has one column for each mode. */
function isModulationHeader(row: Row): boolean {
  return row.filter(isModulationCell).length >= 2 && !row.some(isNumericCell);
}

/** Returns `rows` with one row for each mode. */
function orientRows(rows: Row[]): Row[] {
  const valueRows = rows.filter(isValueRow);
  const header = findLast(rows, isModulationHeader);
  if (!header || valueRows.some((row) => row.some(isModulationCell))) return rows;

  // A copied header often lacks the empty cell above the row labels.
  const hasRowLabels = valueRows.some((row) => !isNumericCell(row[0]));
  const paddedHeader = hasRowLabels && isModulationCell(header[0]) ? ['', ...header] : header;
  return paddedHeader.map((cell, index) => [cell, ...valueRows.map((row) => row[index] ?? '')]);
}

function isModeRow(row: Row): boolean {
  return row.some(isThresholdCell) || (row.some(isModulationCell) && row.some(isNumericCell));
}

/** Splits pasted text into cells, without titles, footnotes, rules and repeated headers. */
export function splitModeTable(text: string): ModeTable {
  const rows = orientRows(splitRows(text).filter((row) => !row.every(isBlankCell)));
  const firstIndex = rows.findIndex(isModeRow);
  if (firstIndex < 0) return { headings: [], headerText: '', rows: [] };
  return {
    headings: rows[firstIndex - 1] ?? [],
    headerText: rows
      .slice(0, firstIndex)
      .map((row) => row.join(' '))
      .join('\n'),
    rows: rows
      .slice(firstIndex, findLastIndex(rows, isModeRow) + 1)
      .filter((row) => row.some(isNumericCell)),
  };
}
