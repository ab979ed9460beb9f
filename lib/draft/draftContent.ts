import type { LinkContent } from '@/lib/link/content';
import { createDefaultName } from '@/lib/link/defaultName';
import { truncateName } from '@/lib/link/names';
import { validatePlan } from '@/lib/link/validatePlan';

import type { Draft } from './draft';

/** The draft as a link, named after its sites if it has no name. Null if a field is invalid. */
export function createContentFromDraft({
  name,
  plan,
}: Omit<Draft, 'baseline'>): LinkContent | null {
  const validation = validatePlan(plan);
  if (!validation.ok) return null;
  return { ...validation.plan, name: truncateName(name) || createDefaultName(validation.plan) };
}
