import uniq from 'lodash/uniq';

import { getOtherSiteId, SITE_IDS, type SiteId } from '@/lib/link/sites';

import type { TableColumn } from './table';
import { isCoordinateField, isSiteField } from '../survey/fields';
import type { HeaderMatch } from '../survey/recognizeHeader';

export type ColumnMatch = HeaderMatch & TableColumn & { columnIndex: number };

/** In the order of their first columns. */
function listMarkedSiteIds(matches: ColumnMatch[]): SiteId[] {
  return uniq(matches.flatMap((match) => match.siteId ?? []));
}

/**
 * The two columns that hold the field of `match` for one end each: those with its header, or else
 * equivalent ones with coordinates between them. Adjacent "Height (m)" and "Height (ft)" are no pair.
 */
function findColumnPair(match: ColumnMatch, matches: ColumnMatch[]): ColumnMatch[] {
  const equivalents = matches.filter(
    (other) => other.fieldId === match.fieldId && other.rank === match.rank,
  );
  const header = match.header.toLowerCase();
  const repeats = equivalents.filter((other) => other.header.toLowerCase() === header);
  if (repeats.length >= 2) return repeats.slice(-2);
  if (equivalents.length !== 2 || isCoordinateField(match.fieldId)) return [];

  const [startIndex, endIndex] = equivalents.map((other) => matches.indexOf(other));
  const enclosedMatches = matches.slice(startIndex, endIndex);
  return enclosedMatches.some((other) => isCoordinateField(other.fieldId)) ? equivalents : [];
}

function inferSiteId(match: ColumnMatch, matches: ColumnMatch[]): SiteId | null {
  if (match.siteId || !isSiteField(match.fieldId)) return match.siteId;
  const markedSiteIds = listMarkedSiteIds(
    matches.filter((other) => other.fieldId === match.fieldId),
  );
  if (markedSiteIds.length === 2) return null;
  // "Latitude" beside "Remote latitude" belongs to the other end.
  if (markedSiteIds.length === 1) return getOtherSiteId(markedSiteIds[0]);

  const tableSiteIds = listMarkedSiteIds(matches);
  const orderedSiteIds = tableSiteIds.length === 2 ? tableSiteIds : SITE_IDS;
  return orderedSiteIds[findColumnPair(match, matches).indexOf(match)] ?? null;
}

/** Gives a site to the columns whose header names none, where the other columns imply it. */
export function inferSites(matches: ColumnMatch[]): ColumnMatch[] {
  return matches.map((match) => ({ ...match, siteId: inferSiteId(match, matches) }));
}
