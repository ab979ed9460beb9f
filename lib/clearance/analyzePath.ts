import isEqual from 'lodash/isEqual';
import isEqualWith from 'lodash/isEqualWith';
import memoize from 'lodash/memoize';
import memoizeOne from 'memoize-one';

import { computeMidpoint, EARTH_RADIUS_KM } from '@/lib/geo/geodesy';
import { getEntryValue } from '@/lib/input/numberEntry';
import { PLAN_DEFAULTS } from '@/lib/link/defaults';
import type { DraftPlan, DraftSite } from '@/lib/link/draftPlan';
import { isManualElevationStale } from '@/lib/link/groundElevation';
import { getPolarization } from '@/lib/link/polarization';
import type { Polarization } from '@/lib/link/schema';
import { getPath, type Path } from '@/lib/link/sites';
import { computeWorstCaseCriterion } from '@/lib/propagation/clearance';
import { computeDeltaBullingtonLossDb } from '@/lib/propagation/diffraction';
import { computeBullingtonLossDb } from '@/lib/propagation/diffractionBullington';
import type { Profile, TerrainSource } from '@/lib/terrain/profile';

import { assessClearance, isMeasurable } from './assessClearance';
import { locateObstacle } from './obstacles';
import type { Antenna, ClearanceAnalysis, PathAnalysis, PathGeometry } from './pathAnalysis';
import { buildSurface } from './surface';

/** Until its automatic ground elevation arrives, a site stands on the end of the profile. */
function createAntenna(site: DraftSite, terrainElevM: number | null): Antenna | null {
  const isGroundManual = site.elevSource === 'manual';
  const groundElevM = getEntryValue(site.groundElevM, isGroundManual ? null : terrainElevM);
  const heightM = getEntryValue(site.antennaHeightM);
  if (groundElevM === null || heightM === null) return null;
  return {
    groundElevM,
    isGroundManual,
    isGroundStale: isManualElevationStale(site),
    terrainElevM,
    heightM,
    elevationM: groundElevM + heightM,
  };
}

function buildGeometry(
  plan: DraftPlan,
  path: Path,
  { points: profilePoints }: Profile,
  kFactor: number,
  getSurface = buildSurface,
): PathGeometry {
  const [first, last] = [profilePoints[0], profilePoints[profilePoints.length - 1]];
  const antennaA = createAntenna(plan.siteA, first.elevationM);
  const antennaB = createAntenna(plan.siteB, last.elevationM);
  const freqGHz = getEntryValue(plan.freqGHz);
  const clutterHeightM = getEntryValue(plan.clutterHeightM, PLAN_DEFAULTS.clutterHeightM);
  const obstacles = (plan.obstacles ?? []).map((item) => locateObstacle(item, path, freqGHz));

  return {
    ...getSurface({
      profilePoints,
      groundElevAM: getEntryValue(plan.siteA.groundElevM) ?? first.elevationM,
      groundElevBM: getEntryValue(plan.siteB.groundElevM) ?? last.elevationM,
      clutterHeightM: clutterHeightM ?? 0,
      obstacles,
    }),
    path,
    distanceKm: last.distKm,
    obstacles,
    antennaA,
    antennaB,
    freqGHz,
    clearanceMarginM: getEntryValue(plan.clearanceMarginM, PLAN_DEFAULTS.clearanceMarginM),
    clutterHeightM,
    kFactor,
    worstCase: computeWorstCaseCriterion(last.distKm, computeMidpoint(path.siteA, path.siteB).lat),
  };
}

function computeDiffractionLossDb(
  geometry: PathGeometry,
  polarization: Polarization,
): number | null {
  const { points, gaps, freqGHz, clutterHeightM, kFactor } = geometry;
  if (!isMeasurable(geometry) || freqGHz === null || clutterHeightM === null) return null;
  const input = {
    points,
    siteAAntennaElevationM: geometry.antennaA.elevationM,
    siteBAntennaElevationM: geometry.antennaB.elevationM,
    freqGHz,
    effectiveEarthRadiusKm: kFactor * EARTH_RADIUS_KM,
  };
  // The smooth-earth correction needs the whole profile. The Bullington term is a lower bound.
  if (gaps.length > 0) return computeBullingtonLossDb(input);
  return computeDeltaBullingtonLossDb({ ...input, polarization, seaFraction: 0 });
}

function analyzeGeometry(geometry: PathGeometry, sources: TerrainSource[]): ClearanceAnalysis {
  return { ...geometry, ...assessClearance(geometry), hasGaps: geometry.gaps.length > 0, sources };
}

/** `profile` runs from site A to site B. Null without a profile or a valid pair of sites. */
export function analyzeClearance(
  plan: DraftPlan,
  profile: Profile | null,
  kFactor: number,
): ClearanceAnalysis | null {
  const path = getPath(plan);
  if (!path || !profile) return null;
  return analyzeGeometry(buildGeometry(plan, path, profile, kFactor), profile.sources);
}

/** The diffraction loss takes as long as the clearance itself. */
function analyzeWithDiffraction(
  geometry: PathGeometry,
  sources: TerrainSource[],
  polarization: Polarization,
): PathAnalysis {
  const diffractionLossDb = computeDiffractionLossDb(geometry, polarization);
  return { ...analyzeGeometry(geometry, sources), diffractionLossDb };
}

/** Deep equality, except that `points` is compared by identity: it can have 10,000 entries. */
function areArgumentsEqual(first: unknown[], second: unknown[]): boolean {
  return isEqualWith(first, second, (firstValue, secondValue, key) =>
    key === 'points' ? firstValue === secondValue : undefined,
  );
}

/**
 * Analyzes plans on one profile, which runs from site A to site B. It keeps the last surface, and
 * the last analysis for each frequency and polarization, so a plan that differs only in inputs such
 * as an antenna diameter gets the same object without a pass over the profile.
 */
export function createPathAnalyzer(
  profile: Profile | null,
  kFactor: number,
): (plan: DraftPlan) => PathAnalysis | null {
  const getSurface = memoizeOne(buildSurface, isEqual);
  const getMemoizedAnalyzer = memoize<(cacheKey: string) => typeof analyzeWithDiffraction>(() =>
    memoizeOne(analyzeWithDiffraction, areArgumentsEqual),
  );

  return (plan) => {
    const path = getPath(plan);
    if (!path || !profile) return null;
    const geometry = buildGeometry(plan, path, profile, kFactor, getSurface);
    const polarization = getPolarization(plan);
    const getAnalysis = getMemoizedAnalyzer(`${geometry.freqGHz} ${polarization}`);
    return getAnalysis(geometry, profile.sources, polarization);
  };
}
