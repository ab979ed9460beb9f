import isEqual from 'lodash/isEqual';

import type { DraftPlan, DraftSite } from '@/lib/link/draftPlan';
import { updateSite } from '@/lib/link/editPlan';
import { getOtherSiteId, getSitePosition, type SiteId } from '@/lib/link/sites';

export interface SiteMove {
  siteId: SiteId;
  planBefore: DraftPlan;
  planAfter: DraftPlan;
}

function hasSamePosition(first: DraftSite, second: DraftSite): boolean {
  return isEqual(getSitePosition(first), getSitePosition(second));
}

/**
 * Returns the moved site to its previous position, with every value that belonged to it. Later
 * edits to other fields and a swap of the sites are kept. Does nothing if the site has moved again.
 */
export function undoSiteMove(
  plan: DraftPlan,
  { siteId, planBefore, planAfter }: SiteMove,
): DraftPlan {
  const currentSiteId = [siteId, getOtherSiteId(siteId)].find((candidateId) =>
    hasSamePosition(plan[`site${candidateId}`], planAfter[`site${siteId}`]),
  );
  if (currentSiteId === undefined) return plan;

  const { lat, lng, accuracyM, groundElevM, elevSource, manualElevationPosition } =
    planBefore[`site${siteId}`];
  const siteChanges = { lat, lng, accuracyM, groundElevM, elevSource, manualElevationPosition };
  const isPathRestored = hasSamePosition(
    plan[`site${getOtherSiteId(currentSiteId)}`],
    planBefore[`site${getOtherSiteId(siteId)}`],
  );
  return {
    ...updateSite(plan, currentSiteId, siteChanges),
    climate: isPathRestored ? planBefore.climate : undefined,
  };
}
