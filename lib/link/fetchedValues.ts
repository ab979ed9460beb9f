import { type Coordinates, isSamePosition } from '@/lib/geo/coordinates';

import type { DraftPlan, DraftSite } from './draftPlan';
import { needsAutomaticElevation } from './groundElevation';
import type { Climate, LinkPlan, Site } from './schema';
import { getSitePosition, type Path, type SiteId } from './sites';

/** Values from the server, with the path that they were fetched for. */
export interface FetchedValues {
  path: Path;
  siteAElevationM?: number | null;
  siteBElevationM?: number | null;
  climate?: Climate;
}

function getAutomaticElevationM(site: Site): number | null {
  return site.elevSource === 'auto' ? site.groundElevM : null;
}

export function getFetchedValues(plan: LinkPlan): FetchedValues {
  return {
    path: plan,
    siteAElevationM: getAutomaticElevationM(plan.siteA),
    siteBElevationM: getAutomaticElevationM(plan.siteB),
    climate: plan.climate,
  };
}

function isSiteAt(site: DraftSite, position: Coordinates): boolean {
  const sitePosition = getSitePosition(site);
  return sitePosition !== null && isSamePosition(sitePosition, position);
}

/** Returns `plan` itself when the site has an elevation or is no longer at `position`. */
export function addFetchedElevation<T extends DraftPlan>(
  plan: T,
  siteId: SiteId,
  position: Coordinates,
  groundElevM: number | null = null,
): T {
  const siteKey = `site${siteId}` as const;
  const site = plan[siteKey];
  const isApplicable = needsAutomaticElevation(site) && isSiteAt(site, position);
  return isApplicable ? { ...plan, [siteKey]: { ...site, groundElevM } } : plan;
}

/** Returns `plan` itself when it has a climate or no longer follows `path`. */
export function addFetchedClimate<T extends DraftPlan>(plan: T, path: Path, climate?: Climate): T {
  const hasSamePath = isSiteAt(plan.siteA, path.siteA) && isSiteAt(plan.siteB, path.siteB);
  return climate && !plan.climate && hasSamePath ? { ...plan, climate } : plan;
}

/** Adds those of `values` that `plan` lacks, unless the sites have moved since the fetch. */
export function addFetchedValues<T extends LinkPlan>(plan: T, values: FetchedValues): T {
  const { path, siteAElevationM, siteBElevationM, climate } = values;
  const planWithSiteA = addFetchedElevation(plan, 'A', path.siteA, siteAElevationM);
  const planWithSites = addFetchedElevation(planWithSiteA, 'B', path.siteB, siteBElevationM);
  return addFetchedClimate(planWithSites, path, climate);
}
