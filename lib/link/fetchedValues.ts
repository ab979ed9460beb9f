import { type Coordinates, isSamePosition } from '@/lib/geo/coordinates';

import type { Climate, LinkPlan, Site } from './schema';
import type { Path } from './sites';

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

function fillElevation(site: Site, position: Coordinates, elevationM: number | null = null): Site {
  const isMissing = site.elevSource === 'auto' && site.groundElevM === null;
  return isMissing && isSamePosition(site, position) ? { ...site, groundElevM: elevationM } : site;
}

/** Adds those of `values` that `plan` lacks, unless the sites have moved since the fetch. */
export function addFetchedValues<T extends LinkPlan>(plan: T, values: FetchedValues): T {
  const { path, climate } = values;
  const hasSamePath =
    isSamePosition(plan.siteA, path.siteA) && isSamePosition(plan.siteB, path.siteB);
  return {
    ...plan,
    siteA: fillElevation(plan.siteA, path.siteA, values.siteAElevationM),
    siteB: fillElevation(plan.siteB, path.siteB, values.siteBElevationM),
    ...(climate && !plan.climate && hasSamePath && { climate }),
  };
}
