import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { loadPersistedStore } from '@/lib/storage/persistedStore';

/** `checking` and `unreachable` occur only while no value of `/config` is cached. */
export type CloudStatus = 'enabled' | 'disabled' | 'checking' | 'unreachable';

/** The operator's switch for cloud saving. Sign-in and sync need the status `enabled`. */
export interface CloudSwitch extends Omit<StoreApi<CloudStatus>, 'setState'> {
  /** Reads `/config`. A failure keeps the cached value. */
  refreshStatus: () => Promise<void>;
  setEnabled: (isEnabled: boolean) => void;
}

const cachedConfigSchema = z.object({ cloudEnabledRemote: z.boolean().nullable() });

export async function loadCloudSwitch(
  api: ApiClient,
  storage: KeyValueStorage,
): Promise<CloudSwitch> {
  const cache = await loadPersistedStore({
    storage,
    key: 'remoteConfig',
    schema: cachedConfigSchema,
    defaultValue: { cloudEnabledRemote: null },
  });

  function getCachedStatus(): CloudStatus | null {
    const { cloudEnabledRemote } = cache.getState().value;
    if (cloudEnabledRemote === null) return null;
    return cloudEnabledRemote ? 'enabled' : 'disabled';
  }

  const { setState, ...store } = createStore<CloudStatus>(() => getCachedStatus() ?? 'checking');

  function setEnabled(cloudEnabledRemote: boolean): void {
    cache.setState({ value: { cloudEnabledRemote } });
    setState(cloudEnabledRemote ? 'enabled' : 'disabled');
  }

  async function refreshStatus(): Promise<void> {
    setState(getCachedStatus() ?? 'checking');
    const response = await api.getConfig();
    if (response.ok) setEnabled(response.value.cloudEnabledRemote);
    else setState(getCachedStatus() ?? 'unreachable');
  }

  return { ...store, refreshStatus, setEnabled };
}
