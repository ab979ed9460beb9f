import type { TokenStore } from '@/lib/device/tokenStore';
import type { FileStorage } from '@/lib/storage/fileStorage';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';

/** In-memory storage. Set `failures.read` or `failures.write` to make those operations reject. */
export function createFakeStorage() {
  const items = new Map<string, string>();
  const failures = { read: false, write: false };

  async function runOperation<T>(kind: keyof typeof failures, operation: () => T) {
    if (failures[kind]) throw new Error(`Simulated storage ${kind} failure`);
    return operation();
  }

  const storage: KeyValueStorage = {
    listKeys: () => runOperation('read', () => [...items.keys()]),
    readItem: (key) => runOperation('read', () => items.get(key) ?? null),
    readItems: (keys) => runOperation('read', () => keys.map((key) => items.get(key) ?? null)),
    writeItem: (key, value) => runOperation('write', () => void items.set(key, value)),
    removeItem: (key) => runOperation('write', () => void items.delete(key)),
  };
  return { ...storage, items, failures };
}

/** In-memory files, with the same `failures` as `createFakeStorage`. */
export function createFakeFileStorage() {
  const { listKeys, readItem, writeItem, removeItem, items, failures } = createFakeStorage();
  const fileStorage: FileStorage = {
    listFileNames: async () => [...(await listKeys())],
    readFile: readItem,
    writeFile: writeItem,
    removeFile: removeItem,
  };
  return { ...fileStorage, files: items, failures };
}

/** An in-memory token, with the same `failures` as `createFakeStorage`. */
export function createFakeTokenStore() {
  const { readItem, writeItem, removeItem, failures } = createFakeStorage();
  const tokenStore: TokenStore = {
    readToken: () => readItem('token'),
    writeToken: (token) => writeItem('token', token),
    removeToken: () => removeItem('token'),
  };
  return { ...tokenStore, failures };
}
