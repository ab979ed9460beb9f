import fc from 'fast-check';
import { zipSync } from 'fflate';
import times from 'lodash/times';

import {
  createKml,
  createPickedFile,
  createWorkbook,
  createZip,
  getValue,
} from '@/test/fixtures/files';

import { readImportFile } from './readImportFile';

// The build that Metro bundles. It needs a global Worker for large entries, which Hermes lacks.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const SITES_CSV = 'Name,Lat,Long\nCrête,47.5,-3.25';
const KML = createKml(
  '<Placemark><Point><coordinates>-3.25,47.5</coordinates></Point></Placemark>',
);
const HEADER = ['Name', 'Lat', 'Long'];

function readFile(content: string | Uint8Array, name = 'survey') {
  return readImportFile(createPickedFile(name, content));
}

test('reads accents in UTF-8', async () => {
  expect(getValue(await readFile(SITES_CSV))).toMatchObject({
    tables: [{ rows: [{ cells: ['Crête', '47.5', '-3.25'] }] }],
  });
});

test('reads each sheet of a workbook that has data, with its row numbers', async () => {
  const workbook = createWorkbook({
    Empty: [],
    Sites: [['Survey'], [], HEADER, ['Crête', 47.5, -3.25]],
  });
  expect(getValue(await readFile(workbook))).toMatchObject({
    tables: [{ name: 'Sites', rows: [{ rowNumber: 4, cells: ['Crête', '47.5', '-3.25'] }] }],
  });
});

test('keeps the formula error of a workbook cell, so that no default replaces it', async () => {
  const workbook = createWorkbook({
    Sites: [
      [...HEADER, 'Height'],
      ['Mill', 47.5, -3.25, '#N/A'],
    ],
  });
  expect(getValue(await readFile(workbook))).toHaveProperty('tables.0.rows.0.cells.3', '#N/A');
});

test('reads a sheet of over 512 kB without a Worker', async () => {
  const rows = times(5000, (index) => [`Site ${index}`, 47.5, -3.25]);
  const content = getValue(await readFile(createWorkbook({ Sites: [HEADER, ...rows] })));
  expect(content).toHaveProperty('tables.0.rows.length', 5000);
});

test.each([
  ['KML', KML],
  ['KMZ', createZip({ 'files/icon.png': '', 'doc.kml': KML })],
])('reads %s whatever the file is called', async (_, content) => {
  expect(getValue(await readFile(content))).toMatchObject({
    survey: { sites: [{ lat: 47.5, lng: -3.25 }] },
  });
});

test.each([
  ['Windows-1252 text', Buffer.from(SITES_CSV, 'latin1'), 'Save it as “CSV UTF-8”'],
  ['UTF-16 text', Buffer.from(`\uFEFF${SITES_CSV}`, 'utf16le'), 'not UTF-8'],
  ['a truncated archive', createZip({ 'doc.kml': KML }).subarray(0, 60), 'damaged'],
  ['an OpenDocument sheet', createZip({ 'content.xml': '<a/>' }), 'Save it as CSV, XLSX'],
  ['GeoJSON', '{"type":"FeatureCollection"}', 'not a Clearhop backup'],
  ['501 columns', 'a,'.repeat(501), '500 columns'],
  [
    'a workbook with a value in its last cell',
    createZip({ 'xl/workbook.xml': '', 'xl/a.xml': '<dimension ref="A1:XFD1048576"/>' }),
    '10,000 rows',
  ],
])('refuses %s with the cause', async (_, content, message) => {
  expect(await readFile(content)).toEqual({ ok: false, error: expect.stringContaining(message) });
});

test('names the formats to save an old Excel file in', async () => {
  expect(await readFile('', 'Survey.XLS')).toEqual({
    ok: false,
    error: expect.stringContaining('XLSX'),
  });
});

test('refuses a file over 10 MB without reading it', async () => {
  const file = { name: 'survey.csv', sizeBytes: 10 * 2 ** 20 + 1, readBytes: jest.fn() };
  expect(await readImportFile(file)).toEqual({
    ok: false,
    error: expect.stringContaining('10 MB'),
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses an archive that unpacks to over 50 MB', async () => {
  const archive = zipSync({ 'doc.kml': new Uint8Array(50 * 2 ** 20 + 1) }, { level: 1 });
  expect(await readFile(archive)).toEqual({ ok: false, error: expect.stringContaining('50 MB') });
});

test('gives content or a message for any corruption of a file', async () => {
  const files = fc.constantFrom<Uint8Array>(
    Buffer.from(SITES_CSV),
    Buffer.from(KML),
    createZip({ 'doc.kml': KML }),
    createWorkbook({ Sites: [HEADER, ['Mill', 47.5, -3.25]] }),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(files, edits, async (file, byteEdits) => {
      const bytes = Uint8Array.from(file);
      for (const [index, byte] of byteEdits) bytes[index % bytes.length] = byte;
      await expect(readFile(bytes)).resolves.toHaveProperty('ok');
    }),
    { seed: 1, numRuns: 400 },
  );
});
