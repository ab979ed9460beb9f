import type { Coordinates } from '@/lib/geo/coordinates';
import { computeAzimuthDeg, computeDistanceM } from '@/lib/geo/geodesy';
import type { Landmark } from '@/lib/link/schema';

import { computeTurnDeg, describeAimOffset } from './turn';

/** At this distance, a position error of 1 m already turns the bearing by more than 1°. */
export const MIN_LANDMARK_DISTANCE_M = 50;

export function isUsableLandmark(sitePosition: Coordinates, landmark: Coordinates): boolean {
  return computeDistanceM(sitePosition, landmark) >= MIN_LANDMARK_DISTANCE_M;
}

/** "Aim 12.4° right of Church tower", or null if `landmark` is too close to give a bearing. */
export function describeLandmark(
  landmark: Landmark,
  sitePosition: Coordinates,
  trueAzimuthDeg: number,
): string | null {
  if (!isUsableLandmark(sitePosition, landmark)) return null;
  const offsetDeg = computeTurnDeg(computeAzimuthDeg(sitePosition, landmark), trueAzimuthDeg);
  return describeAimOffset(offsetDeg, landmark.name);
}
