import { createDraftFromLink } from '@/lib/draft/draft';
import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { createFakeStorage } from '@/test/fakes/storage';
import { createLinkContent } from '@/test/fixtures/links';

import { findLinkByName, saveDraft } from './saveDraft';

/** A stored link at 18 GHz, and a request to overwrite it with an edit to 23 GHz. */
async function editStoredLink() {
  const store = await loadLinkStore(createFakeStorage());
  await store.createLink(createLinkContent());
  const [link] = store.getLinks();
  const draft = createDraftFromLink(link);
  draft.plan.freqGHz = 23;
  return { store, link, request: { draft, name: link.name, targetId: link.id } };
}

test('a change stored since the link was opened is kept as a conflict copy', async () => {
  const { store, link, request } = await editStoredLink();
  await store.updateLink(link.id, () => ({ ...link, freqGHz: 11 }));

  expect(await saveDraft(store, request)).toMatchObject({
    value: {
      link: { id: link.id, freqGHz: 23 },
      conflictCopy: { name: 'Hill–Tower (conflict)', freqGHz: 11 },
    },
  });
});

test('a link deleted since it was opened is created again', async () => {
  const { store, link, request } = await editStoredLink();
  await store.deleteLink(link.id);

  await saveDraft(store, request);
  expect(store.getLinks()).toMatchObject([{ name: 'Hill–Tower', freqGHz: 23 }]);
});

test('among links with one name, the open link is the one found', async () => {
  const store = await loadLinkStore(createFakeStorage());
  await store.createLinks([createLinkContent(), createLinkContent()]);
  const links = store.getLinks();
  expect(findLinkByName(links, ' hill–TOWER ', links[1].id)).toBe(links[1]);
});
