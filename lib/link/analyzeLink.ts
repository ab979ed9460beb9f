import {
  analyzeAvailability,
  type AvailabilityAnalysis,
} from '@/lib/availability/analyzeAvailability';
import { analyzePath } from '@/lib/path/analyzePath';
import type { PathAnalysis } from '@/lib/path/pathAnalysis';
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

/** Every result of a plan. `profile` runs from site A to site B. */
export function analyzeLink(
  plan: DraftPlan,
  profile: Profile | null,
  settings: CalculationSettings,
): LinkAnalysis {
  const results = computeLinkResults(plan, settings);
  const pathAnalysis = analyzePath(plan, profile, settings.kFactor);
  const budget = computeLinkBudget(plan, results, pathAnalysis);
  const availability = analyzeAvailability(plan, results, pathAnalysis, budget);
  return { results, pathAnalysis, budget, availability };
}
