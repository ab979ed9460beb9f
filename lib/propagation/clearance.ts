import { EARTH_RADIUS_KM } from '@/lib/geo/geodesy';
import type { SiteId } from '@/lib/link/sites';
import type { ProfilePoint } from '@/lib/terrain/profile';

import { computeFresnelCoefficient } from './fresnel';

const TROPIC_LATITUDE_DEG = 23.44;
const LONG_TROPICAL_PATH_KM = 30;

/** The share of the first Fresnel radius that must be free at an effective earth radius. */
export interface ClearanceCriterion {
  kFactor: number;
  fresnelFraction: number;
}

interface RequiredHeightInput extends ClearanceCriterion {
  /** From site A to site B. The two ends are the ground under the antennas. */
  points: readonly ProfilePoint[];
  raisedSite: SiteId;
  otherAntennaHeightM: number;
  freqGHz: number;
}

/** The bulge in meters is this coefficient times d1·d2, the distances to both ends in kilometers. */
export function computeBulgeCoefficient(kFactor: number): number {
  return 500 / (kFactor * EARTH_RADIUS_KM);
}

/** The height of the effective earth above the chord between the sites, `distKm` along a path. */
export function computeEarthBulgeM(distKm: number, distanceKm: number, kFactor: number): number {
  return computeBulgeCoefficient(kFactor) * distKm * (distanceKm - distKm);
}

/**
 * ITU-R P.530 §2.2.2.1. The k-factor, from equation (4) of edition 19, is the one exceeded for
 * 99.9 % of the worst month.
 */
export function computeWorstCaseCriterion(
  distanceKm: number,
  midpointLat: number,
): ClearanceCriterion {
  const isTropical = Math.abs(midpointLat) <= TROPIC_LATITUDE_DEG;
  return {
    kFactor: 157 / (144 + 2670 / distanceKm),
    fresnelFraction: isTropical && distanceKm > LONG_TROPICAL_PATH_KM ? 0.6 : 0.3,
  };
}

/**
 * The lowest antenna height above ground at `raisedSite`, at least 0, that meets the criterion at
 * every point. Null when a point is unknown.
 *
 * Each point needs a minimum slope of the ray from the other antenna, and the steepest one decides.
 */
export function computeRequiredHeightM(input: RequiredHeightInput): number | null {
  const { points, raisedSite, otherAntennaHeightM, freqGHz, kFactor, fresnelFraction } = input;
  const lastIndex = points.length - 1;
  const distanceKm = points[lastIndex].distKm;
  const isSiteARaised = raisedSite === 'A';
  const raisedGroundElevM = points[isSiteARaised ? 0 : lastIndex].elevationM;
  const otherGroundElevM = points[isSiteARaised ? lastIndex : 0].elevationM;
  if (raisedGroundElevM === null || otherGroundElevM === null) return null;

  const otherElevationM = otherGroundElevM + otherAntennaHeightM;
  const bulgeCoefficient = computeBulgeCoefficient(kFactor);
  const zoneCoefficient = fresnelFraction * computeFresnelCoefficient(distanceKm, freqGHz);
  let maxSlope = -Infinity;
  for (let index = 1; index < lastIndex; index++) {
    const { distKm, elevationM } = points[index];
    if (elevationM === null) return null;
    const remainingKm = distanceKm - distKm;
    const distanceProduct = distKm * remainingKm;
    const requiredElevationM =
      elevationM +
      bulgeCoefficient * distanceProduct +
      zoneCoefficient * Math.sqrt(distanceProduct);
    const slope = (requiredElevationM - otherElevationM) / (isSiteARaised ? remainingKm : distKm);
    if (slope > maxSlope) maxSlope = slope;
  }
  return Math.max(0, otherElevationM + maxSlope * distanceKm - raisedGroundElevM);
}
