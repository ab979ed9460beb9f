import { toDegrees } from '@/lib/geo/angles';
import { EARTH_RADIUS_KM } from '@/lib/geo/geodesy';
import { RADIO_DEFAULTS, SITE_DEFAULTS } from '@/lib/link/defaults';
import type { DraftPlan, DraftSite } from '@/lib/link/draftPlan';
import type { Obstacle } from '@/lib/link/schema';
import { createPathAnalyzer } from '@/lib/path/analyzePath';
import type { Profile } from '@/lib/terrain/profile';

const DEFAULT_START_LAT = 45;

export const TYPED_GROUND = { groundElevM: 0, elevSource: 'manual' } as const;

type ComputeElevationM = (distKm: number, index: number) => number | null;

/** A path that runs due north along the prime meridian, over flat ground at sea level by default. */
export interface PathScenario extends Partial<Omit<DraftPlan, 'siteA' | 'siteB'>> {
  distanceKm?: number;
  startLat?: number;
  /** Of both antennas. */
  heightM?: number;
  siteA?: Partial<DraftSite>;
  siteB?: Partial<DraftSite>;
  computeElevationM?: ComputeElevationM;
  pointCount?: number;
  kFactor?: number;
}

function toArcDeg(distanceKm: number) {
  return toDegrees(distanceKm / EARTH_RADIUS_KM);
}

export function createPlan(scenario: PathScenario = {}): DraftPlan {
  const { distanceKm = 10, startLat = DEFAULT_START_LAT, heightM = 30, ...fields } = scenario;
  const site = { ...SITE_DEFAULTS, lng: 0, antennaHeightM: heightM };
  return {
    ...RADIO_DEFAULTS,
    ...fields,
    siteA: { ...site, lat: startLat, ...scenario.siteA },
    siteB: { ...site, lat: startLat + toArcDeg(distanceKm), ...scenario.siteB },
  };
}

export function createProfile(
  distanceKm = 10,
  computeElevationM: ComputeElevationM = () => 0,
  pointCount = 101,
): Profile {
  const points = Array.from({ length: pointCount }, (_, index) => {
    const distKm = (distanceKm * index) / (pointCount - 1);
    return { distKm, elevationM: computeElevationM(distKm, index) };
  });
  return { points, sources: [{ name: 'Test terrain', resolutionM: 30 }] };
}

export function createObstacle(
  distKm: number,
  heightM: number,
  fields?: Partial<Obstacle>,
): Obstacle {
  const id = '6f1c2a34-5b7d-4e89-9a0b-1c2d3e4f5a6b';
  return {
    id,
    kind: 'trees',
    lat: DEFAULT_START_LAT + toArcDeg(distKm),
    lng: 0,
    heightM,
    ...fields,
  };
}

/** Flat ground with the given elevations, or gaps, at single distances in kilometers. */
export function createSpikes(elevationsByDistKm: Record<number, number | null>): ComputeElevationM {
  return (distKm) => (distKm in elevationsByDistKm ? elevationsByDistKm[distKm] : 0);
}

export function analyzeScenario({
  computeElevationM,
  pointCount,
  kFactor = 4 / 3,
  ...scenario
}: PathScenario = {}) {
  const profile = createProfile(scenario.distanceKm, computeElevationM, pointCount);
  return createPathAnalyzer(profile, kFactor)(createPlan(scenario))!;
}
