import { computeTrueHeadingDeg } from '@/lib/geo/magneticAzimuth';

import type { Alignment } from './alignment';
import { computeTurnDeg } from './turn';
import type { CompassState } from './watchCompass';

/** Android reports the heading in steps of 2°, so a narrower window could be skipped. */
const ON_BEARING_TOLERANCE_DEG = 2;

export type CompassStatus =
  | NonNullable<CompassState['problem']>
  | 'weakField'
  | 'starting'
  | 'notFlat'
  | 'uncalibrated'
  | 'ready';

export interface Guidance {
  trueHeadingDeg: number;
  /** To the far end, positive to the right. */
  turnDeg: number;
  isOnBearing: boolean;
}

type Target = Pick<Alignment, 'trueAzimuthDeg' | 'magneticField'>;

export function getCompassStatus(state: CompassState, { magneticField }: Target): CompassStatus {
  if (magneticField.compassReliability === 'unusable') return 'weakField';
  if (state.problem !== null) return state.problem;
  if (state.magneticHeadingDeg === null) return 'starting';
  if (!state.isFlat) return 'notFlat';
  return state.isCalibrated ? 'ready' : 'uncalibrated';
}

/**
 * Null without a usable heading. The system's own true heading is not used: it comes from another
 * magnetic model, and could disagree with the magnetic azimuth on screen.
 */
export function computeGuidance(state: CompassState, target: Target): Guidance | null {
  if (state.magneticHeadingDeg === null || !state.isFlat) return null;
  const { declinationDeg } = target.magneticField;
  const trueHeadingDeg = computeTrueHeadingDeg(state.magneticHeadingDeg, declinationDeg);
  const turnDeg = computeTurnDeg(trueHeadingDeg, target.trueAzimuthDeg);
  const isOnBearing = Math.round(Math.abs(turnDeg)) <= ON_BEARING_TOLERANCE_DEG;
  return { trueHeadingDeg, turnDeg, isOnBearing };
}
