import clamp from 'lodash/clamp';

import { normalizeSignedDeg, toRadians } from '@/lib/geo/angles';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapRegion } from '@/lib/map/region';
import { computeFitMargin, type EdgeInsets, type Size, subtractInsets } from '@/lib/map/viewport';

interface Point {
  x: number;
  y: number;
}

export interface Projection {
  toPoint: (position: Coordinates) => Point;
  toPosition: (point: Point) => Coordinates;
}

/** An equirectangular projection that fits `region` inside `padding`. Null before layout. */
export function createProjection(
  { center, latSpanDeg, lngSpanDeg }: MapRegion,
  size: Size,
  padding: EdgeInsets,
): Projection | null {
  const margin = computeFitMargin(size, padding);
  if (margin === null) return null;

  const { width, height } = subtractInsets(subtractInsets(size, padding), margin);
  const centerX = padding.left + margin.left + width / 2;
  const centerY = padding.top + margin.top + height / 2;
  const aspectRatio = Math.cos(toRadians(center.lat));
  const pointsPerLatDeg = Math.min(height / latSpanDeg, width / (lngSpanDeg * aspectRatio));
  const pointsPerLngDeg = pointsPerLatDeg * aspectRatio;

  return {
    toPoint: ({ lat, lng }) => ({
      x: centerX + normalizeSignedDeg(lng - center.lng) * pointsPerLngDeg,
      y: centerY - (lat - center.lat) * pointsPerLatDeg,
    }),
    toPosition: ({ x, y }) => ({
      lat: clamp(center.lat - (y - centerY) / pointsPerLatDeg, -90, 90),
      lng: normalizeSignedDeg(center.lng + (x - centerX) / pointsPerLngDeg),
    }),
  };
}
