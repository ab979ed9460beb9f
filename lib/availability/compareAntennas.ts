import { getEntryValue } from '@/lib/input/numberEntry';
import type { AnalyzePlan, LinkAnalysis } from '@/lib/link/analyzeLink';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';
import { computeBeamwidthDeg } from '@/lib/propagation/antenna';

export interface AntennaOption {
  diameterM: number;
  beamwidthDeg: number;
  /** The plan already has this diameter at both ends. */
  isCurrent: boolean;
  analysis: LinkAnalysis;
}

const STANDARD_DIAMETERS_M = [0.3, 0.6, 0.9, 1.2, 1.8, 2.4, 3, 3.7];

/** A mast cannot hold a narrower beam steady. */
export const MIN_BEAMWIDTH_DEG = 0.4;

/** Smallest first. */
export function listUsableDiametersM(freqGHz: number): number[] {
  return STANDARD_DIAMETERS_M.filter(
    (diameterM) => computeBeamwidthDeg(diameterM, freqGHz) >= MIN_BEAMWIDTH_DEG,
  );
}

export function setAntennaDiameter(
  plan: DraftPlan,
  antennaDiameterM: number,
  siteIds: readonly SiteId[] = SITE_IDS,
): DraftPlan {
  return {
    ...plan,
    siteA: siteIds.includes('A') ? { ...plan.siteA, antennaDiameterM } : plan.siteA,
    siteB: siteIds.includes('B') ? { ...plan.siteB, antennaDiameterM } : plan.siteB,
  };
}

/** The link recomputed with each usable standard diameter at both ends. */
export function compareAntennas(plan: DraftPlan, analyzePlan: AnalyzePlan): AntennaOption[] {
  const freqGHz = getEntryValue(plan.freqGHz);
  if (freqGHz === null) return [];
  return listUsableDiametersM(freqGHz).map((diameterM) => ({
    diameterM,
    beamwidthDeg: computeBeamwidthDeg(diameterM, freqGHz),
    isCurrent: [plan.siteA, plan.siteB].every((site) => site.antennaDiameterM === diameterM),
    analysis: analyzePlan(setAntennaDiameter(plan, diameterM)),
  }));
}
