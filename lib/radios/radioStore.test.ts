import { createFakeStorage } from '@/test/fakes/storage';
import { TEST_RADIO } from '@/test/fixtures/availability';

import { loadRadioStore, type RadioStore } from './radioStore';

async function createStoreWithRadio() {
  const storage = createFakeStorage();
  const store = await loadRadioStore(storage);
  await store.saveRadio(TEST_RADIO);
  return { storage, store, id: store.library.getState().radios[0].id };
}

function listNames(store: RadioStore) {
  return store.library.getState().radios.map((radio) => radio.name);
}

test('saved radios survive a restart, sorted by name', async () => {
  const { storage, store } = await createStoreWithRadio();
  await store.saveRadio({ ...TEST_RADIO, name: 'another' });
  expect(listNames(await loadRadioStore(storage))).toEqual(['another', 'Test radio']);
});

test('saving with an id replaces that radio', async () => {
  const { storage, store, id } = await createStoreWithRadio();
  await store.saveRadio({ ...TEST_RADIO, name: 'Renamed' }, id);
  expect(listNames(await loadRadioStore(storage))).toEqual(['Renamed']);
});

test('a deleted radio is gone after a restart', async () => {
  const { storage, store, id } = await createStoreWithRadio();
  await store.deleteRadio(id);
  expect(listNames(await loadRadioStore(storage))).toEqual([]);
});

test.each([
  ['save', (store: RadioStore, id: string) => store.saveRadio({ ...TEST_RADIO, name: 'New' }, id)],
  ['delete', (store: RadioStore, id: string) => store.deleteRadio(id)],
])('a failed %s is reported and changes nothing', async (_, write) => {
  const { storage, store, id } = await createStoreWithRadio();
  storage.failures.write = true;
  expect(await write(store, id)).toEqual({ ok: false, error: 'storageFailed' });
  expect(listNames(store)).toEqual(['Test radio']);
});

test('an unreadable record is reported and kept while the others load', async () => {
  const { storage } = await createStoreWithRadio();
  storage.items.set('radio/damaged', '{"version":');
  const store = await loadRadioStore(storage);
  await store.saveRadio({ ...TEST_RADIO, name: 'New' });
  expect(store.library.getState().hasUnreadableRecords).toBe(true);
  expect(listNames(store)).toEqual(['New', 'Test radio']);
  expect(storage.items.get('radio/damaged')).toBe('{"version":');
});

test('restoring twice adds a different radio of the same name once, under a numbered name', async () => {
  const { store } = await createStoreWithRadio();
  const backup = [TEST_RADIO, { ...TEST_RADIO, modes: TEST_RADIO.modes.slice(1) }];
  expect(await store.restoreRadios(backup)).toEqual({ ok: true, value: 1 });
  expect(await store.restoreRadios(backup)).toEqual({ ok: true, value: 0 });
  expect(listNames(store)).toEqual(['Test radio', 'Test radio (2)']);
});

test('restores a radio whose name is a prefix of a saved radio with the same modes', async () => {
  const { store } = await createStoreWithRadio();
  await store.restoreRadios([{ ...TEST_RADIO, name: 'Test' }]);
  expect(listNames(store)).toEqual(['Test', 'Test radio']);
});

test('restoring twice adds no second copy of a name that was truncated for its number', async () => {
  const { store } = await createStoreWithRadio();
  const name = 'x'.repeat(60);
  await store.saveRadio({ ...TEST_RADIO, name });
  const backup = [{ name, modes: TEST_RADIO.modes.slice(1) }];
  await store.restoreRadios(backup);
  expect(await store.restoreRadios(backup)).toEqual({ ok: true, value: 0 });
});
