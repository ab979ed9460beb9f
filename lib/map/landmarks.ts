import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm } from '@/lib/geo/geodesy';

/** At this distance, a position error of 1 m already turns the bearing by more than 1°. */
export const MIN_LANDMARK_DISTANCE_M = 50;

export function isUsableLandmark(sitePosition: Coordinates, landmark: Coordinates): boolean {
  return computeDistanceKm(sitePosition, landmark) * 1000 >= MIN_LANDMARK_DISTANCE_M;
}
