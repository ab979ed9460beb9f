import clamp from 'lodash/clamp';

import type { PathGeometry } from '@/lib/clearance/pathAnalysis';
import type { Readout } from '@/lib/clearance/readout';
import type { Obstacle } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';
import { computeEarthBulgeM } from '@/lib/propagation/clearance';
import type { TerrainPoint } from '@/lib/propagation/terrainPoint';

import { buildProfileShapes, computeElevationDomain } from './profileShapes';
import { createScale, type Scale } from './scale';
import { buildAreaPath, buildBandPath, buildLinePath, type ChartPoint } from './svgPath';

interface Edges {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface ChartOptions {
  width: number;
  height: number;
  /** Between the chart's edges and the plot. */
  padding: Edges;
  /** Continues the ground level from each site to the chart's edge. */
  isFullBleed?: boolean;
  hasWorstCase?: boolean;
}

/** A path profile in chart coordinates. A path string is empty where there is nothing to draw. */
export interface ProfileChartGeometry {
  plot: Edges;
  /** From kilometers. */
  xScale: Scale;
  /** From meters. */
  yScale: Scale;
  terrainAreaPath: string;
  terrainLinePath: string;
  clutterAreaPath: string;
  worstCaseLinePath: string;
  lineOfSightPath: string;
  fresnelZonePath: string;
  masts: { siteId: SiteId; antenna: ChartPoint; path: string }[];
  /** Each `path` is a vertical line, to be drawn with a wide stroke. */
  obstacles: { obstacle: Obstacle; path: string }[];
  gaps: { x: number; width: number }[];
}

function buildMastPath(base: ChartPoint, top: ChartPoint): string {
  const halfWidth = clamp((base.y - top.y) / 4, 2, 6);
  return buildLinePath([
    { ...base, x: base.x - halfWidth },
    top,
    { ...base, x: base.x + halfWidth },
  ]);
}

function extendToEdges(line: ChartPoint[], plot: Edges, width: number): ChartPoint[] {
  const [first, last] = [line[0], line[line.length - 1]];
  return [
    ...(first.x - plot.left < 1 ? [{ ...first, x: 0 }] : []),
    ...line,
    ...(plot.right - last.x < 1 ? [{ ...last, x: width }] : []),
  ];
}

export function buildProfileChart(
  geometry: PathGeometry,
  { width, height, padding, isFullBleed = false, hasWorstCase = false }: ChartOptions,
): ProfileChartGeometry {
  const plot = { ...padding, right: width - padding.right, bottom: height - padding.bottom };
  const shapes = buildProfileShapes(geometry, plot.right - plot.left, hasWorstCase);
  const xScale = createScale({ min: 0, max: geometry.distanceKm }, plot.left, plot.right);
  const yScale = createScale(computeElevationDomain(shapes), plot.bottom, plot.top);
  const projectPoint = (point: TerrainPoint): ChartPoint => ({
    x: xScale.project(point.distKm),
    y: yScale.project(point.elevationM),
  });
  const projectLine = (line: TerrainPoint[]): ChartPoint[] => line.map(projectPoint);
  const ground = shapes.ground.map(projectLine);
  const terrain = isFullBleed ? ground.map((line) => extendToEdges(line, plot, width)) : ground;

  return {
    plot,
    xScale,
    yScale,
    terrainAreaPath: terrain.map((line) => buildAreaPath(line, plot.bottom)).join(''),
    terrainLinePath: terrain.map(buildLinePath).join(''),
    clutterAreaPath: shapes.clutter
      .map((line, index) => buildBandPath(projectLine(line), ground[index]))
      .join(''),
    worstCaseLinePath: shapes.worstCase.map(projectLine).map(buildLinePath).join(''),
    lineOfSightPath: buildLinePath(projectLine(shapes.lineOfSight)),
    fresnelZonePath: buildBandPath(
      projectLine(shapes.fresnelUpper),
      projectLine(shapes.fresnelLower),
    ),
    masts: shapes.masts.map(({ siteId, base, top }) => ({
      siteId,
      antenna: projectPoint(top),
      path: buildMastPath(projectPoint(base), projectPoint(top)),
    })),
    obstacles: shapes.obstacles.map(({ obstacle, base, top }) => ({
      obstacle,
      path: buildLinePath(projectLine([base, top])),
    })),
    gaps: geometry.gaps.map(({ startKm, endKm }) => ({
      x: xScale.project(startKm),
      width: xScale.project(endKm) - xScale.project(startKm),
    })),
  };
}

/** The top of a point, and the line of sight at the same distance. Null where that is unknown. */
export interface ChartMarker {
  x: number;
  surfaceY: number | null;
  rayY: number | null;
}

/** Projects the critical point or a readout. */
export function projectMarker(
  { xScale, yScale }: ProfileChartGeometry,
  { distanceKm, kFactor }: PathGeometry,
  { distKm, elevationM, clearanceM }: Readout,
): ChartMarker {
  const x = xScale.project(distKm);
  if (elevationM === undefined) return { x, surfaceY: null, rayY: null };
  const topM = elevationM + computeEarthBulgeM(distKm, distanceKm, kFactor);
  const rayY = clearanceM === undefined ? null : yScale.project(topM + clearanceM);
  return { x, surfaceY: yScale.project(topM), rayY };
}
