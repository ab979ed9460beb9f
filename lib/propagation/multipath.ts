// Flat multipath fading by the detailed method. Equation numbers refer to ITU-R P.530-17 §2.3.
import clamp from 'lodash/clamp';

import { toRadians } from '@/lib/geo/angles';

import type { TimePercentage } from './timePercentage';

export interface MultipathParameters {
  distanceKm: number;
  freqGHz: number;
  /** The latitude of the path midpoint. */
  lat: number;
  /** Antenna centers above sea level. */
  siteAAntennaElevationM: number;
  siteBAntennaElevationM: number;
  /** dN1, in N-units/km. */
  refractivityGradient: number;
  /** sa. */
  terrainRoughnessM: number;
}

type OutageParameters = MultipathParameters & { fadeMarginDb: number };

interface MultipathOutage {
  worstMonthPct: number;
  annualPct: number;
}

/** The Recommendation sets multipath fading to zero on shorter paths. */
export const MIN_MULTIPATH_DISTANCE_KM = 5;

/** Equation (18) decreases with fade depth only below this occurrence factor. */
const MAX_MONOTONIC_OCCURRENCE_PCT = 2000;

/** Keeps the logarithm in equation (15) finite. */
const MAX_TRANSITION_PCT = 99.9999;

/** |εp|. */
export function computeInclinationMrad(path: MultipathParameters): number {
  return Math.abs(path.siteBAntennaElevationM - path.siteAAntennaElevationM) / path.distanceKm;
}

/** hL. */
export function getLowerAntennaElevationM(path: MultipathParameters): number {
  return Math.min(path.siteAAntennaElevationM, path.siteBAntennaElevationM);
}

/** p0: equations (4) and (10). It is an intercept, so it may exceed 100. */
function computeOccurrencePct(path: MultipathParameters): number {
  const roughnessM = Math.max(path.terrainRoughnessM, 1);
  const geoclimaticFactor =
    10 ** (-4.4 - 0.0027 * path.refractivityGradient) * (10 + roughnessM) ** -0.46;
  return (
    geoclimaticFactor *
    path.distanceKm ** 3.4 *
    (1 + computeInclinationMrad(path)) ** -1.03 *
    path.freqGHz ** 0.8 *
    10 ** (-0.00076 * getLowerAntennaElevationM(path))
  );
}

/** At, the boundary between shallow and deep fading: equation (12). */
function computeTransitionDepthDb(occurrencePct: number): number {
  return 25 + 1.2 * Math.log10(occurrencePct);
}

/** 10^(−ΔG/10), the ratio of the average year to the worst month: equations (24) and (25). */
function computeAnnualRatio(path: MultipathParameters): number {
  const sign = Math.abs(path.lat) <= 45 ? 1 : -1;
  const latitudeTerm = 1.1 + sign * Math.abs(Math.cos(2 * toRadians(path.lat))) ** 0.7;
  const conversionDb =
    10.5 -
    5.6 * Math.log10(latitudeTerm) -
    2.7 * Math.log10(path.distanceKm) +
    1.7 * Math.log10(1 + computeInclinationMrad(path));
  // At 10.8 dB all fading falls in one month; below 0 dB the year would exceed its worst month.
  return 10 ** (-clamp(conversionDb, 0, 10.8) / 10);
}

/** Equations (15) to (18). `transitionPct` is the exceedance at `transitionDepthDb`. */
function computeShallowFadePct(
  fadeDepthDb: number,
  transitionDepthDb: number,
  transitionPct: number,
): number {
  const computeScale = (depthDb: number): number =>
    (1 + 0.3 * 10 ** (-depthDb / 20)) * 10 ** (-0.016 * depthDb);
  const computeOffset = (depthDb: number): number => 4.3 * (10 ** (-depthDb / 20) + depthDb / 800);

  const probability = Math.min(transitionPct, MAX_TRANSITION_PCT) / 100;
  const transitionQa = (-20 * Math.log10(-Math.log1p(-probability))) / transitionDepthDb;
  const qt =
    (transitionQa - 2) / computeScale(transitionDepthDb) - computeOffset(transitionDepthDb);
  const qa = 2 + computeScale(fadeDepthDb) * (qt + computeOffset(fadeDepthDb));
  return -100 * Math.expm1(-(10 ** ((-qa * fadeDepthDb) / 20)));
}

/** The percentage of time in which fading exceeds `fadeMarginDb`, at any depth (§2.3.2, §2.3.4). */
export function computeMultipathOutage(parameters: OutageParameters): MultipathOutage {
  const { distanceKm, fadeMarginDb } = parameters;
  if (distanceKm < MIN_MULTIPATH_DISTANCE_KM) return { worstMonthPct: 0, annualPct: 0 };

  const occurrencePct = computeOccurrencePct(parameters);
  const transitionDepthDb = computeTransitionDepthDb(occurrencePct);
  const computeExceedancePct = (interceptPct: number): number => {
    // Equations (13) and (14).
    const deepFadePct = interceptPct * 10 ** (-Math.max(fadeMarginDb, transitionDepthDb) / 10);
    return fadeMarginDb >= transitionDepthDb
      ? Math.min(deepFadePct, 100)
      : computeShallowFadePct(fadeMarginDb, transitionDepthDb, deepFadePct);
  };
  return {
    worstMonthPct: computeExceedancePct(occurrencePct),
    annualPct: computeExceedancePct(occurrencePct * computeAnnualRatio(parameters)),
  };
}

/**
 * The annual outage. Where the shallow-fade interpolation is unreliable, the result is the outage
 * at the transition depth, which is a lower bound for every smaller `fadeMarginDb`.
 */
export function computeBoundedMultipathOutage(parameters: OutageParameters): TimePercentage {
  const occurrencePct = computeOccurrencePct(parameters);
  const transitionDepthDb = computeTransitionDepthDb(occurrencePct);
  const isReliable =
    occurrencePct < MAX_MONOTONIC_OCCURRENCE_PCT || parameters.fadeMarginDb >= transitionDepthDb;
  const fadeMarginDb = isReliable ? parameters.fadeMarginDb : transitionDepthDb;
  return {
    pct: computeMultipathOutage({ ...parameters, fadeMarginDb }).annualPct,
    bound: isReliable ? 'exact' : 'atLeast',
  };
}
