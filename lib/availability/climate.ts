import isEmpty from 'lodash/isEmpty';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

import type { Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm, computeMidpoint } from '@/lib/geo/geodesy';
import { getEntryValue, type NumberEntry } from '@/lib/input/numberEntry';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Climate } from '@/lib/link/schema';
import { getPath } from '@/lib/link/sites';

/** One cell of the ITU-R P.837 rain rate map, whose grid spacing is 0.125°. */
const MANUAL_CLIMATE_RADIUS_KM = 14;

export type ClimateKey = keyof Climate;

export const CLIMATE_KEYS = [
  'rainRateMmH',
  'refractivityGradient',
  'terrainRoughnessM',
] as const satisfies ClimateKey[];

export const CLIMATE_LABELS: Record<ClimateKey, string> = {
  rainRateMmH: 'Rain rate R0.01',
  refractivityGradient: 'Refractivity dN1',
  terrainRoughnessM: 'Terrain roughness',
};

/** The typed value, otherwise the fetched one. There is no default: a climate is never assumed. */
export function getClimateValue(plan: DraftPlan, key: ClimateKey): number | null {
  return getEntryValue(plan.manualClimate?.[key], plan.climate?.[key]);
}

function getPathMidpoint(plan: DraftPlan): Coordinates | undefined {
  const path = getPath(plan);
  return path ? computeMidpoint(path.siteA, path.siteB) : undefined;
}

/** Whether the path has moved so far that its typed climate may no longer hold. */
export function isManualClimateStale(plan: DraftPlan): boolean {
  if (!plan.manualClimatePosition) return false;
  const midpoint = getPathMidpoint(plan);
  return (
    midpoint !== undefined &&
    computeDistanceKm(plan.manualClimatePosition, midpoint) > MANUAL_CLIMATE_RADIUS_KM
  );
}

/** Ties a climate that was typed before the coordinates to the current path. */
export function anchorManualClimate(plan: DraftPlan): DraftPlan {
  if (!plan.manualClimate || plan.manualClimatePosition) return plan;
  const manualClimatePosition = getPathMidpoint(plan);
  return manualClimatePosition ? { ...plan, manualClimatePosition } : plan;
}

export function resetManualClimate(plan: DraftPlan): DraftPlan {
  return { ...plan, manualClimate: undefined, manualClimatePosition: undefined };
}

/** An empty `entry` returns `key` to the fetched value. */
export function setManualClimate(plan: DraftPlan, key: ClimateKey, entry: NumberEntry): DraftPlan {
  const manualClimate = omitBy({ ...plan.manualClimate, [key]: entry }, isNil);
  if (isEmpty(manualClimate)) return resetManualClimate(plan);
  // The other typed values still belong to the previous position.
  const hasOtherValues = Object.keys(manualClimate).some((otherKey) => otherKey !== key);
  const manualClimatePosition = hasOtherValues ? plan.manualClimatePosition : undefined;
  return anchorManualClimate({ ...plan, manualClimate, manualClimatePosition });
}
