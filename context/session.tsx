import { createContext, type PropsWithChildren, type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import type { TokenProblem } from '@/lib/api/problem';
import type { Session } from '@/lib/api/types';
import { type CloudStatus, type CloudSwitch, loadCloudSwitch } from '@/lib/session/cloudSwitch';
import { loadSessionStore, type SessionStore } from '@/lib/session/sessionStore';

import { useLinkStore } from './links';
import { useServices } from './services';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

interface SessionContextValue {
  sessionStore: SessionStore;
  cloudSwitch: CloudSwitch;
}

const SessionContext = createContext<SessionContextValue | null>(null);

/** Renders its children once the stored session is loaded, so that no save misses its owner. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const { api, storage, tokenStore } = useServices();
  const linkStore = useLinkStore();
  const loadStores = useCallback(async () => {
    const cloudSwitch = await loadCloudSwitch(api, storage);
    const options = { api, storage, tokenStore, linkStore, cloudSwitch };
    return { cloudSwitch, sessionStore: await loadSessionStore(options) };
  }, [api, storage, tokenStore, linkStore]);
  const stores = useAsyncInitialization(loadStores);
  return stores && <SessionContext value={stores}>{children}</SessionContext>;
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionProvider').sessionStore;
}

export function useCloudSwitch(): CloudSwitch {
  return useRequiredContext(SessionContext, 'SessionProvider').cloudSwitch;
}

/** Null while signed out. */
export function useAccount(): Omit<Session, 'accessToken'> | null {
  return useStore(useSessionStore(), (state) => state.session);
}

export function useTokenProblem(): TokenProblem | null {
  return useStore(useSessionStore(), (state) => state.tokenProblem);
}

export function useCloudStatus(): CloudStatus {
  return useStore(useCloudSwitch());
}
