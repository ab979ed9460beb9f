import type { Thumbnail } from '@/lib/chart/thumbnail';
import { computeDistanceKm } from '@/lib/geo/geodesy';
import type { Link } from '@/lib/link/schema';
import type { ClearanceStatus } from '@/lib/path/pathAnalysis';

import { createNameMatcher, foldText } from './search';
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

interface LinkKeys {
  distanceKm: number;
  foldedName: string;
  /** `foldedName` with padded numbers, so that "Site 2" precedes "Site 10". */
  sortableName: string;
}

export interface LinkListItem extends LinkKeys {
  link: Link;
  thumbnail: Thumbnail | null;
  /** 'unknown' without a profile, and while `isChecking`. */
  clearanceStatus: ClearanceStatus;
  isChecking: boolean;
}

// A link object is immutable, so each version's keys are derived once.
const keyCache = new WeakMap<Link, LinkKeys>();

function getLinkKeys(link: Link): LinkKeys {
  const cachedKeys = keyCache.get(link);
  if (cachedKeys) return cachedKeys;

  const foldedName = foldText(link.name);
  const keys = {
    distanceKm: computeDistanceKm(link.siteA, link.siteB),
    foldedName,
    sortableName: foldedName.replace(/\d+/g, (digits) => digits.padStart(12, '0')),
  };
  keyCache.set(link, keys);
  return keys;
}

export function createListItems(links: readonly Link[], thumbnails: Thumbnails): LinkListItem[] {
  return links.map((link) => {
    const { distanceKm, foldedName, sortableName } = getLinkKeys(link);
    const thumbnail = thumbnails.get(link.id);
    return {
      link,
      distanceKm,
      foldedName,
      sortableName,
      thumbnail: thumbnail ?? null,
      clearanceStatus: thumbnail?.clearanceStatus ?? 'unknown',
      isChecking: thumbnail === undefined,
    };
  });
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
