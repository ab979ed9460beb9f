import type { Draft } from '@/lib/draft/draft';
import type { LinkContent } from '@/lib/link/content';
import { createDefaultName } from '@/lib/link/defaultName';
import { createUniqueName, isSameName } from '@/lib/link/names';
import type { Link, LinkPlan } from '@/lib/link/schema';
import { validatePlan } from '@/lib/link/validatePlan';
import type { SavedEdits } from '@/lib/linkStore/linkEdits';
import { belongsToOtherAccount } from '@/lib/linkStore/linkOwnership';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { WriteResult } from '@/lib/storage/writeResult';

interface SaveRequest {
  draft: Draft;
  name: string;
  /** The id of the link to overwrite, or null to create one. */
  targetId: string | null;
}

export function suggestName(draftName: string, plan: LinkPlan): string {
  const hasSiteName = [plan.siteA, plan.siteB].some((site) => site.name.trim() !== '');
  return draftName.trim() || (hasSiteName ? createDefaultName(plan) : '');
}

/** Sync can leave several links with one name. The one with `preferredId` then comes first. */
export function findLinkByName(
  links: readonly Link[],
  name: string,
  preferredId: string | null,
): Link | null {
  const matches = links.filter((link) => isSameName(link.name, name));
  return matches.find((link) => link.id === preferredId) ?? matches.at(0) ?? null;
}

/** Skips other accounts' links: overwriting one would upload the plan to that account. */
export function findOverwriteTarget(
  links: readonly Link[],
  name: string,
  { openLinkId, userId }: { openLinkId: string | null; userId: string | null },
): Link | null {
  const candidates = links.filter(
    (link) => link.id === openLinkId || !belongsToOtherAccount(link, userId),
  );
  return findLinkByName(candidates, name, openLinkId);
}

/** Creates a link, and numbers its name if another link has it. */
export function createUniquelyNamedLink(
  store: LinkStore,
  content: LinkContent,
): Promise<WriteResult<Link>> {
  const existingNames = store.getLinks().map((link) => link.name);
  return store.createLink({ ...content, name: createUniqueName(content.name, existingNames) });
}

function toSavedEdits(result: WriteResult<Link>): WriteResult<SavedEdits> {
  return result.ok ? { ok: true, value: { link: result.value } } : result;
}

/** Stores the draft under `name`. A target that was deleted meanwhile is created anew. */
export async function saveDraft(
  store: LinkStore,
  { draft, name, targetId }: SaveRequest,
): Promise<WriteResult<SavedEdits>> {
  const validation = validatePlan(draft.plan);
  if (!validation.ok) return { ok: false, error: 'invalidLink' };
  const content = { ...validation.plan, name: name.trim() };

  if (targetId !== null) {
    const result =
      targetId === draft.baseline?.id
        ? await store.saveEdits(draft.baseline, content)
        : toSavedEdits(await store.updateLink(targetId, () => content));
    if (result.ok || result.error !== 'notFound') return result;
  }
  return toSavedEdits(await createUniquelyNamedLink(store, content));
}
