import { type Coordinates, isSamePosition } from '@/lib/geo/coordinates';

import type { DraftPlan, DraftSite } from './draftPlan';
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

/** Returns `plan` itself when the elevation is manual or equal, or the site has left `position`. */
export function setAutomaticElevation<T extends DraftPlan>(
  plan: T,
  siteId: SiteId,
  position: Coordinates,
  groundElevM: number | null = null,
): T {
  const siteKey = `site${siteId}` as const;
  const site = plan[siteKey];
  if (groundElevM === null || groundElevM === site.groundElevM) return plan;
  const isApplicable = site.elevSource === 'auto' && isSiteAt(site, position);
  return isApplicable ? { ...plan, [siteKey]: { ...site, groundElevM } } : plan;
}

/** Returns `plan` itself when it has a climate or no longer follows `path`. */
export function addFetchedClimate<T extends DraftPlan>(plan: T, path: Path, climate?: Climate): T {
  const hasSamePath = isSiteAt(plan.siteA, path.siteA) && isSiteAt(plan.siteB, path.siteB);
  return climate && !plan.climate && hasSamePath ? { ...plan, climate } : plan;
}

/** As `addFetchedValues`, but an automatic elevation that `plan` already has is replaced. */
export function applyFetchedValues<T extends LinkPlan>(plan: T, values: FetchedValues): T {
  const { path, siteAElevationM, siteBElevationM, climate } = values;
  const planWithSiteA = setAutomaticElevation(plan, 'A', path.siteA, siteAElevationM);
  const planWithSites = setAutomaticElevation(planWithSiteA, 'B', path.siteB, siteBElevationM);
  return addFetchedClimate(planWithSites, path, climate);
}

/** Adds those of `values` that `plan` lacks, unless the sites have moved since the fetch. */
export function addFetchedValues<T extends LinkPlan>(plan: T, values: FetchedValues): T {
  return applyFetchedValues(plan, {
    ...values,
    siteAElevationM: plan.siteA.groundElevM ?? values.siteAElevationM,
    siteBElevationM: plan.siteB.groundElevM ?? values.siteBElevationM,
  });
}
