import { useEffect, useMemo, useRef } from 'react';

import { useLinkStore } from '@/context/links';
import { useTerrainLoader } from '@/context/linkTerrain';
import { useIsScreenFocused, useStoreWhileFocused } from '@/context/screenFocus';
import { useSettings } from '@/context/settings';
import { createThumbnailStore, type Thumbnails } from '@/lib/savedLinks/thumbnailStore';

/** The thumbnails at the current k-factor. They are computed only while the screen is focused. */
export function useThumbnails(): Thumbnails {
  const linkStore = useLinkStore();
  const { profiles } = useTerrainLoader();
  const { kFactor } = useSettings();
  const isFocused = useIsScreenFocused();
  // Not state: each background download would then re-render the hidden list.
  const focusSignalRef = useRef<AbortSignal>(null);
  const store = useMemo(
    () => createThumbnailStore({ linkStore, profiles, kFactor }),
    [linkStore, profiles, kFactor],
  );

  useEffect(
    () =>
      store.followChanges(() => {
        if (focusSignalRef.current) void store.computeMissing(focusSignalRef.current);
      }),
    [store],
  );

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    focusSignalRef.current = controller.signal;
    void store.computeMissing(controller.signal);
    return () => controller.abort();
  }, [isFocused, store]);

  return useStoreWhileFocused(store, (thumbnails) => thumbnails);
}
