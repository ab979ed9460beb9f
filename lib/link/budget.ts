import maxBy from 'lodash/maxBy';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';

import type { PathAnalysis } from '@/lib/clearance/pathAnalysis';
import { getEntryValue, isInvalidEntry } from '@/lib/input/numberEntry';
import { computeGasAttenuationDbPerKm, computeStandardAtmosphere } from '@/lib/propagation/gas';

import type { DraftPlan } from './draftPlan';
import type { LinkResults } from './results';
import type { RadioMode } from './schema';

export interface ModeBudget {
  mode: RadioMode;
  /** The mode's maximum power is below the plan's transmit power, and replaces it. */
  isPowerCapped: boolean;
  fadeMarginDb: number | null;
}

/** The clear-air budget. Null means that an input is empty or invalid. */
export interface LinkBudget {
  gasLossDb: number | null;
  diffractionLossDb: number | null;
  /** The loss beyond free space: gases, plus diffraction where it is known. */
  excessLossDb: number | null;
  /** The free-space power less `excessLossDb`. */
  expectedRxDbm: number | null;
  /** False while `expectedRxDbm` may lack some or all of the diffraction loss. */
  isTerrainChecked: boolean;
  eirpADbm: number | null;
  eirpBDbm: number | null;
  /** Above the typed threshold or, without one, the margin of `thresholdMode`. */
  fadeMarginDb: number | null;
  /** The radio mode with the largest margin. Null when a typed threshold takes precedence. */
  thresholdMode: ModeBudget | null;
  /** By ascending capacity. */
  modes: ModeBudget[];
}

/** A missing ground elevation gives sea level, the cautious value; an invalid field gives null. */
function computeMeanAntennaElevationM(plan: DraftPlan, results: LinkResults): number | null {
  const hasInvalidField = [plan.siteA, plan.siteB].some(
    (site) => isInvalidEntry(site.groundElevM) || getEntryValue(site.antennaHeightM) === null,
  );
  if (hasInvalidField) return null;
  const elevationAM = results.siteA.antennaElevationM;
  const elevationBM = results.siteB.antennaElevationM;
  return elevationAM === null || elevationBM === null ? 0 : (elevationAM + elevationBM) / 2;
}

function computeGasLossDb(plan: DraftPlan, results: LinkResults): number | null {
  const freqGHz = getEntryValue(plan.freqGHz);
  const elevationM = computeMeanAntennaElevationM(plan, results);
  if (freqGHz === null || elevationM === null || results.distanceKm === null) return null;
  const atmosphere = computeStandardAtmosphere(elevationM);
  return computeGasAttenuationDbPerKm({ freqGHz, ...atmosphere }) * results.distanceKm;
}

/** `extraLossDb` is the total of both ends, so each transmitter is assigned half of it. */
function computeEirpDbm(plan: DraftPlan, gainDbi: number | null): number | null {
  const txPowerDbm = getEntryValue(plan.txPowerDbm);
  const extraLossDb = getEntryValue(plan.extraLossDb);
  if (txPowerDbm === null || extraLossDb === null || gainDbi === null) return null;
  return txPowerDbm - extraLossDb / 2 + gainDbi;
}

/** How far the maximum power of `mode` lies below `txPowerDbm`. */
function computeBackoffDb(mode: RadioMode, txPowerDbm: number): number {
  return Math.max(0, txPowerDbm - (mode.maxTxPowerDbm ?? txPowerDbm));
}

/** The power is still capped at the most that the radio can transmit in any mode. */
function computeTypedThresholdMarginDb(
  plan: DraftPlan,
  expectedRxDbm: number | null,
): number | null {
  const thresholdDbm = getEntryValue(plan.rxThresholdDbm);
  const txPowerDbm = getEntryValue(plan.txPowerDbm);
  if (expectedRxDbm === null || thresholdDbm === null || txPowerDbm === null) return null;
  const backoffDb = min(plan.radio?.modes.map((mode) => computeBackoffDb(mode, txPowerDbm))) ?? 0;
  return expectedRxDbm - backoffDb - thresholdDbm;
}

function computeModeBudget(
  mode: RadioMode,
  txPowerDbm: number | null,
  expectedRxDbm: number | null,
): ModeBudget {
  if (txPowerDbm === null || expectedRxDbm === null) {
    return { mode, isPowerCapped: false, fadeMarginDb: null };
  }
  const backoffDb = computeBackoffDb(mode, txPowerDbm);
  const fadeMarginDb = expectedRxDbm - backoffDb - mode.rxThresholdDbm;
  return { mode, isPowerCapped: backoffDb > 0, fadeMarginDb };
}

function computeMargins(
  plan: DraftPlan,
  expectedRxDbm: number | null,
): Pick<LinkBudget, 'fadeMarginDb' | 'thresholdMode' | 'modes'> {
  const modes = sortBy(plan.radio?.modes, 'capacityMbps').map((mode) =>
    computeModeBudget(mode, getEntryValue(plan.txPowerDbm), expectedRxDbm),
  );
  if (plan.rxThresholdDbm === undefined || plan.rxThresholdDbm === null) {
    const thresholdMode = maxBy(modes, 'fadeMarginDb') ?? null;
    return { fadeMarginDb: thresholdMode?.fadeMarginDb ?? null, thresholdMode, modes };
  }
  const fadeMarginDb = computeTypedThresholdMarginDb(plan, expectedRxDbm);
  return { fadeMarginDb, thresholdMode: null, modes };
}

export function computeLinkBudget(
  plan: DraftPlan,
  results: LinkResults,
  pathAnalysis: Pick<PathAnalysis, 'diffractionLossDb' | 'hasGaps'> | null,
): LinkBudget {
  const gasLossDb = computeGasLossDb(plan, results);
  const diffractionLossDb = pathAnalysis?.diffractionLossDb ?? null;
  const hasExcessLoss = gasLossDb !== null && !isInvalidEntry(plan.clutterHeightM);
  const excessLossDb = hasExcessLoss ? gasLossDb + (diffractionLossDb ?? 0) : null;
  const expectedRxDbm =
    results.rxDbm === null || excessLossDb === null ? null : results.rxDbm - excessLossDb;

  return {
    gasLossDb,
    diffractionLossDb,
    excessLossDb,
    expectedRxDbm,
    isTerrainChecked: diffractionLossDb !== null && !pathAnalysis?.hasGaps,
    eirpADbm: computeEirpDbm(plan, results.siteA.gainDbi),
    eirpBDbm: computeEirpDbm(plan, results.siteB.gainDbi),
    ...computeMargins(plan, expectedRxDbm),
  };
}

/** The threshold behind `fadeMarginDb`: the typed one, otherwise that of `thresholdMode`. */
export function getThresholdDbm(plan: DraftPlan, { thresholdMode }: LinkBudget): number | null {
  return getEntryValue(plan.rxThresholdDbm, thresholdMode?.mode.rxThresholdDbm);
}
