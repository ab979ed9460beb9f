import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';

import type { DownloadProgress } from '@/lib/terrainLoader/downloadQueue';
import { createTerrainLoader, type TerrainLoader } from '@/lib/terrainLoader/terrainLoader';

import { useLinkStore } from './links';
import { useStoreWhileFocused } from './screenFocus';
import { useServices } from './services';
import { useRequiredContext } from './useRequiredContext';
import { useRetryOnReconnect } from './useRetryOnReconnect';

const LinkTerrainContext = createContext<TerrainLoader | null>(null);

/** Loads the terrain of the saved links in the background, so that they open offline. */
export function LinkTerrainProvider({ children }: PropsWithChildren): ReactElement {
  const { api, profileFiles } = useServices();
  const queryClient = useQueryClient();
  const linkStore = useLinkStore();
  const [loader] = useState(() =>
    createTerrainLoader({ api, queryClient, linkStore, profileFiles }),
  );

  useEffect(() => loader.start(), [loader]);
  useRetryOnReconnect(loader.retryFailedDownloads);

  return <LinkTerrainContext value={loader}>{children}</LinkTerrainContext>;
}

export function useTerrainLoader(): TerrainLoader {
  return useRequiredContext(LinkTerrainContext, 'LinkTerrainProvider');
}

export function useDownloadProgress(): DownloadProgress {
  return useStoreWhileFocused(useTerrainLoader().progress, (progress) => progress);
}
