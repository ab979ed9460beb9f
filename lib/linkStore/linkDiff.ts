import sortedIndexBy from 'lodash/sortedIndexBy';

import type { Link } from '@/lib/link/schema';
import { countCommonEnds } from '@/lib/util/commonEnds';

import { isLive, type LinkRecord } from './linkRecord';

/** The largest value of a `Date`. */
const MAX_TIME_MS = 8.64e15;

/** `previous` is null for a new link, and `current` for a deleted one. */
export interface LinkChange {
  previous: Link | null;
  current: Link | null;
}

function dropCommonEnds<T>(first: readonly T[], second: readonly T[]): T[][] {
  const { prefixCount, suffixCount } = countCommonEnds(first, second);
  return [first, second].map((items) => items.slice(prefixCount, items.length - suffixCount));
}

function indexLiveLinks(records: LinkRecord[]): Map<string, Link> {
  return new Map(records.filter(isLive).map(({ link }) => [link.id, link]));
}

/** Records keep their order and identity across writes, so only the changed span is indexed. */
export function listLinkChanges(
  previousRecords: readonly LinkRecord[],
  records: readonly LinkRecord[],
): LinkChange[] {
  const [previousLinks, links] = dropCommonEnds(previousRecords, records).map(indexLiveLinks);
  return [...new Set([...previousLinks.keys(), ...links.keys()])]
    .map((id) => ({ previous: previousLinks.get(id) ?? null, current: links.get(id) ?? null }))
    .filter(({ previous, current }) => previous !== current);
}

/** Orders links by last edit, newest first, then by name and id. */
function getSortKey({ updatedAt, name, id }: Link): string {
  return [MAX_TIME_MS - Date.parse(updatedAt), name, id].join('\0');
}

/** Returns `sortedLinks` with `changes` applied, the last edited first, without sorting anew. */
export function applyLinkChanges(sortedLinks: readonly Link[], changes: LinkChange[]): Link[] {
  const links = sortedLinks.slice();
  for (const { previous, current } of changes) {
    if (previous) links.splice(links.indexOf(previous), 1);
    if (current) links.splice(sortedIndexBy(links, current, getSortKey), 0, current);
  }
  return links;
}
