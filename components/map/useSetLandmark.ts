import { useDraftActions } from '@/context/draft';
import { useLinkStore } from '@/context/links';
import { getSaveStatus } from '@/lib/draft/draft';
import { updateSite } from '@/lib/link/editPlan';
import { addFetchedValues, getFetchedValues } from '@/lib/link/fetchedValues';
import type { Landmark } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';
import { validatePlan } from '@/lib/link/validatePlan';
import type { WriteResult } from '@/lib/storage/writeResult';

type SetLandmark = (
  siteId: SiteId,
  landmark: Landmark | undefined,
) => Promise<WriteResult<unknown>>;

/**
 * Returns a function that sets or removes a landmark of the open link. A link without unsaved edits
 * is written at once, and the draft follows it. Otherwise the landmark is one more unsaved edit.
 */
export function useSetLandmark(): SetLandmark {
  const { getDraft, updatePlan } = useDraftActions();
  const linkStore = useLinkStore();

  return async (siteId, landmark) => {
    const draft = getDraft();
    const validation = validatePlan(draft.plan);
    if (validation.ok && draft.baseline && getSaveStatus(draft) === 'saved') {
      const siteKey = `site${siteId}` as const;
      // The draft could not fetch its elevations again offline.
      const fetchedValues = getFetchedValues(validation.plan);
      return linkStore.updateLink(draft.baseline.id, (link) =>
        addFetchedValues({ ...link, [siteKey]: { ...link[siteKey], landmark } }, fetchedValues),
      );
    }
    updatePlan((plan) => updateSite(plan, siteId, { landmark }));
    return { ok: true, value: null };
  };
}
