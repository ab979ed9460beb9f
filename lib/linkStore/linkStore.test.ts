import { createFakeStorage } from '@/test/fakes/storage';
import { createLinkContent, createLinkContents } from '@/test/fixtures/links';
import { unwrapResult } from '@/test/unwrapResult';

import { loadLinkStore } from './linkStore';

async function createStore(linkCount: number) {
  const storage = createFakeStorage();
  let timeMs = 0;
  const store = await loadLinkStore(storage, () => (timeMs += 1000));
  const links = await unwrapResult(store.createLinks(createLinkContents(linkCount)));
  return { storage, store, links };
}

test('links survive a restart, the last edited first', async () => {
  const { storage, store, links } = await createStore(3);
  await store.updateLink(links[2].id, (link) => ({ ...link, freqGHz: 23 }));
  await store.deleteLink(links[0].id);

  const reloadedStore = await loadLinkStore(storage);

  expect(reloadedStore.getLinks()).toMatchObject([{ name: 'Link 3', freqGHz: 23 }, links[1]]);
});

test('saving one of 500 links writes only its own key', async () => {
  const { storage, store, links } = await createStore(500);
  const writeItem = jest.spyOn(storage, 'writeItem');

  await store.updateLink(links[7].id, (link) => ({ ...link, freqGHz: 23 }));

  expect(writeItem.mock.calls).toEqual([[`link/${links[7].id}`, expect.any(String)]]);
});

test('concurrent updates of one link each see the previous result', async () => {
  const { store, links } = await createStore(1);

  await Promise.all([
    store.updateLink(links[0].id, (link) => ({ ...link, freqGHz: 23 })),
    store.updateLink(links[0].id, (link) => ({ ...link, txPowerDbm: 10 })),
  ]);

  expect(store.getLinks()).toMatchObject([{ freqGHz: 23, txPowerDbm: 10 }]);
});

test('an invalid link is refused and not stored', async () => {
  const { storage, store } = await createStore(0);

  const result = await store.createLink(createLinkContent({ freqGHz: 0 }));

  expect(result).toEqual({ ok: false, error: 'invalidLink' });
  expect(storage.items.size).toBe(0);
});

describe('the limit of 500 links', () => {
  test('admits one of two concurrent creations at 499', async () => {
    const { store } = await createStore(499);

    const results = await Promise.all(createLinkContents(2).map(store.createLink));

    expect(results).toMatchObject([{ ok: true }, { ok: false, error: 'limitReached' }]);
  });

  test('refuses a batch that would exceed it as a whole', async () => {
    const { store } = await createStore(499);

    const result = await store.createLinks(createLinkContents(2));

    expect(result).toEqual({ ok: false, error: 'limitReached' });
    expect(store.getLinks()).toHaveLength(499);
  });
});

describe('a failed write', () => {
  test('is returned, changes nothing and does not block the next write', async () => {
    const { storage, store, links } = await createStore(1);
    const failure = { ok: false, error: 'storageFailed' };
    storage.failures.write = true;

    expect(await store.createLink(createLinkContent())).toEqual(failure);
    expect(await store.updateLink(links[0].id, () => createLinkContent())).toEqual(failure);
    expect(await store.deleteLink(links[0].id)).toEqual(failure);
    expect(store.getLinks()).toEqual(links);

    storage.failures.write = false;
    expect(await store.deleteLink(links[0].id)).toEqual({ ok: true });
  });

  test('in the middle of a batch leaves none of the batch', async () => {
    const { storage, store } = await createStore(0);
    const { writeItem } = storage;
    jest
      .spyOn(storage, 'writeItem')
      .mockImplementationOnce(writeItem)
      .mockRejectedValueOnce(new Error('database or disk is full'));

    const result = await store.createLinks(createLinkContents(3));

    expect(result).toEqual({ ok: false, error: 'storageFailed' });
    expect(storage.items.size).toBe(0);
  });
});

describe('an unreadable record', () => {
  test.each([
    ['is truncated', (text: string) => text.slice(0, 40)],
    ['has a later version', (text: string) => text.replace('"version":1', '"version":2')],
    ['fails the schema', (text: string) => text.replace('"freqGHz":18', '"freqGHz":0')],
  ])('that %s is counted, hides no other and is never overwritten', async (_, corruptText) => {
    const { storage, links } = await createStore(2);
    const key = `link/${links[0].id}`;
    const corruptedText = corruptText(storage.items.get(key)!);
    storage.items.set(key, corruptedText);

    const store = await loadLinkStore(storage);
    expect(store.getState().unreadableCount).toBe(1);
    expect(store.getLinks()).toEqual([links[1]]);

    await store.restoreLinks(links);
    expect(store.getLinks()).toHaveLength(2);
    expect(storage.items.get(key)).toBe(corruptedText);
  });

  test('that fails the batch read hides no other', async () => {
    const { storage, links } = await createStore(2);
    const error = new Error('Row too big to fit into CursorWindow');
    jest.spyOn(storage, 'readItems').mockRejectedValue(error);
    jest.spyOn(storage, 'readItem').mockRejectedValueOnce(error);

    const store = await loadLinkStore(storage);

    expect(store.getState().unreadableCount).toBe(1);
    expect(store.getLinks()).toEqual([links[1]]);
  });
});
