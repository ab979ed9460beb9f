import { getEntryValue } from '@/lib/input/numberEntry';
import type { AnalyzePlan, LinkAnalysis } from '@/lib/link/analyzeLink';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getPolarization } from '@/lib/link/polarization';
import { SITE_IDS } from '@/lib/link/sites';
import { listLowerBandsGHz } from '@/lib/radios/bands';

import { hasSufficientMargin } from './annualAvailability';
import { listUsableDiametersM } from './compareAntennas';
import { applyPlanChange, type PlanChange } from './planChange';

export interface Suggestion {
  change: PlanChange;
  analysis: LinkAnalysis;
}

export interface TargetSuggestions {
  targetPct: number;
  suggestions: Suggestion[];
}

/** Smallest first. An end that already has a larger antenna keeps it. */
function listAntennaChanges(plan: DraftPlan, freqGHz: number): PlanChange[] {
  return listUsableDiametersM(freqGHz).flatMap((diameterM) => {
    const siteIds = SITE_IDS.filter(
      (siteId) => (getEntryValue(plan[`site${siteId}`].antennaDiameterM) ?? 0) < diameterM,
    );
    return siteIds.length > 0 ? [{ antennas: { diameterM, siteIds } }] : [];
  });
}

function isAcceptable(candidate: LinkAnalysis, current: LinkAnalysis): boolean {
  return (
    hasSufficientMargin(candidate.availability.annual) &&
    // A lower band widens the Fresnel zone, which can turn a clear path marginal.
    candidate.pathAnalysis?.clearanceStatus === current.pathAnalysis?.clearanceStatus
  );
}

/** Whether the link lacks margin, as opposed to an input, a line of sight or a far field. */
function isBelowTarget({ availability, results }: LinkAnalysis): boolean {
  const { status, annual, fadingParameters } = availability;
  if (!fadingParameters || results.isNearField) return false;
  return status === 'noMargin' || (annual !== null && !hasSufficientMargin(annual));
}

/**
 * The smallest change of each kind that meets the target: the other polarization, larger antennas
 * and a lower band. Where none does alone, the smallest combinations with larger antennas.
 */
function searchChanges(
  plan: DraftPlan,
  current: LinkAnalysis,
  analyzePlan: AnalyzePlan,
): Suggestion[] {
  const currentFreqGHz = getEntryValue(plan.freqGHz);
  if (currentFreqGHz === null) return [];

  function findFirstAcceptable(changes: PlanChange[]): Suggestion[] {
    for (const change of changes) {
      const analysis = analyzePlan(applyPlanChange(plan, change));
      if (isAcceptable(analysis, current)) return [{ change, analysis }];
    }
    return [];
  }

  const combineWithAntennas = (change: PlanChange): PlanChange[] => {
    const combinations = listAntennaChanges(plan, change.freqGHz ?? currentFreqGHz).map(
      (antennaChange) => ({ ...change, ...antennaChange }),
    );
    // If the largest antennas fail, the smaller ones need not be computed.
    return findFirstAcceptable(combinations.slice(-1)).length > 0 ? combinations : [];
  };

  const isHorizontal = getPolarization(plan) === 'horizontal';
  const polarizationChanges: PlanChange[] = [
    { polarization: isHorizontal ? 'vertical' : 'horizontal' },
  ];
  const antennaChanges = listAntennaChanges(plan, currentFreqGHz);
  const bandChanges = listLowerBandsGHz(currentFreqGHz).map((freqGHz) => ({ freqGHz }));

  const suggestions = [polarizationChanges, antennaChanges, bandChanges].flatMap(
    findFirstAcceptable,
  );
  if (suggestions.length > 0) return suggestions;
  return [polarizationChanges, bandChanges]
    .map((changes) => changes.flatMap(combineWithAntennas))
    .flatMap(findFirstAcceptable);
}

/** Null when the link meets its target, or when more margin is not what it lacks. */
export function suggestChanges(
  plan: DraftPlan,
  analyzePlan: AnalyzePlan,
): TargetSuggestions | null {
  const current = analyzePlan(plan);
  const { targetPct } = current.availability;
  if (targetPct === null || !isBelowTarget(current)) return null;
  return { targetPct, suggestions: searchChanges(plan, current, analyzePlan) };
}
