import { createContext, type PropsWithChildren, type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import { loadRadioStore, type RadioStore, type SavedRadio } from '@/lib/radios/radioStore';

import { useServices } from './services';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

const RadiosContext = createContext<RadioStore | null>(null);

export function RadiosProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const store = useAsyncInitialization(useCallback(() => loadRadioStore(storage), [storage]));
  return store && <RadiosContext value={store}>{children}</RadiosContext>;
}

export function useRadioStore(): RadioStore {
  return useRequiredContext(RadiosContext, 'RadiosProvider');
}

export function useRadios(): readonly SavedRadio[] {
  return useStore(useRadioStore().library, (library) => library.radios);
}

export function useHasUnreadableRadios(): boolean {
  return useStore(useRadioStore().library, (library) => library.hasUnreadableRecords);
}
