import { computeDistanceM } from '@/lib/geo/geodesy';

import type { DraftSite } from './draftPlan';
import { getSitePosition } from './sites';

const MANUAL_ELEVATION_RADIUS_M = 100;

export function needsAutomaticElevation(site: DraftSite): boolean {
  return site.elevSource === 'auto' && typeof site.groundElevM !== 'number';
}

/** Whether the site has moved so far that its typed ground elevation may no longer hold. */
export function isManualElevationStale(site: DraftSite): boolean {
  const position = getSitePosition(site);
  if (site.elevSource !== 'manual' || !site.manualElevationPosition || !position) return false;
  return computeDistanceM(site.manualElevationPosition, position) > MANUAL_ELEVATION_RADIUS_M;
}
