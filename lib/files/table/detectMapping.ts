import minBy from 'lodash/minBy';

import { parsePosition } from '@/lib/geo/parseCoordinates';
import { getOtherSiteId, SITE_IDS } from '@/lib/link/sites';

import { type ColumnMapping, isLinkMapping } from './columnMapping';
import type { Table, TableColumn } from './table';
import { type Assignment, FIELDS, isCoordinateField, isSiteField } from '../survey/fields';
import { parseNumberCell, splitNumberList } from '../survey/parseCell';
import { type HeaderMatch, recognizeHeader } from '../survey/recognizeHeader';
import type { Unit } from '../survey/units';

type ColumnMatch = HeaderMatch & TableColumn & { columnIndex: number };

const HEMISPHERE_PATTERN = /^([NSEW]|north|south|east|west)$/i;
const INTEGER_PATTERN = /^[-−]?\d+$/;
/** An empty header is the rest of a merged cell. */
const SUBDIVISION_HEADER_PATTERN = /^[ms'"′″]?$|(^|[^a-z]|lat|long?|lng)(min|sec)/i;

/** Whether `column` holds the minutes, seconds or hemisphere of the coordinate to its left. */
function isCoordinatePart(column: TableColumn, previous: ColumnMatch | undefined): boolean {
  if (!previous || !['lat', 'lng', 'coordinatePart'].includes(previous.fieldId)) return false;
  if (column.samples.length === 0) return false;
  return (
    column.samples.every((text) => HEMISPHERE_PATTERN.test(text)) ||
    (SUBDIVISION_HEADER_PATTERN.test(column.header) && INTEGER_PATTERN.test(previous.samples[0]))
  );
}

function matchColumns(columns: TableColumn[]): ColumnMatch[] {
  const matches: ColumnMatch[] = [];
  columns.forEach((column, columnIndex) => {
    const previous = matches.find((match) => match.columnIndex === columnIndex - 1);
    const match: HeaderMatch | null = isCoordinatePart(column, previous)
      ? { fieldId: 'coordinatePart', siteId: null, unit: null, rank: 0 }
      : recognizeHeader(column.header);
    // A "Location" column often holds an address.
    const isAddress =
      match?.fieldId === 'position' && !column.samples.some((text) => parsePosition(text).ok);
    if (match && !isAddress) matches.push({ ...match, ...column, columnIndex });
  });
  return matches;
}

/** A repeated header means A and then B. "Latitude" beside "Remote latitude" means A. */
function inferSite(match: ColumnMatch, matches: ColumnMatch[]): ColumnMatch {
  if (match.siteId || !isSiteField(match.fieldId)) return match;
  const siblings = matches.filter((other) => other.fieldId === match.fieldId);
  const namedSiteIds = SITE_IDS.filter((id) => siblings.some((other) => other.siteId === id));
  if (namedSiteIds.length === 1) return { ...match, siteId: getOtherSiteId(namedSiteIds[0]) };

  const header = match.header.toLowerCase();
  const repeats = siblings.filter((other) => other.header.toLowerCase() === header).slice(-2);
  const isRepeated = namedSiteIds.length === 0 && repeats.length === 2;
  return isRepeated ? { ...match, siteId: SITE_IDS[repeats.indexOf(match)] ?? null } : match;
}

/** In a table of links, a column without a site applies to both unless the sites have their own. */
function selectLinkColumns(matches: ColumnMatch[]): ColumnMatch[] {
  return matches.flatMap((match): ColumnMatch[] => {
    if (match.siteId || !isSiteField(match.fieldId)) return [match];
    if (match.fieldId === 'siteName') {
      const rank = match.rank + FIELDS.linkName.headerPatterns.length;
      return [{ ...match, fieldId: 'linkName', rank }];
    }
    const isOverridden = matches.some((other) => other.fieldId === match.fieldId && other.siteId);
    return isOverridden || isCoordinateField(match.fieldId) ? [] : [match];
  });
}

/** A datasheet gain needs a frequency, which a site does not have. */
function selectSiteColumns(matches: ColumnMatch[]): ColumnMatch[] {
  return matches.filter(
    ({ fieldId, siteId }) =>
      fieldId === 'coordinatePart' || (isSiteField(fieldId) && fieldId !== 'gainDbi' && !siteId),
  );
}

function isBestMatch(match: ColumnMatch, matches: ColumnMatch[]): boolean {
  const competitors = matches.filter(
    (other) => other.fieldId === match.fieldId && other.siteId === match.siteId,
  );
  return match.fieldId === 'coordinatePart' || minBy(competitors, 'rank') === match;
}

/** Infers a unit only for the fields whose valid values in different units do not overlap. */
function inferUnit({ fieldId, siteId, samples }: ColumnMatch): Unit | null {
  if (fieldId !== 'freqGHz' && fieldId !== 'efficiencyPct') return null;
  const texts = samples.map((sample) => splitNumberList(sample)[0]);
  const countErrors = (unit: Unit): number =>
    texts.filter((text) => !parseNumberCell({ fieldId, siteId, unit, text }, fieldId).ok).length;
  return minBy(FIELDS[fieldId].units, countErrors) ?? null;
}

function createAssignment(match: ColumnMatch): Assignment {
  return { fieldId: match.fieldId, siteId: match.siteId, unit: match.unit ?? inferUnit(match) };
}

/** The meaning of each column, from its header and its first values. */
export function detectMapping({ columns }: Table): ColumnMapping {
  const headerMatches = matchColumns(columns);
  const linkMatches = headerMatches.map((match) => inferSite(match, headerMatches));
  const matches = isLinkMapping(linkMatches)
    ? selectLinkColumns(linkMatches)
    : selectSiteColumns(headerMatches);

  return columns.map((_, columnIndex) => {
    const match = matches.find((candidate) => candidate.columnIndex === columnIndex);
    return match && isBestMatch(match, matches) ? createAssignment(match) : null;
  });
}
