import { HEIGHT_UNIT_SPELLINGS, METERS_PER_HEIGHT_UNIT } from '@/lib/format/units';

export interface Unit {
  /** As written in a header or after a number. The first is shown to the user. */
  spellings: string[];
  /** Stored units per unit. For coordinates, −1 means that unsigned values are south or west. */
  scale: number;
}

/** The only unit of a quantity. */
export function createStoredUnit(...spellings: string[]): Unit[] {
  return [{ spellings, scale: 1 }];
}

export const HEIGHT_UNITS: Unit[] = [
  { spellings: HEIGHT_UNIT_SPELLINGS.m, scale: METERS_PER_HEIGHT_UNIT.m },
  { spellings: HEIGHT_UNIT_SPELLINGS.ft, scale: METERS_PER_HEIGHT_UNIT.ft },
];

export const DIAMETER_UNITS: Unit[] = [
  ...HEIGHT_UNITS,
  { spellings: ['cm'], scale: 0.01 },
  { spellings: ['inch', 'inches', 'in', '"', '”'], scale: 0.0254 },
];

export const FREQUENCY_UNITS: Unit[] = [
  { spellings: ['GHz'], scale: 1 },
  { spellings: ['MHz'], scale: 1e-3 },
  { spellings: ['kHz'], scale: 1e-6 },
];

/** A spreadsheet stores a cell that shows 55% as 0.55. */
export const FRACTION_UNIT: Unit = { spellings: ['fraction'], scale: 100 };

export const PERCENT_UNITS: Unit[] = [{ spellings: ['%'], scale: 1 }, FRACTION_UNIT];

export const LATITUDE_UNITS: Unit[] = [
  { spellings: ['North', 'N'], scale: 1 },
  { spellings: ['South', 'S'], scale: -1 },
];

export const LONGITUDE_UNITS: Unit[] = [
  { spellings: ['East', 'E'], scale: 1 },
  { spellings: ['West', 'W'], scale: -1 },
];
