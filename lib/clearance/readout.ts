import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { isMeasurable, measureClearance } from './assessClearance';
import type { PathGeometry, PointClearance, SurfacePoint } from './pathAnalysis';
import { findPointIndex, isInGap } from './surface';

/** The values at one distance. Those that a gap or an invalid input leaves unknown are absent. */
export type Readout = Pick<PointClearance, 'distKm'> & Partial<PointClearance>;

function findInteriorPoint(
  points: readonly SurfacePoint[],
  distKm: number,
  toleranceKm: number,
): SurfacePoint {
  const lastIndex = points.length - 1;
  const startIndex = clamp(findPointIndex(points, distKm - toleranceKm), 1, lastIndex - 1);
  const endIndex = Math.min(findPointIndex(points, distKm + toleranceKm), lastIndex);
  // Among points of equal elevation, maxBy returns the first: the nearest.
  const candidates = sortBy(points.slice(startIndex, endIndex), (point) =>
    Math.abs(point.distKm - distKm),
  );
  return maxBy(candidates, (point) => point.elevationM) ?? points[startIndex];
}

/** Reads the highest point within `toleranceKm`, so that a finger can find a peak or obstacle. */
export function computeReadout(
  geometry: PathGeometry,
  distKm: number,
  toleranceKm: number,
): Readout {
  if (geometry.points.length < 3 || isInGap(geometry.gaps, distKm)) return { distKm };
  const point = findInteriorPoint(geometry.points, distKm, toleranceKm);
  return isMeasurable(geometry) ? measureClearance(geometry, point) : point;
}
