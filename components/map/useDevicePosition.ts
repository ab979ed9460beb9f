import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenFocused } from '@/context/screenFocus';
import { useServices } from '@/context/services';
import { acquireFix, acquireFixIfAllowed, type FixResult } from '@/lib/location/acquireFix';
import type { LocationFailure } from '@/lib/location/locationFailure';

import type { MapCamera } from './useMapCamera';

interface DevicePosition {
  /** False while the screen is hidden, which stops the map's location updates. */
  isVisible: boolean;
  isLocating: boolean;
  failure: LocationFailure | null;
  showPosition: () => Promise<void>;
  dismissFailure: () => void;
}

/** "Show my position". An unpositioned camera also centers on the device, but never prompts. */
export function useDevicePosition({ isUnpositioned, centerOnPosition }: MapCamera): DevicePosition {
  const { location, appState } = useServices();
  const isFocused = useIsScreenFocused();
  const [hasFix, setHasFix] = useState(false);
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  function applyFix(fix: FixResult): void {
    if (fix.status !== 'acquired') return;
    setHasFix(true);
    centerOnPosition(fix.position);
  }

  async function showPosition(): Promise<void> {
    setFailure(null);
    setIsLocating(true);
    const fix = await acquireFix(location);
    setIsLocating(false);
    setFailure(fix.status === 'acquired' ? null : fix.status);
    applyFix(fix);
  }

  const showPositionIfAllowed = useEffectEvent(() => acquireFixIfAllowed(location).then(applyFix));
  useEffect(() => {
    if (isFocused && isUnpositioned) void showPositionIfAllowed();
  }, [isFocused, isUnpositioned]);

  // The user may have removed the cause in the system settings.
  useEffect(() => appState.subscribe(() => setFailure(null)), [appState]);

  return {
    isVisible: hasFix && isFocused,
    isLocating,
    failure,
    showPosition,
    dismissFailure: () => setFailure(null),
  };
}
