import type { DraftPlan } from './draftPlan';
import type { FieldPath } from './fieldPaths';
import { type LinkPlan, linkPlanSchema } from './schema';

type PlanValidation = { ok: true; plan: LinkPlan } | { ok: false; firstInvalidField: FieldPath };

export function validatePlan(draftPlan: DraftPlan): PlanValidation {
  const result = linkPlanSchema.safeParse(draftPlan);
  if (result.success) return { ok: true, plan: result.data };
  // The two schemas differ only in their numeric fields, so every issue is at a FieldPath.
  return { ok: false, firstInvalidField: result.error.issues[0].path.join('.') as FieldPath };
}
