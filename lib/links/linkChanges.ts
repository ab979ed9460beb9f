import { type LinkChange, listLinkChanges } from '@/lib/storage/linkDiff';
import type { LinkStore } from '@/lib/storage/linkStore';

/** Calls `listener` with the links that each write changed. Returns the unsubscribe function. */
export function subscribeToLinkChanges(
  store: LinkStore,
  listener: (changes: LinkChange[]) => void,
): () => void {
  return store.subscribe(({ records }, { records: previousRecords }) => {
    if (records !== previousRecords) listener(listLinkChanges(previousRecords, records));
  });
}
