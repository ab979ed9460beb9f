import uniq from 'lodash/uniq';

import { SITE_IDS, type SiteId } from '@/lib/link/sites';

import { type Assignment, FIELD_IDS, type FieldId, FIELDS, isSiteField } from './fields';
import { findUnit } from './parseCell';

export interface HeaderMatch extends Assignment {
  /** The index of the pattern that matched. Lower is more specific. */
  rank: number;
}

const MAX_HEADER_LENGTH = 80;

const SITE_MARKERS: Record<SiteId, string[]> = {
  A: ['a', '1', 'from', 'near', 'local', 'start', 'source', 'tx', 'hub'],
  B: ['b', '2', 'to', 'far', 'remote', 'end', 'destination', 'rx', 'z'],
};
/** Words that belong to an adjacent site marker: "Site A", "Far end". */
const SITE_NOUNS = ['site', 'end', 'station', 'side', 'point'];

/** Qualifiers that do not change the meaning of a column. */
const QUALIFIER_PATTERN =
  /\b(?:wgs 84|nad 83|gps(?= *[a-z])|decimal|dec|dd|dms|pct|percent|in(?= [a-z]{2}| m\b))\b/g;

/** "(−W)" and "(W+)" have opposite meanings, which the words alone do not show. */
const SIGN_CONVENTION_PATTERN = /\((?=[^)]*[-+−=])\W*(s|w|south|west)\W*\)/i;

const FIELD_PATTERNS = FIELD_IDS.map((fieldId) => ({
  fieldId,
  patterns: FIELDS[fieldId].headerPatterns.map((source) => new RegExp(`^(?:${source})$`)),
}));

/** "siteA_Height (ft)" gives site, a, height, ft. */
function splitWords(header: string): string[] {
  const text = header
    .replace(/[°º]|degrees?/gi, ' deg ')
    .normalize('NFKC')
    .replace(/[GMk]Hz|[dD]B[mi]\b|\bdB\b/g, (unit) => ` ${unit.toLowerCase()}`)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/\b([AB])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replaceAll('_', ' ')
    // Pathloss calls the ends S1 and S2.
    .replace(/\bs([12])\b/, '$1')
    .replace(/\d+/g, ' $& ')
    .replace(/\s+/g, ' ')
    .replace(QUALIFIER_PATTERN, '');
  return text.match(/[a-z]+|\d+/g) ?? [];
}

function matchField(words: string[], siteId: SiteId | null): HeaderMatch | null {
  for (const { fieldId, patterns } of FIELD_PATTERNS) {
    const wordUnits = words.map((word) => findUnit(FIELDS[fieldId].units ?? [], word));
    const name = words.filter((_, index) => !wordUnits[index]).join('');
    const rank = patterns.findIndex((pattern) => pattern.test(name));
    if (rank === -1) continue;
    const units = uniq(wordUnits.filter((unit) => unit !== undefined));
    return { fieldId, siteId, unit: units.length === 1 ? units[0] : null, rank };
  }
  return null;
}

function matchFieldAtMarker(words: string[], markerIndex: number): HeaderMatch | null {
  const siteId = SITE_IDS.find((id) => SITE_MARKERS[id].includes(words[markerIndex]));
  if (!siteId) return null;
  const otherWords = words.filter(
    (word, index) =>
      index !== markerIndex && !(Math.abs(index - markerIndex) === 1 && SITE_NOUNS.includes(word)),
  );
  return matchField(otherWords.length > 0 ? otherWords : ['site'], siteId);
}

function matchFieldOfSite(words: string[]): HeaderMatch | null {
  for (const index of words.keys()) {
    const match = matchFieldAtMarker(words, index);
    if (match) return match;
  }
  return null;
}

/** The losses of one end are only a part of the link's, and "Rx power" is a received level. */
function canOneEndRepresentLink(fieldId: FieldId, words: string[]): boolean {
  return fieldId !== 'extraLossDb' && !(fieldId === 'txPowerDbm' && words.includes('rx'));
}

/** The field, site and unit that a header names. Null if it has any word that is not understood. */
export function recognizeHeader(header: string): HeaderMatch | null {
  if (header.length > MAX_HEADER_LENGTH || !/[a-z]/i.test(header)) return null;
  if (SIGN_CONVENTION_PATTERN.test(header)) return null;
  const words = splitWords(header);
  const match =
    matchField(words, null) ??
    matchFieldOfSite(words) ??
    // "LATA" has no change of case to split at.
    matchFieldOfSite(words.flatMap((word) => word.replace(/^(.{3,})([ab])$/, '$1 $2').split(' ')));

  if (!match?.siteId || isSiteField(match.fieldId)) return match;
  return canOneEndRepresentLink(match.fieldId, words) ? { ...match, siteId: null } : null;
}
