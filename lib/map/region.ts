import clamp from 'lodash/clamp';

import { normalizeSignedDeg, toDegrees, toRadians } from '@/lib/geo/angles';
import type { Coordinates } from '@/lib/geo/coordinates';
import { computeMidpoint, EARTH_RADIUS_KM } from '@/lib/geo/geodesy';

/** The limit of the Web Mercator projection. */
const MAX_LATITUDE_DEG = 85;

const SURROUNDINGS_SPAN_KM = 2.5;
/** Keeps a very short link within the zoom levels that have imagery. */
const MIN_LINK_SPAN_KM = 0.1;

/** An area of the map. A center and spans stay unambiguous across the antimeridian. */
export interface MapRegion {
  center: Coordinates;
  latSpanDeg: number;
  lngSpanDeg: number;
}

function clampLatitude(lat: number): number {
  return clamp(lat, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG);
}

function computeEnclosingRegion(positions: Coordinates[], minSpanKm: number): MapRegion {
  const originLng = positions[0].lng;
  const latitudes = positions.map(({ lat }) => clampLatitude(lat));
  const lngOffsets = positions.map(({ lng }) => normalizeSignedDeg(lng - originLng));
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...lngOffsets), Math.max(...lngOffsets)];
  const centerLat = (south + north) / 2;
  const minSpanDeg = toDegrees(minSpanKm / EARTH_RADIUS_KM);

  return {
    center: { lat: centerLat, lng: normalizeSignedDeg(originLng + (west + east) / 2) },
    latSpanDeg: Math.max(north - south, minSpanDeg),
    lngSpanDeg: Math.max(east - west, minSpanDeg / Math.cos(toRadians(centerLat))),
  };
}

export function computeRegionAround(position: Coordinates): MapRegion {
  return computeEnclosingRegion([position], SURROUNDINGS_SPAN_KM);
}

/** The region that shows the sites whose position is known. Null when neither is. */
export function computeLinkRegion(
  siteA: Coordinates | null,
  siteB: Coordinates | null,
): MapRegion | null {
  if (siteA && siteB) {
    // A long great circle bends towards the pole, out of the box around its ends.
    return computeEnclosingRegion([siteA, computeMidpoint(siteA, siteB), siteB], MIN_LINK_SPAN_KM);
  }
  const site = siteA ?? siteB;
  return site && computeRegionAround(site);
}

/** The south-west and north-east corners. */
export function computeCorners({ center, latSpanDeg, lngSpanDeg }: MapRegion): Coordinates[] {
  return [-0.5, 0.5].map((fraction) => ({
    lat: center.lat + fraction * latSpanDeg,
    lng: normalizeSignedDeg(center.lng + fraction * lngSpanDeg),
  }));
}
