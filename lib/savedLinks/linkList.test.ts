import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';
import type { Link } from '@/lib/link/schema';
import { changeSite, createLinkContent } from '@/test/fixtures/links';

import {
  createListItems,
  filterItems,
  type LinkListItem,
  searchItems,
  sortItems,
} from './linkList';

function createItems(rows: [name: string, lng?: number, status?: ClearanceStatus][]) {
  const links = rows.map(
    ([name, lng = 0.1]) =>
      ({ ...changeSite(createLinkContent({ name }), 'B', { lng }), id: name }) as Link,
  );
  const thumbnails = rows.flatMap(([id, , clearanceStatus]) =>
    clearanceStatus
      ? [[id, { clearanceStatus, terrainAreaPath: '', lineOfSightPath: '' }] as const]
      : [],
  );
  return createListItems(links, new Map(thumbnails));
}

function getNames(items: readonly LinkListItem[]) {
  return items.map((item) => item.link.name);
}

const ITEMS = createItems([
  ['Site 10', 0.4, 'clear'],
  ['Zell', 0.1, 'blocked'],
  ['site 2', 0.2],
  ['Évora', 0.3, 'clear'],
]);

test.each([
  ['ZURICH', 'Zürich Nord'],
  ['zürich', 'Zurich Nord'],
  ['da nang', 'Đà Nẵng – Hội An'],
  ['lodz', 'Łódź'],
  ['izmir', 'İzmir'],
  ['hill-tower', 'Hill–Tower'],
  ['ridge-water', 'Ridge – Water tower'],
  [' tower  ridge ', 'Ridge – Water tower'],
  ['john’s', "St John's"],
  ['(2)', 'Depot (2)'],
  ['москва', 'Москва'],
  ['ΚΑΣ', 'Κάστρο'],
])('searching for "%s" finds only "%s"', (searchText, name) => {
  expect(getNames(searchItems(createItems([[name], ['Quarry']]), searchText))).toEqual([name]);
});

test.each([
  ['lastEdit', ['Site 10', 'Zell', 'site 2', 'Évora']],
  ['name', ['Évora', 'site 2', 'Site 10', 'Zell']],
  ['distance', ['Zell', 'site 2', 'Évora', 'Site 10']],
  ['clearanceStatus', ['Évora', 'Site 10', 'Zell', 'site 2']],
] as const)('sorting by %s gives %j', (sortOrder, expectedNames) => {
  expect(getNames(sortItems(ITEMS, sortOrder))).toEqual(expectedNames);
});

test('a link whose status is not computed yet is filtered as unknown, not as clear', () => {
  expect(getNames(filterItems(ITEMS, 'clear'))).toEqual(['Site 10', 'Évora']);
  expect(getNames(filterItems(ITEMS, 'unknown'))).toEqual(['site 2']);
});

test('only the item whose status has arrived is replaced', () => {
  const links = createItems([['First'], ['Second']]).map((item) => item.link);
  const previousItems = createListItems(links, new Map());
  const items = createListItems(links, new Map([['First', null]]));

  expect(items[0].isChecking).toBe(false);
  expect(items[1]).toBe(previousItems[1]);
});
