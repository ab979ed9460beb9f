import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm } from '@/lib/geo/geodesy';

import type { DraftPlan, DraftSite } from './draftPlan';
import { MIN_PATH_LENGTH_M } from './limits';

export const SITE_IDS = ['A', 'B'] as const;

/** One end of a link. A plan holds that end under the key `site${SiteId}`. */
export type SiteId = (typeof SITE_IDS)[number];

/** The positions of both ends. Every `LinkPlan` is also a `Path`. */
export interface Path {
  siteA: Coordinates;
  siteB: Coordinates;
}

export function getOtherSiteId(siteId: SiteId): SiteId {
  return siteId === 'A' ? 'B' : 'A';
}

/** The site's name, or "Site A" or "Site B" when it has none. */
export function getSiteLabel(site: Pick<DraftSite, 'name'>, siteId: SiteId): string {
  return site.name.trim() || `Site ${siteId}`;
}

/** Null unless both coordinates are valid. */
export function getSitePosition({ lat, lng }: DraftSite): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

export const SITES_TOO_CLOSE_MESSAGE = `The sites must be at least ${MIN_PATH_LENGTH_M} m apart`;

export function hasMinimumLength({ siteA, siteB }: Path): boolean {
  return computeDistanceKm(siteA, siteB) * 1000 >= MIN_PATH_LENGTH_M;
}

/** Null unless both sites have valid coordinates that are far enough apart. */
export function getPath(plan: DraftPlan): Path | null {
  const siteA = getSitePosition(plan.siteA);
  const siteB = getSitePosition(plan.siteB);
  return siteA && siteB && hasMinimumLength({ siteA, siteB }) ? { siteA, siteB } : null;
}
