import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useEffect,
} from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Link } from '@/lib/link/schema';
import { type LinkRecord, needsUpload } from '@/lib/linkStore/linkRecord';
import { startAutoSync } from '@/lib/sync/autoSync';
import { getLinkSyncStatus, type LinkSyncStatus } from '@/lib/sync/linkSyncStatus';
import { loadSyncEngine, type SyncEngine, type SyncState } from '@/lib/sync/syncEngine';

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

export function useSyncState(): SyncState {
  return useStore(useSyncEngine());
}

export function useSyncNow(): () => Promise<void> {
  const syncEngine = useSyncEngine();
  const cloudSwitch = useCloudSwitch();
  // Automatic sync starts as soon as the status turns to enabled.
  return useCloudStatus() === 'enabled' ? syncEngine.syncLinks : cloudSwitch.refreshStatus;
}

/** The signed-in account's saves and deletes that await upload. */
export function usePendingRecords(): LinkRecord[] {
  const account = useAccount();
  return useStore(
    useLinkStore(),
    useShallow(({ records }) =>
      account ? records.filter((record) => needsUpload(record, account.userId)) : [],
    ),
  );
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
