import type { Axis, Coordinates } from '@/lib/geo/coordinates';
import type { DisplaySettings } from '@/lib/settings/settings';

import { formatCompactNumber, formatNumber, toAsciiMinus } from './numbers';

const HEMISPHERES = {
  lat: { positive: 'N', negative: 'S' },
  lng: { positive: 'E', negative: 'W' },
};

const CENTISECONDS_PER_MINUTE = 6000;
const CENTISECONDS_PER_DEGREE = 60 * CENTISECONDS_PER_MINUTE;

/** Rounds before it splits, so that 8.999999999° shows as 9°00′00.00″. */
function formatDms(valueDeg: number, axis: Axis): string {
  const centiseconds = Math.round(Math.abs(valueDeg) * CENTISECONDS_PER_DEGREE);
  const degrees = Math.floor(centiseconds / CENTISECONDS_PER_DEGREE);
  const minutes = Math.floor((centiseconds % CENTISECONDS_PER_DEGREE) / CENTISECONDS_PER_MINUTE);
  const seconds = (centiseconds % CENTISECONDS_PER_MINUTE) / 100;
  const hemisphere = HEMISPHERES[axis][valueDeg < 0 && centiseconds > 0 ? 'negative' : 'positive'];
  return `${degrees}°${String(minutes).padStart(2, '0')}′${seconds.toFixed(2).padStart(5, '0')}″${hemisphere}`;
}

export function formatCoordinate(
  valueDeg: number,
  axis: Axis,
  { coordFormat }: DisplaySettings,
): string {
  return coordFormat === 'dms' ? formatDms(valueDeg, axis) : formatCompactNumber(valueDeg, 6);
}

export function formatPosition({ lat, lng }: Coordinates, settings: DisplaySettings): string {
  return `${formatCoordinate(lat, 'lat', settings)}, ${formatCoordinate(lng, 'lng', settings)}`;
}

/**
 * "Site A: 10.77652, 106.70098 (±6 m)". Always in decimal degrees with an ASCII minus, so that
 * map apps can read it.
 */
export function formatSharedPosition(
  label: string,
  { lat, lng }: Coordinates,
  accuracyM?: number,
): string {
  const position = toAsciiMinus(`${formatNumber(lat, 5)}, ${formatNumber(lng, 5)}`);
  const accuracy = accuracyM === undefined ? '' : ` (±${Math.max(1, Math.round(accuracyM))} m)`;
  return `${label}: ${position}${accuracy}`;
}
