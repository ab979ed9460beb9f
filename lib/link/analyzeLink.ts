import memoizeOne from 'memoize-one';

import {
  analyzeAvailability,
  type AvailabilityAnalysis,
} from '@/lib/availability/analyzeAvailability';
import { createPathAnalyzer } from '@/lib/clearance/analyzePath';
import type { PathAnalysis } from '@/lib/clearance/pathAnalysis';
import type { CalculationSettings } from '@/lib/settings/settings';
import type { Profile } from '@/lib/terrain/profile';

import { computeLinkBudget, type LinkBudget } from './budget';
import type { DraftPlan } from './draftPlan';
import { computeLinkResults, type LinkResults } from './results';

export interface LinkAnalysis {
  results: LinkResults;
  pathAnalysis: PathAnalysis | null;
  budget: LinkBudget;
  availability: AvailabilityAnalysis;
}

export type AnalyzePlan = (plan: DraftPlan) => LinkAnalysis;

/**
 * Returns a function that computes every result of a plan on `profile`, which runs from site A to
 * site B. Keep it between edits: it repeats the path analysis only when an input of it changes.
 */
export function createLinkAnalyzer(
  profile: Profile | null,
  settings: CalculationSettings,
): AnalyzePlan {
  const analyzePath = createPathAnalyzer(profile, settings.kFactor);
  return memoizeOne((plan: DraftPlan) => {
    const results = computeLinkResults(plan, settings);
    const pathAnalysis = analyzePath(plan);
    const budget = computeLinkBudget(plan, results, pathAnalysis);
    const availability = analyzeAvailability(plan, results, pathAnalysis, budget);
    return { results, pathAnalysis, budget, availability };
  });
}

/** For a plan that is analyzed only once. */
export function analyzeLink(
  plan: DraftPlan,
  profile: Profile | null,
  settings: CalculationSettings,
): LinkAnalysis {
  return createLinkAnalyzer(profile, settings)(plan);
}
