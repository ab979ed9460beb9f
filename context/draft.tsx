import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
  useMemo,
} from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Draft, reconcileDraft } from '@/lib/draft/draft';
import {
  type DraftActions,
  type DraftEditor,
  type FormState,
  loadDraftEditor,
} from '@/lib/draft/draftEditor';
import type { Coordinates } from '@/lib/geo/coordinates';
import { createPath, getSitePosition, type Path, type SiteId } from '@/lib/link/sites';
import type { StorageProblem } from '@/lib/storage/persistedStore';

import { useLinkStore } from './links';
import { useStoreWhileFocused } from './screenFocus';
import { useServices } from './services';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

const DraftContext = createContext<DraftEditor | null>(null);

export function DraftProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const linkStore = useLinkStore();
  const editor = useAsyncInitialization(useCallback(() => loadDraftEditor(storage), [storage]));

  useEffect(() => {
    function followStoredLink(): void {
      editor?.actions.updateDraft((draft) =>
        reconcileDraft(draft, draft.baseline && linkStore.getLink(draft.baseline.id)),
      );
    }
    followStoredLink();
    return linkStore.subscribe(followStoredLink);
  }, [editor, linkStore]);

  return editor && <DraftContext value={editor}>{children}</DraftContext>;
}

function useDraftEditor(): DraftEditor {
  return useRequiredContext(DraftContext, 'DraftProvider');
}

/** Re-renders when the selection changes. Wrap a `select` that builds an object in `useShallow`. */
export function useDraft<Selection>(select: (draft: Draft) => Selection): Selection {
  return useStoreWhileFocused(useDraftEditor().draftStore, (state) => select(state.value));
}

/** Keeps its identity until the coordinates change. */
export function useSitePosition(siteId: SiteId): Coordinates | null {
  return useDraft(useShallow(({ plan }) => getSitePosition(plan[`site${siteId}`])));
}

/** Keeps its identity until the coordinates change. */
export function useDraftPath(): Path | null {
  const siteA = useSitePosition('A');
  const siteB = useSitePosition('B');
  return useMemo(() => createPath(siteA, siteB), [siteA, siteB]);
}

export function useDraftFormState<Selection>(select: (state: FormState) => Selection): Selection {
  return useStoreWhileFocused(useDraftEditor().formStore, select);
}

export function useDraftStorageProblem(): StorageProblem | null {
  return useStoreWhileFocused(useDraftEditor().draftStore, (state) => state.problem);
}

export function useDraftActions(): DraftActions {
  return useDraftEditor().actions;
}
