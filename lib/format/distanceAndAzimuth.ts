import type { Coordinates } from '@/lib/geo/coordinates';
import { computeAzimuthDeg, computeDistanceKm } from '@/lib/geo/geodesy';
import type { DisplaySettings } from '@/lib/settings/settings';

import { formatAzimuth, formatDistance } from './figures';

/** "12.19 km · 16.72°". */
export function formatDistanceAndAzimuth(
  from: Coordinates,
  to: Coordinates,
  settings: DisplaySettings,
): string {
  const distance = formatDistance(computeDistanceKm(from, to), settings);
  return `${distance} · ${formatAzimuth(computeAzimuthDeg(from, to))}`;
}
