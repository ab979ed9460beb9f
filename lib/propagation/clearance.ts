import { EARTH_RADIUS_KM } from '@/lib/geo/geodesy';
import type { SiteId } from '@/lib/link/sites';
import type { ProfilePoint } from '@/lib/terrain/profile';

import { computeFresnelCoefficient } from './fresnel';
import type { TerrainPoint } from './terrainPoint';

const TROPIC_LATITUDE_DEG = 23.44;
const LONG_TROPICAL_PATH_KM = 30;

/** The share of the first Fresnel radius that must be free at an effective earth radius. */
export interface ClearanceCriterion {
  kFactor: number;
  fresnelFraction: number;
}

/** Above ground, in meters. */
export type AntennaHeights = Record<SiteId, number>;

interface RequiredHeightsInput extends ClearanceCriterion {
  /** From site A to site B. The two ends are the ground under the antennas. */
  points: readonly TerrainPoint[];
  heights: AntennaHeights;
  freqGHz: number;
  /** The clearance needed beyond the criterion. */
  marginM: number;
}

interface RequiredHeightInput extends ClearanceCriterion {
  /** From site A to site B, with manual elevations, obstacles and margins already applied. */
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
 * For each antenna, the lowest height of at least 0 that meets the criterion at every point while
 * the other antenna stays at its value in `heights`.
 *
 * Each point needs a minimum slope of the ray from the other antenna, and the steepest one decides.
 */
export function computeRequiredHeights(input: RequiredHeightsInput): AntennaHeights {
  const { points, heights, freqGHz, marginM, kFactor, fresnelFraction } = input;
  const lastIndex = points.length - 1;
  const { distKm: distanceKm, elevationM: groundElevBM } = points[lastIndex];
  const groundElevAM = points[0].elevationM;
  const antennaElevAM = groundElevAM + heights.A;
  const antennaElevBM = groundElevBM + heights.B;
  const bulgeCoefficient = computeBulgeCoefficient(kFactor);
  const zoneCoefficient = fresnelFraction * computeFresnelCoefficient(distanceKm, freqGHz);

  let maxSlopeFromA = -Infinity;
  let maxSlopeFromB = -Infinity;
  for (let index = 1; index < lastIndex; index++) {
    const { distKm, elevationM } = points[index];
    const remainingKm = distanceKm - distKm;
    const distanceProduct = distKm * remainingKm;
    const requiredElevationM =
      elevationM +
      marginM +
      bulgeCoefficient * distanceProduct +
      zoneCoefficient * Math.sqrt(distanceProduct);
    const slopeFromA = (requiredElevationM - antennaElevAM) / distKm;
    const slopeFromB = (requiredElevationM - antennaElevBM) / remainingKm;
    if (slopeFromA > maxSlopeFromA) maxSlopeFromA = slopeFromA;
    if (slopeFromB > maxSlopeFromB) maxSlopeFromB = slopeFromB;
  }
  return {
    A: Math.max(0, antennaElevBM + maxSlopeFromB * distanceKm - groundElevAM),
    B: Math.max(0, antennaElevAM + maxSlopeFromA * distanceKm - groundElevBM),
  };
}

/** `computeRequiredHeights` for one antenna and a raw profile. Null when a point is unknown. */
export function computeRequiredHeightM(input: RequiredHeightInput): number | null {
  const { points, raisedSite, otherAntennaHeightM } = input;
  if (!points.every((point): point is TerrainPoint => point.elevationM !== null)) return null;
  // The result for `raisedSite` depends only on the other antenna's height.
  const heights = { A: otherAntennaHeightM, B: otherAntennaHeightM };
  return computeRequiredHeights({ ...input, points, heights, marginM: 0 })[raisedSite];
}
