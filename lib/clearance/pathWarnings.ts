import { formatHeight } from '@/lib/format/figures';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';
import type { DisplaySettings } from '@/lib/settings/settings';

import type { ClearanceAnalysis } from './pathAnalysis';

/** A few terrain cells: the distance within which a failure is put down to the site's surroundings. */
const SITE_VICINITY_KM = 0.15;
const LOW_GROUND_THRESHOLD_M = 1;
/** Allows for a terrain cell that averages a summit with its slopes. */
const HIGH_GROUND_THRESHOLD_M = 20;

function describeOffPathObstacles({ obstacles }: ClearanceAnalysis): string | null {
  const count = obstacles.filter((obstacle) => !obstacle.isOnPath).length;
  if (count === 0) return null;
  return count === 1
    ? '1 obstacle is no longer on the path and is not counted.'
    : `${count} obstacles are no longer on the path and are not counted.`;
}

/** The terrain beside such a mast is left as it is: the surface model may show real trees there. */
function describeLowManualGround(
  analysis: ClearanceAnalysis,
  siteId: SiteId,
  settings: DisplaySettings,
): string | null {
  const { criticalPoint, failedCheck, distanceKm } = analysis;
  const antenna = analysis[`antenna${siteId}`];
  if (!failedCheck || !criticalPoint) return null;
  if (!antenna?.isGroundManual || antenna.terrainElevM === null) return null;

  const differenceM = antenna.terrainElevM - antenna.groundElevM;
  const distKm = siteId === 'A' ? criticalPoint.distKm : distanceKm - criticalPoint.distKm;
  if (differenceM < LOW_GROUND_THRESHOLD_M || distKm > SITE_VICINITY_KM) return null;
  return `The ground typed for site ${siteId} is ${formatHeight(differenceM, settings, 1)} below the terrain data. Check the value, and look for trees or roofs next to the mast.`;
}

/** A value in feet, or one left from another position, can make a blocked path Clear. */
function describeHighManualGround(
  analysis: ClearanceAnalysis,
  siteId: SiteId,
  settings: DisplaySettings,
): string | null {
  const antenna = analysis[`antenna${siteId}`];
  if (!antenna?.isGroundManual || antenna.terrainElevM === null) return null;

  const differenceM = antenna.groundElevM - antenna.terrainElevM;
  if (differenceM < HIGH_GROUND_THRESHOLD_M) return null;
  return `The ground typed for site ${siteId} is ${formatHeight(differenceM, settings, 0)} above the terrain data, and the verdict relies on it. Check the value and its unit.`;
}

/** Sentences about inputs that the user should check before relying on the status. */
export function listPathWarnings(analysis: ClearanceAnalysis, settings: DisplaySettings): string[] {
  return [
    describeOffPathObstacles(analysis),
    ...SITE_IDS.map((siteId) => describeLowManualGround(analysis, siteId, settings)),
    ...SITE_IDS.map((siteId) => describeHighManualGround(analysis, siteId, settings)),
  ].filter((warning) => warning !== null);
}
