import type { Coordinates } from '@/lib/geo/coordinates';
import { computeAzimuthDeg } from '@/lib/geo/geodesy';
import type { Landmark } from '@/lib/link/schema';
import { isUsableLandmark } from '@/lib/map/landmarks';

import { computeTurnDeg, describeAimOffset } from './turn';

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
