import { toRadians } from '@/lib/geo/angles';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm, computeMidpoint, EARTH_RADIUS_KM } from '@/lib/geo/geodesy';
import type { Path } from '@/lib/link/sites';

/** Where a label lies relative to the position that it describes. */
export type LabelPlacement = 'centered' | 'above' | 'below';

type LabelPlacements = Record<'path' | 'siteA' | 'siteB', LabelPlacement>;

// North-south distances as fractions of the path, which is about 200 to 450 pt long when fitted.
const MIN_CRITICAL_POINT_SEPARATION = 0.14;
const MIN_SITE_SEPARATION = 0.3;

/** How far `to` lies north of `from`, as a fraction of the length of `path`. */
function computeNorthwardFraction(from: Coordinates, to: Coordinates, path: Path): number {
  const northwardKm = toRadians(to.lat - from.lat) * EARTH_RADIUS_KM;
  return northwardKm / computeDistanceKm(path.siteA, path.siteB);
}

function choosePathPlacement(path: Path, criticalPoint: Coordinates): LabelPlacement {
  const midpoint = computeMidpoint(path.siteA, path.siteB);
  const separation = computeNorthwardFraction(midpoint, criticalPoint, path);
  if (Math.abs(separation) >= MIN_CRITICAL_POINT_SEPARATION) return 'centered';
  return separation > 0 ? 'below' : 'above';
}

/** Keeps the labels of a fitted `path` clear of each other and of `criticalPoint`. */
export function chooseLabelPlacements(
  path: Path | null,
  criticalPoint: Coordinates | null,
): LabelPlacements {
  if (path === null) return { path: 'centered', siteA: 'below', siteB: 'above' };

  const placement = criticalPoint ? choosePathPlacement(path, criticalPoint) : 'centered';
  const siteSeparation = computeNorthwardFraction(path.siteA, path.siteB, path);
  if (placement !== 'centered' && Math.abs(siteSeparation) < MIN_SITE_SEPARATION) {
    const oppositePlacement = placement === 'above' ? 'below' : 'above';
    return { path: placement, siteA: oppositePlacement, siteB: oppositePlacement };
  }
  return siteSeparation > 0
    ? { path: placement, siteA: 'below', siteB: 'above' }
    : { path: placement, siteA: 'above', siteB: 'below' };
}
