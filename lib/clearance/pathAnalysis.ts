import type { Coordinates } from '@/lib/geo/coordinates';
import type { Obstacle } from '@/lib/link/schema';
import type { Path } from '@/lib/link/sites';
import type { ClearanceCriterion } from '@/lib/propagation/clearance';
import type { TerrainSource } from '@/lib/terrain/profile';

/** `unknown` means that a gap or an invalid input leaves the answer open. */
export type ClearanceStatus = 'clear' | 'marginal' | 'blocked' | 'unknown';

/** The conditions of a clear path, from the weakest to the strictest. */
export type ClearanceCheck = 'lineOfSight' | 'fresnelZone' | 'worstCaseZone' | 'heightMargin';

/** A point of the path whose elevation is known. Elevations exclude the earth's bulge. */
export interface SurfacePoint {
  distKm: number;
  groundElevM: number;
  /** The top of the clutter or the obstacle, whichever is higher. */
  elevationM: number;
  /** Set where an obstacle forms the top. */
  obstacle: Obstacle | null;
}

/** The interval between the known points on either side of missing terrain. */
export interface Gap {
  startKm: number;
  endKm: number;
}

export interface LocatedObstacle {
  obstacle: Obstacle;
  /** Along the path from site A. Negative behind that site. */
  distKm: number;
  /** To the nearest point of the path. */
  offsetM: number;
  /** An obstacle that is off the path takes no part in any result. */
  isOnPath: boolean;
}

export interface Antenna {
  groundElevM: number;
  isGroundManual: boolean;
  /** Whether the manual `groundElevM` was typed for another position of the site. */
  isGroundStale: boolean;
  /** The terrain data's elevation at the site, from which a manual `groundElevM` may differ. */
  terrainElevM: number | null;
  /** Above `groundElevM`. */
  heightM: number;
  /** Above sea level. */
  elevationM: number;
}

/** The inputs of the analysis. Null means that a field is empty or invalid. */
export interface PathGeometry {
  path: Path;
  distanceKm: number;
  /** Ordered by distance. An end is included whenever its antenna is known. */
  points: SurfacePoint[];
  gaps: Gap[];
  obstacles: LocatedObstacle[];
  antennaA: Antenna | null;
  antennaB: Antenna | null;
  freqGHz: number | null;
  clearanceMarginM: number | null;
  clutterHeightM: number | null;
  kFactor: number;
  worstCase: ClearanceCriterion;
}

/** A point measured against the line of sight, at the user's k-factor. */
export interface PointClearance extends SurfacePoint {
  /** Negative where the point is above the line of sight. */
  clearanceM: number;
  /** `clearanceM` as a share of the first Fresnel radius. Null without a frequency. */
  fresnelFraction: number | null;
}

export interface CriticalPoint extends PointClearance {
  position: Coordinates;
}

export interface ClearanceResult {
  clearanceStatus: ClearanceStatus;
  /** The first check that the known terrain fails. */
  failedCheck: ClearanceCheck | null;
  /** Where `failedCheck` fails most; otherwise the point with the lowest `fresnelFraction`. */
  criticalPoint: CriticalPoint | null;
  /**
   * How far both antennas together are above the lowest position that is Clear. Negative when they
   * must rise, and null with a gap or an invalid input.
   */
  excessClearanceM: number | null;
}

export interface ClearanceAnalysis extends PathGeometry, ClearanceResult {
  hasGaps: boolean;
  sources: TerrainSource[];
}

export interface PathAnalysis extends ClearanceAnalysis {
  /** With gaps, a lower bound from the known terrain. Null when an input is empty or invalid. */
  diffractionLossDb: number | null;
}

/** A path without a profile has no analysis, and its status is unknown. */
export function getClearanceStatus(analysis: ClearanceResult | null): ClearanceStatus {
  return analysis?.clearanceStatus ?? 'unknown';
}
