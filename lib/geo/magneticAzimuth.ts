import { magvar } from 'magvar';

import { normalizeAzimuthDeg } from './angles';
import type { Coordinates } from './coordinates';

/** By WMM2025 at sea level, east positive. */
export function computeDeclinationDeg({ lat, lng }: Coordinates, time: Date): number {
  return magvar(lat, lng, 0, time);
}

export function computeMagneticAzimuthDeg(
  trueAzimuthDeg: number,
  position: Coordinates,
  time: Date,
): number {
  return normalizeAzimuthDeg(trueAzimuthDeg - computeDeclinationDeg(position, time));
}
