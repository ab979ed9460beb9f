import ceil from 'lodash/ceil';
import floor from 'lodash/floor';

import { formatCoordinate } from '@/lib/format/coordinates';
import { formatCompactNumber } from '@/lib/format/numbers';
import { HEIGHT_UNIT_SPELLINGS, METERS_PER_HEIGHT_UNIT } from '@/lib/format/units';
import type { Axis } from '@/lib/geo/coordinates';
import { parseCoordinate, parsePosition } from '@/lib/geo/parseCoordinates';
import { type Quantity, type Range, RANGES } from '@/lib/link/limits';
import type { DisplaySettings } from '@/lib/settings/settings';

import { formatKFactor, parseKFactor } from './kFactor';
import { parseNumber, parseScaledNumber } from './parseNumber';
import type { ParseResult } from './parseResult';

/** Converts between the text of a field, in the display unit, and a value in the stored unit. */
export interface NumberFormat {
  unit: string;
  /** Digits and a decimal separator suffice to type every valid value. */
  isUnsignedDecimal: boolean;
  parse: (text: string) => ParseResult<number>;
  format: (value: number) => string;
  /** Whether invalid text is probably still being typed. By default, only a sign or separator is. */
  isIncomplete?: (text: string) => boolean;
}

/** The quantities whose unit does not depend on the settings. */
const UNIT_SPELLINGS = {
  antennaDiameterM: HEIGHT_UNIT_SPELLINGS.m,
  efficiencyPct: ['%'],
  gainDbi: ['dBi'],
  freqGHz: ['GHz'],
  txPowerDbm: ['dBm'],
  extraLossDb: ['dB'],
  rxThresholdDbm: ['dBm'],
  targetAvailabilityPct: ['%'],
  capacityMbps: ['Mbit/s', 'Mbps', 'Mb/s'],
  rainRateMmH: ['mm/h', 'mm/hr'],
  refractivityGradient: ['N/km', 'N-units/km'],
  terrainRoughnessM: HEIGHT_UNIT_SPELLINGS.m,
  measuredRxDbm: ['dBm'],
} satisfies Partial<Record<Quantity, string[]>>;

function createPlainFormat(range: Range, units: string[]): NumberFormat {
  return {
    unit: units[0],
    isUnsignedDecimal: range.min >= 0,
    parse: (text) => parseNumber(text, { range, units }),
    format: (value) => formatCompactNumber(value, 6),
  };
}

/** A format whose display unit is `scale` times the stored unit, in which `range` is given. */
export function createScaledFormat(range: Range, units: string[], scale: number): NumberFormat {
  const displayRange = { min: ceil(range.min / scale, 2), max: floor(range.max / scale, 2) };
  return {
    unit: units[0],
    isUnsignedDecimal: range.min >= 0,
    parse: (text) => parseScaledNumber(text, { range: displayRange, units }, scale),
    format: (value) => formatCompactNumber(value / scale),
  };
}

/** True for a pair, which is split on blur, and for text that lacks only a digit: "W", "47.4, -". */
function isIncompleteCoordinate(text: string, axis: Axis): boolean {
  return [text, `${text}0`].some(
    (candidate) => parseCoordinate(candidate, axis).ok || parsePosition(candidate).ok,
  );
}

function createCoordinateFormat(axis: Axis, settings: DisplaySettings): NumberFormat {
  return {
    unit: settings.coordFormat === 'dd' ? '°' : '',
    isUnsignedDecimal: false,
    parse: (text) => parseCoordinate(text, axis),
    format: (value) => formatCoordinate(value, axis, settings),
    isIncomplete: (text) => isIncompleteCoordinate(text, axis),
  };
}

/** The one declaration of how each quantity is typed, validated and shown in a field. */
export function getNumberFormat(quantity: Quantity, settings: DisplaySettings): NumberFormat {
  switch (quantity) {
    case 'lat':
    case 'lng':
      return createCoordinateFormat(quantity, settings);
    case 'groundElevM':
    case 'antennaHeightM':
    case 'clearanceMarginM':
    case 'clutterHeightM':
    case 'obstacleHeightM':
      return createScaledFormat(
        RANGES[quantity],
        HEIGHT_UNIT_SPELLINGS[settings.heightUnit],
        METERS_PER_HEIGHT_UNIT[settings.heightUnit],
      );
    case 'kFactor':
      return { unit: '', isUnsignedDecimal: false, parse: parseKFactor, format: formatKFactor };
    default:
      return createPlainFormat(RANGES[quantity], UNIT_SPELLINGS[quantity]);
  }
}
