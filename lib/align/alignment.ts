import type { Coordinates } from '@/lib/geo/coordinates';
import { computeAzimuthDeg } from '@/lib/geo/geodesy';
import {
  computeMagneticAzimuthDeg,
  computeMagneticField,
  type MagneticField,
} from '@/lib/geo/magneticAzimuth';
import { getEntryValue } from '@/lib/input/numberEntry';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getPolarization } from '@/lib/link/polarization';
import { computeLinkResults } from '@/lib/link/results';
import type { Landmark, Polarization } from '@/lib/link/schema';
import { getOtherSiteId, getSiteLabel, type Path, type SiteId } from '@/lib/link/sites';
import { computeBeamwidthDeg } from '@/lib/propagation/antenna';
import type { CalculationSettings } from '@/lib/settings/settings';

import type { ExpectedLevel } from './expectedLevel';
import type { Handoff } from './handoff';
import type { SenderFigures } from './senderFigures';

interface AlignmentInputs {
  plan: DraftPlan;
  path: Path;
  siteId: SiteId;
  calculationSettings: CalculationSettings;
  expectedLevel: ExpectedLevel;
  /** Takes precedence over `calculationSettings` and `expectedLevel`. */
  senderFigures: SenderFigures | null;
  time: Date;
}

/** Everything that the crew at one end needs. Null means that an input is empty or invalid. */
export interface Alignment {
  siteId: SiteId;
  siteLabel: string;
  remoteSiteLabel: string;
  position: Coordinates;
  trueAzimuthDeg: number;
  magneticAzimuthDeg: number;
  magneticField: MagneticField;
  tiltDeg: number | null;
  antennaHeightM: number | null;
  polarization: Polarization;
  beamwidthDeg: number | null;
  landmark: Landmark | null;
  /** The settings that produced `tiltDeg`. */
  calculationSettings: CalculationSettings;
  expectedLevel: ExpectedLevel;
  isLevelFromSender: boolean;
}

function isTerrainChecked({ caveats }: ExpectedLevel): boolean {
  return !caveats.includes('terrainNotChecked');
}

/** A level that the sender computed without terrain must not hide an obstruction known here. */
function getSenderLevel({ senderFigures, expectedLevel }: AlignmentInputs): ExpectedLevel | null {
  if (senderFigures === null) return null;
  const senderLevel = senderFigures.expectedLevel;
  return isTerrainChecked(expectedLevel) && !isTerrainChecked(senderLevel) ? null : senderLevel;
}

export function computeAlignment(inputs: AlignmentInputs): Alignment {
  const { plan, path, siteId, senderFigures, time } = inputs;
  const { calculationSettings } = senderFigures ?? inputs;
  const remoteSiteId = getOtherSiteId(siteId);
  const site = plan[`site${siteId}`];
  const position = path[`site${siteId}`];
  const trueAzimuthDeg = computeAzimuthDeg(position, path[`site${remoteSiteId}`]);
  const diameterM = getEntryValue(site.antennaDiameterM);
  const freqGHz = getEntryValue(plan.freqGHz);
  const senderLevel = getSenderLevel(inputs);

  return {
    siteId,
    siteLabel: getSiteLabel(site, siteId),
    remoteSiteLabel: getSiteLabel(plan[`site${remoteSiteId}`], remoteSiteId),
    position,
    trueAzimuthDeg,
    magneticAzimuthDeg: computeMagneticAzimuthDeg(trueAzimuthDeg, position, time),
    magneticField: computeMagneticField(position, time),
    tiltDeg:
      senderFigures?.[`tilt${siteId}Deg`] ??
      computeLinkResults(plan, calculationSettings)[`site${siteId}`].tiltDeg,
    antennaHeightM: getEntryValue(site.antennaHeightM),
    polarization: getPolarization(plan),
    beamwidthDeg:
      diameterM === null || freqGHz === null ? null : computeBeamwidthDeg(diameterM, freqGHz),
    landmark: site.landmark ?? null,
    calculationSettings,
    expectedLevel: senderLevel ?? inputs.expectedLevel,
    isLevelFromSender: senderLevel !== null,
  };
}

/** The figures of the receiver's end. */
export function computeHandoffAlignment(handoff: Handoff, time: Date): Alignment {
  const { content } = handoff;
  return computeAlignment({ ...handoff, plan: content, path: content, senderFigures: null, time });
}
