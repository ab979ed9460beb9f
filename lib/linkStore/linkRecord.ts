import { z } from 'zod';

import { getLinkContent, type LinkContent, linkContentSchema } from '@/lib/link/content';
import { type Link, linkSchema } from '@/lib/link/schema';

/** A link as the device stores it, with the state that sync needs. */
export const linkRecordSchema = z.object({
  link: linkSchema,
  /** The id on the server. Two accounts may use one id, so `link.id` can differ from it. */
  remoteId: z.uuid(),
  /** The `updatedAt` of the last server version seen. Null if the link was never synced. */
  baseUpdatedAt: z.iso.datetime().nullable(),
  /** The content of that version, kept only while `link` has changes to upload. */
  baseContent: linkContentSchema.nullable(),
  /** Uploads since that version whose response never arrived, oldest first. */
  unacknowledgedUploads: z.array(linkContentSchema),
  /** Why the server refused the last upload. */
  rejection: z.enum(['limitReached', 'clockAhead', 'invalidLink']).nullable(),
});

export type LinkRecord = z.infer<typeof linkRecordSchema>;
export type Rejection = NonNullable<LinkRecord['rejection']>;

/** A link without its ownership and sync state, as in a backup. */
export type LinkVersion = LinkContent & Pick<Link, 'id' | 'createdAt' | 'updatedAt'>;

export function getLinkVersion(link: LinkVersion): LinkVersion {
  const { id, createdAt, updatedAt } = link;
  return { ...getLinkContent(link), id, createdAt, updatedAt };
}

export function isLive({ link }: LinkRecord): boolean {
  return link.syncState !== 'deleted';
}

export function needsUpload({ link }: LinkRecord, ownerId: string): boolean {
  return link.syncState !== 'synced' && link.ownerId === ownerId;
}

/** Returns max(`timeMs`, `previous` + 1 ms), so that a slow clock cannot lose against the past. */
export function getTimestampAfter(previous: string | null, timeMs: number): string {
  const minimumMs = previous === null ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(timeMs, minimumMs)).toISOString();
}

/** The record of a link that the server has not seen. */
export function createRecord(version: LinkVersion, ownerId: string | null): LinkRecord {
  const syncState = ownerId === null ? 'local' : 'pending';
  return {
    link: { ...getLinkVersion(version), ownerId, syncState, deletedAt: null },
    remoteId: version.id,
    baseUpdatedAt: null,
    baseContent: null,
    unacknowledgedUploads: [],
    rejection: null,
  };
}

/** Makes `record` a live link with `content` that awaits upload if it has an owner. */
export function setRecordContent(
  record: LinkRecord,
  content: LinkContent,
  updatedAt: string,
): LinkRecord {
  const { id, createdAt, ownerId, syncState } = record.link;
  return {
    ...record,
    link: createRecord({ ...content, id, createdAt, updatedAt }, ownerId).link,
    baseContent: syncState === 'synced' ? getLinkContent(record.link) : record.baseContent,
    rejection: null,
  };
}

export function markRecordDeleted(record: LinkRecord, deletedAt: string): LinkRecord {
  const editedRecord = setRecordContent(record, record.link, deletedAt);
  return { ...editedRecord, link: { ...editedRecord.link, syncState: 'deleted', deletedAt } };
}

/** Gives a live link to `ownerId`, or to nobody, as a link that was never synced. */
export function setRecordOwner(record: LinkRecord, ownerId: string | null): LinkRecord {
  const { link, remoteId, unacknowledgedUploads } = record;
  return { ...createRecord(link, ownerId), remoteId, unacknowledgedUploads };
}
