import isEqual from 'lodash/isEqual';
import upperFirst from 'lodash/upperFirst';

import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Polarization } from '@/lib/link/schema';
import { getPath, type SiteId } from '@/lib/link/sites';

import { setAntennaDiameter } from './compareAntennas';

interface AntennaChange {
  diameterM: number;
  siteIds: SiteId[];
}

/** An absent key leaves that input as it is. */
export interface PlanChange {
  freqGHz?: number;
  polarization?: Polarization;
  antennas?: AntennaChange;
}

export function applyPlanChange(
  plan: DraftPlan,
  { antennas, ...radioInputs }: PlanChange,
): DraftPlan {
  const changedPlan = { ...plan, ...radioInputs };
  return antennas
    ? setAntennaDiameter(changedPlan, antennas.diameterM, antennas.siteIds)
    : changedPlan;
}

/** Restores the inputs that a `PlanChange` can alter, unless `plan` is now another path. */
export function revertPlanChange(plan: DraftPlan, previousPlan: DraftPlan): DraftPlan {
  if (!isEqual(getPath(plan), getPath(previousPlan))) return plan;
  return {
    ...plan,
    freqGHz: previousPlan.freqGHz,
    polarization: previousPlan.polarization,
    siteA: { ...plan.siteA, antennaDiameterM: previousPlan.siteA.antennaDiameterM },
    siteB: { ...plan.siteB, antennaDiameterM: previousPlan.siteB.antennaDiameterM },
  };
}

function describeAntennaChange({ diameterM, siteIds }: AntennaChange): string {
  return siteIds.length === 1
    ? `${diameterM} m antenna at site ${siteIds[0]}`
    : `${diameterM} m antennas at both ends`;
}

/** "Vertical polarisation", or "11 GHz band, 1.2 m antennas at both ends". */
export function describePlanChange({ freqGHz, polarization, antennas }: PlanChange): string {
  const parts = [
    freqGHz && `${freqGHz} GHz band`,
    polarization && `${polarization} polarisation`,
    antennas && describeAntennaChange(antennas),
  ];
  return upperFirst(parts.filter(Boolean).join(', '));
}
