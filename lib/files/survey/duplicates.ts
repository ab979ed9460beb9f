import sortBy from 'lodash/sortBy';

import { formatNumber } from '@/lib/format/numbers';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { LinkPlan } from '@/lib/link/schema';

import { getLinkName, type RejectedRow, type SurveyLink } from './survey';

/** Five decimals are about 1 m, so the same position in another notation has the same key. */
export function getPositionKey({ lat, lng }: Coordinates): string {
  return `${formatNumber(lat, 5)},${formatNumber(lng, 5)}`;
}

/** Coordinates, heights and frequency, in either direction. */
function getLinkKey({ siteA, siteB, freqGHz }: LinkPlan): string {
  const siteKeys = [siteA, siteB].map(
    (site) => `${getPositionKey(site)},${formatNumber(site.antennaHeightM)}`,
  );
  return [...siteKeys.sort(), formatNumber(freqGHz, 6)].join(';');
}

/** Every value of the link, in either direction. */
function getContentKey({ siteA, siteB, provenance, ...fields }: SurveyLink): string {
  return JSON.stringify([sortBy([siteA, siteB], ['lat', 'lng']), fields]);
}

/**
 * Separates the links that are already saved, or that repeat an earlier one exactly. Rows of one
 * file that share a path but differ in name or equipment are alternatives, and all are kept.
 */
export function separateDuplicates(
  links: readonly SurveyLink[],
  savedLinks: readonly (LinkPlan & { name: string })[],
): { newLinks: SurveyLink[]; duplicates: RejectedRow[] } {
  const savedNames = new Map(savedLinks.map((link) => [getLinkKey(link), link.name]));
  const contentKeys = new Set<string>();
  const newLinks: SurveyLink[] = [];
  const duplicates: RejectedRow[] = [];

  for (const link of links) {
    const savedName = savedNames.get(getLinkKey(link));
    const contentKey = getContentKey(link);
    if (savedName || contentKeys.has(contentKey)) {
      const reason = savedName ? `Already saved as “${savedName}”.` : 'Repeated in this file.';
      duplicates.push({ rowNumber: link.provenance.rowNumber, name: getLinkName(link), reason });
    } else {
      newLinks.push(link);
    }
    contentKeys.add(contentKey);
  }
  return { newLinks, duplicates };
}
