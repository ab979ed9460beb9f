import { useCallback } from 'react';

import { useConfirm } from '@/components/ui/useConfirm';
import { useDraftActions } from '@/context/draft';
import { type Draft, getDraftTitle, hasUnsavedInput } from '@/lib/draft/draft';

/**
 * Returns a function that replaces the open link, after asking if that would discard input. It
 * resolves to whether the link was replaced.
 */
export function useOpenDraft(): (draft: Draft) => Promise<boolean> {
  const { getDraft, replaceDraft } = useDraftActions();
  const confirm = useConfirm();

  return useCallback(
    async (draft) => {
      if (hasUnsavedInput(getDraft())) {
        const isConfirmed = await confirm({
          title: 'Discard unsaved changes?',
          message: `Your changes to “${getDraftTitle(getDraft())}” have not been saved.`,
          confirmLabel: 'Discard changes',
          isDestructive: true,
        });
        if (!isConfirmed) return false;
      }
      replaceDraft(draft);
      return true;
    },
    [confirm, getDraft, replaceDraft],
  );
}
