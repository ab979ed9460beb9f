import type { LinkEntry } from '@/lib/api/types';
import { type Link, linkSchema } from '@/lib/link/schema';

/** The server's version of a link. */
export interface RemoteEntry {
  remoteId: string;
  updatedAt: string;
  /** Null for a tombstone. */
  link: Link | null;
}

/** Returns null for a link that this version of the app cannot validate. */
export function parseRemoteEntry(entry: LinkEntry): RemoteEntry | null {
  const { id: remoteId, updatedAt, deletedAt } = entry;
  if (deletedAt) return { remoteId, updatedAt, link: null };
  const { data: link } = linkSchema.safeParse({ ...entry, syncState: 'synced' });
  return link ? { remoteId, updatedAt, link } : null;
}
