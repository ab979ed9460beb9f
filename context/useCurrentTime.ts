import { useCallback, useSyncExternalStore } from 'react';

const DEFAULT_RESOLUTION_MS = 30_000;

/** Milliseconds since the epoch, in steps of `resolutionMs`. It lags by less than two steps. */
export function useCurrentTime(resolutionMs = DEFAULT_RESOLUTION_MS): number {
  const subscribe = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, resolutionMs);
      return () => clearInterval(timer);
    },
    [resolutionMs],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(Date.now() / resolutionMs) * resolutionMs,
  );
}
