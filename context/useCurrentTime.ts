import { useCallback, useSyncExternalStore } from 'react';

import { useIsScreenFocused } from './screenFocus';

const DEFAULT_RESOLUTION_MS = 30_000;

/** Milliseconds since the epoch, in steps of `resolutionMs`. It lags by less than two steps. */
export function useCurrentTime(resolutionMs = DEFAULT_RESOLUTION_MS): number {
  const isFocused = useIsScreenFocused();
  const subscribe = useCallback(
    (listener: () => void) => {
      // A hidden screen reads the time again when it regains focus.
      if (!isFocused) return () => undefined;
      const timer = setInterval(listener, resolutionMs);
      return () => clearInterval(timer);
    },
    [isFocused, resolutionMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}
