import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { createFakeStorage } from '@/test/fakes/storage';
import { getValue } from '@/test/fixtures/files';
import { createLinkContent } from '@/test/fixtures/links';

import { parseSurveyCsv } from '../parseSurveyCsv';
import { connectSites } from './connectSites';
import { storeLinks } from './storeLinks';

function connectRows(...rows: string[]) {
  const [hub, ...remotes] = getValue(parseSurveyCsv(['Name,Lat,Long', ...rows].join('\n'))).sites;
  return connectSites(hub, remotes);
}

test('names the links from a hub after their sites, and numbers a name that is taken', async () => {
  const store = await loadLinkStore(createFakeStorage());
  await store.createLink(createLinkContent({ name: 'hub – mill' }));
  const { links } = connectRows('Hub,47,0', 'Mill,47,1', 'Mill,47,2', ',47,3');
  expect(getValue(await storeLinks(store, links))).toMatchObject([
    { name: 'Hub – Mill (2)', siteA: { lng: 0 }, siteB: { lng: 1 } },
    { name: 'Hub – Mill (3)', siteA: { lng: 0 }, siteB: { lng: 2 } },
    { name: 'Hub – Site B', siteA: { lng: 0 }, siteB: { lng: 3 } },
  ]);
});

test('stores nothing the second time', async () => {
  const store = await loadLinkStore(createFakeStorage());
  const { links } = connectRows('Hub,47,0', 'Mill,47,1');
  await storeLinks(store, links);
  await storeLinks(store, links);
  expect(store.getLinks()).toHaveLength(1);
});

test('rejects a remote at the position of the hub', () => {
  expect(connectRows('Hub,47,0', 'Hub roof,47,0')).toEqual({
    links: [],
    rejectedRows: [
      { rowNumber: 3, name: 'Hub roof', reason: 'The sites must be at least 10 m apart.' },
    ],
  });
});
