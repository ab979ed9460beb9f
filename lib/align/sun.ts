import { getPosition } from 'suncalc';

import type { Coordinates } from '@/lib/geo/coordinates';

/** The error of a sighted azimuth grows as 1/cos(elevation). */
export const MAX_SUN_ELEVATION_DEG = 70;

export interface SunPosition {
  /** From true north. */
  azimuthDeg: number;
  /** Apparent, with refraction. */
  elevationDeg: number;
  /** Whether the sun can serve as a bearing reference. */
  status: 'usable' | 'belowHorizon' | 'tooHigh';
}

function getSunStatus(elevationDeg: number): SunPosition['status'] {
  if (elevationDeg < 0) return 'belowHorizon';
  return elevationDeg > MAX_SUN_ELEVATION_DEG ? 'tooHigh' : 'usable';
}

export function computeSunPosition({ lat, lng }: Coordinates, time: Date): SunPosition {
  const { azimuth, altitude } = getPosition(time, lat, lng);
  return { azimuthDeg: azimuth, elevationDeg: altitude, status: getSunStatus(altitude) };
}
