/** Equation numbers are those of ITU-R P.526-16 §4.5.2. */

import type { Polarization } from '@/lib/link/schema';

import { type BullingtonInput, computeBullingtonLossDb } from './diffractionBullington';
import { computeSphericalEarthLossDb } from './diffractionSphericalEarth';
import type { TerrainPoint } from './terrainPoint';

/** The spherical-earth loss is 0/0 for an antenna on the surface. */
const MIN_EFFECTIVE_HEIGHT_M = 0.01;

interface DeltaBullingtonInput extends BullingtonInput {
  polarization: Polarization;
  /** The share of the path that is over sea, 0 to 1. */
  seaFraction: number;
}

/** A height in meters at site A and at site B. */
type EndHeights = [number, number];

/** The ends of the least-squares line through the profile: equations (58) to (60). */
function fitSmoothSurface(points: readonly TerrainPoint[]): EndHeights {
  let areaSum = 0;
  let momentSum = 0;
  let { distKm: previousKm, elevationM: previousM } = points[0];
  for (let index = 1; index < points.length; index++) {
    const { distKm, elevationM } = points[index];
    const stepKm = distKm - previousKm;
    areaSum += stepKm * (elevationM + previousM);
    momentSum +=
      stepKm * (elevationM * (2 * distKm + previousKm) + previousM * (distKm + 2 * previousKm));
    previousKm = distKm;
    previousM = elevationM;
  }
  const distanceKm = previousKm;
  return [
    (2 * areaSum * distanceKm - momentSum) / distanceKm ** 2,
    (momentSum - areaSum * distanceKm) / distanceKm ** 2,
  ];
}

/** How far the highest obstruction lowers each end of that line: equations (61) and (62). */
function computeObstructionOffsets(input: BullingtonInput): EndHeights {
  const { points, siteAAntennaElevationM, siteBAntennaElevationM } = input;
  const lastIndex = points.length - 1;
  const distanceKm = points[lastIndex].distKm;
  const raySlope = (siteBAntennaElevationM - siteAAntennaElevationM) / distanceKm;

  let obstructionM = 0;
  let slopeA = 0;
  let slopeB = 0;
  for (let index = 1; index < lastIndex; index++) {
    const { distKm, elevationM } = points[index];
    const heightAboveRayM = elevationM - siteAAntennaElevationM - raySlope * distKm;
    if (heightAboveRayM <= 0) continue;
    const remainingKm = distanceKm - distKm;
    if (heightAboveRayM > obstructionM) obstructionM = heightAboveRayM;
    if (heightAboveRayM > slopeA * distKm) slopeA = heightAboveRayM / distKm;
    if (heightAboveRayM > slopeB * remainingKm) slopeB = heightAboveRayM / remainingKm;
  }
  if (obstructionM === 0) return [0, 0];
  return [(obstructionM * slopeA) / (slopeA + slopeB), (obstructionM * slopeB) / (slopeA + slopeB)];
}

/** The antenna heights above the smooth surface: equations (63) and (64). */
function computeEffectiveHeights(input: BullingtonInput): EndHeights {
  const { points } = input;
  const [fittedAM, fittedBM] = fitSmoothSurface(points);
  const [offsetAM, offsetBM] = computeObstructionOffsets(input);
  const surfaceAM = Math.min(fittedAM - offsetAM, points[0].elevationM);
  const surfaceBM = Math.min(fittedBM - offsetBM, points[points.length - 1].elevationM);
  return [
    Math.max(MIN_EFFECTIVE_HEIGHT_M, input.siteAAntennaElevationM - surfaceAM),
    Math.max(MIN_EFFECTIVE_HEIGHT_M, input.siteBAntennaElevationM - surfaceBM),
  ];
}

/** The diffraction loss over a terrain profile, relative to free space: equation (66). */
export function computeDeltaBullingtonLossDb(input: DeltaBullingtonInput): number {
  const { points } = input;
  const distanceKm = points[points.length - 1].distKm;
  const terrainLossDb = computeBullingtonLossDb(input);
  const [heightAM, heightBM] = computeEffectiveHeights(input);
  const sphericalLossDb = computeSphericalEarthLossDb({ ...input, distanceKm, heightAM, heightBM });
  if (sphericalLossDb <= 0) return terrainLossDb;

  const smoothLossDb = computeBullingtonLossDb({
    ...input,
    isSmoothEarth: true,
    siteAAntennaElevationM: heightAM,
    siteBAntennaElevationM: heightBM,
  });
  return terrainLossDb + Math.max(0, sphericalLossDb - smoothLossDb);
}
