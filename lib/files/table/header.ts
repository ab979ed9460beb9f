import findLast from 'lodash/findLast';
import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import times from 'lodash/times';

import { parseCoordinate, parsePosition } from '@/lib/geo/parseCoordinates';

import { MAX_COLUMN_COUNT } from '../limits';
import { FIELDS, isCoordinateField } from '../survey/fields';
import { findUnit } from '../survey/parseCell';
import { recognizeHeader } from '../survey/recognizeHeader';

interface Header {
  /** By column. */
  texts: string[];
  /** The index of the first row below the header. */
  endIndex: number;
}

/** One known header can be a coincidence, such as a site called "Hub". */
export const MIN_RECOGNIZED_HEADER_COUNT = 2;

/** "(ft)" or "m AGL". A lone "South" is more likely the heading of a group of rows. */
const UNIT_CELL_PATTERN = /^[([°]*(?!north|south|east|west)([a-z/%]+)(?: a[gms]+l)?[.)\]]*$/i;
const NUMERIC_CELL_PATTERN = /^[NSEW]?\W?\d/;
const ALL_UNITS = Object.values(FIELDS).flatMap((field) => field.units ?? []);

export function countRecognizedHeaders(cells: string[]): number {
  return cells.slice(0, MAX_COLUMN_COUNT).filter((cell) => recognizeHeader(cell)).length;
}

function hasRecognizedHeaders(cells: string[]): boolean {
  return countRecognizedHeaders(cells) >= MIN_RECOGNIZED_HEADER_COUNT;
}

function hasNumericCell(cells: string[]): boolean {
  return cells.some((cell) => NUMERIC_CELL_PATTERN.test(cell));
}

function isDataRow(cells: string[]): boolean {
  return cells.some((cell) => parseCoordinate(cell, 'lng').ok || parsePosition(cell).ok);
}

/** Whether a row among the data is the header of a further table. */
export function isCoordinateHeaderRow(cells: string[]): boolean {
  if (hasNumericCell(cells) || !hasRecognizedHeaders(cells)) return false;
  return cells.map(recognizeHeader).some((match) => match && isCoordinateField(match.fieldId));
}

/** The row with the most known headers, or else the fullest row of text above the data. */
function findMainRow(rows: string[][]): string[] | undefined {
  const lastDataIndex = findLastIndex(rows, isDataRow);
  const textRows = rows
    .slice(0, lastDataIndex === -1 ? undefined : lastDataIndex)
    .filter((cells) => !isDataRow(cells) || countRecognizedHeaders(cells) >= 4);
  const bestRow = maxBy(textRows, countRecognizedHeaders);
  if (bestRow && hasRecognizedHeaders(bestRow)) return bestRow;
  const leadingRows = rows.slice(0, Math.max(0, rows.findIndex(isDataRow)));
  return maxBy(leadingRows.reverse(), (cells) => cells.filter(Boolean).length);
}

/** A site label that is typed above the middle of its columns does not show where they start. */
function hasCenteredSiteLabel(upperCells: string[], lowerCells: string[]): boolean {
  const labelIndex = upperCells.findIndex((cell) => recognizeHeader(cell)?.siteId);
  return lowerCells.some(
    (cell, index) => cell !== '' && index < labelIndex && lowerCells.includes(cell, labelIndex),
  );
}

/** A merged cell such as "Site A" has its text in the first of the columns that it spans. */
function joinHeaderRows(upperCells: string[], lowerCells: string[]): string[] {
  const groupLabels = hasCenteredSiteLabel(upperCells, lowerCells) ? [] : upperCells;
  return times(Math.max(upperCells.length, lowerCells.length), (index) => {
    if (!lowerCells[index]) return upperCells[index] ?? '';
    const text = `${findLast(groupLabels, Boolean, index) ?? ''} ${lowerCells[index]}`.trim();
    return recognizeHeader(text) ? text : lowerCells[index];
  });
}

function readTwoRowHeader(rows: string[][], upperIndex: number): Header | null {
  const [upperCells, lowerCells] = [rows[upperIndex], rows[upperIndex + 1]];
  const isHeader = [upperCells, lowerCells].every(
    (cells) => cells && !isDataRow(cells) && hasRecognizedHeaders(cells),
  );
  if (!isHeader) return null;
  return { texts: joinHeaderRows(upperCells, lowerCells), endIndex: upperIndex + 2 };
}

/** Extends `header` by `nextCells` if that is a row of units. */
function appendUnitRow(header: Header, nextCells: string[] = []): Header {
  const units = nextCells.map((cell) => {
    const word = UNIT_CELL_PATTERN.exec(cell)?.[1] ?? '';
    return findUnit(ALL_UNITS, word) ? word : '';
  });
  if (hasNumericCell(nextCells) || !units.some(Boolean)) return header;
  return {
    texts: header.texts.map((text, index) => (units[index] ? `${text} (${units[index]})` : text)),
    endIndex: header.endIndex + 1,
  };
}

/** Finds the header among the first rows of a table: one or two rows, and a row of units. */
export function findHeader(rows: string[][]): Header | null {
  const mainRow = findMainRow(rows);
  if (!mainRow) return null;
  const rowIndex = rows.indexOf(mainRow);
  const twoRowHeader = [rowIndex, rowIndex - 1]
    .map((upperIndex) => readTwoRowHeader(rows, upperIndex))
    .find(
      (header) => header && countRecognizedHeaders(header.texts) >= countRecognizedHeaders(mainRow),
    );
  const header = twoRowHeader ?? { texts: mainRow, endIndex: rowIndex + 1 };
  return appendUnitRow(header, rows[header.endIndex]);
}
