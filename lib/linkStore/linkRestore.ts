import { hasSameContent } from '@/lib/link/content';

import { belongsToOtherAccount } from './linkOwnership';
import {
  createRecord,
  getTimestampAfter,
  isLive,
  type LinkRecord,
  type LinkVersion,
  setRecordContent,
} from './linkRecord';
import {
  checkLinkLimit,
  getConflictCopyId,
  insertCopy,
  insertRecord,
  type LinkTransaction,
} from './linkTransaction';

export interface RestoreSummary {
  /** Links that the device lacked. */
  restoredCount: number;
  /** Links that the device already had. */
  unchangedCount: number;
  /** Links that differ on the device, whose backed-up version was added as a conflict copy. */
  conflictCount: number;
}

interface RestoreStep {
  counter: keyof RestoreSummary;
  write?: () => Promise<unknown>;
}

function findRecordById(transaction: LinkTransaction, id: string): LinkRecord | undefined {
  return transaction.getRecord(id) ?? transaction.getRecords().find((each) => each.remoteId === id);
}

function planRestoreStep(transaction: LinkTransaction, version: LinkVersion): RestoreStep {
  const record = findRecordById(transaction, version.id);
  if (!record) {
    const newRecord = createRecord(version, transaction.ownerId);
    return { counter: 'restoredCount', write: () => insertRecord(transaction, newRecord) };
  }
  const hasOtherOwner = belongsToOtherAccount(record.link, transaction.ownerId);
  if (!isLive(record) && !hasOtherOwner) {
    const updatedAt = getTimestampAfter(record.link.updatedAt, transaction.timeMs);
    const liveRecord = setRecordContent(record, version, updatedAt);
    return { counter: 'restoredCount', write: () => transaction.writeRecord(liveRecord) };
  }
  const hasCopy = findRecordById(transaction, getConflictCopyId(record, version)) !== undefined;
  const hasVersion = isLive(record) && hasSameContent(record.link, version);
  if (hasCopy || hasVersion) return { counter: 'unchangedCount' };
  // A backup names no owner, so its version may be either account's and goes to neither.
  const ownerId = hasOtherOwner ? null : transaction.ownerId;
  return {
    counter: 'conflictCount',
    write: () => insertCopy(transaction, record, version, 'conflict', ownerId),
  };
}

export async function restoreLinks(
  transaction: LinkTransaction,
  versions: readonly LinkVersion[],
): Promise<RestoreSummary> {
  const steps = versions.map((version) => planRestoreStep(transaction, version));
  checkLinkLimit(transaction, steps.filter((step) => step.write).length);

  const summary = { restoredCount: 0, unchangedCount: 0, conflictCount: 0 };
  for (const { counter, write } of steps) {
    await write?.();
    summary[counter] += 1;
  }
  return summary;
}
