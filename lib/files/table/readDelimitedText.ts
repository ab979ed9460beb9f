import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import type { ParseResult } from '@/lib/input/parseResult';

import { LIMIT_MESSAGES, MAX_ROW_COUNT } from '../limits';
import { countRecognizedHeaders, MIN_RECOGNIZED_HEADER_COUNT } from './header';
import { createRow, createTable, SAMPLE_ROW_COUNT, type Table, type TableRow } from './table';

/** The comma is last, because it can also be a decimal separator. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;

/**
 * The delimiter that reveals the most known headers. Papa Parse's own guess counts cells per row,
 * which title rows and decimal commas mislead.
 */
function selectDelimiter(text: string): string {
  const candidates = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text.trimStart().slice(0, SAMPLE_LENGTH), {
      delimiter,
      skipEmptyLines: 'greedy',
    }).data.slice(0, SAMPLE_ROW_COUNT);
    const splitRows = rows.filter((cells) => cells.length > 1);
    return {
      delimiter,
      headerCount: Math.max(0, ...splitRows.map(countRecognizedHeaders)),
      splitsMostRows: splitRows.length > rows.length / 2,
    };
  });
  const best = maxBy(candidates, 'headerCount');
  if (best && best.headerCount >= MIN_RECOGNIZED_HEADER_COUNT) return best.delimiter;
  return candidates.find((candidate) => candidate.splitsMostRows)?.delimiter ?? ',';
}

/** Reads CSV or TSV text. */
export function readDelimitedText(rawText: string): ParseResult<Table> {
  const text = rawText.replace(/\r\n?/g, '\n');
  const delimiter = selectDelimiter(text);
  // Papa Parse takes a quote for plain text unless it directly follows the delimiter.
  const spacedQuotePattern = new RegExp(`([${delimiter}]) +"(?!")`, 'g');

  const rows: TableRow[] = [];
  let rowNumber = 0;
  let error: string | null = null;
  Papa.parse<string[]>(text.replace(spacedQuotePattern, '$1"'), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const row = createRow(rowNumber, data);
      if (row) rows.push(row);
      if (errors.length > 0) {
        error = `Row ${rowNumber} has a quotation mark (") out of place. Remove it and try again.`;
      }
      if (rows.length > MAX_ROW_COUNT + SAMPLE_ROW_COUNT) error = LIMIT_MESSAGES.rowCount;
      if (error) parser.abort();
    },
  });
  return error ? { ok: false, error } : createTable('', rows);
}
