import attempt from 'lodash/attempt';
import groupBy from 'lodash/groupBy';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { Axis } from '@/lib/geo/coordinates';
import type { ParseResult } from '@/lib/input/parseResult';
import { SITE_IDS, type SiteId } from '@/lib/link/sites';

import { LIMIT_MESSAGES, MAX_ROW_COUNT } from '../limits';
import { type Geometry, parsePlacemarks, type Placemark } from './parsePlacemarks';
import { getPositionKey } from '../survey/duplicates';
import { type FieldId, FIELDS, isCoordinateField } from '../survey/fields';
import type { Cell } from '../survey/parseCell';
import { readRecords, type SurveyRecord } from '../survey/readRecords';
import { recognizeHeader } from '../survey/recognizeHeader';
import type { Survey } from '../survey/survey';
import { PERCENT_UNITS } from '../survey/units';

const ABSOLUTE_ALTITUDE_NOTE = 'An altitude above sea level is not used as an antenna height.';
/** The names that Google Earth gives to a line that the user did not name. */
const DEFAULT_LINE_NAME_PATTERN = /^(Untitled (path|measurement)|(Line|Path) Measure)$/i;

function createCell(fieldId: FieldId, siteId: SiteId | null, text = ''): Cell {
  return { fieldId, siteId, unit: null, text };
}

function hasAltitude(vertex: string[]): boolean {
  return Number(vertex[2] ?? 0) !== 0;
}

function createVertexCells(geometry: Geometry, siteId: SiteId | null): Cell[] {
  const vertex = geometry.vertices[siteId === 'B' ? 1 : 0] ?? [];
  const [lng, lat, altitude] = vertex;
  const hasHeight = geometry.altitudeMode === 'relativeToGround' && hasAltitude(vertex);
  return [
    createCell('lat', siteId, lat),
    createCell('lng', siteId, lng),
    createCell('antennaHeightM', siteId, hasHeight ? altitude : ''),
  ];
}

function findGeometryError({ type, vertices }: Geometry): string | undefined {
  if (vertices.some((vertex) => vertex.length > 3) || (type === 'Point' && vertices.length > 1)) {
    return 'The coordinates are not “longitude,latitude,altitude” with decimal points.';
  }
  if (type === 'LineString' && vertices.length !== 2) {
    return `A link is a line of 2 points, and this one has ${vertices.length}.`;
  }
  return undefined;
}

function createRecords(placemark: Placemark, rowNumber: number, dataCells: Cell[]): SurveyRecord[] {
  const linkName = placemark.name.replace(DEFAULT_LINE_NAME_PATTERN, '');
  const linkNameCell = createCell('linkName', null, linkName);
  if (placemark.geometries.length === 0) {
    return [{ kind: 'link', rowNumber, cells: [linkNameCell], error: 'Not a point or a line.' }];
  }
  return placemark.geometries.map((geometry) => {
    const cells =
      geometry.type === 'Point'
        ? [createCell('siteName', null, placemark.name), ...createVertexCells(geometry, null)]
        : [linkNameCell, ...createVertexCells(geometry, 'A'), ...createVertexCells(geometry, 'B')];
    const hasUnusedAltitude =
      geometry.altitudeMode === 'absolute' &&
      geometry.vertices.some(hasAltitude) &&
      !dataCells.some((cell) => cell.fieldId === 'antennaHeightM');
    return {
      kind: geometry.type === 'Point' ? 'site' : 'link',
      rowNumber,
      cells: [...cells, ...dataCells],
      error: findGeometryError(geometry),
      note: hasUnusedAltitude ? ABSOLUTE_ALTITUDE_NOTE : undefined,
    };
  });
}

/** A KML file has no mapping that the user can correct, so a value without a unit is not used. */
function isUsableData({ fieldId, unit }: Cell): boolean {
  if (isCoordinateField(fieldId) || fieldId.endsWith('Hemisphere')) return false;
  const { units = [] } = FIELDS[fieldId];
  return unit !== null || units.length <= 1 || units === PERCENT_UNITS;
}

function getCellPositionKey(cells: Cell[], siteId: SiteId | null): string {
  const getDegrees = (axis: Axis): number =>
    Number(cells.find((cell) => cell.fieldId === axis && cell.siteId === siteId)?.text);
  return getPositionKey({ lat: getDegrees('lat'), lng: getDegrees('lng') });
}

/** Each end of a line takes the name and values that it lacks from the first point at its position. */
function completeLinkEnds(records: SurveyRecord[]): SurveyRecord[] {
  const pointsByPosition = groupBy(
    records.filter((record) => record.kind === 'site'),
    (record) => getCellPositionKey(record.cells, null),
  );
  return records.map((record) => {
    if (record.kind === 'site') return record;
    const pointCells = SITE_IDS.flatMap((siteId) => {
      const point = pointsByPosition[getCellPositionKey(record.cells, siteId)]?.[0];
      return point?.cells.map((cell) => ({ ...cell, siteId })) ?? [];
    });
    return { ...record, cells: [...record.cells, ...pointCells] };
  });
}

function readPlacemarks(placemarks: Placemark[]): Survey {
  const recognizeName = memoize(recognizeHeader);
  const records = placemarks.flatMap((placemark, index) => {
    const dataCells = placemark.extendedData.flatMap(({ name, text }) => {
      const assignment = recognizeName(name);
      return assignment ? [{ ...assignment, text }] : [];
    });
    return createRecords(placemark, index + 1, dataCells.filter(isUsableData));
  });
  return readRecords(completeLinkEnds(records));
}

/** Reads the points of KML documents as sites, and their two-point lines as links. */
export function readKml(documents: string[]): ParseResult<Survey> {
  const placemarks = attempt(() => documents.flatMap(parsePlacemarks));
  if (isError(placemarks)) {
    return { ok: false, error: 'The file is not valid KML. Save it again from Google Earth.' };
  }
  if (placemarks.length === 0) {
    return {
      ok: false,
      error: 'The file has no KML points or lines. Choose a CSV, XLSX, KML or KMZ file with sites.',
    };
  }
  if (sumBy(placemarks, ({ geometries }) => Math.max(1, geometries.length)) > MAX_ROW_COUNT) {
    return { ok: false, error: LIMIT_MESSAGES.placemarkCount };
  }
  return { ok: true, value: readPlacemarks(placemarks) };
}
