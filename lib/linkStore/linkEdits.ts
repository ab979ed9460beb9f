import isEqual from 'lodash/isEqual';
import { v4 as createRandomUuid } from 'uuid';

import { hasSameContent, type LinkContent } from '@/lib/link/content';
import {
  addFetchedValues,
  applyFetchedValues,
  type FetchedValues,
  getFetchedValues,
} from '@/lib/link/fetchedValues';
import { mergeVersions } from '@/lib/link/mergeVersions';
import type { Link } from '@/lib/link/schema';
import { hasMeasurementsOfOtherPath } from '@/lib/link/sites';

import { createRecord, getTimestampAfter, markRecordDeleted, setRecordContent } from './linkRecord';
import {
  checkLinkLimit,
  claimRecord,
  getLiveRecord,
  insertCopy,
  type LinkTransaction,
} from './linkTransaction';

export interface SavedEdits {
  link: Link;
  /** The stored version, if it had changes that the edits replaced. */
  conflictCopy?: Link;
  /** The stored version, if it had measurements and the edits moved the link to another path. */
  previousPathCopy?: Link;
}

export async function createLinks(
  transaction: LinkTransaction,
  contents: readonly LinkContent[],
): Promise<Link[]> {
  checkLinkLimit(transaction, contents.length);
  const createdAt = new Date(transaction.timeMs).toISOString();
  const links: Link[] = [];
  try {
    for (const content of contents) {
      const version = { ...content, id: createRandomUuid(), createdAt, updatedAt: createdAt };
      const record = await transaction.writeRecord(createRecord(version, transaction.ownerId));
      links.push(record.link);
    }
  } catch (error) {
    // A retry would duplicate the links written so far.
    for (const link of links) await transaction.removeRecord(link.id);
    throw error;
  }
  return links;
}

export async function updateLink(
  transaction: LinkTransaction,
  id: string,
  getContent: (link: Link) => LinkContent,
): Promise<Link> {
  const record = claimRecord(transaction, getLiveRecord(transaction, id));
  const { link } = record;
  const content = getContent(link);
  const updatedRecord = hasSameContent(link, content)
    ? { ...record, link: addFetchedValues(link, getFetchedValues(content)) }
    : setRecordContent(record, content, getTimestampAfter(link.updatedAt, transaction.timeMs));
  return (await transaction.writeRecord(updatedRecord)).link;
}

export async function saveEdits(
  transaction: LinkTransaction,
  baseline: Link,
  content: LinkContent,
): Promise<SavedEdits> {
  const record = getLiveRecord(transaction, baseline.id);
  const storedName = record.link.name;
  // Names stay out of the merge: renaming the open link in the list is no conflict.
  const merge = mergeVersions({
    local: { ...content, name: storedName },
    remote: record.link,
    ancestors: [{ ...baseline, name: storedName }],
    laterSide: 'local',
  });
  const copies: Omit<SavedEdits, 'link'> = {};
  if (merge.hasConflict) {
    copies.conflictCopy = await insertCopy(transaction, record, record.link, 'conflict');
  } else if (hasMeasurementsOfOtherPath(record.link, merge.value)) {
    copies.previousPathCopy = await insertCopy(transaction, record, record.link, 'previous path');
  }
  const name = content.name === baseline.name ? storedName : content.name;
  const link = await updateLink(transaction, baseline.id, () => ({ ...merge.value, name }));
  return { link, ...copies };
}

export async function deleteLink(transaction: LinkTransaction, id: string): Promise<void> {
  const record = getLiveRecord(transaction, id);
  const mayBeOnServer = record.baseUpdatedAt !== null || record.unacknowledgedUploads.length > 0;
  if (record.link.ownerId === null || !mayBeOnServer) return transaction.removeRecord(id);

  const deletedAt = getTimestampAfter(record.link.updatedAt, transaction.timeMs);
  await transaction.writeRecord(markRecordDeleted(record, deletedAt));
}

export async function fillFetchedValues(
  transaction: LinkTransaction,
  id: string,
  values: FetchedValues,
): Promise<void> {
  const record = getLiveRecord(transaction, id);
  const link = applyFetchedValues(record.link, values);
  if (!isEqual(link, record.link)) await transaction.writeRecord({ ...record, link });
}
