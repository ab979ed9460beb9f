import sortedIndexBy from 'lodash/sortedIndexBy';

import type { ProfilePoint } from '@/lib/terrain/profile';

import type { Gap, LocatedObstacle, SurfacePoint } from './pathAnalysis';

interface SurfaceInput {
  profilePoints: readonly ProfilePoint[];
  /** The ground under each antenna, which replaces that end of the profile and no other point. */
  groundElevAM: number | null;
  groundElevBM: number | null;
  clutterHeightM: number;
  obstacles: readonly LocatedObstacle[];
}

interface Surface {
  points: SurfacePoint[];
  gaps: Gap[];
}

/** The index of the first point at or beyond `distKm`; `points.length` if there is none. */
export function findPointIndex(points: readonly { distKm: number }[], distKm: number): number {
  return sortedIndexBy(points, { distKm }, (point) => point.distKm);
}

export function isInGap(gaps: readonly Gap[], distKm: number): boolean {
  return gaps.some((gap) => distKm > gap.startKm && distKm < gap.endKm);
}

function findGaps(points: readonly ProfilePoint[]): Gap[] {
  const gaps: Gap[] = [];
  for (let index = 0; index < points.length; index++) {
    if (points[index].elevationM !== null) continue;
    const previous = points[Math.max(0, index - 1)];
    const endKm = points[Math.min(points.length - 1, index + 1)].distKm;
    if (index > 0 && previous.elevationM === null) gaps[gaps.length - 1].endKm = endKm;
    else gaps.push({ startKm: previous.distKm, endKm });
  }
  return gaps;
}

function createPoint(distKm: number, groundElevM: number, heightM: number): SurfacePoint {
  return { distKm, groundElevM, elevationM: groundElevM + heightM, obstacle: null };
}

/**
 * Gives an obstacle a point of its own, on interpolated ground. It stands among the clutter and
 * not on top of it, so only an obstacle at least as high as the clutter changes the surface.
 */
function insertObstacle(
  { points, gaps }: Surface,
  { obstacle, distKm, isOnPath }: LocatedObstacle,
  clutterHeightM: number,
): void {
  if (!isOnPath || obstacle.heightM < clutterHeightM || isInGap(gaps, distKm)) return;
  const index = findPointIndex(points, distKm);
  if (index === 0 || index === points.length) return;

  const [previous, next] = [points[index - 1], points[index]];
  const slope = (next.groundElevM - previous.groundElevM) / (next.distKm - previous.distKm);
  const groundElevM = previous.groundElevM + slope * (distKm - previous.distKm);
  points.splice(index, 0, { ...createPoint(distKm, groundElevM, obstacle.heightM), obstacle });
}

/** Applies the sites' ground elevations, the clutter and the obstacles to a terrain profile. */
export function buildSurface(input: SurfaceInput): Surface {
  const { profilePoints, groundElevAM, groundElevBM, clutterHeightM } = input;
  const lastIndex = profilePoints.length - 1;
  const [first, last] = [profilePoints[0], profilePoints[lastIndex]];

  const points = groundElevAM === null ? [] : [createPoint(0, groundElevAM, 0)];
  for (let index = 1; index < lastIndex; index++) {
    const { distKm, elevationM } = profilePoints[index];
    if (elevationM !== null) points.push(createPoint(distKm, elevationM, clutterHeightM));
  }
  // A path shorter than the sample spacing still needs a point between its ends to be checked at.
  if (lastIndex === 1 && first.elevationM !== null && last.elevationM !== null) {
    const groundElevM = (first.elevationM + last.elevationM) / 2;
    points.push(createPoint(last.distKm / 2, groundElevM, clutterHeightM));
  }
  if (groundElevBM !== null) points.push(createPoint(last.distKm, groundElevBM, 0));

  const surface = { points, gaps: findGaps(profilePoints) };
  for (const obstacle of input.obstacles) insertObstacle(surface, obstacle, clutterHeightM);
  return surface;
}
