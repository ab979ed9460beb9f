import type { PathAnalysis } from '@/lib/clearance/pathAnalysis';
import { getEntryValue } from '@/lib/input/numberEntry';
import type { LinkBudget, ModeBudget } from '@/lib/link/budget';
import { PLAN_DEFAULTS } from '@/lib/link/defaults';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { LinkResults } from '@/lib/link/results';

import {
  type AnnualAvailability,
  computeAnnualAvailability,
  type FadingParameters,
} from './annualAvailability';
import { type FadingParametersResult, getFadingParameters } from './fadingParameters';

/** `ready`, or the first reason why the link has no availability figure. */
export type AvailabilityStatus =
  FadingParametersResult['status'] | 'blocked' | 'noThreshold' | 'noMargin';

export interface ModeAvailability extends ModeBudget {
  annual: AnnualAvailability | null;
}

export interface AvailabilityAnalysis {
  status: AvailabilityStatus;
  /** At the budget's `fadeMarginDb`. Null unless `status` is `ready`. */
  annual: AnnualAvailability | null;
  /** Null while the target field is invalid. */
  targetPct: number | null;
  /** One entry for each radio mode, by ascending capacity. */
  modes: ModeAvailability[];
  /** Null when the path is blocked or an input of the fading methods is missing. */
  fadingParameters: FadingParameters | null;
}

function findBudgetProblem(budget: LinkBudget, isBlocked: boolean): AvailabilityStatus | null {
  if (budget.expectedRxDbm === null) return 'incomplete';
  if (isBlocked) return 'blocked';
  if (budget.fadeMarginDb === null) return 'noThreshold';
  return budget.fadeMarginDb > 0 ? null : 'noMargin';
}

/** A target counts as met only if the level behind the margin is itself established. */
function qualifyTarget(
  annual: AnnualAvailability | null,
  { isNearField }: LinkResults,
  { isTerrainChecked }: LinkBudget,
): AnnualAvailability | null {
  if (annual?.target?.status !== 'met' || (isTerrainChecked && !isNearField)) return annual;
  const status = isNearField ? 'unconfirmed' : 'metIfClear';
  return { ...annual, target: { ...annual.target, status } };
}

export function analyzeAvailability(
  plan: DraftPlan,
  results: LinkResults,
  pathAnalysis: Pick<PathAnalysis, 'clearanceStatus'> | null,
  budget: LinkBudget,
): AvailabilityAnalysis {
  const targetPct = getEntryValue(plan.targetAvailabilityPct, PLAN_DEFAULTS.targetAvailabilityPct);
  // The fading methods apply to line-of-sight paths only.
  const isBlocked = pathAnalysis?.clearanceStatus === 'blocked';
  const fading = getFadingParameters(plan, results);
  const fadingParameters = fading.status === 'ready' && !isBlocked ? fading.parameters : null;
  const computeAnnual = (fadeMarginDb: number | null): AnnualAvailability | null =>
    fadingParameters &&
    qualifyTarget(
      computeAnnualAvailability(fadingParameters, fadeMarginDb, targetPct),
      results,
      budget,
    );

  return {
    status: findBudgetProblem(budget, isBlocked) ?? fading.status,
    annual: computeAnnual(budget.fadeMarginDb),
    targetPct,
    modes: budget.modes.map((mode) => ({ ...mode, annual: computeAnnual(mode.fadeMarginDb) })),
    fadingParameters,
  };
}
