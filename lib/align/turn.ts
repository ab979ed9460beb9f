import { formatAngle } from '@/lib/format/figures';
import { normalizeSignedDeg } from '@/lib/geo/angles';

/** The shorter rotation between two azimuths, positive to the right (clockwise). */
export function computeTurnDeg(fromAzimuthDeg: number, toAzimuthDeg: number): number {
  return normalizeSignedDeg(toAzimuthDeg - fromAzimuthDeg);
}

export function getTurnDirection(turnDeg: number): 'left' | 'right' {
  return turnDeg < 0 ? 'left' : 'right';
}

/** "Aim 12.4° right of Church tower". `offsetDeg` is the turn from the reference to the target. */
export function describeAimOffset(offsetDeg: number, referenceName: string): string {
  const angle = formatAngle(Math.abs(offsetDeg), 1);
  return angle === formatAngle(0, 1)
    ? `Aim in line with ${referenceName}`
    : `Aim ${angle} ${getTurnDirection(offsetDeg)} of ${referenceName}`;
}
