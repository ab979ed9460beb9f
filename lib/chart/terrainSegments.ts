import type { PathGeometry, SurfacePoint } from '@/lib/clearance/pathAnalysis';
import { findPointIndex } from '@/lib/clearance/surface';

/** Keeps both ends, and the highest and lowest ground of every `bucketSize` points. */
function downsamplePoints(points: SurfacePoint[], bucketSize: number): SurfacePoint[] {
  if (bucketSize <= 2 || points.length <= 2) return points;
  const lastIndex = points.length - 1;
  const selectedPoints = [points[0]];
  for (let start = 1; start < lastIndex; start += bucketSize) {
    const end = Math.min(start + bucketSize, lastIndex);
    let minIndex = start;
    let maxIndex = start;
    for (let index = start + 1; index < end; index++) {
      if (points[index].groundElevM < points[minIndex].groundElevM) minIndex = index;
      if (points[index].groundElevM > points[maxIndex].groundElevM) maxIndex = index;
    }
    selectedPoints.push(points[Math.min(minIndex, maxIndex)]);
    if (minIndex !== maxIndex) selectedPoints.push(points[Math.max(minIndex, maxIndex)]);
  }
  selectedPoints.push(points[lastIndex]);
  return selectedPoints;
}

/** The known terrain, split at its gaps and thinned to about `maxPointCount` points for drawing. */
export function buildTerrainSegments(
  { points, gaps }: Pick<PathGeometry, 'points' | 'gaps'>,
  maxPointCount: number,
): SurfacePoint[][] {
  const bucketSize = Math.ceil((2 * points.length) / Math.max(1, maxPointCount));
  const splitIndices = gaps.map((gap) => findPointIndex(points, (gap.startKm + gap.endKm) / 2));
  return [0, ...splitIndices]
    .map((start, index) => points.slice(start, splitIndices[index]))
    .filter((segment) => segment.length > 0)
    .map((segment) => downsamplePoints(segment, bucketSize));
}
