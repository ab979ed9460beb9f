import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';

import { hasSameContent } from '@/lib/link/content';
import type { LinkRecord } from '@/lib/linkStore/linkRecord';
import { insertRecord } from '@/lib/linkStore/linkTransaction';

import { createSyncedRecord, reconcileRecord } from './reconcile';
import { parseRemoteEntry, type RemoteEntry } from './remoteEntry';
import { SyncError, type SyncRun } from './syncRun';

/**
 * An unowned record matches only if it is identical, because merging it would upload its changes
 * without the user's consent. Another account's record never matches.
 */
function findMatchingRecord(
  candidates: readonly LinkRecord[],
  entry: RemoteEntry,
  ownerId: string,
): LinkRecord | undefined {
  return (
    candidates.find(({ link }) => link.ownerId === ownerId) ??
    candidates.find(
      ({ link }) => link.ownerId === null && entry.link && hasSameContent(link, entry.link),
    )
  );
}

function applyEntries(run: SyncRun, entries: readonly RemoteEntry[]): Promise<void> {
  return run.runTransaction(async (transaction) => {
    const recordsByRemoteId = groupBy(transaction.getRecords(), 'remoteId');
    const matches = entries.map((entry) => {
      const candidates = recordsByRemoteId[entry.remoteId] ?? [];
      return { entry, record: findMatchingRecord(candidates, entry, run.session.userId) };
    });
    // New links come first: one may be the conflict copy that reconciling would otherwise repeat.
    for (const { entry, record } of matches) {
      if (!record && entry.link) await insertRecord(transaction, createSyncedRecord(entry.link));
    }
    for (const { entry, record } of matches) {
      const conflictCopy = record && (await reconcileRecord(transaction, record, entry));
      if (conflictCopy) run.conflictCopies.push(conflictCopy);
    }
  });
}

/**
 * Applies the server's changes after `cursor` and returns the next cursor. Returns null if an
 * entry could not be validated: the old cursor then stays, so that an updated app pulls it.
 */
export async function pullChanges(run: SyncRun, cursor: string | null): Promise<string | null> {
  const response = await run.api.getLinkChanges(run.session.accessToken, cursor);
  if (!response.ok) throw new SyncError(response.problem);

  const changes = response.value;
  const entries = compact(changes.links.map(parseRemoteEntry));
  if (entries.length > 0) await applyEntries(run, entries);
  return entries.length === changes.links.length ? changes.cursor : null;
}
