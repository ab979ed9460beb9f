import type { ReactElement } from 'react';

import type { Alignment } from '@/lib/align/alignment';
import { computeGuidance, getCompassStatus } from '@/lib/align/guidance';

import { CompassDial } from './CompassDial';
import { CompassNotice } from './CompassNotice';
import { useBearingHaptic } from './useBearingHaptic';
import { useCompass } from './useCompass';

/** Holds the sensor state, so that a heading update re-renders nothing but the dial. */
export function LiveCompass({ alignment }: { alignment: Alignment }): ReactElement {
  const isFieldUsable = alignment.magneticField.compassReliability !== 'unusable';
  const { state, restartCompass } = useCompass(isFieldUsable);
  const status = getCompassStatus(state, alignment);
  const guidance = computeGuidance(state, alignment);
  useBearingHaptic(guidance);

  return (
    <>
      <CompassDial alignment={alignment} guidance={guidance} />
      <CompassNotice status={status} onRestart={restartCompass} />
    </>
  );
}
