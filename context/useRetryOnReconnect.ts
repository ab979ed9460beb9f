import { useEffect, useEffectEvent } from 'react';

import { useServices } from './services';

/** Calls `retry` when the device goes online or the app returns to the foreground. */
export function useRetryOnReconnect(retry: () => void): void {
  const { network, appState } = useServices();
  const retryIfAvailable = useEffectEvent((isAvailable: boolean) => {
    if (isAvailable) retry();
  });

  useEffect(() => network.subscribe((isOnline) => retryIfAvailable(isOnline)), [network]);
  useEffect(() => appState.subscribe((isForeground) => retryIfAvailable(isForeground)), [appState]);
}
