import { type Coordinates, isSamePosition } from '@/lib/geo/coordinates';
import { computeDistanceKm, computeDistanceM } from '@/lib/geo/geodesy';

import type { DraftPlan, DraftSite } from './draftPlan';
import { MIN_PATH_LENGTH_M } from './limits';

/** A site that moved by more is another site, not a corrected position of the same one. */
const MAX_POSITION_CORRECTION_M = 200;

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

/** Reads a route parameter. */
export function parseSiteId(value: unknown): SiteId | null {
  return SITE_IDS.find((siteId) => siteId === value) ?? null;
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
  return computeDistanceM(siteA, siteB) >= MIN_PATH_LENGTH_M;
}

/** Null unless both positions are known and far enough apart. */
export function createPath(siteA: Coordinates | null, siteB: Coordinates | null): Path | null {
  return siteA && siteB && hasMinimumLength({ siteA, siteB }) ? { siteA, siteB } : null;
}

export function getPath(plan: DraftPlan): Path | null {
  return createPath(getSitePosition(plan.siteA), getSitePosition(plan.siteB));
}

export function areSitesTooClose(plan: DraftPlan): boolean {
  const hasPositions = getSitePosition(plan.siteA) !== null && getSitePosition(plan.siteB) !== null;
  return hasPositions && getPath(plan) === null;
}

export function isSamePath(first: Path, second: Path): boolean {
  return isSamePosition(first.siteA, second.siteA) && isSamePosition(first.siteB, second.siteB);
}

export function reversePath({ siteA, siteB }: Path): Path {
  return { siteA: siteB, siteB: siteA };
}

/** Decided by the closest pair of sites, because either version may also have moved a site. */
function hasSwappedSites(first: Path, second: Path): boolean {
  const sameEndDistanceKm = Math.min(
    computeDistanceKm(first.siteA, second.siteA),
    computeDistanceKm(first.siteB, second.siteB),
  );
  const oppositeEndDistanceKm = Math.min(
    computeDistanceKm(first.siteA, second.siteB),
    computeDistanceKm(first.siteB, second.siteA),
  );
  return oppositeEndDistanceKm < sameEndDistanceKm;
}

/** The id in `otherPath` of the site `siteId` of `path`. The ids differ after a swap. */
export function getMatchingSiteId(path: Path, siteId: SiteId, otherPath: Path): SiteId {
  return hasSwappedSites(path, otherPath) ? getOtherSiteId(siteId) : siteId;
}

export function isSameSite(first: Coordinates, second: Coordinates): boolean {
  return computeDistanceM(first, second) <= MAX_POSITION_CORRECTION_M;
}

/** Unlike `isSamePath`, also true after a swap of the sites or a correction of their positions. */
export function hasSameSites(first: Path, second: Path): boolean {
  return SITE_IDS.every((siteId) =>
    isSameSite(first[`site${siteId}`], second[`site${getMatchingSiteId(first, siteId, second)}`]),
  );
}

export function countMeasurements({ siteA, siteB }: DraftPlan): number {
  return (siteA.measurements?.length ?? 0) + (siteB.measurements?.length ?? 0);
}

export function hasMeasurementsOfOtherPath(link: DraftPlan & Path, path: Path): boolean {
  return countMeasurements(link) > 0 && !hasSameSites(link, path);
}
