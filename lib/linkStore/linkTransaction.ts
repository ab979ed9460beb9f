import { v4 as createRandomUuid, v5 as createNameBasedUuid } from 'uuid';

import { getLinkContent } from '@/lib/link/content';
import { MAX_LINK_COUNT } from '@/lib/link/limits';
import { type CopyLabel, createCopyName } from '@/lib/link/names';
import type { Link } from '@/lib/link/schema';

import {
  createRecord,
  isLive,
  type LinkRecord,
  type LinkVersion,
  setRecordOwner,
} from './linkRecord';
import { type LinkTable, LinkWriteError } from './linkTable';

/** Exclusive access to the table. There is no rollback: each write is final by itself. */
export interface LinkTransaction extends LinkTable {
  /** The signed-in account. */
  ownerId: string | null;
  timeMs: number;
}

export function getLiveRecord(transaction: LinkTransaction, id: string): LinkRecord {
  const record = transaction.getRecord(id);
  if (!record || !isLive(record)) throw new LinkWriteError('notFound');
  return record;
}

function findRecord(
  transaction: LinkTransaction,
  ownerId: string | null,
  remoteId: string,
): LinkRecord | undefined {
  return transaction
    .getRecords()
    .find((record) => record.remoteId === remoteId && record.link.ownerId === ownerId);
}

export function checkLinkLimit(transaction: LinkTransaction, addedCount: number): void {
  const liveCount = transaction.getRecords().filter(isLive).length;
  if (addedCount > 0 && liveCount + addedCount > MAX_LINK_COUNT) {
    throw new LinkWriteError('limitReached');
  }
}

/** Writes a new record, under another local id if its own is taken. */
export function insertRecord(
  transaction: LinkTransaction,
  record: LinkRecord,
): Promise<LinkRecord> {
  const id = transaction.isIdTaken(record.link.id) ? createRandomUuid() : record.link.id;
  return transaction.writeRecord({ ...record, link: { ...record.link, id } });
}

/** Gives an unowned record to the signed-in account, if there is one. */
export function claimRecord(transaction: LinkTransaction, record: LinkRecord): LinkRecord {
  const { ownerId } = transaction;
  if (ownerId === null || record.link.ownerId !== null) return record;
  const isRemoteIdTaken = findRecord(transaction, ownerId, record.remoteId) !== undefined;
  const remoteId = isRemoteIdTaken ? createRandomUuid() : record.remoteId;
  return { ...setRecordOwner(record, ownerId), remoteId };
}

/** Derived from the version, so that a retry or a second device makes no second copy. */
export function getConflictCopyId(original: LinkRecord, version: LinkVersion): string {
  const fingerprint = JSON.stringify([version.updatedAt, getLinkContent(version)]);
  return createNameBasedUuid(fingerprint, original.remoteId);
}

/** Keeps `version` of `original` as a link named "… (label)". The link limit does not apply. */
export async function insertCopy(
  transaction: LinkTransaction,
  original: LinkRecord,
  version: LinkVersion,
  label: CopyLabel,
  ownerId = original.link.ownerId ?? transaction.ownerId,
): Promise<Link> {
  const id = getConflictCopyId(original, version);
  const existingCopy = findRecord(transaction, ownerId, id);
  if (existingCopy) return existingCopy.link;

  const liveRecords = transaction.getRecords().filter(isLive);
  const existingNames = liveRecords.map(({ link }) => link.name);
  const name = createCopyName(version.name, existingNames, label);
  const copy = await insertRecord(transaction, createRecord({ ...version, id, name }, ownerId));
  return copy.link;
}
