import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/context/services';
import type { Guidance } from '@/lib/align/guidance';

export const ON_BEARING_TEXT = 'On bearing';

/** Hysteresis, so that a hand trembling at the edge of the tolerance causes one haptic. */
const REARM_TURN_DEG = 6;

/** Plays a haptic, and tells a screen reader, each time the phone reaches the bearing. */
export function useBearingHaptic(guidance: Guidance | null): void {
  const { haptics } = useServices();
  const isArmed = useRef(true);

  useEffect(() => {
    if (guidance === null) return;
    if (Math.abs(guidance.turnDeg) >= REARM_TURN_DEG) isArmed.current = true;
    if (guidance.isOnBearing && isArmed.current) {
      isArmed.current = false;
      haptics.playFeedback('success');
      AccessibilityInfo.announceForAccessibility(ON_BEARING_TEXT);
    }
  }, [guidance, haptics]);
}
