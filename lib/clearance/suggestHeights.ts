import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { METERS_PER_HEIGHT_UNIT } from '@/lib/format/units';
import { RANGES } from '@/lib/link/limits';
import { getOtherSiteId, type SiteId } from '@/lib/link/sites';
import { type AntennaHeights, computeRequiredHeights } from '@/lib/propagation/clearance';
import type { DisplaySettings } from '@/lib/settings/settings';

import { isMeasurable } from './assessClearance';
import type { ClearanceAnalysis } from './pathAnalysis';

const MAX_HEIGHT_M = RANGES.antennaHeightM.max;
/** Keeps a solution that falls on a rounding step above the floating-point error of the checks. */
const ROUNDING_TOLERANCE_M = 1e-6;

/** The antennas that a suggestion moves. */
export type SuggestionTarget = SiteId | 'both';

export type HeightSuggestions =
  | { kind: 'unavailable' }
  /** A surface model may give a treetop or roof as the ground, so lowering would be unsafe. */
  | { kind: 'needsManualGround' }
  | { kind: 'staleManualGround' }
  | {
      kind: 'raise' | 'lower';
      current: AntennaHeights;
      /** Null where the highest valid antenna is not enough. */
      suggested: Record<SuggestionTarget, AntennaHeights | null>;
    };

interface Solver {
  current: AntennaHeights;
  excessClearanceM: number;
  clearanceMarginM: number;
  /** The exact lowest Clear height of each antenna while the other stays at its `heights` value. */
  solveHeights: (heights: AntennaHeights) => AntennaHeights;
  /** Up to a tenth of the display unit, so that the displayed value is Clear too. */
  roundUp: (heightM: number) => number;
}

function createSolver(analysis: ClearanceAnalysis, { heightUnit }: DisplaySettings): Solver | null {
  const { points, freqGHz, clearanceMarginM, excessClearanceM, kFactor, worstCase } = analysis;
  if (!isMeasurable(analysis) || excessClearanceM === null) return null;
  if (freqGHz === null || clearanceMarginM === null) return null;

  const stepM = METERS_PER_HEIGHT_UNIT[heightUnit] / 10;
  return {
    current: { A: analysis.antennaA.heightM, B: analysis.antennaB.heightM },
    excessClearanceM,
    clearanceMarginM,
    solveHeights: (heights) => {
      const input = { points, heights, freqGHz, marginM: clearanceMarginM };
      const median = computeRequiredHeights({ ...input, kFactor, fresnelFraction: 1 });
      const worst = computeRequiredHeights({ ...input, ...worstCase });
      return { A: Math.max(median.A, worst.A), B: Math.max(median.B, worst.B) };
    },
    roundUp: (heightM) => round(Math.ceil((heightM + ROUNDING_TOLERANCE_M) / stepM) * stepM, 9),
  };
}

function shiftHeights(heights: AntennaHeights, changeM: number): AntennaHeights {
  return { A: round(heights.A + changeM, 9), B: round(heights.B + changeM, 9) };
}

function raiseAntenna(
  solver: Solver,
  siteId: SiteId,
  required: AntennaHeights,
): AntennaHeights | null {
  const { current } = solver;
  if (required[siteId] > MAX_HEIGHT_M) return null;
  const heightM = clamp(solver.roundUp(required[siteId]), current[siteId], MAX_HEIGHT_M);
  return { ...current, [siteId]: heightM };
}

/** Both rise by the same amount. Once the higher one is at the limit, the other rises alone. */
function raiseBothAntennas(solver: Solver): AntennaHeights | null {
  const { current } = solver;
  if (Math.min(current.A, current.B) - solver.excessClearanceM > MAX_HEIGHT_M) return null;

  const heights = shiftHeights(current, solver.roundUp(-solver.excessClearanceM));
  const higherSiteId = current.A >= current.B ? 'A' : 'B';
  if (heights[higherSiteId] <= MAX_HEIGHT_M) return heights;

  const capped = { ...current, [higherSiteId]: MAX_HEIGHT_M };
  const raised = raiseAntenna(solver, getOtherSiteId(higherSiteId), solver.solveHeights(capped));
  return raised && { ...raised, [higherSiteId]: MAX_HEIGHT_M };
}

/** A lowered antenna keeps the height margin above its own ground too. */
function lowerAntenna(solver: Solver, siteId: SiteId, required: AntennaHeights): AntennaHeights {
  const { current, clearanceMarginM } = solver;
  const lowestM = Math.max(solver.roundUp(required[siteId]), clearanceMarginM);
  return { ...current, [siteId]: Math.min(lowestM, current[siteId]) };
}

function lowerBothAntennas(solver: Solver): AntennaHeights {
  const { current, clearanceMarginM } = solver;
  const changeToGroundM = clearanceMarginM - Math.min(current.A, current.B);
  const changeM = solver.roundUp(Math.max(-solver.excessClearanceM, changeToGroundM));
  return changeM < 0 ? shiftHeights(current, changeM) : current;
}

/** The lowest antenna heights at which the path is Clear, solved in closed form. */
export function suggestHeights(
  analysis: ClearanceAnalysis,
  settings: DisplaySettings,
): HeightSuggestions {
  const isClear = analysis.clearanceStatus === 'clear';
  const antennas = [analysis.antennaA, analysis.antennaB];
  if (isClear && !antennas.every((antenna) => antenna?.isGroundManual)) {
    return { kind: 'needsManualGround' };
  }
  if (isClear && antennas.some((antenna) => antenna?.isGroundStale)) {
    return { kind: 'staleManualGround' };
  }
  const solver = createSolver(analysis, settings);
  if (!solver) return { kind: 'unavailable' };

  const { current } = solver;
  const required = solver.solveHeights(current);
  const suggested = isClear
    ? {
        A: lowerAntenna(solver, 'A', required),
        B: lowerAntenna(solver, 'B', required),
        both: lowerBothAntennas(solver),
      }
    : {
        A: raiseAntenna(solver, 'A', required),
        B: raiseAntenna(solver, 'B', required),
        both: raiseBothAntennas(solver),
      };
  return { kind: isClear ? 'lower' : 'raise', current, suggested };
}
