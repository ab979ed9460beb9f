// Rain attenuation and outage. Equation numbers refer to ITU-R P.530-17 §2.4.1.
import type { Polarization } from '@/lib/link/schema';

import { computeRainCoefficients } from './rainCoefficients';
import type { TimePercentage } from './timePercentage';

export interface RainParameters {
  distanceKm: number;
  freqGHz: number;
  polarization: Polarization;
  /** R0.01: the one-minute rain rate exceeded for 0.01 % of an average year. */
  rainRateMmH: number;
}

/** The terms of equation (34), A(p) = onePercentAttenuationDb · p^−(c2 + c3·log10 p). */
interface AttenuationCurve {
  onePercentAttenuationDb: number;
  c2: number;
  c3: number;
}

/** The longest path for which the method is stated to be valid. */
export const MAX_RAIN_DISTANCE_KM = 60;

/** Equation (34) is valid from this percentage to `MAX_RAIN_EXCEEDANCE_PCT`. */
export const MIN_RAIN_EXCEEDANCE_PCT = 0.001;
export const MAX_RAIN_EXCEEDANCE_PCT = 1;

const POLARIZATION_TILTS_DEG: Record<Polarization, number> = { horizontal: 0, vertical: 90 };

/** A0.01: equations (32) and (33). */
function computeReferenceAttenuationDb(parameters: RainParameters): number {
  const { distanceKm, freqGHz, polarization, rainRateMmH } = parameters;
  const { k, alpha } = computeRainCoefficients({
    freqGHz,
    pathElevationDeg: 0,
    polarizationTiltDeg: POLARIZATION_TILTS_DEG[polarization],
  });
  const denominator =
    0.477 * distanceKm ** 0.633 * rainRateMmH ** (0.073 * alpha) * freqGHz ** 0.123 -
    10.579 * (1 - Math.exp(-0.024 * distanceKm));
  // The cap of 2.5 is applied to the denominator, which is negative on long paths in light rain.
  const distanceFactor = 1 / Math.max(denominator, 0.4);
  return k * rainRateMmH ** alpha * distanceFactor * distanceKm;
}

/** Equations (35) and (36). */
function computeAttenuationCurve(parameters: RainParameters): AttenuationCurve {
  const { freqGHz } = parameters;
  const c0 = freqGHz < 10 ? 0.12 : 0.12 + 0.4 * Math.log10((freqGHz / 10) ** 0.8);
  const c1 = 0.07 ** c0 * 0.12 ** (1 - c0);
  return {
    onePercentAttenuationDb: computeReferenceAttenuationDb(parameters) * c1,
    c2: 0.855 * c0 + 0.546 * (1 - c0),
    c3: 0.139 * c0 + 0.043 * (1 - c0),
  };
}

function evaluateCurveDb(curve: AttenuationCurve, exceedancePct: number): number {
  const exponent = curve.c2 + curve.c3 * Math.log10(exceedancePct);
  return curve.onePercentAttenuationDb * exceedancePct ** -exponent;
}

/** The attenuation exceeded for `exceedancePct` (0.001 to 1) of an average year: equation (34). */
export function computeRainAttenuationDb(
  parameters: RainParameters & { exceedancePct: number },
): number {
  return evaluateCurveDb(computeAttenuationCurve(parameters), parameters.exceedancePct);
}

/** The percentage of an average year in which rain exceeds a positive `fadeMarginDb`. */
export function computeRainOutage(
  parameters: RainParameters & { fadeMarginDb: number },
): TimePercentage {
  const { rainRateMmH, fadeMarginDb } = parameters;
  if (rainRateMmH === 0) return { pct: 0, bound: 'exact' };

  const curve = computeAttenuationCurve(parameters);
  if (fadeMarginDb < evaluateCurveDb(curve, MAX_RAIN_EXCEEDANCE_PCT)) {
    return { pct: MAX_RAIN_EXCEEDANCE_PCT, bound: 'atLeast' };
  }
  if (fadeMarginDb > evaluateCurveDb(curve, MIN_RAIN_EXCEEDANCE_PCT)) {
    return { pct: MIN_RAIN_EXCEEDANCE_PCT, bound: 'atMost' };
  }

  // Equation (34) is a quadratic in log10 p.
  const { onePercentAttenuationDb, c2, c3 } = curve;
  const discriminant = c2 ** 2 - 4 * c3 * Math.log10(fadeMarginDb / onePercentAttenuationDb);
  return { pct: 10 ** ((Math.sqrt(discriminant) - c2) / (2 * c3)), bound: 'exact' };
}
