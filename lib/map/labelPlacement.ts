import { toRadians } from '@/lib/geo/angles';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm, computeMidpoint, EARTH_RADIUS_KM } from '@/lib/geo/geodesy';
import type { Path } from '@/lib/link/sites';

export type LabelPlacement = 'centered' | 'above' | 'below';

/** A fitted path is about 250 pt long or more, so this is half a label plus half a marker. */
const MIN_SEPARATION_FRACTION = 0.12;

/** Where the label of `path` goes relative to its midpoint, so that `criticalPoint` stays visible. */
export function chooseLabelPlacement(
  { siteA, siteB }: Path,
  criticalPoint: Coordinates,
): LabelPlacement {
  const northwardKm =
    toRadians(criticalPoint.lat - computeMidpoint(siteA, siteB).lat) * EARTH_RADIUS_KM;
  const minSeparationKm = MIN_SEPARATION_FRACTION * computeDistanceKm(siteA, siteB);
  if (Math.abs(northwardKm) >= minSeparationKm) return 'centered';
  return northwardKm > 0 ? 'below' : 'above';
}
