import isEmpty from 'lodash/isEmpty';
import isUndefined from 'lodash/isUndefined';
import omitBy from 'lodash/omitBy';

import type { Axis, Coordinates } from '@/lib/geo/coordinates';
import { computeDistanceKm, computeMidpoint } from '@/lib/geo/geodesy';
import { parsePosition } from '@/lib/geo/parseCoordinates';
import { MAX_PROFILE_LENGTH_KM } from '@/lib/link/limits';
import { type LinkPlan, linkPlanSchema, radioSchema, type Site } from '@/lib/link/schema';
import {
  hasMinimumLength,
  type Path,
  type SiteId,
  SITES_TOO_CLOSE_MESSAGE,
} from '@/lib/link/sites';

import { getAssignmentLabel } from './fields';
import {
  type Cell,
  parseCoordinateCell,
  parseHemisphere,
  parseJsonCell,
  parsePolarization,
} from './parseCell';
import { RowReader } from './rowReader';
import type { Survey, SurveyLink } from './survey';

/** A row of a sheet or a placemark, with the meaning of each of its values. */
export interface SurveyRecord {
  kind: 'link' | 'site';
  rowNumber: number;
  cells: Cell[];
  /** Rejects the record, whatever its cells hold. */
  error?: string;
  note?: string;
}

const MANUAL_ELEVATION_NOTE = 'The file’s ground elevation is used instead of the terrain value.';
const LONG_PATH_NOTE = `Sites are over ${MAX_PROFILE_LENGTH_KM} km apart: check for a missing sign or swapped coordinates.`;

function readCoordinate(reader: RowReader, axis: Axis, siteId: SiteId | null): number | undefined {
  const hemisphere = reader.readField(`${axis}Hemisphere`, siteId, (cell) =>
    parseHemisphere(cell.text, axis),
  );
  return reader.readField(axis, siteId, (cell) =>
    parseCoordinateCell(hemisphere ? { ...cell, text: `${cell.text} ${hemisphere}` } : cell, axis),
  );
}

function readPosition(reader: RowReader, siteId: SiteId | null): Coordinates | null {
  const pair = reader.readField('position', siteId, (cell) => parsePosition(cell.text));
  if (pair) return pair;
  const lat = readCoordinate(reader, 'lat', siteId);
  const lng = readCoordinate(reader, 'lng', siteId);
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const fieldId = lat === undefined ? 'lat' : 'lng';
  reader.errors.push(`${getAssignmentLabel({ fieldId, siteId })} is missing.`);
  return null;
}

function readSite(reader: RowReader, siteId: SiteId | null): Site | null {
  const position = readPosition(reader, siteId);
  if (!position) return null;
  const groundElevM = reader.readNumber('groundElevM', siteId);
  if (groundElevM !== undefined) reader.provenance.notes.push(MANUAL_ELEVATION_NOTE);
  return {
    name: reader.readName('siteName', siteId),
    ...position,
    ...(groundElevM === undefined
      ? { groundElevM: null, elevSource: 'auto' }
      : { groundElevM, elevSource: 'manual', manualElevationPosition: position }),
    antennaHeightM: reader.readNumberOrDefault('antennaHeightM', siteId),
    antennaDiameterM: reader.readNumberOrDefault('antennaDiameterM', siteId),
    efficiencyPct: reader.readNumberOrDefault('efficiencyPct', siteId),
  };
}

function readLinkEnd(reader: RowReader, siteId: SiteId, freqGHz: number): Site | null {
  const site = readSite(reader, siteId);
  const gainDbi = reader.readNumber('gainDbi', siteId);
  if (!site || gainDbi === undefined) return site;
  return { ...site, datasheetGain: { gainDbi, antennaDiameterM: site.antennaDiameterM, freqGHz } };
}

function readOptionalFields(reader: RowReader, { siteA, siteB }: Path): Partial<LinkPlan> {
  const manualClimate = omitBy(
    {
      rainRateMmH: reader.readNumber('rainRateMmH'),
      refractivityGradient: reader.readNumber('refractivityGradient'),
      terrainRoughnessM: reader.readNumber('terrainRoughnessM'),
    },
    isUndefined,
  );
  const fields: Partial<LinkPlan> = {
    polarization: reader.readField('polarization', null, (cell) => parsePolarization(cell.text)),
    rxThresholdDbm: reader.readNumber('rxThresholdDbm'),
    targetAvailabilityPct: reader.readNumber('targetAvailabilityPct'),
    clearanceMarginM: reader.readNumber('clearanceMarginM'),
    clutterHeightM: reader.readNumber('clutterHeightM'),
    ...(!isEmpty(manualClimate) && {
      manualClimate,
      manualClimatePosition: computeMidpoint(siteA, siteB),
    }),
    radio: reader.readField('radio', null, (cell) => parseJsonCell(cell.text, radioSchema)),
    obstacles: reader.readField('obstacles', null, (cell) =>
      parseJsonCell(cell.text, linkPlanSchema.shape.obstacles),
    ),
  };
  return omitBy(fields, isUndefined);
}

function readLink(reader: RowReader): SurveyLink | null {
  const freqGHz = reader.readNumberOrDefault('freqGHz');
  const siteA = readLinkEnd(reader, 'A', freqGHz);
  const siteB = readLinkEnd(reader, 'B', freqGHz);
  if (!siteA || !siteB) return null;
  if (!hasMinimumLength({ siteA, siteB })) reader.errors.push(`${SITES_TOO_CLOSE_MESSAGE}.`);
  if (computeDistanceKm(siteA, siteB) > MAX_PROFILE_LENGTH_KM) {
    reader.provenance.notes.push(LONG_PATH_NOTE);
  }
  return {
    name: reader.readName('linkName'),
    siteA,
    siteB,
    freqGHz,
    txPowerDbm: reader.readNumberOrDefault('txPowerDbm'),
    extraLossDb: reader.readNumberOrDefault('extraLossDb'),
    ...readOptionalFields(reader, { siteA, siteB }),
    provenance: reader.provenance,
  };
}

/** Turns each record into a link, a site, or a rejected row with its first error. */
export function readRecords(records: SurveyRecord[]): Survey {
  const survey: Survey = { links: [], sites: [], rejectedRows: [] };
  for (const { kind, rowNumber, cells, error, note } of records) {
    const reader = new RowReader(rowNumber, cells);
    if (note) reader.provenance.notes.push(note);
    const link = kind === 'link' ? readLink(reader) : null;
    const site = kind === 'site' ? readSite(reader, null) : null;

    const reason = error ?? reader.errors[0];
    if (reason) {
      const name = reader.readName('linkName') || reader.readName('siteName', 'A');
      survey.rejectedRows.push({ rowNumber, name, reason });
    } else if (link) {
      survey.links.push(link);
    } else if (site) {
      survey.sites.push({ ...site, provenance: reader.provenance });
    }
  }
  return survey;
}
