import { magneticField, MODEL_VALID_UNTIL } from 'magvar';

import { normalizeAzimuthDeg } from './angles';
import type { Coordinates } from './coordinates';

// The horizontal intensities that bound the model's blackout and caution zones.
const BLACKOUT_INTENSITY_NT = 2000;
const CAUTION_INTENSITY_NT = 6000;

export interface MagneticField {
  /** East positive. */
  declinationDeg: number;
  /** Near a magnetic pole, the horizontal field is too weak for a compass. */
  compassReliability: 'normal' | 'degraded' | 'unusable';
  /** The declination is extrapolated beyond the model's validity. */
  isModelExpired: boolean;
}

function getCompassReliability(horizontalIntensityNt: number): MagneticField['compassReliability'] {
  if (horizontalIntensityNt <= BLACKOUT_INTENSITY_NT) return 'unusable';
  return horizontalIntensityNt <= CAUTION_INTENSITY_NT ? 'degraded' : 'normal';
}

/** By WMM2025 at sea level. */
export function computeMagneticField({ lat, lng }: Coordinates, time: Date): MagneticField {
  const { declination, h, decimalYear } = magneticField(lat, lng, 0, time);
  return {
    declinationDeg: declination,
    compassReliability: getCompassReliability(h),
    isModelExpired: decimalYear >= MODEL_VALID_UNTIL,
  };
}

export function computeMagneticAzimuthDeg(
  trueAzimuthDeg: number,
  position: Coordinates,
  time: Date,
): number {
  return normalizeAzimuthDeg(trueAzimuthDeg - computeMagneticField(position, time).declinationDeg);
}

export function computeTrueHeadingDeg(magneticHeadingDeg: number, declinationDeg: number): number {
  return normalizeAzimuthDeg(magneticHeadingDeg + declinationDeg);
}
