import { useEffect, useMemo, useReducer } from 'react';

import { useLinkStore } from '@/context/links';
import { useTerrainLoader } from '@/context/linkTerrain';
import { useIsScreenFocused, useStoreWhileFocused } from '@/context/screenFocus';
import { useSettings } from '@/context/settings';
import { createThumbnailStore, type Thumbnails } from '@/lib/links/thumbnailStore';

/** The thumbnails at the current k-factor. They are computed only while the screen is focused. */
export function useThumbnails(): Thumbnails {
  const linkStore = useLinkStore();
  const { profiles } = useTerrainLoader();
  const { kFactor } = useSettings();
  const isFocused = useIsScreenFocused();
  const [changeCount, countChange] = useReducer((count: number) => count + 1, 0);
  const store = useMemo(
    () => createThumbnailStore({ linkStore, profiles, kFactor }),
    [linkStore, profiles, kFactor],
  );

  useEffect(() => store.followChanges(countChange), [store]);

  useEffect(() => {
    if (!isFocused) return undefined;
    const controller = new AbortController();
    void store.computeMissing(controller.signal);
    return () => controller.abort();
  }, [changeCount, isFocused, store]);

  return useStoreWhileFocused(store, (thumbnails) => thumbnails);
}
