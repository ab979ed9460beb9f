import { v4 as createUuid } from 'uuid';

import type { LinkContent } from '@/lib/link/content';
import { createRecord, type Rejection } from '@/lib/storage/linkRecord';
import { encodeRecord } from '@/lib/storage/record';

export type LinkSeed = LinkContent & {
  ageMs?: number;
  ownerId?: string;
  isSynced?: boolean;
  rejection?: Rejection;
};

/** The storage entries of saved links. By default, each is older than the one before it. */
export function createLinkEntries(seeds: LinkSeed[]) {
  const nowMs = Date.now();
  return seeds.map((seed, index): [string, string] => {
    const time = new Date(nowMs - (seed.ageMs ?? index + 1)).toISOString();
    const version = { ...seed, id: createUuid(), createdAt: time, updatedAt: time };
    const record = createRecord(version, seed.ownerId ?? null);
    record.rejection = seed.rejection ?? null;
    if (seed.isSynced) {
      record.link.syncState = 'synced';
      record.baseUpdatedAt = time;
    }
    return [`link/${version.id}`, encodeRecord(record)];
  });
}
