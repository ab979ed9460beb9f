import uniqBy from 'lodash/uniqBy';

import { type Draft, reconcileDraft } from '@/lib/draft/draft';
import type { DraftActions } from '@/lib/draft/draftEditor';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { addFetchedValues, getFetchedValues } from '@/lib/link/fetchedValues';
import { hasSameInputs } from '@/lib/link/hasSameInputs';
import { hasSwappedSites } from '@/lib/link/mergeVersions';
import type { Link, Measurement } from '@/lib/link/schema';
import { getOtherSiteId, getPath, type Path, type SiteId } from '@/lib/link/sites';
import { validatePlan } from '@/lib/link/validatePlan';
import { createDefaultName } from '@/lib/links/defaultName';
import { createUniquelyNamedLink } from '@/lib/links/saveDraft';
import type { LinkStore } from '@/lib/storage/linkStore';
import type { WriteResult } from '@/lib/storage/writeResult';

/** One end of the open link. */
export interface MeasurementTarget {
  linkStore: LinkStore;
  draftActions: Pick<DraftActions, 'getDraft' | 'updateDraft'>;
  path: Path;
  siteId: SiteId;
}

/** Must be idempotent, because a draft without unsaved edits also follows the stored link. */
type ListEdit = (measurements: Measurement[]) => Measurement[];

/** `plan` may have its ends the other way round than `target.path`, after an unsaved swap. */
function applyEdit<T extends DraftPlan>(plan: T, target: MeasurementTarget, edit: ListEdit): T {
  const path = getPath(plan);
  const isSwapped = path !== null && hasSwappedSites(target.path, path);
  const siteKey = `site${isSwapped ? getOtherSiteId(target.siteId) : target.siteId}` as const;
  const measurements = edit(plan[siteKey].measurements ?? []);
  return {
    ...plan,
    [siteKey]: {
      ...plan[siteKey],
      measurements: measurements.length > 0 ? measurements : undefined,
    },
  };
}

async function writeEdit(
  { name, plan, baseline }: Draft,
  target: MeasurementTarget,
  edit: ListEdit,
): Promise<WriteResult<Link>> {
  const validation = validatePlan(plan);
  if (baseline) {
    const result = await target.linkStore.updateLink(baseline.id, (link) => {
      const editedLink = applyEdit(link, target, edit);
      // The draft follows the stored link, and could not fetch its elevations again offline.
      return validation.ok
        ? addFetchedValues(editedLink, getFetchedValues(validation.plan))
        : editedLink;
    });
    if (result.ok || result.error !== 'notFound') return result;
  }
  if (!validation.ok) return { ok: false, error: 'invalidLink' };
  return createUniquelyNamedLink(target.linkStore, {
    ...applyEdit(validation.plan, target, edit),
    name: name.trim() || createDefaultName(validation.plan),
  });
}

/** Stores `edit` alone: other unsaved edits stay in the draft. A link not yet saved is created. */
async function saveEdit(target: MeasurementTarget, edit: ListEdit): Promise<WriteResult<Link>> {
  const { getDraft, updateDraft } = target.draftActions;
  const originalDraft = getDraft();
  const result = await writeEdit(originalDraft, target, edit);
  if (!result.ok) return result;

  const link = result.value;
  updateDraft((draft) => {
    // Another link may have been opened during the write.
    const isSameLink = draft.baseline
      ? draft.baseline.id === link.id
      : hasSameInputs(draft.plan, originalDraft.plan);
    if (!isSameLink) return draft;

    const plan = applyEdit(draft.plan, target, edit);
    return draft.baseline
      ? reconcileDraft({ ...draft, plan, baseline: applyEdit(draft.baseline, target, edit) }, link)
      : { name: link.name, plan, baseline: link };
  });
  return result;
}

export function recordMeasurement(
  target: MeasurementTarget,
  measurement: Measurement,
): Promise<WriteResult<Link>> {
  return saveEdit(target, (measurements) => uniqBy([measurement, ...measurements], 'id'));
}

export function deleteMeasurement(
  target: MeasurementTarget,
  measurementId: string,
): Promise<WriteResult<Link>> {
  return saveEdit(target, (measurements) => measurements.filter(({ id }) => id !== measurementId));
}
