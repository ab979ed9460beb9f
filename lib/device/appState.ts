import { AppState } from 'react-native';

import type { Unsubscribe } from '@/lib/device/subscription';

export interface AppStateMonitor {
  /** Calls `listener` when the app moves to the background or returns from it. */
  subscribe: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export const deviceAppState: AppStateMonitor = {
  subscribe: (listener) => {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is 'inactive' under a permission prompt or Control Center, with the app still visible.
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
