import { strToU8, zipSync } from 'fflate';
import mapValues from 'lodash/mapValues';
import times from 'lodash/times';

import type { PickedFile } from '@/lib/device/files';
import { computeMidpoint } from '@/lib/geo/geodesy';
import type { ParseResult } from '@/lib/input/parseResult';
import { analyzeLink } from '@/lib/link/analyzeLink';
import type { LinkContent } from '@/lib/link/content';
import { SAMPLE_LINK } from '@/lib/link/sampleLink';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import type { Profile } from '@/lib/terrain/profile';

export function getValue<T>(result: ParseResult<T>): T {
  if (!result.ok) throw new Error(`Expected a value, got the error "${result.error}"`);
  return result.value;
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createZip(entries: Record<string, string>): Uint8Array {
  return zipSync(mapValues(entries, (text) => strToU8(text)));
}

function createSheetXml(rows: (string | number)[][]): string {
  const rowsXml = rows.map((values, rowIndex) => {
    const cellsXml = values.map((value, columnIndex) => {
      const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
      return value.startsWith('#')
        ? `<c r="${address}" t="e"><v>${value}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** A minimal XLSX file (ECMA-376) with up to 26 columns in each sheet. "#…" is an error cell. */
export function createWorkbook(sheets: Record<string, (string | number)[][]>): Uint8Array {
  const namespace = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  const sheetsXml = names.map((name) => `<sheet name="${name}" r:id="${name}"/>`);
  const relationshipsXml = names.map(
    (name) => `<Relationship Id="${name}" Type="${namespace}/worksheet" Target="${name}.xml"/>`,
  );
  return createZip({
    'xl/workbook.xml': `<workbook xmlns:r="${namespace}"><sheets>${sheetsXml.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationshipsXml.join('')}</Relationships>`,
    ...Object.fromEntries(names.map((name) => [`xl/${name}.xml`, createSheetXml(sheets[name])])),
  });
}

export function createKml(body: string): string {
  return `<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"><Document>${body}</Document></kml>`;
}

/** Distinct links from one hub to a grid of candidates inside the bundled sample terrain. */
export function createCandidatesCsv(rowCount: number): string {
  const rows = times(rowCount, (index) => {
    const lat = 36.3 + (index % 10) * 0.008 + Math.floor(index / 100) * 0.00005;
    const lng = -84.22 + (Math.floor(index / 10) % 10) * 0.01;
    return `Ridge,36.26667,-84.16667,45,Candidate ${index + 1},${lat.toFixed(5)},${lng.toFixed(5)},30,18`;
  });
  const header =
    'Site A,Lat A,Long A,Height A (m),Site B,Lat B,Long B,Height B (m),Frequency (GHz)';
  return [header, ...rows].join('\n');
}

export const MARKUP_NAME = '<b>&"';

/** A link with a value other than the default in every field that a CSV file holds. */
export function createDetailedLink(changes: Partial<LinkContent> = {}): LinkContent {
  const { siteA, siteB, radio } = SAMPLE_LINK.plan;
  return {
    name: 'Crête, "north"; 2',
    siteA: {
      ...siteA,
      groundElevM: -12.345,
      elevSource: 'manual',
      manualElevationPosition: { lat: siteA.lat, lng: siteA.lng },
      antennaHeightM: 30.48,
    },
    siteB: {
      ...siteB,
      antennaDiameterM: 1.2,
      efficiencyPct: 62.5,
      datasheetGain: { gainDbi: 44.7, antennaDiameterM: 1.2, freqGHz: 18.195 },
    },
    freqGHz: 18.195,
    txPowerDbm: -3,
    extraLossDb: 1.5,
    polarization: 'vertical',
    rxThresholdDbm: -81,
    targetAvailabilityPct: 99.9995,
    clearanceMarginM: 0,
    clutterHeightM: 12,
    manualClimate: { rainRateMmH: 42, refractivityGradient: -310.5, terrainRoughnessM: 150 },
    manualClimatePosition: computeMidpoint(siteA, siteB),
    obstacles: [
      {
        id: '6f1c2a34-5b7d-4e89-9a0b-1c2d3e4f5a6b',
        kind: 'trees',
        lat: 36.3,
        lng: -84.154,
        heightM: 18,
      },
    ],
    radio,
    ...changes,
  };
}

export function createAnalyzedLink(link: LinkContent, profile: Profile | null = null) {
  return { link, analysis: analyzeLink(link, profile, DEFAULT_SETTINGS) };
}

const SHEET_HEADER =
  'Link;Site A;Lat A;Long A;Height A (ft);Site B;Lat B;Long B;Height B (ft);Frequency (MHz)';

/** On the bundled sample terrain, the first link is clear and the second is blocked. */
export const SURVEY_SHEET = [
  SHEET_HEADER,
  'Trunk;Ridge;36,26667;-84,16667;100;Water tower;36,37167;-84,1275;80;18700',
  ';Ridge;36,26667;-84,16667;5;Yard;36,37167;-84,1275;5;11200',
  'Spur;Ridge;36,26667;-184,16667;100;Mill;36,3;-84,1;80;11200',
].join('\r\n');

export const SITE_SHEET = [
  'Name,Latitude,Longitude,Mast height',
  'Ridge,36.26667,-84.16667,45',
  'Water tower,36.37167,-84.1275,24',
  'Mill,36.3,-84.1,18',
].join('\n');
