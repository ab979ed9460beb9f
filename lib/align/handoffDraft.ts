import type { Draft } from '@/lib/draft/draft';
import { draftPlanSchema } from '@/lib/link/draftPlan';
import { addFetchedValues, getFetchedValues } from '@/lib/link/fetchedValues';
import { mergeVersions } from '@/lib/link/mergeVersions';
import type { Link } from '@/lib/link/schema';
import { isSamePath } from '@/lib/link/sites';
import { findLinkByName } from '@/lib/savedLinks/saveDraft';

import type { Handoff } from './handoff';
import { computePlanChecksum } from './planChecksum';

/** A link saved from an earlier handoff has another id, and may have been renamed. */
function findMatchingLink({ linkId, content }: Handoff, links: readonly Link[]): Link | null {
  const planChecksum = computePlanChecksum(content);
  const linksOnPath = links.filter((link) => isSamePath(link, content));
  return (
    links.find((link) => link.id === linkId) ??
    findLinkByName(linksOnPath, content.name, null) ??
    linksOnPath.find((link) => computePlanChecksum(link) === planChecksum) ??
    null
  );
}

/**
 * The sender's plan as a draft. If one of `links` is the same link, it becomes the baseline: its
 * measurements and landmarks stay, and the sender's differences are unsaved edits.
 */
export function createDraftFromHandoff(handoff: Handoff, links: readonly Link[]): Draft {
  const { content } = handoff;
  const link = findMatchingLink(handoff, links);
  if (!link) return { name: content.name, plan: draftPlanSchema.parse(content), baseline: null };

  const merge = mergeVersions({
    local: link,
    remote: { ...content, name: link.name },
    ancestors: [],
    laterSide: 'remote',
  });
  const plan = draftPlanSchema.parse(addFetchedValues(merge.value, getFetchedValues(content)));
  return { name: link.name, plan, baseline: link };
}
