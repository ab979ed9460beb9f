import { getEntryValue } from '@/lib/input/numberEntry';
import { computeAntennaGainDbi } from '@/lib/propagation/antenna';

import type { DraftSite } from './draftPlan';

/** Null when an input that the gain depends on is empty or invalid. */
export function computeSiteGainDbi(site: DraftSite, freqGHz: number | null): number | null {
  const diameterM = getEntryValue(site.antennaDiameterM);
  const efficiencyPct = getEntryValue(site.efficiencyPct);
  if (diameterM === null || efficiencyPct === null || freqGHz === null) return null;
  return computeAntennaGainDbi(diameterM, efficiencyPct, freqGHz);
}
