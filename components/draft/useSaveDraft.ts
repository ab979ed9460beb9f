import { useShowToast } from '@/components/ui/useShowToast';
import { useDraftActions } from '@/context/draft';
import { useLinkStore } from '@/context/links';
import { useTerrainLoader } from '@/context/linkTerrain';
import { useServices } from '@/context/services';
import { createDraftFromLink } from '@/lib/draft/draft';
import { hasSameInputs } from '@/lib/link/hasSameInputs';
import type { SavedEdits } from '@/lib/linkStore/linkEdits';
import { saveDraft } from '@/lib/savedLinks/saveDraft';
import type { WriteResult } from '@/lib/storage/writeResult';

type SaveDraft = (name: string, targetId: string | null) => Promise<WriteResult<SavedEdits>>;

function describeSave(
  { link, conflictCopy, previousPathCopy }: SavedEdits,
  hasProfileWriteFailed: boolean,
): string {
  const sentences = [
    `Saved “${link.name}”`,
    conflictCopy && `Changes from another device were kept as “${conflictCopy.name}”`,
    previousPathCopy && `Its readings are in “${previousPathCopy.name}”`,
    hasProfileWriteFailed && 'Free up some storage to keep its profile for offline use',
  ];
  return sentences.filter(Boolean).join('. ');
}

/** Returns a function that saves the open link and confirms it. The caller shows a failure. */
export function useSaveDraft(): SaveDraft {
  const { haptics } = useServices();
  const { getDraft, updateDraft } = useDraftActions();
  const linkStore = useLinkStore();
  const terrainLoader = useTerrainLoader();
  const showToast = useShowToast();

  return async (name, targetId) => {
    const draft = getDraft();
    const result = await saveDraft(linkStore, { draft, name, targetId });
    haptics.playFeedback(result.ok ? 'success' : 'warning');
    if (!result.ok) return result;

    const { link, conflictCopy } = result.value;
    // The sheet can be closed during a slow write, and input since then must stay.
    updateDraft((currentDraft) =>
      hasSameInputs(currentDraft.plan, draft.plan) ? createDraftFromLink(link) : currentDraft,
    );
    const hasProfileWriteFailed = await terrainLoader.storeCachedProfile(link).then(
      () => false,
      () => true,
    );
    showToast({
      tone: conflictCopy || hasProfileWriteFailed ? 'danger' : 'success',
      message: describeSave(result.value, hasProfileWriteFailed),
    });
    return result;
  };
}
