import * as Network from 'expo-network';

import type { Unsubscribe } from '@/lib/device/subscription';

/** A connection does not prove that the server is reachable: treat events as hints to retry. */
export interface NetworkMonitor {
  /** Calls `listener` when the device gains or loses its connection. */
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export const deviceNetwork: NetworkMonitor = {
  subscribe: (listener) => {
    let wasOnline: boolean | null = null;
    const subscription = Network.addNetworkStateListener((state) => {
      const isOnline = state.isConnected === true && state.isInternetReachable !== false;
      // Android emits an event for every capability change, such as signal strength.
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    });
    return () => subscription.remove();
  },
};
