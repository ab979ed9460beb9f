import floor from 'lodash/floor';

import { formatPosition } from '@/lib/format/coordinates';
import { formatShortDistance } from '@/lib/format/figures';
import { formatCompactNumber } from '@/lib/format/numbers';
import { DISTANCE_UNIT_SPELLINGS, KILOMETERS_PER_DISTANCE_UNIT } from '@/lib/format/units';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm, computePositionAlongPath } from '@/lib/geo/geodesy';
import { parsePosition } from '@/lib/geo/parseCoordinates';
import { getEntryValue, type NumberEntry } from '@/lib/input/numberEntry';
import type { NumberFormat } from '@/lib/input/numberFormats';
import { parseScaledNumber } from '@/lib/input/parseNumber';
import type { ParseResult } from '@/lib/input/parseResult';
import type { Obstacle } from '@/lib/link/schema';
import type { Path } from '@/lib/link/sites';
import type { DisplaySettings } from '@/lib/settings/settings';

import { locateObstacle } from './obstacles';
import type { LocatedObstacle } from './pathAnalysis';

const DISTANCE_DECIMAL_COUNT = 3;

export interface ObstacleFormValues {
  kind: Obstacle['kind'];
  positionMode: 'distance' | 'coordinates';
  distKm: NumberEntry;
  coordinatesText: string;
  heightM: NumberEntry;
}

export interface ObstacleFormContext {
  id: string;
  /** Null for a new obstacle. */
  original: LocatedObstacle | null;
  path: Path;
  freqGHz: number | null;
  settings: DisplaySettings;
}

type ObstacleFormResult =
  | { ok: true; obstacle: Obstacle }
  | { ok: false; errors: Partial<Record<keyof ObstacleFormValues, string>> };

/** "79 m from the path", or "2.40 km from the path". */
export function describePathOffset(offsetM: number, settings: DisplaySettings): string {
  return `${formatShortDistance(offsetM, settings)} from the path`;
}

/** A distance from site A that lies strictly between the two sites. */
export function createDistanceFormat(
  { siteA, siteB }: Path,
  { distUnit }: DisplaySettings,
): NumberFormat {
  const scale = KILOMETERS_PER_DISTANCE_UNIT[distUnit];
  const min = 1 / 10 ** DISTANCE_DECIMAL_COUNT;
  const max = floor(computeDistanceKm(siteA, siteB) / scale - min / 2, DISTANCE_DECIMAL_COUNT);
  const rules = { range: { min, max }, units: DISTANCE_UNIT_SPELLINGS[distUnit] };
  return {
    unit: distUnit,
    isUnsignedDecimal: true,
    parse: (text) => parseScaledNumber(text, rules, scale),
    format: (distKm) => formatCompactNumber(distKm / scale, DISTANCE_DECIMAL_COUNT),
  };
}

export function createObstacleFormValues({
  original,
  settings,
}: ObstacleFormContext): ObstacleFormValues {
  return {
    kind: original?.obstacle.kind ?? 'trees',
    positionMode: original && !original.isOnPath ? 'coordinates' : 'distance',
    distKm: original?.isOnPath ? original.distKm : null,
    coordinatesText: original ? formatPosition(original.obstacle, settings) : '',
    heightM: original?.obstacle.heightM ?? null,
  };
}

function parseObstaclePosition(
  values: ObstacleFormValues,
  { siteA, siteB }: Path,
): ParseResult<Coordinates> {
  if (values.positionMode === 'coordinates') return parsePosition(values.coordinatesText);
  const distKm = getEntryValue(values.distKm);
  if (distKm === null) return { ok: false, error: 'Enter a distance' };
  return { ok: true, value: computePositionAlongPath(siteA, siteB, distKm) };
}

/** An unedited position keeps its exact coordinates, even off the path. A new one must be on it. */
export function parseObstacleForm(
  values: ObstacleFormValues,
  context: ObstacleFormContext,
): ObstacleFormResult {
  const { id, original, path, freqGHz, settings } = context;
  const positionField = values.positionMode === 'distance' ? 'distKm' : 'coordinatesText';
  const isPositionKept =
    original !== null && values[positionField] === createObstacleFormValues(context)[positionField];
  const position: ParseResult<Coordinates> = isPositionKept
    ? { ok: true, value: original.obstacle }
    : parseObstaclePosition(values, path);
  const heightM = getEntryValue(values.heightM);
  if (!position.ok || heightM === null) {
    return {
      ok: false,
      errors: {
        [positionField]: position.ok ? undefined : position.error,
        heightM: heightM === null ? 'Enter a height' : undefined,
      },
    };
  }

  const { lat, lng } = position.value;
  const obstacle = { id, kind: values.kind, lat, lng, heightM };
  const { isOnPath, offsetM } = locateObstacle(obstacle, path, freqGHz);
  if (isOnPath || isPositionKept) return { ok: true, obstacle };
  return {
    ok: false,
    errors: { [positionField]: `This position is ${describePathOffset(offsetM, settings)}` },
  };
}
