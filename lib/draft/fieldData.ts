import type { DraftPlan, DraftSite } from '@/lib/link/draftPlan';
import { addFetchedValues, getFetchedValues } from '@/lib/link/fetchedValues';
import type { Link } from '@/lib/link/schema';
import { getMatchingSiteId, getPath, hasSameSites, type SiteId } from '@/lib/link/sites';
import { validatePlan } from '@/lib/link/validatePlan';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { WriteResult } from '@/lib/storage/writeResult';

import { reconcileDraft } from './draft';
import type { DraftActions } from './draftEditor';

/** What a crew adds at one end. */
type FieldData = Pick<DraftSite, 'landmark' | 'measurements'>;

/** Must be idempotent, because a draft without unsaved edits also follows the stored link. */
export type FieldDataEdit = (fieldData: FieldData) => FieldData;

/** One end of the open link. */
export interface FieldDataTarget {
  linkStore: LinkStore;
  draftActions: DraftActions;
  siteId: SiteId;
}

export function applyFieldDataEdit<T extends DraftPlan>(
  plan: T,
  siteId: SiteId,
  edit: FieldDataEdit,
): T {
  const siteKey = `site${siteId}` as const;
  return { ...plan, [siteKey]: { ...plan[siteKey], ...edit(plan[siteKey]) } };
}

/**
 * Applies `edit` to the saved link and the draft, whose other edits stay unsaved. Fails with
 * `notFound` unless the draft has a saved link between the same sites.
 */
export async function saveFieldData(
  { linkStore, draftActions, siteId }: FieldDataTarget,
  edit: FieldDataEdit,
): Promise<WriteResult<Link>> {
  const { plan, baseline } = draftActions.getDraft();
  const path = getPath(plan);
  const storedLink = baseline && linkStore.getLink(baseline.id);
  if (!storedLink || !path || ![baseline, storedLink].every((link) => hasSameSites(path, link))) {
    return { ok: false, error: 'notFound' };
  }

  const editVersion = <T extends DraftPlan>(version: T): T =>
    applyFieldDataEdit(version, getMatchingSiteId(path, siteId, getPath(version) ?? path), edit);
  const validation = validatePlan(plan);
  // The draft follows the stored link, and could not fetch its elevations again offline.
  const fetchedValues = getFetchedValues(validation.ok ? validation.plan : baseline);
  const result = await linkStore.updateLink(baseline.id, (link) =>
    addFetchedValues(editVersion(link), fetchedValues),
  );
  if (!result.ok) return result;

  draftActions.updateDraft((draft) => {
    // Another link may have been opened during the write.
    if (draft.baseline?.id !== baseline.id) return draft;
    return reconcileDraft(
      { ...draft, plan: editVersion(draft.plan), baseline: editVersion(draft.baseline) },
      result.value,
    );
  });
  return result;
}

/** As `saveFieldData`, but without a saved link `edit` becomes an unsaved edit of the draft. */
export async function updateFieldData(
  target: FieldDataTarget,
  edit: FieldDataEdit,
): Promise<WriteResult<unknown>> {
  const result = await saveFieldData(target, edit);
  if (result.ok || result.error !== 'notFound') return result;
  target.draftActions.updatePlan((plan) => applyFieldDataEdit(plan, target.siteId, edit));
  return { ok: true, value: null };
}
