import { PLAN_DEFAULTS } from './defaults';
import type { DraftPlan } from './draftPlan';
import type { Polarization } from './schema';

export const POLARIZATION_LABELS: Record<Polarization, string> = {
  horizontal: 'Horizontal',
  vertical: 'Vertical',
};

export function getPolarization(plan: DraftPlan): Polarization {
  return plan.polarization ?? PLAN_DEFAULTS.polarization;
}
