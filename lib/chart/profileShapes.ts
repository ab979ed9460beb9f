import range from 'lodash/range';

import type { PathGeometry } from '@/lib/clearance/pathAnalysis';
import type { Range } from '@/lib/link/limits';
import type { Obstacle } from '@/lib/link/schema';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';
import { computeEarthBulgeM } from '@/lib/propagation/clearance';
import { computeFresnelRadiusM } from '@/lib/propagation/fresnel';
import type { TerrainPoint } from '@/lib/propagation/terrainPoint';

import { buildTerrainSegments } from './terrainSegments';

const FRESNEL_SEGMENT_COUNT = 32;
const MIN_ELEVATION_SPAN_M = 20;
/** The depth of ground drawn under the lowest point, as a share of the elevation span. */
const BASE_FRACTION = 0.14;

type Line = TerrainPoint[];

interface VerticalShape {
  base: TerrainPoint;
  top: TerrainPoint;
}

/** What a chart draws, in kilometers and meters, with the earth's bulge added to the terrain. */
export interface ProfileShapes {
  /** One line for each segment of known terrain, as in `clutter` and `worstCase`. */
  ground: Line[];
  clutter: Line[];
  worstCase: Line[];
  lineOfSight: Line;
  fresnelUpper: Line;
  fresnelLower: Line;
  masts: (VerticalShape & { siteId: SiteId })[];
  obstacles: (VerticalShape & { obstacle: Obstacle })[];
}

/** Cosine spacing puts most points near the ends, where the ellipse curves most. */
function buildFresnelEdge(geometry: PathGeometry, side: 1 | -1): Line {
  const { antennaA, antennaB, distanceKm, freqGHz } = geometry;
  if (!antennaA || !antennaB || freqGHz === null) return [];
  return range(FRESNEL_SEGMENT_COUNT + 1).map((index) => {
    const fraction = (1 - Math.cos((Math.PI * index) / FRESNEL_SEGMENT_COUNT)) / 2;
    const distKm = fraction * distanceKm;
    const rayElevationM = antennaA.elevationM * (1 - fraction) + antennaB.elevationM * fraction;
    const radiusM = computeFresnelRadiusM(distKm, distanceKm, freqGHz);
    return { distKm, elevationM: rayElevationM + side * radiusM };
  });
}

function buildVerticalShape(
  { distanceKm, kFactor }: PathGeometry,
  { distKm, groundElevM, elevationM }: TerrainPoint & { groundElevM: number },
): VerticalShape {
  const bulgeM = computeEarthBulgeM(distKm, distanceKm, kFactor);
  return {
    base: { distKm, elevationM: groundElevM + bulgeM },
    top: { distKm, elevationM: elevationM + bulgeM },
  };
}

function buildMasts(geometry: PathGeometry): ProfileShapes['masts'] {
  return SITE_IDS.flatMap((siteId) => {
    const antenna = geometry[`antenna${siteId}`];
    const distKm = siteId === 'A' ? 0 : geometry.distanceKm;
    return antenna ? [{ siteId, ...buildVerticalShape(geometry, { ...antenna, distKm }) }] : [];
  });
}

function buildObstacles(geometry: PathGeometry): ProfileShapes['obstacles'] {
  const shapes: ProfileShapes['obstacles'] = [];
  for (const point of geometry.points) {
    if (!point.obstacle) continue;
    shapes.push({ obstacle: point.obstacle, ...buildVerticalShape(geometry, point) });
  }
  return shapes;
}

export function buildProfileShapes(
  geometry: PathGeometry,
  maxPointCount: number,
  hasWorstCase: boolean,
): ProfileShapes {
  const { distanceKm, kFactor, worstCase } = geometry;
  const clutterHeightM = geometry.clutterHeightM ?? 0;
  const segments = buildTerrainSegments(geometry, maxPointCount);
  const buildTerrainLines = (heightM: number, lineKFactor: number): Line[] =>
    segments.map((segment) =>
      segment.map(({ distKm, groundElevM }) => ({
        distKm,
        elevationM: groundElevM + heightM + computeEarthBulgeM(distKm, distanceKm, lineKFactor),
      })),
    );
  const masts = buildMasts(geometry);

  return {
    ground: buildTerrainLines(0, kFactor),
    clutter: clutterHeightM > 0 ? buildTerrainLines(clutterHeightM, kFactor) : [],
    worstCase: hasWorstCase ? buildTerrainLines(clutterHeightM, worstCase.kFactor) : [],
    lineOfSight: masts.length === SITE_IDS.length ? masts.map((mast) => mast.top) : [],
    fresnelUpper: buildFresnelEdge(geometry, 1),
    fresnelLower: buildFresnelEdge(geometry, -1),
    masts,
    obstacles: buildObstacles(geometry),
  };
}

/** The elevations that hold every shape. */
export function computeElevationDomain(shapes: ProfileShapes): Range {
  const { ground, clutter, worstCase, fresnelUpper, fresnelLower, masts, obstacles } = shapes;
  const verticalLines = [...masts, ...obstacles].map(({ base, top }) => [base, top]);
  const lines = [...ground, ...clutter, ...worstCase, fresnelUpper, fresnelLower, ...verticalLines];
  const elevationsM = lines.flat().map((point) => point.elevationM);
  if (elevationsM.length === 0) return { min: 0, max: MIN_ELEVATION_SPAN_M };

  const minM = Math.min(...elevationsM);
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, Math.max(...elevationsM) - minM);
  return { min: minM - BASE_FRACTION * spanM, max: minM + spanM };
}
