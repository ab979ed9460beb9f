import { getEntryValue, type NumberEntry } from '@/lib/input/numberEntry';
import { computeAntennaGainDbi } from '@/lib/propagation/antenna';
import { isSameBand } from '@/lib/radios/bands';

import type { DraftPlan, DraftSite } from './draftPlan';
import { updateSite } from './editPlan';
import type { SiteId } from './sites';

/** The datasheet gain of `site`, or null if it was typed for another diameter or band. */
export function getApplicableDatasheetGain(site: DraftSite, freqGHz: number | null): NumberEntry {
  const { datasheetGain, antennaDiameterM } = site;
  if (!datasheetGain || freqGHz === null) return null;
  const isApplicable =
    datasheetGain.antennaDiameterM === antennaDiameterM &&
    isSameBand(datasheetGain.freqGHz, freqGHz);
  return isApplicable ? datasheetGain.gainDbi : null;
}

/** Whether a valid diameter and frequency differ from those of the datasheet gain of `site`. */
export function hasUnusedDatasheetGain(site: DraftSite, freqGHz: number | null): boolean {
  if (freqGHz === null || getEntryValue(site.antennaDiameterM) === null) return false;
  return site.datasheetGain !== undefined && getApplicableDatasheetGain(site, freqGHz) === null;
}

/** The gain from diameter and efficiency. Null when an input is empty or invalid. */
export function estimateSiteGainDbi(site: DraftSite, freqGHz: number | null): number | null {
  const diameterM = getEntryValue(site.antennaDiameterM);
  const efficiencyPct = getEntryValue(site.efficiencyPct);
  if (diameterM === null || efficiencyPct === null || freqGHz === null) return null;
  return computeAntennaGainDbi(diameterM, efficiencyPct, freqGHz);
}

/** The datasheet gain where it applies, otherwise the estimate. Null when an input is invalid. */
export function computeSiteGainDbi(site: DraftSite, freqGHz: number | null): number | null {
  return getEntryValue(
    getApplicableDatasheetGain(site, freqGHz),
    estimateSiteGainDbi(site, freqGHz),
  );
}

/** Stores `gainDbi` with the current diameter and frequency. An empty entry removes it. */
export function setDatasheetGain(plan: DraftPlan, siteId: SiteId, gainDbi: NumberEntry): DraftPlan {
  const antennaDiameterM = getEntryValue(plan[`site${siteId}`].antennaDiameterM);
  const freqGHz = getEntryValue(plan.freqGHz);
  if (antennaDiameterM === null || freqGHz === null) return plan;
  const datasheetGain = gainDbi === undefined ? undefined : { gainDbi, antennaDiameterM, freqGHz };
  return updateSite(plan, siteId, { datasheetGain });
}
