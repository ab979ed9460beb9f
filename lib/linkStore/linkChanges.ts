import type { Unsubscribe } from '@/lib/device/subscription';

import { type LinkChange, listLinkChanges } from './linkDiff';
import type { LinkStore } from './linkStore';

/** Calls `listener` with the links that each write changed. */
export function subscribeToLinkChanges(
  store: LinkStore,
  listener: (changes: LinkChange[]) => void,
): Unsubscribe {
  return store.subscribe(({ records }, { records: previousRecords }) => {
    if (records !== previousRecords) listener(listLinkChanges(previousRecords, records));
  });
}
