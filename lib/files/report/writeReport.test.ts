import times from 'lodash/times';

import type { LinkContent } from '@/lib/link/content';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import type { Profile } from '@/lib/terrain/profile';
import { createAnalyzedLink, MARKUP_NAME } from '@/test/fixtures/files';
import { changeSite, createLinkContent, createMeasurement } from '@/test/fixtures/links';
import { createProfile } from '@/test/fixtures/path';

import { writeReport } from './writeReport';

// 0.1° along the equator.
const DISTANCE_KM = 11.1195;
const LINK = createLinkContent();

function writeHtml(link: LinkContent, profile: Profile | null = null, settings = DEFAULT_SETTINGS) {
  // Local noon, because the report prints the date in the device's time zone.
  const time = new Date('2027-07-02T12:00:00');
  return writeReport({ ...createAnalyzedLink(link, profile), settings, time });
}

function writeText(...parameters: Parameters<typeof writeHtml>) {
  return writeHtml(...parameters).replace(/(<[^>]*>|\s)+/g, ' ');
}

test('gives the aiming figures of both ends', () => {
  expect(writeText(LINK)).toContain('Azimuth, true 90.00° 270.00°');
});

// NOAA's WMM2025 test value for 13° S, 59° W in 2027.5 is a declination of 17.49° west.
test('adds a westerly declination to the true azimuth', () => {
  const link = changeSite(changeSite(LINK, 'A', { lat: -13, lng: -59 }), 'B', {
    lat: -12.9,
    lng: -59,
  });
  expect(writeText(link)).toContain('Azimuth, magnetic 17.5°');
});

test('gives the offset from a landmark due north of a site', () => {
  const link = changeSite(LINK, 'A', { landmark: { name: 'Church', lat: 0.01, lng: 0 } });
  expect(writeText(link)).toContain('At A: Aim 90.0° right of Church.');
});

test('follows the display units', () => {
  expect(writeText(LINK, null, { ...DEFAULT_SETTINGS, distUnit: 'mi' })).toContain(
    'Distance 6.91 mi',
  );
});

test('says where a path is blocked', () => {
  const profile = createProfile(DISTANCE_KM, (_, index) => (index === 50 ? 100 : 0));
  expect(writeText(LINK, profile)).toContain('Path blocked The terrain at 5.56 km blocks');
});

test('labels the level of a link without terrain as unchecked', () => {
  const text = writeText(LINK);
  expect(text).toContain('Path not checked');
  expect(text).toContain('Expected on site, terrain not checked');
  expect(text).not.toMatch(/null|undefined|NaN/);
});

test('credits the terrain source that was used', () => {
  const sources = [{ name: 'Copernicus GLO-30', resolutionM: 30 }];
  const text = writeText(LINK, { ...createProfile(DISTANCE_KM), sources });
  expect(text).toContain('produced using Copernicus WorldDEM-30');
  expect(text).not.toContain('SRTM');
});

test('compares the latest readings with their expected level, and counts the others', () => {
  const measurements = times(6, () => createMeasurement({ rxDbm: -47.5, expectedRxDbm: -44 }));
  const text = writeText(changeSite(LINK, 'B', { measurements }));
  expect(text).toContain('−47.5 dBm −44.0 dBm 3.5 dB low');
  expect(text).toContain('Not shown: 2 earlier readings.');
});

test('ends with the link name and the date', () => {
  expect(writeText(LINK)).toMatch(/Hill–Tower 2 July 2027 $/);
});

test('escapes every text that the user wrote', () => {
  const modes = [{ modulation: MARKUP_NAME, capacityMbps: 100, rxThresholdDbm: -70 }];
  const link = changeSite(
    { ...LINK, name: MARKUP_NAME, radio: { name: MARKUP_NAME, modes } },
    'A',
    {
      name: MARKUP_NAME,
      landmark: { name: MARKUP_NAME, lat: 0.01, lng: 0.01 },
      measurements: [createMeasurement({ note: MARKUP_NAME })],
    },
  );
  expect(writeHtml(link)).toContain('<h1>&lt;b&gt;&amp;&quot;</h1>');
  expect(writeHtml(link)).not.toContain('<b>');
});
