import clamp from 'lodash/clamp';

import type { ProfileResponse } from '@/lib/api/types';
import { computeDistanceKm, computeDistanceM } from '@/lib/geo/geodesy';
import { MAX_PROFILE_LENGTH_KM } from '@/lib/link/limits';
import type { Path } from '@/lib/link/sites';

/** Ground elevations from site A to site B. */
export type Profile = ProfileResponse;
export type ProfilePoint = Profile['points'][number];
export type TerrainSource = Profile['sources'][number];

/** The cell size of the worldwide terrain. A coarser spacing misses ridges. */
const SAMPLE_SPACING_M = 30;
const MIN_SAMPLE_COUNT = 64;
const MAX_SAMPLE_COUNT = 10_000;

export function computeSampleCount({ siteA, siteB }: Path): number {
  const intervalCount = Math.ceil(computeDistanceM(siteA, siteB) / SAMPLE_SPACING_M);
  return clamp(intervalCount + 1, MIN_SAMPLE_COUNT, MAX_SAMPLE_COUNT);
}

export function isTooLongForProfile({ siteA, siteB }: Path): boolean {
  return computeDistanceKm(siteA, siteB) > MAX_PROFILE_LENGTH_KM;
}

export function hasGaps(profile: Profile): boolean {
  return profile.points.some((point) => point.elevationM === null);
}

export function reverseProfile({ points, sources }: Profile): Profile {
  const distanceKm = points[points.length - 1].distKm;
  const mirroredPoints = points.map(({ distKm, elevationM }) => ({
    distKm: distanceKm - distKm,
    elevationM,
  }));
  return { points: mirroredPoints.reverse(), sources };
}
