import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceM } from '@/lib/geo/geodesy';

/** At this distance, a position error of 1 m already turns the bearing by more than 1°. */
export const MIN_LANDMARK_DISTANCE_M = 50;

export function isUsableLandmark(sitePosition: Coordinates, landmark: Coordinates): boolean {
  return computeDistanceM(sitePosition, landmark) >= MIN_LANDMARK_DISTANCE_M;
}
