import type { Link } from '@/lib/link/schema';
import type { LinkStore } from '@/lib/storage/linkStore';

/** `previous` is null for a new link, and `current` for a deleted one. */
export interface LinkChange {
  previous: Link | null;
  current: Link | null;
}

/** Calls `listener` with the links that each write changed. Returns the unsubscribe function. */
export function subscribeToLinkChanges(
  store: LinkStore,
  listener: (changes: LinkChange[]) => void,
): () => void {
  let knownLinks = store.getLinks();

  return store.subscribe(() => {
    const links = store.getLinks();
    if (links === knownLinks) return;
    const unmatchedLinks = new Map(knownLinks.map((link) => [link.id, link]));
    knownLinks = links;

    const changes: LinkChange[] = [];
    for (const current of links) {
      const previous = unmatchedLinks.get(current.id) ?? null;
      unmatchedLinks.delete(current.id);
      if (previous !== current) changes.push({ previous, current });
    }
    for (const previous of unmatchedLinks.values()) changes.push({ previous, current: null });
    listener(changes);
  });
}
