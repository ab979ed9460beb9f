import isEqual from 'lodash/isEqual';

import type { DraftPlan } from '@/lib/link/draftPlan';
import { updateSite } from '@/lib/link/editPlan';
import type { Link } from '@/lib/link/schema';
import {
  getMatchingSiteId,
  getPath,
  hasSameSites,
  isSameSite,
  SITE_IDS,
  type SiteId,
} from '@/lib/link/sites';

/**
 * Gives `plan` the measurements of `source` if both join the same sites, and otherwise none.
 * Returns `plan` itself while its coordinates are incomplete.
 */
export function copyMeasurements<T extends DraftPlan>(plan: T, source: DraftPlan): T {
  const path = getPath(plan);
  if (!path) return plan;
  const sourcePath = getPath(source);
  const isSourcePath = sourcePath !== null && hasSameSites(path, sourcePath);

  return SITE_IDS.reduce((result, siteId) => {
    const measurements = isSourcePath
      ? source[`site${getMatchingSiteId(path, siteId, sourcePath)}`].measurements
      : undefined;
    const isUnchanged = isEqual(measurements, plan[`site${siteId}`].measurements);
    return isUnchanged ? result : { ...result, ...updateSite(result, siteId, { measurements }) };
  }, plan);
}

/** A saved landmark applies only at its saved site. One that was marked since then stays. */
function copyLandmark(plan: DraftPlan, siteId: SiteId, baseline: Link): DraftPlan {
  const site = plan[`site${siteId}`];
  const path = getPath(plan);
  const savedSites = [baseline.siteA, baseline.siteB];
  const isUnsaved =
    site.landmark && !savedSites.some(({ landmark }) => isEqual(landmark, site.landmark));
  if (!path || isUnsaved) return plan;

  const savedSite = baseline[`site${getMatchingSiteId(path, siteId, baseline)}`];
  const landmark = isSameSite(savedSite, path[`site${siteId}`]) ? savedSite.landmark : undefined;
  return isEqual(landmark, site.landmark) ? plan : updateSite(plan, siteId, { landmark });
}

/**
 * After an edit that moved a site, removes the field data that belongs to the previous position.
 * A move back restores it from `baseline`.
 */
export function updateFieldDataAfterMove(
  plan: DraftPlan,
  previousPlan: DraftPlan,
  baseline: Link | null,
): DraftPlan {
  if (isEqual(getPath(plan), getPath(previousPlan))) return plan;
  if (!baseline) return copyMeasurements(plan, previousPlan);
  return SITE_IDS.reduce(
    (result, siteId) => copyLandmark(result, siteId, baseline),
    copyMeasurements(plan, baseline),
  );
}
