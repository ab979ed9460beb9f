import fc from 'fast-check';
import Papa from 'papaparse';

import type { LinkContent } from '@/lib/link/content';
import type { Profile } from '@/lib/terrain/profile';
import {
  createAnalyzedLink,
  createDetailedLink,
  getValue,
  MARKUP_NAME,
} from '@/test/fixtures/files';
import { changeSite, createLinkContent } from '@/test/fixtures/links';
import { createProfile } from '@/test/fixtures/path';

import { parseSurveyCsv } from '../parseSurveyCsv';
import { writeCsv } from './writeCsv';

function exportLink(link: LinkContent, profile?: Profile) {
  return writeCsv([createAnalyzedLink(link, profile)]);
}

function reimportLink(link: LinkContent) {
  const { provenance, ...content } = getValue(parseSurveyCsv(exportLink(link))).links[0];
  return content;
}

function readCells(link: LinkContent, profile?: Profile) {
  return Papa.parse<Record<string, string>>(exportLink(link, profile), { header: true }).data[0];
}

test.each([
  ['every optional field', createDetailedLink()],
  ['no optional field', createLinkContent()],
])('restores a link with %s', (_, link) => {
  expect(reimportLink(link)).toEqual(link);
});

test('does not turn a fetched elevation into a manual one', () => {
  const link = changeSite(createLinkContent(), 'A', { groundElevM: 412 });
  expect(reimportLink(link).siteA).toMatchObject({ groundElevM: null, elevSource: 'auto' });
});

// 0.1° of the equator is 11.1195 km, and 92.45 + 20·log10(11.1195 · 18) is 138.48.
test('writes results, and leaves unknown ones empty', () => {
  expect(readCells(createLinkContent())).toMatchObject({
    'Distance (km)': '11.12',
    'True azimuth B (deg)': '270',
    'Free-space path loss (dB)': '138.48',
    Verdict: 'Not checked',
    'Obstruction loss (dB)': '',
    'Upward tilt A (deg)': '',
  });
});

test('leaves the obstruction loss empty where the profile has a gap', () => {
  const profile = createProfile(11.1195, (_, index) => (index === 50 ? null : 0));
  expect(readCells(createLinkContent(), profile)['Obstruction loss (dB)']).toBe('');
});

test.each(['=SUM(A1)', '+1', '-2+3', '@A1'])('keeps the name %s from being a formula', (name) => {
  expect(readCells(createLinkContent({ name })).Link).toBe(`'${name}`);
});

test('writes a negative coordinate as a plain number', () => {
  expect(exportLink(createDetailedLink())).toContain(',36.26667,-84.16667,');
});

test('restores any name and position', () => {
  const fragments = fc.constantFrom(MARKUP_NAME, 'Lat', 'n/a', 'é', '📡', ...`=-'",; 1`);
  const names = fc.string({ unit: fragments, maxLength: 8 }).map((text) => text.trim());
  const latitudes = fc.integer({ min: -9e8, max: 9e8 }).map((value) => value / 1e7);
  fc.assert(
    fc.property(names, latitudes, (name, lat) => {
      const link = changeSite(createLinkContent({ name }), 'A', { name, lat });
      expect(reimportLink(link)).toEqual(link);
    }),
    { seed: 1, numRuns: 200 },
  );
});
