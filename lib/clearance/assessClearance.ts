import { computePositionAlongPath } from '@/lib/geo/geodesy';
import { RANGES } from '@/lib/link/limits';
import { computeBulgeCoefficient, computeEarthBulgeM } from '@/lib/propagation/clearance';
import { computeFresnelCoefficient, computeFresnelRadiusM } from '@/lib/propagation/fresnel';

import type {
  Antenna,
  ClearanceCheck,
  ClearanceResult,
  ClearanceStatus,
  PathGeometry,
  PointClearance,
  SurfacePoint,
} from './pathAnalysis';

/** A geometry with both antennas, and a known point between them. */
export type MeasurableGeometry = PathGeometry & { antennaA: Antenna; antennaB: Antenna };

interface Minimum {
  value: number;
  index: number;
}

interface ClearanceMinima {
  /** The clearance as a share of the first Fresnel radius, at the user's k-factor. */
  fraction: Minimum;
  /** The same at the worst-case k-factor. */
  worstCaseFraction: Minimum;
  /** The clearance in meters beyond what the stricter of the two criteria needs. */
  excessM: Minimum;
}

export function isMeasurable<T extends PathGeometry>(
  geometry: T,
): geometry is T & MeasurableGeometry {
  return geometry.antennaA !== null && geometry.antennaB !== null && geometry.points.length > 2;
}

/** In meters per kilometer, from site A. */
function computeRaySlope({ antennaA, antennaB, distanceKm }: MeasurableGeometry): number {
  return (antennaB.elevationM - antennaA.elevationM) / distanceKm;
}

/** `point` must lie between the ends, where the Fresnel radius is greater than 0. */
export function measureClearance(
  geometry: MeasurableGeometry,
  point: SurfacePoint,
): PointClearance {
  const { distanceKm, freqGHz, kFactor } = geometry;
  const bulgeM = computeEarthBulgeM(point.distKm, distanceKm, kFactor);
  const rayElevationM = geometry.antennaA.elevationM + computeRaySlope(geometry) * point.distKm;
  const clearanceM = rayElevationM - point.elevationM - bulgeM;
  const fresnelFraction =
    freqGHz === null ? null : clearanceM / computeFresnelRadiusM(point.distKm, distanceKm, freqGHz);
  return { ...point, clearanceM, fresnelFraction };
}

function findClearanceMinima(geometry: MeasurableGeometry, freqGHz: number): ClearanceMinima {
  const { points, distanceKm, worstCase } = geometry;
  const requiredFraction = worstCase.fresnelFraction;
  const startElevationM = geometry.antennaA.elevationM;
  const raySlope = computeRaySlope(geometry);
  const bulgeCoefficient = computeBulgeCoefficient(geometry.kFactor);
  const worstCaseCoefficient = computeBulgeCoefficient(worstCase.kFactor);
  const fresnelCoefficient = computeFresnelCoefficient(distanceKm, freqGHz);

  let [minFraction, fractionIndex] = [Infinity, 1];
  let [minWorstCaseFraction, worstCaseIndex] = [Infinity, 1];
  let [minExcessM, excessIndex] = [Infinity, 1];
  for (let index = 1, lastIndex = points.length - 1; index < lastIndex; index++) {
    const { distKm, elevationM } = points[index];
    const distanceProduct = distKm * (distanceKm - distKm);
    const radiusM = fresnelCoefficient * Math.sqrt(distanceProduct);
    const flatClearanceM = startElevationM + raySlope * distKm - elevationM;
    const fraction = (flatClearanceM - bulgeCoefficient * distanceProduct) / radiusM;
    const worstCaseFraction = (flatClearanceM - worstCaseCoefficient * distanceProduct) / radiusM;
    const excessM = radiusM * Math.min(fraction - 1, worstCaseFraction - requiredFraction);
    if (fraction < minFraction) {
      minFraction = fraction;
      fractionIndex = index;
    }
    if (worstCaseFraction < minWorstCaseFraction) {
      minWorstCaseFraction = worstCaseFraction;
      worstCaseIndex = index;
    }
    if (excessM < minExcessM) {
      minExcessM = excessM;
      excessIndex = index;
    }
  }
  return {
    fraction: { value: minFraction, index: fractionIndex },
    worstCaseFraction: { value: minWorstCaseFraction, index: worstCaseIndex },
    excessM: { value: minExcessM, index: excessIndex },
  };
}

/** Also returns the index of the critical point. */
function findFailedCheck(
  { freqGHz, clearanceMarginM, worstCase }: PathGeometry,
  { fraction, worstCaseFraction, excessM }: ClearanceMinima,
): [ClearanceCheck | null, number] {
  if (fraction.value < 0) return ['lineOfSight', fraction.index];
  if (freqGHz === null) return [null, fraction.index];
  if (fraction.value < 1) return ['fresnelZone', fraction.index];
  if (worstCaseFraction.value < worstCase.fresnelFraction) {
    return ['worstCaseZone', worstCaseFraction.index];
  }
  if (excessM.value < (clearanceMarginM ?? 0)) return ['heightMargin', excessM.index];
  return [null, fraction.index];
}

function computeExcessClearanceM(
  { gaps, clutterHeightM, freqGHz, clearanceMarginM }: PathGeometry,
  { excessM }: ClearanceMinima,
): number | null {
  if (gaps.length > 0 || clutterHeightM === null) return null;
  return freqGHz === null || clearanceMarginM === null ? null : excessM.value - clearanceMarginM;
}

/** Missing terrain and invalid inputs can only make a path worse, so Blocked holds regardless. */
function classifyClearance(
  { gaps, clutterHeightM, freqGHz, clearanceMarginM }: PathGeometry,
  failedCheck: ClearanceCheck | null,
): ClearanceStatus {
  if (failedCheck === 'lineOfSight') return 'blocked';
  if (gaps.length > 0 || clutterHeightM === null) return 'unknown';
  if (failedCheck !== null) return 'marginal';
  return freqGHz === null || clearanceMarginM === null ? 'unknown' : 'clear';
}

/** Checks a path against ITU-R P.530 §2.2.2.1 and the height margin. */
export function assessClearance(geometry: PathGeometry): ClearanceResult {
  if (!isMeasurable(geometry)) {
    return {
      clearanceStatus: 'unknown',
      failedCheck: null,
      criticalPoint: null,
      excessClearanceM: null,
    };
  }
  // The frequency scales every `fraction` alike, so the line of sight can be checked at any value.
  const minima = findClearanceMinima(geometry, geometry.freqGHz ?? RANGES.freqGHz.min);
  const [failedCheck, index] = findFailedCheck(geometry, minima);
  const point = measureClearance(geometry, geometry.points[index]);
  const position = computePositionAlongPath(geometry.path.siteA, geometry.path.siteB, point.distKm);
  return {
    clearanceStatus: classifyClearance(geometry, failedCheck),
    failedCheck,
    criticalPoint: { ...point, position },
    excessClearanceM: computeExcessClearanceM(geometry, minima),
  };
}
