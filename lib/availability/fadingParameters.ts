import { computeMidpoint } from '@/lib/geo/geodesy';
import { getEntryValue } from '@/lib/input/numberEntry';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getPolarization } from '@/lib/link/polarization';
import type { LinkResults } from '@/lib/link/results';
import { getPath } from '@/lib/link/sites';
import { MIN_MULTIPATH_DISTANCE_KM } from '@/lib/propagation/multipath';

import type { FadingParameters } from './annualAvailability';
import { getClimateValue } from './climate';

export type FadingParametersResult =
  | { status: 'ready'; parameters: FadingParameters }
  | { status: 'incomplete' | 'noClimate' | 'noElevation' };

/** Collects the inputs of the rain and multipath methods, or names what is missing. */
export function getFadingParameters(plan: DraftPlan, results: LinkResults): FadingParametersResult {
  const path = getPath(plan);
  const freqGHz = getEntryValue(plan.freqGHz);
  const { distanceKm } = results;
  if (!path || distanceKm === null || freqGHz === null) return { status: 'incomplete' };

  const rainRateMmH = getClimateValue(plan, 'rainRateMmH');
  if (rainRateMmH === null) return { status: 'noClimate' };
  const polarization = getPolarization(plan);
  const rain = { distanceKm, freqGHz, polarization, rainRateMmH };
  if (distanceKm < MIN_MULTIPATH_DISTANCE_KM) {
    return { status: 'ready', parameters: { rain, multipath: null } };
  }

  const refractivityGradient = getClimateValue(plan, 'refractivityGradient');
  const terrainRoughnessM = getClimateValue(plan, 'terrainRoughnessM');
  if (refractivityGradient === null || terrainRoughnessM === null) return { status: 'noClimate' };

  const siteAAntennaElevationM = results.siteA.antennaElevationM;
  const siteBAntennaElevationM = results.siteB.antennaElevationM;
  if (siteAAntennaElevationM === null || siteBAntennaElevationM === null) {
    return { status: 'noElevation' };
  }

  const multipath = {
    distanceKm,
    freqGHz,
    lat: computeMidpoint(path.siteA, path.siteB).lat,
    siteAAntennaElevationM,
    siteBAntennaElevationM,
    refractivityGradient,
    terrainRoughnessM,
  };
  return { status: 'ready', parameters: { rain, multipath } };
}
