import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceM } from '@/lib/geo/geodesy';
import type { Path, SiteId } from '@/lib/link/sites';

/** Null when a fix with `accuracyM` could be nearer to either end. */
export function findNearerSiteId(
  path: Path,
  position: Coordinates,
  accuracyM: number | null,
): SiteId | null {
  const differenceM =
    computeDistanceM(position, path.siteB) - computeDistanceM(position, path.siteA);
  if (Math.abs(differenceM) <= 2 * (accuracyM ?? 0)) return null;
  return differenceM > 0 ? 'A' : 'B';
}
