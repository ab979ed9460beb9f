import { useEffect, useReducer, useState } from 'react';

import { useIsScreenFocused } from '@/context/screenFocus';
import { useServices } from '@/context/services';
import { type CompassState, INITIAL_COMPASS_STATE, watchCompass } from '@/lib/align/watchCompass';

/** Runs the sensors only while `isEnabled`, the screen is focused and the app is in the foreground. */
export function useCompass(isEnabled: boolean): {
  state: CompassState;
  restartCompass: () => void;
} {
  const { appState, compass, location } = useServices();
  const [state, setState] = useState(INITIAL_COMPASS_STATE);
  const [isForeground, setIsForeground] = useState(true);
  const [restartCount, restartCompass] = useReducer((count: number) => count + 1, 0);
  const isActive = useIsScreenFocused() && isForeground && isEnabled;

  useEffect(() => appState.subscribe(setIsForeground), [appState]);

  useEffect(() => {
    if (!isActive) return;
    const unsubscribe = watchCompass({ compass, location }, setState);
    return () => {
      unsubscribe();
      setState(INITIAL_COMPASS_STATE);
    };
  }, [compass, isActive, location, restartCount]);

  return { state, restartCompass };
}
