import type { LinkContent } from '@/lib/link/content';
import {
  createAnalyzedLink,
  createDetailedLink,
  getValue,
  MARKUP_NAME,
} from '@/test/fixtures/files';
import { changeSite } from '@/test/fixtures/links';

import { writeKml } from './writeKml';
import { parsePlacemarks } from '../kml/parsePlacemarks';
import { readKml } from '../kml/readKml';

const LINK = changeSite(createDetailedLink({ radio: undefined }), 'B', { groundElevM: 412 });

function exportLinks(...links: LinkContent[]) {
  return writeKml(
    MARKUP_NAME,
    links.map((link) => createAnalyzedLink(link)),
  );
}

test('puts the beam at ground elevation plus antenna height', () => {
  expect(parsePlacemarks(exportLinks(LINK))[0].geometries).toEqual([
    {
      type: 'LineString',
      altitudeMode: 'absolute',
      vertices: [
        ['-84.16667', '36.26667', '18.135'],
        ['-84.1275', '36.37167', '436'],
      ],
    },
  ]);
});

test('puts the beam above the ground while an elevation is unknown', () => {
  expect(parsePlacemarks(exportLinks(createDetailedLink()))[0].geometries).toMatchObject([
    { altitudeMode: 'relativeToGround', vertices: [{ 2: '30.48' }, { 2: '24' }] },
  ]);
});

test('writes a site that two links share once', () => {
  const names = parsePlacemarks(exportLinks(LINK, LINK)).map((placemark) => placemark.name);
  expect(names).toEqual([LINK.name, LINK.name, 'Ridge', 'Water tower']);
});

test('keeps markup in a name as text, and drops what XML cannot hold', () => {
  expect(parsePlacemarks(exportLinks({ ...LINK, name: `${MARKUP_NAME}\u0001` }))[0].name).toBe(
    MARKUP_NAME,
  );
});

test('imports again as the same link', () => {
  expect(getValue(readKml([exportLinks(LINK)])).links).toEqual([
    {
      ...changeSite(LINK, 'B', { groundElevM: null }),
      provenance: expect.objectContaining({ defaultedFields: [] }),
    },
  ]);
});
