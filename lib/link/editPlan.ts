import clone from 'lodash/clone';
import round from 'lodash/round';
import setWith from 'lodash/setWith';

import type { Axis, Coordinates } from '@/lib/geo/coordinates';
import { NOT_A_PAIR_MESSAGE, parsePosition } from '@/lib/geo/parseCoordinates';
import { isInvalidEntry, type NumberEntry } from '@/lib/input/numberEntry';

import type { DraftPlan, DraftSite } from './draftPlan';
import type { FieldPath } from './fieldPaths';
import { limitNameLength } from './names';
import { getSitePosition, SITE_IDS, type SiteId } from './sites';

/** About 0.1 m, which is finer than a GPS fix or a touch on the map. */
const COORDINATE_DECIMAL_COUNT = 6;

export function setEntry(plan: DraftPlan, fieldPath: FieldPath, entry: NumberEntry): DraftPlan {
  // Copies only the objects along `fieldPath`, so that the other site keeps its identity.
  return setWith(clone(plan), fieldPath, entry, clone);
}

export function updateSite(
  plan: DraftPlan,
  siteId: SiteId,
  changes: Partial<DraftSite>,
): DraftPlan {
  const siteKey = `site${siteId}` as const;
  return { ...plan, [siteKey]: { ...plan[siteKey], ...changes } };
}

/** Cuts a longer name, with which the draft could be neither saved nor read back from storage. */
export function renameSite(plan: DraftPlan, siteId: SiteId, name: string): DraftPlan {
  return updateSite(plan, siteId, { name: limitNameLength(name) });
}

/** Changes one or both coordinates, and clears what belonged to the previous position. */
export function setCoordinates(
  plan: DraftPlan,
  siteId: SiteId,
  coordinates: Pick<DraftSite, 'lat' | 'lng'>,
): DraftPlan {
  const site = plan[`site${siteId}`];
  const { lat, lng } = { ...site, ...coordinates };
  if (lat === site.lat && lng === site.lng) return plan;

  const groundElevM = site.elevSource === 'manual' ? site.groundElevM : null;
  const movedPlan = updateSite(plan, siteId, { lat, lng, groundElevM, accuracyM: undefined });
  return { ...movedPlan, climate: undefined };
}

/** Fills both coordinates when the `axis` field holds a whole position instead of one coordinate. */
export function splitCoordinatePair(plan: DraftPlan, siteId: SiteId, axis: Axis): DraftPlan {
  const entry = plan[`site${siteId}`][axis];
  if (!isInvalidEntry(entry)) return plan;

  const result = parsePosition(entry.text);
  if (result.ok) return setCoordinates(plan, siteId, result.value);
  if (result.error === NOT_A_PAIR_MESSAGE) return plan;
  return updateSite(plan, siteId, { [axis]: { ...entry, error: result.error } });
}

export function splitAllCoordinatePairs(plan: DraftPlan): DraftPlan {
  let splitPlan = plan;
  for (const siteId of SITE_IDS) {
    splitPlan = splitCoordinatePair(splitPlan, siteId, 'lat');
    splitPlan = splitCoordinatePair(splitPlan, siteId, 'lng');
  }
  return splitPlan;
}

/** Moves a site to a point on the map, or to a GPS fix with its `accuracyM`. */
export function moveSite(
  plan: DraftPlan,
  siteId: SiteId,
  position: Coordinates,
  accuracyM?: number,
): DraftPlan {
  const movedPlan = setCoordinates(plan, siteId, {
    lat: round(position.lat, COORDINATE_DECIMAL_COUNT),
    lng: round(position.lng, COORDINATE_DECIMAL_COUNT),
  });
  return updateSite(movedPlan, siteId, { accuracyM });
}

export function setManualElevation(plan: DraftPlan, siteId: SiteId, entry: NumberEntry): DraftPlan {
  return updateSite(plan, siteId, {
    groundElevM: entry ?? null,
    elevSource: 'manual',
    manualElevationPosition: getSitePosition(plan[`site${siteId}`]) ?? undefined,
  });
}

/** Ties an elevation that was typed before the coordinates to the site's current position. */
export function anchorManualElevation(plan: DraftPlan, siteId: SiteId): DraftPlan {
  const { elevSource, manualElevationPosition, groundElevM } = plan[`site${siteId}`];
  const isUnanchored = elevSource === 'manual' && !manualElevationPosition;
  return isUnanchored ? setManualElevation(plan, siteId, groundElevM) : plan;
}

export function resetToAutomaticElevation(plan: DraftPlan, siteId: SiteId): DraftPlan {
  return updateSite(plan, siteId, {
    groundElevM: null,
    elevSource: 'auto',
    manualElevationPosition: undefined,
  });
}

export function swapSites(plan: DraftPlan): DraftPlan {
  return { ...plan, siteA: plan.siteB, siteB: plan.siteA };
}
