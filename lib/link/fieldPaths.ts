import get from 'lodash/get';

import type { NumberEntry } from '@/lib/input/numberEntry';

import type { DraftPlan } from './draftPlan';
import type { Climate } from './schema';
import type { SiteId } from './sites';

type SiteFieldName =
  | 'lat'
  | 'lng'
  | 'groundElevM'
  | 'antennaHeightM'
  | 'antennaDiameterM'
  | 'efficiencyPct'
  | 'datasheetGain.gainDbi';

/** The location of a numeric field within a plan. */
export type FieldPath =
  | `site${SiteId}.${SiteFieldName}`
  | 'freqGHz'
  | 'txPowerDbm'
  | 'extraLossDb'
  | 'rxThresholdDbm'
  | 'targetAvailabilityPct'
  | `manualClimate.${keyof Climate}`
  | 'clearanceMarginM'
  | 'clutterHeightM';

export function getEntry(plan: DraftPlan, fieldPath: FieldPath): NumberEntry {
  return get(plan, fieldPath);
}
