import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import readXlsxFile from 'read-excel-file/universal';

import type { ParseResult } from '@/lib/input/parseResult';

import { DAMAGED_FILE_MESSAGE } from '../archive';
import { LIMIT_MESSAGES, MAX_ROW_COUNT } from '../limits';
import { splitWorkbook, type WorkbookDocuments } from './splitWorkbook';
import { createRow, createTable, SAMPLE_ROW_COUNT, type Table, type TableRow } from './table';

const DIMENSION_PATTERN = /<dimension ref="(?:\w+:)?([A-Z]+)(\d+)"/;
const DIMENSION_SEARCH_LENGTH = 2048;
/** Excel shows this many significant digits. The rest is binary error, as in 0.6000000000000001. */
const EXCEL_DIGIT_COUNT = 15;
const ERROR_CELL_PATTERN = /(<c [^<>]*) t="e"/g;

interface Worksheet {
  name: string;
  rows: TableRow[];
}

/**
 * Checks the range that a sheet declares, before the slow parse. The reader also fills that whole
 * range, so a stray cell at XFD1048576 would exhaust the memory.
 */
function findDimensionError(entry: Uint8Array): string | null {
  const head = strFromU8(entry.subarray(0, DIMENSION_SEARCH_LENGTH), true);
  const [, columnLetters = '', rowCount] = DIMENSION_PATTERN.exec(head) ?? [];
  if (Number(rowCount) > MAX_ROW_COUNT + SAMPLE_ROW_COUNT) return LIMIT_MESSAGES.sheetRowCount;
  return columnLetters.length > 2 ? LIMIT_MESSAGES.columnCount : null;
}

/** Excel turns "10:46:35" into a time and "1.2" into a date. The text shows the user that cause. */
function formatCell(value: unknown): string {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_DIGIT_COUNT)));
  if (!(value instanceof Date)) return String(value ?? '');
  return `Excel date or time ${value.toISOString().slice(0, 10)}`;
}

/** The reader returns "#REF!" as an empty cell, which would take a default. As text it is rejected. */
function convertErrorCellsToText(xml: string): string {
  return xml.includes(' t="e"') ? xml.replace(ERROR_CELL_PATTERN, '$1 t="str"') : xml;
}

/** The reader inflates large entries in a Worker, which Hermes lacks, so it gets them stored. */
function createStoredArchive(documents: WorkbookDocuments): Uint8Array {
  const entries = mapValues(documents, (xml) => strToU8(xml));
  return zipSync(entries, { level: 0 });
}

async function readWorksheets(entries: Unzipped): Promise<Worksheet[]> {
  const documents = mapValues(entries, (entry) => convertErrorCellsToText(strFromU8(entry)));
  const sheets: Worksheet[] = [];
  for (const workbook of splitWorkbook(documents)) {
    const batches = await readXlsxFile(createStoredArchive(workbook));
    batches.forEach(({ sheet, data }, sheetIndex) => {
      const rows = data.flatMap(
        (values, index) => createRow(index + 1, values.map(formatCell)) ?? [],
      );
      sheets[sheetIndex] = { name: sheet, rows: sheets[sheetIndex]?.rows.concat(rows) ?? rows };
    });
  }
  return sheets;
}

/** Reads the unpacked entries of an XLSX file into one table for each sheet that has data. */
export async function readWorkbook(entries: Unzipped): Promise<ParseResult<Table[]>> {
  const dimensionError = Object.values(entries).map(findDimensionError).find(Boolean);
  if (dimensionError) return { ok: false, error: dimensionError };
  const sheets = await readWorksheets(entries).catch(() => []);
  if (sheets.length === 0) return { ok: false, error: DAMAGED_FILE_MESSAGE };

  const results = sheets.map(({ name, rows }) => createTable(name, rows));
  const tables = results.flatMap((result) => (result.ok ? [result.value] : []));
  const errors = results.flatMap((result) => (result.ok ? [] : [result.error]));
  const limitError = errors.find((error) => Object.values(LIMIT_MESSAGES).includes(error));
  if (limitError || tables.length === 0) return { ok: false, error: limitError ?? errors[0] };
  return { ok: true, value: tables };
}
