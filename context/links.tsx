import { createContext, type PropsWithChildren, type ReactNode, useCallback } from 'react';
import { useStore } from 'zustand';

import type { Link } from '@/lib/link/schema';
import { type LinkStore, loadLinkStore } from '@/lib/linkStore/linkStore';

import { useStoreWhileFocused } from './screenFocus';
import { useServices } from './services';
import { useAsyncInitialization } from './useAsyncInitialization';
import { useRequiredContext } from './useRequiredContext';

const LinksContext = createContext<LinkStore | null>(null);

/** Renders its children once the saved links are loaded. */
export function LinksProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useServices();
  const store = useAsyncInitialization(useCallback(() => loadLinkStore(storage), [storage]));
  return store && <LinksContext value={store}>{children}</LinksContext>;
}

export function useLinkStore(): LinkStore {
  return useRequiredContext(LinksContext, 'LinksProvider');
}

/** Live links, the last edited first. Background writes do not re-render a hidden screen. */
export function useLinks(): readonly Link[] {
  const store = useLinkStore();
  return useStoreWhileFocused(store, store.getLinks);
}

export function useUnreadableLinkCount(): number {
  return useStore(useLinkStore(), (state) => state.unreadableCount);
}
