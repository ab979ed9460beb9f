import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { decodeRecord, encodeRecord } from '@/lib/storage/record';
import type { WriteError } from '@/lib/storage/writeResult';

import { type LinkRecord, linkRecordSchema } from './linkRecord';

const KEY_PREFIX = 'link/';

/** Aborts a transaction of the link store, which then resolves to `reason`. */
export class LinkWriteError extends Error {
  readonly reason: WriteError;

  constructor(reason: WriteError, cause?: unknown) {
    super(`Link write failed with reason ${reason}.`, { cause });
    this.reason = reason;
  }
}

/** One storage key per record, cached in memory. A write that fails changes neither. */
export interface LinkTable {
  unreadableCount: number;
  getRecord: (id: string) => LinkRecord | undefined;
  /** Returns the same array until the next write. */
  getRecords: () => readonly LinkRecord[];
  /** Also true for the id of an unreadable record, which must not be overwritten. */
  isIdTaken: (id: string) => boolean;
  /** Returns the record as stored. Rejects with a `LinkWriteError`. */
  writeRecord: (record: LinkRecord) => Promise<LinkRecord>;
  /** Rejects with a `LinkWriteError`. */
  removeRecord: (id: string) => Promise<void>;
}

async function readTexts(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  try {
    return await storage.readItems(keys);
  } catch {
    // On Android, one unreadable row fails the whole batch.
    return Promise.all(keys.map((key) => storage.readItem(key).catch(() => null)));
  }
}

function throwStorageError(cause: unknown): never {
  throw new LinkWriteError('storageFailed', cause);
}

/** Rejects when the keys cannot be listed, since any write could then replace an unseen record. */
export async function loadLinkTable(storage: KeyValueStorage): Promise<LinkTable> {
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const texts = await readTexts(storage, keys);
  const records = new Map<string, LinkRecord>();
  const unreadableIds = new Set<string>();
  keys.forEach((key, index) => {
    const id = key.slice(KEY_PREFIX.length);
    const record = decodeRecord(texts[index] ?? '', linkRecordSchema);
    if (record?.link.id === id) records.set(id, record);
    else unreadableIds.add(id);
  });
  let snapshot: LinkRecord[] | null = null;

  return {
    unreadableCount: unreadableIds.size,
    getRecord: (id) => records.get(id),
    getRecords: () => (snapshot ??= Array.from(records.values())),
    isIdTaken: (id) => records.has(id) || unreadableIds.has(id),
    writeRecord: async (uncheckedRecord) => {
      // A record that fails the schema would be unreadable after a restart.
      const { data: record, error } = linkRecordSchema.safeParse(uncheckedRecord);
      if (!record) throw new LinkWriteError('invalidLink', error);
      const { id } = record.link;
      await storage.writeItem(KEY_PREFIX + id, encodeRecord(record)).catch(throwStorageError);
      records.set(id, record);
      snapshot = null;
      return record;
    },
    removeRecord: async (id) => {
      await storage.removeItem(KEY_PREFIX + id).catch(throwStorageError);
      records.delete(id);
      snapshot = null;
    },
  };
}
