import type { Thumbnail } from '@/lib/chart/thumbnail';
import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';
import { computeDistanceKm } from '@/lib/geo/geodesy';
import { createNameMatcher, foldText } from '@/lib/input/searchText';
import type { Link } from '@/lib/link/schema';

import type { Thumbnails } from './thumbnailStore';

/** Best first. */
export const CLEARANCE_STATUSES: readonly ClearanceStatus[] = [
  'clear',
  'marginal',
  'blocked',
  'unknown',
];

export type SortOrder = 'lastEdit' | 'name' | 'distance' | 'clearanceStatus';
export type ClearanceFilter = ClearanceStatus | 'all';

export interface LinkListItem {
  link: Link;
  distanceKm: number;
  foldedName: string;
  /** `foldedName` with padded numbers, so that "Site 2" precedes "Site 10". */
  sortableName: string;
  thumbnail: Thumbnail | null;
  /** 'unknown' without a profile, and while `isChecking`. */
  clearanceStatus: ClearanceStatus;
  isChecking: boolean;
}

// An item keeps its identity until its link or thumbnail changes, so FlashList skips its row.
const itemCache = new WeakMap<Link, LinkListItem>();

function getListItem(link: Link, thumbnails: Thumbnails): LinkListItem {
  const thumbnail = thumbnails.get(link.id) ?? null;
  const isChecking = !thumbnails.has(link.id);
  const cachedItem = itemCache.get(link);
  if (cachedItem?.thumbnail === thumbnail && cachedItem.isChecking === isChecking) {
    return cachedItem;
  }

  const foldedName = foldText(link.name);
  const item = {
    link,
    distanceKm: computeDistanceKm(link.siteA, link.siteB),
    foldedName,
    sortableName: foldedName.replace(/\d+/g, (digits) => digits.padStart(12, '0')),
    thumbnail,
    clearanceStatus: thumbnail?.clearanceStatus ?? 'unknown',
    isChecking,
  };
  itemCache.set(link, item);
  return item;
}

export function createListItems(links: readonly Link[], thumbnails: Thumbnails): LinkListItem[] {
  return links.map((link) => getListItem(link, thumbnails));
}

type Comparator = (first: LinkListItem, second: LinkListItem) => number;

const compareDistances: Comparator = (first, second) => first.distanceKm - second.distanceKm;

const COMPARATORS: Record<Exclude<SortOrder, 'lastEdit'>, Comparator> = {
  name: ({ sortableName: first }, { sortableName: second }) =>
    Number(first > second) - Number(first < second),
  distance: compareDistances,
  clearanceStatus: (first, second) =>
    CLEARANCE_STATUSES.indexOf(first.clearanceStatus) -
      CLEARANCE_STATUSES.indexOf(second.clearanceStatus) || compareDistances(first, second),
};

/** `items` are in the store's order, the last edited first. */
export function sortItems(
  items: readonly LinkListItem[],
  sortOrder: SortOrder,
): readonly LinkListItem[] {
  return sortOrder === 'lastEdit' ? items : [...items].sort(COMPARATORS[sortOrder]);
}

export function searchItems(items: readonly LinkListItem[], searchText: string): LinkListItem[] {
  const matchesName = createNameMatcher(searchText);
  return items.filter((item) => matchesName(item.foldedName));
}

export function filterItems(
  items: readonly LinkListItem[],
  filter: ClearanceFilter,
): readonly LinkListItem[] {
  return filter === 'all' ? items : items.filter((item) => item.clearanceStatus === filter);
}
