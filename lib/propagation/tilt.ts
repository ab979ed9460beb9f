import { toDegrees } from '@/lib/geo/angles';
import { EARTH_RADIUS_KM } from '@/lib/geo/geodesy';

interface TiltParameters {
  distanceKm: number;
  /** Antenna centers above sea level. */
  localElevationM: number;
  remoteElevationM: number;
  curvatureOn: boolean;
  kFactor: number;
}

/**
 * The local antenna's angle above the horizontal, positive upwards. With curvature, the remote
 * antenna lies d²/(2·k·R) below the local horizontal plane.
 */
export function computeTiltDeg({
  distanceKm,
  localElevationM,
  remoteElevationM,
  curvatureOn,
  kFactor,
}: TiltParameters): number {
  const distanceM = distanceKm * 1000;
  const curvatureDropM = curvatureOn ? distanceM ** 2 / (2 * kFactor * EARTH_RADIUS_KM * 1000) : 0;
  return toDegrees(Math.atan((remoteElevationM - curvatureDropM - localElevationM) / distanceM));
}
