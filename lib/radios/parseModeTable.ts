import round from 'lodash/round';

import { parseNumber, parseScaledNumber } from '@/lib/input/parseNumber';
import type { ParseResult } from '@/lib/input/parseResult';
import { MAX_MODULATION_LENGTH, MAX_RADIO_MODE_COUNT, type Range, RANGES } from '@/lib/link/limits';
import type { RadioMode } from '@/lib/link/schema';

import { type Column, identifyModeColumns, type ModeColumns } from './modeColumns';
import { splitModeTable } from './splitModeTable';
import { CAPACITY_UNIT_SCALES, isBlankCell, parseNumericCell } from './tableCells';

const MAX_TEXT_LENGTH = 10_000;

/** "1.200" among capacities that have no decimal point may be a European 1200. */
function hasAmbiguousPoint(numberText: string, column: Column): boolean {
  return /^[1-9]\d?\.\d{3}$/.test(numberText) && !column.cells.every((cell) => cell.includes('.'));
}

function parseCapacityMbps(column: Column, rowIndex: number): ParseResult<number> {
  const { numberText = '', unit = column.unit } = parseNumericCell(column.cells[rowIndex]) ?? {};
  const scale = CAPACITY_UNIT_SCALES[unit ?? ''] ?? 1;
  if (scale === 1 && hasAmbiguousPoint(numberText, column)) {
    return {
      ok: false,
      error: `Unclear point: type ${numberText.replace('.', '')} or ${round(Number(numberText), 2)}`,
    };
  }
  const { min, max } = RANGES.capacityMbps;
  const range = { min: min / scale, max: max / scale };
  return parseScaledNumber(numberText, { range, units: [] }, scale);
}

function parseLevelDbm(cell: string, range: Range): ParseResult<number> {
  return parseNumber(cell.replace(/\*+$/, ''), { range, units: ['dBm'] });
}

function parseMode(columns: ModeColumns, rowIndex: number): ParseResult<RadioMode> {
  const modulation = columns.modulation?.cells[rowIndex] || `Mode ${rowIndex + 1}`;
  const reject = (label: string, error: string): ParseResult<RadioMode> => ({
    ok: false,
    error: `${label} of ${modulation}: ${error}`,
  });
  if (modulation.length > MAX_MODULATION_LENGTH) {
    return reject('Name', `Use at most ${MAX_MODULATION_LENGTH} characters`);
  }

  const capacity = parseCapacityMbps(columns.capacity, rowIndex);
  if (!capacity.ok) return reject('Capacity', capacity.error);
  const threshold = parseLevelDbm(columns.threshold.cells[rowIndex], RANGES.rxThresholdDbm);
  if (!threshold.ok) return reject('Threshold', threshold.error);
  const mode = { modulation, capacityMbps: capacity.value, rxThresholdDbm: threshold.value };

  const powerCell = columns.power?.cells[rowIndex] ?? '';
  if (isBlankCell(powerCell)) return { ok: true, value: mode };
  const power = parseLevelDbm(powerCell, RANGES.txPowerDbm);
  if (!power.ok) return reject('Maximum power', power.error);
  return { ok: true, value: { ...mode, maxTxPowerDbm: power.value } };
}

/** Reads a radio's modes from a table copied out of a datasheet or a spreadsheet. */
export function parseModeTable(text: string): ParseResult<RadioMode[]> {
  if (text.length > MAX_TEXT_LENGTH) {
    return { ok: false, error: 'This text is too long. Paste only the table of modes.' };
  }
  const table = splitModeTable(text);
  if (table.rows.length === 0) {
    return {
      ok: false,
      error: 'No modes found. Each row needs a modulation, a capacity and a threshold.',
    };
  }
  if (table.rows.length > MAX_RADIO_MODE_COUNT) {
    return {
      ok: false,
      error: `A radio can have at most ${MAX_RADIO_MODE_COUNT} modes. Paste the rows for one channel width.`,
    };
  }

  const columns = identifyModeColumns(table);
  if (!columns.ok) return columns;
  const modes: RadioMode[] = [];
  for (const rowIndex of table.rows.keys()) {
    const mode = parseMode(columns.value, rowIndex);
    if (!mode.ok) return mode;
    modes.push(mode.value);
  }
  return { ok: true, value: modes };
}
