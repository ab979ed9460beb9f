/** Equation numbers are those of ITU-R P.526-16 §3.1.1 and §3.2. */

import type { Polarization } from '@/lib/link/schema';

import { computeNominalWavelengthM } from './diffractionBullington';

interface SphericalEarthInput {
  distanceKm: number;
  /** Above the smooth surface, and greater than 0. */
  heightAM: number;
  heightBM: number;
  freqGHz: number;
  effectiveEarthRadiusKm: number;
  polarization: Polarization;
  seaFraction: number;
}

interface GroundConstants {
  permittivity: number;
  conductivitySPerM: number;
}

/** ITU-R P.452-18 §4.2. */
const LAND: GroundConstants = { permittivity: 22, conductivitySPerM: 0.003 };
const SEA: GroundConstants = { permittivity: 80, conductivitySPerM: 5 };

/** K of equations (11a) and (12a). */
function computeSurfaceAdmittance(input: SphericalEarthInput, ground: GroundConstants): number {
  const conductionTerm = (18 * ground.conductivitySPerM) / input.freqGHz;
  const horizontalAdmittance =
    0.036 /
    Math.cbrt(input.effectiveEarthRadiusKm * input.freqGHz) /
    Math.sqrt(Math.hypot(ground.permittivity - 1, conductionTerm));
  return input.polarization === 'horizontal'
    ? horizontalAdmittance
    : horizontalAdmittance * Math.hypot(ground.permittivity, conductionTerm);
}

/** F(X) of equations (17a) and (17b). */
function computeDistanceTermDb(normalizedDistance: number): number {
  return normalizedDistance >= 1.6
    ? 11 + 10 * Math.log10(normalizedDistance) - 17.6 * normalizedDistance
    : -20 * Math.log10(normalizedDistance) - 5.6488 * normalizedDistance ** 1.425;
}

/** G(Y) of equation (18), where `normalizedHeight` is β·Y. */
function computeHeightGainDb(normalizedHeight: number, admittance: number): number {
  const gainDb =
    normalizedHeight > 2
      ? 17.6 * Math.sqrt(normalizedHeight - 1.1) - 5 * Math.log10(normalizedHeight - 1.1) - 8
      : 20 * Math.log10(normalizedHeight + 0.1 * normalizedHeight ** 3);
  return Math.max(gainDb, 2 + 20 * Math.log10(admittance));
}

/** Equations (13) to (16). */
function computeGroundLossDb(input: SphericalEarthInput, ground: GroundConstants): number {
  const { freqGHz, effectiveEarthRadiusKm } = input;
  const admittance = computeSurfaceAdmittance(input, ground);
  const groundFactor =
    (1 + 1.6 * admittance ** 2 + 0.67 * admittance ** 4) /
    (1 + 4.5 * admittance ** 2 + 1.53 * admittance ** 4);
  const distanceScale = 21.88 * groundFactor * Math.cbrt(freqGHz / effectiveEarthRadiusKm ** 2);
  const heightScale = 0.9575 * groundFactor ** 2 * Math.cbrt(freqGHz ** 2 / effectiveEarthRadiusKm);
  return -(
    computeDistanceTermDb(distanceScale * input.distanceKm) +
    computeHeightGainDb(heightScale * input.heightAM, admittance) +
    computeHeightGainDb(heightScale * input.heightBM, admittance)
  );
}

function computeFirstTermLossDb(input: SphericalEarthInput): number {
  return (
    input.seaFraction * computeGroundLossDb(input, SEA) +
    (1 - input.seaFraction) * computeGroundLossDb(input, LAND)
  );
}

/** The distance from site A at which the ray passes closest to the smooth earth. */
function computeClosestApproachKm(input: SphericalEarthInput): number {
  const { distanceKm, heightAM, heightBM, effectiveEarthRadiusKm } = input;
  const asymmetry = (heightAM - heightBM) / (heightAM + heightBM);
  const bulgeRatio = (250 * distanceKm ** 2) / (effectiveEarthRadiusKm * (heightAM + heightBM));
  const cosine = 1.5 * asymmetry * Math.sqrt((3 * bulgeRatio) / (bulgeRatio + 1) ** 3);
  const offset =
    2 *
    Math.sqrt((bulgeRatio + 1) / (3 * bulgeRatio)) *
    Math.cos((Math.PI + Math.acos(cosine)) / 3);
  return (distanceKm * (1 + offset)) / 2;
}

/** Equations (21) to (25). */
export function computeSphericalEarthLossDb(input: SphericalEarthInput): number {
  const { distanceKm, heightAM, heightBM, effectiveEarthRadiusKm } = input;
  const heightRootSum = Math.sqrt(heightAM) + Math.sqrt(heightBM);
  const horizonDistanceKm = Math.sqrt(0.002 * effectiveEarthRadiusKm) * heightRootSum;
  if (distanceKm >= horizonDistanceKm) return computeFirstTermLossDb(input);

  const distAKm = computeClosestApproachKm(input);
  const distBKm = distanceKm - distAKm;
  const clearanceM =
    ((heightAM - (500 * distAKm ** 2) / effectiveEarthRadiusKm) * distBKm +
      (heightBM - (500 * distBKm ** 2) / effectiveEarthRadiusKm) * distAKm) /
    distanceKm;
  const requiredClearanceM =
    17.456 * Math.sqrt((distAKm * distBKm * computeNominalWavelengthM(input.freqGHz)) / distanceKm);
  if (clearanceM > requiredClearanceM) return 0;

  const grazingLossDb = computeFirstTermLossDb({
    ...input,
    effectiveEarthRadiusKm: 500 * (distanceKm / heightRootSum) ** 2,
  });
  return (1 - clearanceM / requiredClearanceM) * Math.max(0, grazingLossDb);
}
