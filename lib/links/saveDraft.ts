import type { Draft } from '@/lib/draft/draft';
import type { LinkContent } from '@/lib/link/content';
import { createUniqueName, isSameName } from '@/lib/link/names';
import type { Link } from '@/lib/link/schema';
import { validatePlan } from '@/lib/link/validatePlan';
import type { SavedEdits } from '@/lib/storage/linkEdits';
import type { LinkStore } from '@/lib/storage/linkStore';
import type { WriteResult } from '@/lib/storage/writeResult';

interface SaveRequest {
  draft: Draft;
  name: string;
  /** The id of the link to overwrite, or null to create one. */
  targetId: string | null;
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

/** Creates a link, and numbers its name if another link has it. */
export function createUniquelyNamedLink(
  store: LinkStore,
  content: LinkContent,
): Promise<WriteResult<Link>> {
  const existingNames = store.getLinks().map((link) => link.name);
  return store.createLink({ ...content, name: createUniqueName(content.name, existingNames) });
}

function toSavedEdits(result: WriteResult<Link>): WriteResult<SavedEdits> {
  return result.ok ? { ok: true, value: { link: result.value, conflictCopy: null } } : result;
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
