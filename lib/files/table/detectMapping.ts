import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';

import { parsePosition } from '@/lib/geo/parseCoordinates';

import { type ColumnMapping, isLinkMapping } from './columnMapping';
import { type ColumnMatch, inferSites } from './inferSites';
import type { Table, TableColumn } from './table';
import { type Assignment, FIELDS, isCoordinateField, isSiteField } from '../survey/fields';
import { parseHemisphere, parseNumberCell, splitNumberList } from '../survey/parseCell';
import { type HeaderMatch, recognizeHeader } from '../survey/recognizeHeader';
import type { Unit } from '../survey/units';

const INTEGER_PATTERN = /^[-−]?\d+$/;
/** An empty header is the rest of a merged cell. */
const SUBDIVISION_HEADER_PATTERN = /^[ms'"′″]?$|(^|[^a-z]|lat|long?|lng)(min|sec)/i;
/** What Excel tables, pandas and QGIS append to a repeated header: "Lat2", "Lat.1", "Lat_1". */
const REPETITION_SUFFIX_PATTERN = /[._]?\d+$/;

function removeRepetitionSuffixes(columns: TableColumn[]): TableColumn[] {
  return columns.map((column, index) => {
    const header = column.header.replace(REPETITION_SUFFIX_PATTERN, '');
    const isRepeated = columns.slice(0, index).some((other) => other.header === header);
    return isRepeated ? { ...column, header } : column;
  });
}

/** Whether `column` holds the minutes, seconds or hemisphere of the coordinate to its left. */
function isCoordinatePart(
  column: TableColumn,
  columnIndex: number,
  matches: ColumnMatch[],
): boolean {
  const previous = matches.at(-1);
  if (previous?.columnIndex !== columnIndex - 1 || column.samples.length === 0) return false;
  const axis = findLast(matches, (match) => match.fieldId !== 'coordinatePart')?.fieldId;
  if (axis !== 'lat' && axis !== 'lng') return false;
  return (
    column.samples.every((text) => parseHemisphere(text, axis).ok) ||
    (SUBDIVISION_HEADER_PATTERN.test(column.header) && INTEGER_PATTERN.test(previous.samples[0]))
  );
}

/**
 * A "Location" often holds an address. An "Elevation" is an angle beside an azimuth, and is zero
 * throughout in a sheet converted from KML.
 */
function hasOtherMeaning(match: ColumnMatch, columns: TableColumn[]): boolean {
  const { fieldId, header, unit, samples } = match;
  if (fieldId === 'position') return !samples.some((text) => parsePosition(text).ok);
  if (fieldId !== 'groundElevM' || /ground/i.test(header)) return false;
  const isAngle = !unit && columns.some((column) => /azimuth|bearing/i.test(column.header));
  return isAngle || samples.every((text) => Number(text) === 0);
}

function matchColumns(columns: TableColumn[]): ColumnMatch[] {
  const matches: ColumnMatch[] = [];
  removeRepetitionSuffixes(columns).forEach((column, columnIndex) => {
    const match: HeaderMatch | null = isCoordinatePart(column, columnIndex, matches)
      ? { fieldId: 'coordinatePart', siteId: null, unit: null, rank: 0 }
      : recognizeHeader(column.header);
    if (match) matches.push({ ...match, ...column, columnIndex });
  });
  return matches.filter((match) => !hasOtherMeaning(match, columns));
}

/**
 * In a table of links, a column without a site applies to both ends. Where the ends also have their
 * own, the more specific header is used: "Antenna height" rather than "Tower height A".
 */
function isOverridden(match: ColumnMatch, matches: ColumnMatch[]): boolean {
  const siblings = matches.filter((other) => other.fieldId === match.fieldId);
  return match.siteId
    ? siblings.some((other) => !other.siteId && !isOverridden(other, matches))
    : siblings.some((other) => other.siteId && other.rank <= match.rank);
}

function selectLinkColumns(matches: ColumnMatch[]): ColumnMatch[] {
  const candidates = matches.flatMap((match): ColumnMatch[] => {
    if (match.siteId) return [match];
    if (match.fieldId === 'siteName') {
      const rank = match.rank + FIELDS.linkName.headerPatterns.length;
      return [{ ...match, fieldId: 'linkName', rank }];
    }
    return isCoordinateField(match.fieldId) ? [] : [match];
  });
  return candidates.filter((match) => !isOverridden(match, candidates));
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
  if (fieldId !== 'freqGHz' && fieldId !== 'efficiencyPct' && fieldId !== 'targetAvailabilityPct') {
    return null;
  }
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
  const linkMatches = inferSites(headerMatches);
  const matches = isLinkMapping(linkMatches)
    ? selectLinkColumns(linkMatches)
    : selectSiteColumns(headerMatches);

  return columns.map((_, columnIndex) => {
    const match = matches.find((candidate) => candidate.columnIndex === columnIndex);
    return match && isBestMatch(match, matches) ? createAssignment(match) : null;
  });
}
