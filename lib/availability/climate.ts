import isEmpty from 'lodash/isEmpty';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';

import { getEntryValue, type NumberEntry } from '@/lib/input/numberEntry';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Climate } from '@/lib/link/schema';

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

/** An empty `entry` returns `key` to the fetched value. */
export function setManualClimate(plan: DraftPlan, key: ClimateKey, entry: NumberEntry): DraftPlan {
  const manualClimate = omitBy({ ...plan.manualClimate, [key]: entry }, isNil);
  return { ...plan, manualClimate: isEmpty(manualClimate) ? undefined : manualClimate };
}
