import { setImmediate as flushPromises } from 'node:timers/promises';

import { z } from 'zod';

import { createFakeStorage } from '@/test/fakes/storage';

import type { KeyValueStorage } from './keyValueStorage';
import { loadPersistedStore } from './persistedStore';

const loadCounter = (storage: KeyValueStorage) =>
  loadPersistedStore({ storage, key: 'counter', schema: z.number(), defaultValue: 0 });

test('the last of several quick changes is the one that is loaded later', async () => {
  const storage = createFakeStorage();
  const store = await loadCounter(storage);

  for (const value of [1, 2, 3]) store.setState({ value });
  await flushPromises();

  expect((await loadCounter(storage)).getState().value).toBe(3);
});

test('a failed write is reported and keeps the value in memory', async () => {
  const storage = createFakeStorage();
  const store = await loadCounter(storage);
  storage.failures.write = true;

  store.setState({ value: 1 });
  await flushPromises();

  expect(store.getState()).toEqual({ value: 1, problem: 'writeFailed' });
});

test('a record of an unknown version is kept under another key', async () => {
  const storage = createFakeStorage();
  storage.items.set('counter', '{"version":2,"value":7}');

  (await loadCounter(storage)).setState({ value: 1 });
  await flushPromises();

  expect(storage.items.get('unreadable/counter')).toBe('{"version":2,"value":7}');
});

test('a record is not overwritten after a failed read', async () => {
  const storage = createFakeStorage();
  storage.items.set('counter', '{"version":1,"value":7}');
  storage.failures.read = true;

  (await loadCounter(storage)).setState({ value: 1 });
  await flushPromises();

  expect(storage.items.get('counter')).toBe('{"version":1,"value":7}');
});
