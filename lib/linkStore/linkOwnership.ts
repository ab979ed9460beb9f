import type { Link } from '@/lib/link/schema';

import { isLive, type LinkRecord, setRecordOwner } from './linkRecord';
import { claimRecord, type LinkTransaction } from './linkTransaction';

function getRecordsByOwner(transaction: LinkTransaction, ownerId: string | null): LinkRecord[] {
  return transaction.getRecords().filter(({ link }) => link.ownerId === ownerId);
}

/** False while signed out, when `userId` is null. */
export function belongsToOtherAccount(
  { ownerId }: Pick<Link, 'ownerId'>,
  userId: string | null,
): boolean {
  return ownerId !== null && userId !== null && ownerId !== userId;
}

export function countUnownedLinks(links: readonly Link[]): number {
  return links.filter((link) => link.ownerId === null).length;
}

export async function claimUnownedLinks(transaction: LinkTransaction): Promise<void> {
  for (const record of getRecordsByOwner(transaction, null)) {
    await transaction.writeRecord(claimRecord(transaction, record));
  }
}

/** For a sign-out. Pending changes to synced links stay with `ownerId` until it returns. */
export async function releaseNeverSyncedLinks(
  transaction: LinkTransaction,
  ownerId: string,
): Promise<void> {
  for (const record of getRecordsByOwner(transaction, ownerId)) {
    if (isLive(record) && record.baseUpdatedAt === null) {
      await transaction.writeRecord(setRecordOwner(record, null));
    }
  }
}

/** For a deleted account. */
export async function releaseAllLinks(
  transaction: LinkTransaction,
  ownerId: string,
): Promise<void> {
  for (const record of getRecordsByOwner(transaction, ownerId)) {
    if (isLive(record)) await transaction.writeRecord(setRecordOwner(record, null));
    else await transaction.removeRecord(record.link.id);
  }
}
