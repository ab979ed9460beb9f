import { normalizeAzimuthDeg, normalizeSignedDeg, toDegrees, toRadians } from './angles';
import type { Coordinates } from './coordinates';

/** The IUGG mean radius. All geodesy here is on this sphere. */
export const EARTH_RADIUS_KM = 6371.0088;

/** Great-circle distance by the haversine formula. */
export function computeDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * longitudeTerm;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  return computeDistanceKm(from, to) * 1000;
}

/** Initial bearing, clockwise from true north, in [0°, 360°). */
export function computeAzimuthDeg(from: Coordinates, to: Coordinates): number {
  const fromLatRad = toRadians(from.lat);
  const toLatRad = toRadians(to.lat);
  const deltaLngRad = toRadians(to.lng - from.lng);
  const east = Math.sin(deltaLngRad) * Math.cos(toLatRad);
  const north =
    Math.cos(fromLatRad) * Math.sin(toLatRad) -
    Math.sin(fromLatRad) * Math.cos(toLatRad) * Math.cos(deltaLngRad);
  return normalizeAzimuthDeg(toDegrees(Math.atan2(east, north)));
}

/** The position `distanceKm` from `from` on the great circle towards `to`. */
export function computePositionAlongPath(
  from: Coordinates,
  to: Coordinates,
  distanceKm: number,
): Coordinates {
  const fromLatRad = toRadians(from.lat);
  const azimuthRad = toRadians(computeAzimuthDeg(from, to));
  const arcRad = distanceKm / EARTH_RADIUS_KM;

  // A unit vector in a frame whose x axis lies in the equator at the longitude of `from`.
  const northward = Math.sin(arcRad) * Math.cos(azimuthRad);
  const x = Math.cos(arcRad) * Math.cos(fromLatRad) - northward * Math.sin(fromLatRad);
  const y = Math.sin(arcRad) * Math.sin(azimuthRad);
  const z = Math.cos(arcRad) * Math.sin(fromLatRad) + northward * Math.cos(fromLatRad);
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lng: normalizeSignedDeg(from.lng + toDegrees(Math.atan2(y, x))),
  };
}

/** The great-circle midpoint. The mean of two longitudes is wrong across the antimeridian. */
export function computeMidpoint(from: Coordinates, to: Coordinates): Coordinates {
  return computePositionAlongPath(from, to, computeDistanceKm(from, to) / 2);
}
