import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import { type DraftPlan, draftPlanSchema, type DraftSite } from './draftPlan';

const PLAN_KEYS = Object.keys(draftPlanSchema.shape);

function omitAutomaticElevation(site: DraftSite): DraftSite {
  return site.elevSource === 'auto' ? { ...site, groundElevM: null } : site;
}

function getUserInputs(plan: DraftPlan): unknown {
  const inputs = {
    ...pick(plan, PLAN_KEYS),
    siteA: omitAutomaticElevation(plan.siteA),
    siteB: omitAutomaticElevation(plan.siteB),
    climate: undefined,
  };
  // JSON drops keys whose value is undefined, which isEqual would count as a difference.
  return JSON.parse(JSON.stringify(inputs));
}

/**
 * Whether two plans hold the same user input. Values fetched from the server are ignored, and so
 * are the name and metadata of a `Link` passed as a plan.
 */
export function hasSameInputs(first: DraftPlan, second: DraftPlan): boolean {
  return isEqual(getUserInputs(first), getUserInputs(second));
}
