import { useDraftActions } from '@/context/draft';
import { useLinkStore } from '@/context/links';
import { updateFieldData } from '@/lib/draft/fieldData';
import type { Landmark } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';
import type { WriteResult } from '@/lib/storage/writeResult';

type SetLandmark = (
  siteId: SiteId,
  landmark: Landmark | undefined,
) => Promise<WriteResult<unknown>>;

/** Returns a function that sets or removes a landmark of the open link. */
export function useSetLandmark(): SetLandmark {
  const draftActions = useDraftActions();
  const linkStore = useLinkStore();
  return (siteId, landmark) =>
    updateFieldData({ linkStore, draftActions, siteId }, () => ({ landmark }));
}
