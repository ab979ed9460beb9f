import { useIsFocused } from 'expo-router';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import type { StoreApi } from 'zustand';

// Providers and sheets are outside every screen and always count as focused.
const ScreenFocusContext = createContext(true);

function ScreenFocusProvider({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>;
}

/** The `screenLayout` of every navigator. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>;
}

export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext);
}

/** As zustand's `useStore`, but a hidden screen re-renders only when it regains focus. */
export function useStoreWhileFocused<State, Selection>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  select: (state: State) => Selection,
): Selection {
  const isFocused = useIsScreenFocused();
  const subscribe = useCallback(
    (listener: () => void) => (isFocused ? store.subscribe(listener) : () => undefined),
    [isFocused, store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
