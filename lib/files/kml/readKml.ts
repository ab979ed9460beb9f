import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import type { ParseResult } from '@/lib/input/parseResult';
import type { Site } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';

import { LIMIT_MESSAGES, MAX_ROW_COUNT } from '../limits';
import { type Geometry, parsePlacemarks, type Placemark } from './parsePlacemarks';
import { getPositionKey } from '../survey/duplicates';
import { type FieldId, FIELDS, isCoordinateField } from '../survey/fields';
import type { Cell } from '../survey/parseCell';
import { readRecords, type SurveyRecord } from '../survey/readRecords';
import { recognizeHeader } from '../survey/recognizeHeader';
import type { Survey } from '../survey/survey';

const ABSOLUTE_ALTITUDE_NOTE = 'An altitude above sea level is not used as an antenna height.';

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
  const linkNameCell = createCell('linkName', null, placemark.name);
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
function isUsableData(cell: Cell): boolean {
  const needsUnit =
    (FIELDS[cell.fieldId].units?.length ?? 0) > 1 && cell.fieldId !== 'efficiencyPct';
  return !isCoordinateField(cell.fieldId) && (cell.unit !== null || !needsUnit);
}

function readPlacemarks(placemarks: Placemark[]): Survey {
  const recognizeName = memoize(recognizeHeader);
  return readRecords(
    placemarks.flatMap((placemark, index) => {
      const dataCells = placemark.extendedData.flatMap(({ name, text }) => {
        const assignment = recognizeName(name);
        return assignment ? [{ ...assignment, text }] : [];
      });
      return createRecords(placemark, index + 1, dataCells.filter(isUsableData));
    }),
  );
}

/** Names each unnamed end of a line after the first point at its position. */
function nameLinkEnds(survey: Survey): Survey {
  const sites = uniqBy(survey.sites, getPositionKey);
  const siteNames = new Map(sites.map((site) => [getPositionKey(site), site.name]));
  const nameEnd = (site: Site): Site => ({
    ...site,
    name: site.name || (siteNames.get(getPositionKey(site)) ?? ''),
  });
  const links = survey.links.map((link) => ({
    ...link,
    siteA: nameEnd(link.siteA),
    siteB: nameEnd(link.siteB),
  }));
  return { ...survey, links };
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
  return { ok: true, value: nameLinkEnds(readPlacemarks(placemarks)) };
}
