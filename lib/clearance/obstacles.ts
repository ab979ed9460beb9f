import { toRadians } from '@/lib/geo/angles';
import {
  computeAzimuthDeg,
  computeDistanceKm,
  computeDistanceM,
  EARTH_RADIUS_KM,
} from '@/lib/geo/geodesy';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Obstacle } from '@/lib/link/schema';
import type { Path } from '@/lib/link/sites';
import { computeFresnelRadiusM } from '@/lib/propagation/fresnel';

import type { LocatedObstacle } from './pathAnalysis';

/** One terrain cell. An obstacle has a width, so a small correction of a site must not drop it. */
const MIN_CORRIDOR_RADIUS_M = 30;

export const OBSTACLE_KIND_LABELS: Record<Obstacle['kind'], string> = {
  trees: 'Trees',
  building: 'Building',
  other: 'Other',
};

/**
 * Projects an obstacle onto the path's great circle. It is on the path if it lies between the sites,
 * within `MIN_CORRIDOR_RADIUS_M` or the first Fresnel radius to either side.
 */
export function locateObstacle(
  obstacle: Obstacle,
  { siteA, siteB }: Path,
  freqGHz: number | null,
): LocatedObstacle {
  const distanceKm = computeDistanceKm(siteA, siteB);
  const arcRad = computeDistanceKm(siteA, obstacle) / EARTH_RADIUS_KM;
  const angleRad = toRadians(computeAzimuthDeg(siteA, obstacle) - computeAzimuthDeg(siteA, siteB));
  // The two legs of a right spherical triangle whose hypotenuse is `arcRad`.
  const alongTrackRad = Math.atan2(Math.sin(arcRad) * Math.cos(angleRad), Math.cos(arcRad));
  const crossTrackRad = Math.asin(Math.sin(arcRad) * Math.sin(angleRad));
  const distKm = alongTrackRad * EARTH_RADIUS_KM;

  if (distKm <= 0 || distKm >= distanceKm) {
    const offsetM = computeDistanceM(distKm <= 0 ? siteA : siteB, obstacle);
    return { obstacle, distKm, offsetM, isOnPath: false };
  }
  const offsetM = Math.abs(crossTrackRad) * EARTH_RADIUS_KM * 1000;
  const fresnelRadiusM = freqGHz === null ? 0 : computeFresnelRadiusM(distKm, distanceKm, freqGHz);
  const isOnPath = offsetM <= Math.max(MIN_CORRIDOR_RADIUS_M, fresnelRadiusM);
  return { obstacle, distKm, offsetM, isOnPath };
}

/** A plan without obstacles omits the key, as it did before the first one was added. */
export function removeObstacle(plan: DraftPlan, id: string): DraftPlan {
  const obstacles = plan.obstacles?.filter((obstacle) => obstacle.id !== id);
  return { ...plan, obstacles: obstacles?.length ? obstacles : undefined };
}

export function upsertObstacle(plan: DraftPlan, obstacle: Obstacle): DraftPlan {
  const { obstacles = [] } = plan;
  return {
    ...plan,
    obstacles: obstacles.some(({ id }) => id === obstacle.id)
      ? obstacles.map((item) => (item.id === obstacle.id ? obstacle : item))
      : [...obstacles, obstacle],
  };
}
