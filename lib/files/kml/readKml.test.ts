import { createKml, getValue } from '@/test/fixtures/files';

import { readKml } from './readKml';

function createPlacemark(name: string, type: string, coordinates: string, altitudeMode = '') {
  return `<Placemark><name>${name}</name><${type}><altitudeMode>${altitudeMode}</altitudeMode>
    <coordinates>${coordinates}</coordinates></${type}></Placemark>`;
}

function readBody(...elements: string[]) {
  return getValue(readKml([createKml(elements.join(''))]));
}

test('reads points as sites, and a two-point line as a link between them', () => {
  const survey = readBody(
    `<Folder><Folder>${createPlacemark('007', 'Point', '-3.25,47.5,0')}</Folder></Folder>`,
    createPlacemark('Trunk', 'LineString', '\n -3.25, 47.5, 0\n -3.125,47.6,0 '),
  );
  expect(survey).toMatchObject({
    sites: [{ name: '007', lat: 47.5, lng: -3.25 }],
    links: [{ name: 'Trunk', siteA: { name: '007' }, siteB: { name: '', lat: 47.6, lng: -3.125 } }],
  });
});

test.each([
  ['Cr&#234;te &amp; &lt;b&gt;', 'Crête & <b>'],
  ['<![CDATA[A & B]]>', 'A & B'],
])('reads the name %s as text', (xml, name) => {
  expect(readBody(createPlacemark(xml, 'Point', '1,2')).sites).toMatchObject([{ name }]);
});

test('takes an altitude above ground as the antenna height', () => {
  const { sites } = readBody(createPlacemark('', 'Point', '1,2,42', 'relativeToGround'));
  expect(sites[0].antennaHeightM).toBe(42);
});

test('gives a line on the ground the antenna heights of the points at its ends', () => {
  const { links } = readBody(
    createPlacemark('Trunk', 'LineString', '1,2,0 1.1,2,0'),
    createPlacemark('Mill', 'Point', '1,2,12', 'relativeToGround'),
    createPlacemark('Quay', 'Point', '1.1,2,9', 'relativeToGround'),
  );
  expect(links).toMatchObject([{ siteA: { antennaHeightM: 12 }, siteB: { antennaHeightM: 9 } }]);
});

test('prefers the altitude of a line to that of the point at its end', () => {
  const { links } = readBody(
    createPlacemark('Mill', 'Point', '1,2,60', 'relativeToGround'),
    createPlacemark('Trunk', 'LineString', '1,2,25 1.1,2,25', 'relativeToGround'),
  );
  expect(links[0].siteA.antennaHeightM).toBe(25);
});

test.each(['Untitled Path', 'Line Measure'])('treats a line called "%s" as unnamed', (name) => {
  expect(readBody(createPlacemark(name, 'LineString', '1,2 1.1,2')).links[0].name).toBe('');
});

test('says that an altitude above sea level is not used', () => {
  expect(readBody(createPlacemark('', 'Point', '1,2,142', 'absolute')).sites).toMatchObject([
    {
      antennaHeightM: 30,
      groundElevM: null,
      provenance: { notes: [expect.stringContaining('sea level')] },
    },
  ]);
});

test.each([
  ['LineString', '1,2 1,3 1,4', 'A link is a line of 2 points, and this one has 3.'],
  ['Polygon', '1,2 1,3 2,3', 'Not a point or a line.'],
  ['Point', '1,92', 'Latitude is “92”. Must be −90 to 90.'],
  ['Point', '1,5,47,25', expect.stringContaining('with decimal points')],
])('rejects a %s at %s', (type, coordinates, reason) => {
  expect(readBody(createPlacemark('Fence', type, coordinates)).rejectedRows).toEqual([
    { rowNumber: 1, name: 'Fence', reason },
  ]);
});

test.each([
  [
    'a truncated file',
    createKml(createPlacemark('', 'Point', '1,23')).split('3<')[0],
    'not valid KML',
  ],
  ['a file without placemarks', createKml('<NetworkLink/>'), 'no KML points or lines'],
  ['10,001 placemarks', createKml('<Placemark/>'.repeat(10_001)), '10,000 places'],
])('refuses %s', (_, text, message) => {
  expect(readKml([text])).toEqual({ ok: false, error: expect.stringContaining(message) });
});

test('reads thousands of names that hold an entity', () => {
  const placemark = createPlacemark('AT&amp;T &#233;', 'Point', '1,2');
  expect(readBody(placemark.repeat(3000)).sites).toHaveLength(3000);
});
