import { computeAzimuthDeg, computeDistanceKm } from '@/lib/geo/geodesy';
import { getEntryValue } from '@/lib/input/numberEntry';
import { computeFarFieldDistanceM } from '@/lib/propagation/antenna';
import { computeFreeSpaceLossDb } from '@/lib/propagation/freeSpace';
import { computeTiltDeg } from '@/lib/propagation/tilt';
import type { CalculationSettings } from '@/lib/settings/settings';

import { computeSiteGainDbi } from './antennaGain';
import type { DraftPlan, DraftSite } from './draftPlan';
import { getOtherSiteId, getPath, type SiteId } from './sites';

/** The results for the antenna at one end. Null means that an input is empty or invalid. */
export interface SiteResults {
  /** Towards the other end, from true north. */
  azimuthDeg: number | null;
  tiltDeg: number | null;
  groundElevM: number | null;
  /** The antenna center above sea level. */
  antennaElevationM: number | null;
  gainDbi: number | null;
}

/** Geometry and the free-space budget: the results that need no terrain profile. */
export interface LinkResults {
  siteA: SiteResults;
  siteB: SiteResults;
  distanceKm: number | null;
  fsplDb: number | null;
  /** Free-space received power, which is the same at both ends. */
  rxDbm: number | null;
  /** The path ends inside an antenna's far-field distance, where `rxDbm` does not apply. */
  isNearField: boolean;
}

function computeAntennaElevationM(site: DraftSite): number | null {
  const groundElevM = getEntryValue(site.groundElevM);
  const antennaHeightM = getEntryValue(site.antennaHeightM);
  return groundElevM === null || antennaHeightM === null ? null : groundElevM + antennaHeightM;
}

function computeSiteResults(
  plan: DraftPlan,
  siteId: SiteId,
  settings: CalculationSettings,
): SiteResults {
  const localKey = `site${siteId}` as const;
  const remoteKey = `site${getOtherSiteId(siteId)}` as const;
  const path = getPath(plan);
  const distanceKm = path && computeDistanceKm(path.siteA, path.siteB);
  const localElevationM = computeAntennaElevationM(plan[localKey]);
  const remoteElevationM = computeAntennaElevationM(plan[remoteKey]);
  const hasTilt = distanceKm !== null && localElevationM !== null && remoteElevationM !== null;

  return {
    azimuthDeg: path && computeAzimuthDeg(path[localKey], path[remoteKey]),
    tiltDeg: hasTilt
      ? computeTiltDeg({ ...settings, distanceKm, localElevationM, remoteElevationM })
      : null,
    groundElevM: getEntryValue(plan[localKey].groundElevM),
    antennaElevationM: localElevationM,
    gainDbi: computeSiteGainDbi(plan[localKey], getEntryValue(plan.freqGHz)),
  };
}

function computeRxDbm(
  plan: DraftPlan,
  { siteA, siteB, fsplDb }: Pick<LinkResults, 'siteA' | 'siteB' | 'fsplDb'>,
): number | null {
  const txPowerDbm = getEntryValue(plan.txPowerDbm);
  const extraLossDb = getEntryValue(plan.extraLossDb);
  if (txPowerDbm === null || extraLossDb === null || fsplDb === null) return null;
  if (siteA.gainDbi === null || siteB.gainDbi === null) return null;
  return txPowerDbm + siteA.gainDbi + siteB.gainDbi - fsplDb - extraLossDb;
}

function isInNearField(plan: DraftPlan, distanceKm: number, freqGHz: number): boolean {
  return [plan.siteA, plan.siteB].some((site) => {
    const diameterM = getEntryValue(site.antennaDiameterM);
    return diameterM !== null && distanceKm * 1000 < computeFarFieldDistanceM(diameterM, freqGHz);
  });
}

export function computeLinkResults(plan: DraftPlan, settings: CalculationSettings): LinkResults {
  const path = getPath(plan);
  const distanceKm = path && computeDistanceKm(path.siteA, path.siteB);
  const freqGHz = getEntryValue(plan.freqGHz);
  const hasPathLoss = distanceKm !== null && freqGHz !== null;
  const fsplDb = hasPathLoss ? computeFreeSpaceLossDb(distanceKm, freqGHz) : null;
  const siteA = computeSiteResults(plan, 'A', settings);
  const siteB = computeSiteResults(plan, 'B', settings);

  return {
    siteA,
    siteB,
    distanceKm,
    fsplDb,
    rxDbm: computeRxDbm(plan, { siteA, siteB, fsplDb }),
    isNearField: hasPathLoss && isInNearField(plan, distanceKm, freqGHz),
  };
}
