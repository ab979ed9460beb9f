import { getLinkContent, hasSameContent, type LinkContent } from '@/lib/link/content';
import { addFetchedValues, getFetchedValues } from '@/lib/link/fetchedValues';
import { mergeVersions } from '@/lib/link/mergeVersions';
import type { Link } from '@/lib/link/schema';
import {
  createRecord,
  getTimestampAfter,
  isLive,
  type LinkRecord,
  setRecordContent,
} from '@/lib/linkStore/linkRecord';
import { insertCopy, type LinkTransaction } from '@/lib/linkStore/linkTransaction';

import type { RemoteEntry } from './remoteEntry';

export function createSyncedRecord(remoteLink: Link): LinkRecord {
  const record = createRecord(remoteLink, remoteLink.ownerId);
  return { ...record, link: remoteLink, baseUpdatedAt: remoteLink.updatedAt };
}

/** Stamps a pending change with `timeMs`, or with the earliest time that beats its base. */
export function restampRecord(record: LinkRecord, timeMs: number): LinkRecord {
  const updatedAt = getTimestampAfter(record.baseUpdatedAt, timeMs);
  const deletedAt = isLive(record) ? null : updatedAt;
  return { ...record, link: { ...record.link, updatedAt, deletedAt } };
}

function isOwnUpload(record: LinkRecord, content: LinkContent): boolean {
  return record.unacknowledgedUploads.some((upload) => hasSameContent(upload, content));
}

/** On a tie, the server's version stays. */
function isLocalLater(record: LinkRecord, entry: RemoteEntry): boolean {
  return Date.parse(record.link.updatedAt) > Date.parse(entry.updatedAt);
}

/** Keeps the local change, as a successor of `entry`. */
function rebaseRecord(record: LinkRecord, entry: RemoteEntry): LinkRecord {
  const rebasedRecord = {
    ...record,
    baseUpdatedAt: entry.updatedAt,
    baseContent: entry.link && getLinkContent(entry.link),
    unacknowledgedUploads: [],
    rejection: null,
  };
  return restampRecord(rebasedRecord, Date.parse(record.link.updatedAt));
}

/** Replaces the record with `entry`. Returns null for a tombstone. */
function acceptEntry(record: LinkRecord, entry: RemoteEntry): LinkRecord | null {
  if (!entry.link) return null;
  const link = addFetchedValues(entry.link, getFetchedValues(record.link));
  return { ...createSyncedRecord(link), link: { ...link, id: record.link.id } };
}

interface Resolution {
  /** Null removes the record. */
  record: LinkRecord | null;
  /** The version to keep as a conflict copy. */
  supersededVersion?: Link;
}

function resolveRemoteDelete(record: LinkRecord, entry: RemoteEntry): Resolution {
  if (!isLive(record)) return { record: null };
  // Only a restored backup has the id of a deleted link without ever having been uploaded.
  const isRestored = record.baseUpdatedAt === null && record.unacknowledgedUploads.length === 0;
  if (isRestored || isLocalLater(record, entry)) return { record: rebaseRecord(record, entry) };
  return { record: null, supersededVersion: record.link };
}

function resolveLocalDelete(record: LinkRecord, entry: RemoteEntry, remote: Link): Resolution {
  if (isLocalLater(record, entry))
    return { record: rebaseRecord(record, entry), supersededVersion: remote };
  return { record: acceptEntry(record, entry) };
}

function getAncestors(record: LinkRecord, entry: RemoteEntry): LinkContent[] {
  const { baseContent, baseUpdatedAt, unacknowledgedUploads } = record;
  // A server that was restored from a backup can hold a version older than the base.
  if (!baseContent || !baseUpdatedAt || entry.updatedAt < baseUpdatedAt) return [];
  return [baseContent, ...unacknowledgedUploads];
}

function resolveEdits(record: LinkRecord, entry: RemoteEntry, remote: Link): Resolution {
  const local = record.link;
  const laterSide = isLocalLater(record, entry) ? 'local' : 'remote';
  const merge = mergeVersions({ local, remote, ancestors: getAncestors(record, entry), laterSide });
  const earlierVersion = laterSide === 'local' ? remote : local;
  return {
    record: hasSameContent(merge.value, remote)
      ? acceptEntry(record, entry)
      : rebaseRecord(setRecordContent(record, merge.value, local.updatedAt), entry),
    supersededVersion: merge.hasConflict ? earlierVersion : undefined,
  };
}

function resolveEntry(record: LinkRecord, entry: RemoteEntry): Resolution {
  if (record.link.syncState === 'synced') return { record: acceptEntry(record, entry) };
  if (!entry.link) return resolveRemoteDelete(record, entry);
  if (isLive(record) && hasSameContent(record.link, entry.link)) {
    return { record: acceptEntry(record, entry) };
  }
  if (isOwnUpload(record, entry.link)) return { record: rebaseRecord(record, entry) };
  return isLive(record)
    ? resolveEdits(record, entry, entry.link)
    : resolveLocalDelete(record, entry, entry.link);
}

/** Applies a pulled entry, or the response to an upload. Returns the conflict copy, if any. */
export async function reconcileRecord(
  transaction: LinkTransaction,
  record: LinkRecord,
  entry: RemoteEntry,
): Promise<Link | null> {
  if (entry.updatedAt === record.baseUpdatedAt) return null;

  const { record: resolvedRecord, supersededVersion } = resolveEntry(record, entry);
  // The copy is written first, so that a crash between the two writes loses neither version.
  const conflictCopy = supersededVersion
    ? await insertCopy(transaction, record, supersededVersion, 'conflict')
    : null;
  if (resolvedRecord) await transaction.writeRecord(resolvedRecord);
  else await transaction.removeRecord(record.link.id);
  return conflictCopy;
}
