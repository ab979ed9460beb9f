import { formatCompactHeight, formatDistance, formatHeight } from '@/lib/format/figures';
import { formatCompactNumber, formatNumber, UNKNOWN_TEXT } from '@/lib/format/numbers';
import type { Obstacle } from '@/lib/link/schema';
import type { DisplaySettings } from '@/lib/settings/settings';
import type { TerrainSource } from '@/lib/terrain/profile';

import type {
  ClearanceCheck,
  ClearanceStatus,
  CriticalPoint,
  ClearanceAnalysis,
} from './pathAnalysis';

export const CLEARANCE_LABELS: Record<ClearanceStatus, { short: string; long: string }> = {
  clear: { short: 'Clear', long: 'Path clear' },
  marginal: { short: 'Marginal', long: 'Path marginal' },
  blocked: { short: 'Blocked', long: 'Path blocked' },
  unknown: { short: 'Not checked', long: 'Path not checked' },
};

/** A shorter distance may be displayed as 0.00. */
const MIN_DISPLAYED_DISTANCE_KM = 0.01;
const MIN_DISPLAYED_DEPTH_M = 0.1;

const SUBJECTS: Record<Obstacle['kind'] | 'terrain', string> = {
  terrain: 'The terrain',
  trees: 'Trees',
  building: 'A building',
  other: 'An obstacle',
};

const VERBS: Record<ClearanceCheck, { singular: string; plural: string }> = {
  lineOfSight: { singular: 'blocks', plural: 'block' },
  fresnelZone: { singular: 'reaches', plural: 'reach' },
  worstCaseZone: { singular: 'leaves', plural: 'leave' },
  heightMargin: { singular: 'leaves', plural: 'leave' },
};

/** How far a point with a negative `clearanceM` is above the line of sight. Never 0.0. */
export function formatObstructionDepth(clearanceM: number, settings: DisplaySettings): string {
  return formatHeight(Math.max(MIN_DISPLAYED_DEPTH_M, -clearanceM), settings, 1);
}

/** Rounds down, so that a zone that is not wholly free never shows as 100%. */
export function formatFresnelFraction(fresnelFraction: number | null): string {
  if (fresnelFraction === null) return UNKNOWN_TEXT;
  return `${formatNumber(Math.floor(fresnelFraction * 100), 0)}%`;
}

/** "Copernicus GLO-30 (30 m grid)". */
export function describeTerrainSources(sources: readonly TerrainSource[]): string {
  const names = sources.map(({ name, resolutionM }) => {
    return `${name} (${formatCompactNumber(resolutionM, resolutionM < 10 ? 1 : 0)} m grid)`;
  });
  return names.join(', ') || UNKNOWN_TEXT;
}

function describeLocation({ distKm }: CriticalPoint, settings: DisplaySettings): string {
  if (distKm < MIN_DISPLAYED_DISTANCE_KM) return 'next to site A';
  return `at ${formatDistance(distKm, settings)}`;
}

function describeFailedCheck(
  analysis: ClearanceAnalysis,
  check: ClearanceCheck,
  point: CriticalPoint,
  settings: DisplaySettings,
): string {
  const { clearanceMarginM, clutterHeightM, worstCase } = analysis;
  const objects: Record<ClearanceCheck, string> = {
    lineOfSight: `the line of sight by ${formatObstructionDepth(point.clearanceM, settings)}`,
    fresnelZone: 'into the first Fresnel zone',
    worstCaseZone: `less than ${formatFresnelFraction(worstCase.fresnelFraction)} of the first Fresnel zone in worst-case refraction`,
    heightMargin: `less than the ${formatCompactHeight(clearanceMarginM ?? 0, settings)} height margin`,
  };
  const kind = point.obstacle?.kind ?? 'terrain';
  const verb = VERBS[check][kind === 'trees' ? 'plural' : 'singular'];
  const clutterClause =
    kind === 'terrain' && clutterHeightM
      ? `, counting the ${formatCompactHeight(clutterHeightM, settings)} tree allowance`
      : '';
  return `${SUBJECTS[kind]} ${describeLocation(point, settings)} ${verb} ${objects[check]}${clutterClause}.`;
}

function describeGaps({ gaps }: ClearanceAnalysis, settings: DisplaySettings): string {
  const start = formatDistance(gaps[0].startKm, settings);
  const end = formatDistance(gaps[gaps.length - 1].endKm, settings);
  const problem = gaps.length === 1 ? 'is missing' : `has ${gaps.length} gaps`;
  return `Terrain data ${problem} between ${start} and ${end}, so the path cannot be confirmed.`;
}

function getMissingInputName(analysis: ClearanceAnalysis): string {
  if (!analysis.antennaA) return 'ground elevation and antenna height for site A';
  if (!analysis.antennaB) return 'ground elevation and antenna height for site B';
  if (analysis.freqGHz === null) return 'frequency';
  return analysis.clutterHeightM === null ? 'tree allowance' : 'height margin';
}

/** One sentence that says where and why the path has its status, in the user's units. */
export function describeClearance(analysis: ClearanceAnalysis, settings: DisplaySettings): string {
  const { clearanceStatus, criticalPoint, failedCheck } = analysis;
  if (clearanceStatus === 'unknown' || !criticalPoint) {
    return analysis.hasGaps
      ? describeGaps(analysis, settings)
      : `Enter a valid ${getMissingInputName(analysis)} to check the path.`;
  }
  if (failedCheck) return describeFailedCheck(analysis, failedCheck, criticalPoint, settings);
  const clearance = formatHeight(criticalPoint.clearanceM, settings, 1);
  return `The tightest point, ${describeLocation(criticalPoint, settings)}, is ${clearance} below the line of sight, clear of the Fresnel zone.`;
}

/** The text alternative of a profile chart. */
export function describeProfileChart(
  analysis: ClearanceAnalysis,
  settings: DisplaySettings,
): string {
  const distance = formatDistance(analysis.distanceKm, settings);
  return `Path profile over ${distance}. ${describeClearance(analysis, settings)}`;
}
