import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './keyValueStorage';
import { decodeRecord, encodeRecord } from './record';

interface PersistedStoreOptions<T> {
  storage: KeyValueStorage;
  key: string;
  schema: z.ZodType<T>;
  defaultValue: T;
}

export type StorageProblem = 'unreadable' | 'writeFailed';

export interface PersistedState<T> {
  value: T;
  /** Cleared by the next successful write. */
  problem: StorageProblem | null;
}

export type PersistedStore<T> = StoreApi<PersistedState<T>>;

async function readInitialState<T>(options: PersistedStoreOptions<T>): Promise<PersistedState<T>> {
  const { storage, key, schema, defaultValue } = options;
  const text = await storage.readItem(key);
  if (text === null) return { value: defaultValue, problem: null };

  const value = decodeRecord(text, schema);
  if (value !== null) return { value, problem: null };

  // The next change overwrites `key`, so the record is kept under another one.
  await storage.writeItem(`unreadable/${key}`, text);
  return { value: defaultValue, problem: 'unreadable' };
}

/** Writes one value at a time. Changes during a write are combined into the next write. */
function persistChanges<T>(store: PersistedStore<T>, storage: KeyValueStorage, key: string): void {
  let isWriting = false;

  async function writeLatestValue(): Promise<void> {
    const { value } = store.getState();
    isWriting = true;
    try {
      await storage.writeItem(key, encodeRecord(value));
      store.setState({ problem: null });
    } catch {
      store.setState({ problem: 'writeFailed' });
    }
    isWriting = false;
    if (store.getState().value !== value) await writeLatestValue();
  }

  store.subscribe((state, previousState) => {
    if (state.value !== previousState.value && !isWriting) void writeLatestValue();
  });
}

/** A store whose `value` is read from `key` and written back after every change. */
export async function loadPersistedStore<T>(
  options: PersistedStoreOptions<T>,
): Promise<PersistedStore<T>> {
  try {
    const initialState = await readInitialState(options);
    const store = createStore(() => initialState);
    persistChanges(store, options.storage, options.key);
    return store;
  } catch {
    // The record may be intact after a failed read, so this store never writes.
    return createStore<PersistedState<T>>(() => ({
      value: options.defaultValue,
      problem: 'unreadable',
    }));
  }
}
