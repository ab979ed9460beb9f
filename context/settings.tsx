import { createContext, type PropsWithChildren, type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '@/lib/settings/settings';
import {
  loadPersistedStore,
  type PersistedStore,
  type StorageProblem,
} from '@/lib/storage/persistedStore';

import { useServices } from './services';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

const SettingsContext = createContext<PersistedStore<Settings> | null>(null);

export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const loadStore = useCallback(
    () =>
      loadPersistedStore({
        storage,
        key: 'settings',
        schema: settingsSchema,
        defaultValue: DEFAULT_SETTINGS,
      }),
    [storage],
  );
  const store = useAsyncInitialization(loadStore);
  return store && <SettingsContext value={store}>{children}</SettingsContext>;
}

function useSettingsStore(): PersistedStore<Settings> {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}

export function useSettings(): Settings {
  return useStore(useSettingsStore(), (state) => state.value);
}

export function useSettingsStorageProblem(): StorageProblem | null {
  return useStore(useSettingsStore(), (state) => state.problem);
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useSettingsStore();
  return useCallback(
    (changes) => store.setState(({ value }) => ({ value: { ...value, ...changes } })),
    [store],
  );
}
