import type { TerrainPoint } from './terrainPoint';

/** Equation numbers are those of ITU-R P.526-16 §4.5.1. */

export interface BullingtonInput {
  /** From site A to site B, with at least one point between the two ends. */
  points: readonly TerrainPoint[];
  siteAAntennaElevationM: number;
  siteBAntennaElevationM: number;
  freqGHz: number;
  effectiveEarthRadiusKm: number;
  /** Takes every elevation as 0, which saves a copy of `points`. */
  isSmoothEarth?: boolean;
}

/** The Recommendation's rounded speed of light, with which its validation examples are made. */
export function computeNominalWavelengthM(freqGHz: number): number {
  return 0.2998 / freqGHz;
}

/** Equation (31). */
function computeKnifeEdgeLossDb(diffractionParameter: number): number {
  if (diffractionParameter <= -0.78) return 0;
  const offset = diffractionParameter - 0.1;
  return 6.9 + 20 * Math.log10(Math.hypot(offset, 1) + offset);
}

/**
 * The parameter ν of the equivalent knife edge: equations (49) to (56).
 *
 * With both horizon slopes measured from the direct ray, the edge where they meet has
 * h / √(d1·d2) = √(slopeA·slopeB). Unlike equation (54), that form has no 0/0 at exact grazing.
 */
function computeDiffractionParameter(input: BullingtonInput): number {
  const { points, siteAAntennaElevationM, siteBAntennaElevationM, isSmoothEarth } = input;
  const lastIndex = points.length - 1;
  const distanceKm = points[lastIndex].distKm;
  const raySlope = (siteBAntennaElevationM - siteAAntennaElevationM) / distanceKm;
  const curvature = 500 / input.effectiveEarthRadiusKm;

  let maxNormalizedHeight = -Infinity;
  let slopeA = 0;
  let slopeB = 0;
  for (let index = 1; index < lastIndex; index++) {
    const { distKm, elevationM } = points[index];
    const remainingKm = distanceKm - distKm;
    const distanceProduct = distKm * remainingKm;
    const rayElevationM = siteAAntennaElevationM + raySlope * distKm;
    const surfaceM = (isSmoothEarth ? 0 : elevationM) + curvature * distanceProduct;
    const heightAboveRayM = surfaceM - rayElevationM;
    if (heightAboveRayM > 0) {
      if (heightAboveRayM > slopeA * distKm) slopeA = heightAboveRayM / distKm;
      if (heightAboveRayM > slopeB * remainingKm) slopeB = heightAboveRayM / remainingKm;
    } else {
      const normalizedHeight = heightAboveRayM / Math.sqrt(distanceProduct);
      if (normalizedHeight > maxNormalizedHeight) maxNormalizedHeight = normalizedHeight;
    }
  }

  const edgeHeight = slopeA > 0 ? Math.sqrt(slopeA * slopeB) : maxNormalizedHeight;
  return edgeHeight * Math.sqrt((0.002 * distanceKm) / computeNominalWavelengthM(input.freqGHz));
}

/** Equation (57). Adding a point to the profile never lowers this loss. */
export function computeBullingtonLossDb(input: BullingtonInput): number {
  const distanceKm = input.points[input.points.length - 1].distKm;
  const knifeEdgeLossDb = computeKnifeEdgeLossDb(computeDiffractionParameter(input));
  return knifeEdgeLossDb + (1 - Math.exp(-knifeEdgeLossDb / 6)) * (10 + 0.02 * distanceKm);
}
