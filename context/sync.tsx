import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
} from 'react';
import { useStore } from 'zustand';

import type { Link } from '@/lib/link/schema';
import { startAutoSync } from '@/lib/sync/autoSync';
import { getLinkSyncStatus, type LinkSyncStatus } from '@/lib/sync/linkSyncStatus';
import { loadSyncEngine, type SyncEngine } from '@/lib/sync/syncEngine';

import { useLinkStore } from './links';
import { useServices } from './services';
import { useAccount, useCloudStatus, useCloudSwitch, useSessionStore } from './session';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

const SyncContext = createContext<SyncEngine | null>(null);

export function SyncProvider({ children }: PropsWithChildren): ReactNode {
  const { api, storage, linkNotifier, network, appState } = useServices();
  const linkStore = useLinkStore();
  const sessionStore = useSessionStore();
  const cloudSwitch = useCloudSwitch();
  const loadEngine = useCallback(
    () => loadSyncEngine({ api, storage, linkStore, sessionStore, cloudSwitch }),
    [api, storage, linkStore, sessionStore, cloudSwitch],
  );
  const syncEngine = useAsyncInitialization(loadEngine);

  useEffect(() => {
    if (!syncEngine) return undefined;
    const stores = { syncEngine, linkStore, sessionStore, cloudSwitch };
    return startAutoSync({ ...stores, linkNotifier, network, appState });
  }, [syncEngine, linkStore, sessionStore, cloudSwitch, linkNotifier, network, appState]);

  return syncEngine && <SyncContext value={syncEngine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  return useRequiredContext(SyncContext, 'SyncProvider');
}

export function useLinkSyncStatus(link: Link): LinkSyncStatus {
  const userId = useAccount()?.userId ?? null;
  const cloudStatus = useCloudStatus();
  const rejection = useStore(
    useLinkStore(),
    ({ records }) => records.find((record) => record.link.id === link.id)?.rejection ?? null,
  );
  return getLinkSyncStatus(link, { rejection, userId, cloudStatus });
}
