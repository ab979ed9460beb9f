import CRC32 from 'crc-32';
import isPlainObject from 'lodash/isPlainObject';
import omit from 'lodash/omit';
import pick from 'lodash/pick';

import { type DraftPlan, draftPlanSchema, type DraftSite } from '@/lib/link/draftPlan';

const INPUT_KEYS = draftPlanSchema
  .omit({ climate: true, manualClimatePosition: true })
  .keyof().options;

function getSiteInputs(site: DraftSite): Partial<DraftSite> {
  return {
    ...omit(site, 'name', 'landmark', 'measurements', 'accuracyM', 'manualElevationPosition'),
    groundElevM: site.elevSource === 'manual' ? site.groundElevM : null,
  };
}

function sortKeys(_key: string, value: object): unknown {
  return isPlainObject(value) ? pick(value, Object.keys(value).sort()) : value;
}

/**
 * Identifies the calculation inputs of a plan. Names, landmarks, measurements and values fetched
 * from the server do not change it.
 */
export function computePlanChecksum(plan: DraftPlan): number {
  const inputs = {
    ...pick(plan, INPUT_KEYS),
    siteA: getSiteInputs(plan.siteA),
    siteB: getSiteInputs(plan.siteB),
  };
  return CRC32.str(JSON.stringify(inputs, sortKeys));
}
