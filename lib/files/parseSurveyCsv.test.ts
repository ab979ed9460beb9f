import fc from 'fast-check';

import { linkPlanSchema } from '@/lib/link/schema';
import { createCandidatesCsv, getValue } from '@/test/fixtures/files';

import { parseSurveyCsv } from './parseSurveyCsv';

const HEADER = 'Lat A,Long A,Lat B,Long B';
const ROW = '47.5,-3.25,47.6,-3.125';
const PATH = { siteA: { lat: 47.5, lng: -3.25 }, siteB: { lat: 47.6, lng: -3.125 } };

function parseLines(...lines: string[]) {
  return getValue(parseSurveyCsv(lines.join('\n')));
}

function parseExtraColumns(headers: string, cells: string) {
  return parseLines(`${HEADER},${headers}`, `${ROW},${cells}`);
}

describe('layouts', () => {
  test.each([
    ['a byte order mark and Windows line ends', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['old Mac line ends', `${HEADER}\r${ROW}`],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['semicolons and decimal commas', 'Lat A;Long A;Lat B;Long B\n47,5;-3,25;47,6;-3,125'],
    ['a title and empty rows', `Survey; north, 2\nDate,2025-03-01\n\n${HEADER}\n,,,\n${ROW}\n \n`],
    ['trailing separators', `${HEADER}\n${ROW},`],
    ['a space before quotes', `${HEADER}\n"47,5", "-3,25", "47,6", "-3,125"`],
    ['another order and case', 'LONGB,latB,LATA,long_a\n-3.125,47.6,47.5,-3.25'],
    ['numbered ends', 'Latitude S1,Latitude S2,Longitude S1,Longitude S2\n47.5,47.6,-3.25,-3.125'],
    ['repeated headers', `Near,,Far,\nLat,Lon,Lat,Lon\n${ROW}`],
    ['one named end', `Latitude,Longitude,Remote latitude,Remote longitude\n${ROW}`],
    ['one cell for each position', 'From coordinates,To coordinates\n"47.5, -3.25",47.6N 3.125W'],
    ['a hemisphere in the header', 'Lat A,Long A (°W),Lat B,Long B (°W)\n47.5,3.25,47.6,3.125'],
    [
      'hemispheres before the coordinates',
      'N/S,Lat,E/W,Long,N/S,Lat,E/W,Long\nN,47.5,W,3.25,N,47.6,W,3.125',
    ],
    [
      'hemispheres in the last columns',
      `${HEADER},Notes,Long dir A,Long dir B\n47.5,3.25,47.6,3.125,,West,West`,
    ],
    ['exponents', `${HEADER}\n4.75E+01,-3.25e+0,47.6,-3.125`],
    [
      'a column for each part of a coordinate',
      'Lat A,Min,Sec,N/S,Long A,,,,Lat B,Long B,Dir\n47,30,0,N,3,15,0,W,47.6,3.125,W',
    ],
  ])('reads the same link with %s', (_, text) => {
    expect(parseLines(text)).toMatchObject({ links: [PATH], sites: [], rejectedRows: [] });
  });

  test('reads rows with one position as sites', () => {
    expect(
      parseLines('Name, Latitude, Longitude, Mast height', 'Mill, 47.5N, 3.25W, 45'),
    ).toMatchObject({
      links: [],
      sites: [{ name: 'Mill', lat: 47.5, lng: -3.25, antennaHeightM: 45 }],
    });
  });

  test('applies a column without a site to both ends, and a lone name to the link', () => {
    expect(parseExtraColumns('Dish size (m),Name', '1.2,Trunk').links).toMatchObject([
      { name: 'Trunk', siteA: { antennaDiameterM: 1.2 }, siteB: { antennaDiameterM: 1.2 } },
    ]);
  });

  test('prefers the antenna height to the tower height', () => {
    const { links } = parseExtraColumns('Tower height A,Antenna height A', '60,42');
    expect(links[0].siteA.antennaHeightM).toBe(42);
  });

  test('prefers an antenna height for both ends to their tower heights', () => {
    const { links } = parseExtraColumns('Tower height A,Tower height B,Antenna height', '90,80,25');
    expect(links).toMatchObject([{ siteA: { antennaHeightM: 25 }, siteB: { antennaHeightM: 25 } }]);
  });

  test.each([
    ['beside an azimuth', 'Azimuth A,Elevation A', '16.7,-0.29'],
    ['that is zero in every row', 'Elevation A (m)', '0'],
  ])('does not take an elevation %s for the ground', (_, headers, cells) => {
    expect(parseExtraColumns(headers, cells).links[0].siteA.groundElevM).toBeNull();
  });

  test.each([
    'Height A (AMSL)',
    'Elevation A (°)',
    'Altitude A',
    'Tx power (W)',
    'Rx power (dBm)',
    'Cable loss A',
  ])('does not guess the meaning of "%s"', (header) => {
    expect(parseExtraColumns(header, '2')).toEqual(parseLines(HEADER, ROW));
  });
});

// The international foot is 0.3048 m.
describe('values', () => {
  test.each([
    ['Height A (ft)', '100', { siteA: { antennaHeightM: 30.48 } }],
    ['Height A in feet', '100', { siteA: { antennaHeightM: 30.48 } }],
    ['Height A (m)', '100 ft', { siteA: { antennaHeightM: 30.48 } }],
    ['Height A', '0', { siteA: { antennaHeightM: 0 } }],
    ['Diameter B (in)', '24', { siteB: { antennaDiameterM: 0.6096 } }],
    ['Elevation B', '-12', { siteB: { groundElevM: -12, elevSource: 'manual' } }],
    ['FREQUENCY (MHZ)', '18195', { freqGHz: 18.195 }],
    ['Frequency (MHz)', '18 195', { freqGHz: 18.195 }],
    ['Frequency (MHz)', '"18,195"', { freqGHz: 18.195 }],
    ['Frequency', '18195', { freqGHz: 18.195 }],
    ['Frequency', '18.195', { freqGHz: 18.195 }],
    ['Efficiency (%)', '0.65', { siteA: { efficiencyPct: 65 } }],
    ['Target availability', '0.999999', { targetAvailabilityPct: 99.9999 }],
    ['Ground A (m)', '0', { siteA: { groundElevM: 0, elevSource: 'manual' } }],
    ['Pol', 'V', { polarization: 'vertical' }],
  ])('reads "%s" = %s', (header, cell, expected) => {
    expect(parseExtraColumns(header, cell).links).toMatchObject([expected]);
  });

  test('takes units from a row below the header', () => {
    const { links } = parseLines(`${HEADER},Height A`, 'deg,deg,deg,deg,(ft)', `${ROW},100`);
    expect(links[0].siteA.antennaHeightM).toBe(30.48);
  });

  test('does not take a group heading below the header for a hemisphere', () => {
    expect(parseLines(HEADER, 'South', ROW).links).toMatchObject([PATH]);
  });

  test('does not take a first site called "M" for a row of units', () => {
    expect(parseLines('Name,Lat,Long', 'M,N47.5,W3.25', 'Quay,N47.6,W3.1').sites).toHaveLength(2);
  });

  test.each(['47,5;10,25', '47,125;10,375'])(
    'reads a point as a thousands separator after the decimal commas of %s',
    (position) => {
      expect(parseLines('Lat;Long;Elevation', `${position};1.234`).sites[0].groundElevM).toBe(1234);
    },
  );

  test('notes a link that a missing sign makes over 300 km long', () => {
    expect(parseLines(HEADER, '47.5,-3.25,47.6,3.125').links[0].provenance.notes).toEqual([
      expect.stringContaining('over 300 km apart'),
    ]);
  });

  test('uses the first of several frequencies, with a note', () => {
    expect(parseExtraColumns('frequencies_mhz', '7425.0 7586.0').links).toMatchObject([
      { freqGHz: 7.425, provenance: { notes: ['Of several frequencies, the first is used.'] } },
    ]);
  });

  test('records the fields that took a default', () => {
    const [link] = parseExtraColumns('Height,Frequency', '12,n/a').links;
    expect(link.provenance.defaultedFields).toContain('freqGHz');
    expect(link.provenance.defaultedFields).not.toContain('antennaHeightM');
  });

  test('shortens a name to 60 characters, with a note', () => {
    expect(parseExtraColumns('Site A', 'x'.repeat(61)).links).toMatchObject([
      {
        siteA: { name: 'x'.repeat(60) },
        provenance: { notes: ['A name is shortened to 60 characters.'] },
      },
    ]);
  });
});

describe('rejected rows', () => {
  test('does not take the seconds for minutes that are missing', () => {
    expect(parseLines('Lat,Min,Sec,Long', '47,15,0,3', '47,,30,3').rejectedRows).toMatchObject([
      { rowNumber: 3, reason: 'Latitude is “47 ? 30”. Not a latitude.' },
    ]);
  });

  test('rejects the rows below a second header with another unit', () => {
    const lines = [`${HEADER},Height (m)`, `${ROW},30`, `${HEADER},Height (ft)`, `${ROW},100`];
    expect(parseLines(...lines)).toMatchObject({
      links: [PATH],
      rejectedRows: [
        { rowNumber: 3 },
        { rowNumber: 4, reason: expect.stringContaining('second table') },
      ],
    });
  });

  test('keeps the rows below a repeated header', () => {
    expect(parseLines(HEADER, ROW, HEADER, ROW).links).toHaveLength(2);
  });

  test('does not take a row of totals for a site', () => {
    expect(parseLines('Name,Lat,Long', 'Mill,1,2', 'Quay,3,4', 'Total,4,6').rejectedRows).toEqual([
      { rowNumber: 4, name: 'Total', reason: 'This is a row of totals.' },
    ]);
  });

  test.each([
    ['97.5,-3.25,47.6,-3.125,30', 'Latitude A is “97.5”. Must be −90 to 90.'],
    ['47.5,-3.25,47.6,,30', 'Longitude B is missing.'],
    ['47.5,-3.25,47.5,-3.25,30', 'The sites must be at least 10 m apart.'],
    [`${ROW},350`, 'Antenna height A is “350”. Must be 0 to 300 m.'],
    [`${ROW},#REF!`, 'Antenna height A is “#REF!”. Enter a number in m.'],
    [`${ROW},30,5`, expect.stringContaining('more cells than the header')],
  ])('rejects %j with its number and reason, and keeps the other rows', (row, reason) => {
    expect(parseLines('Title', '', `${HEADER},Height A`, row, `${ROW},30`)).toMatchObject({
      links: [PATH],
      rejectedRows: [{ rowNumber: 4, reason }],
    });
  });
});

describe('refused files', () => {
  test.each([
    ['', 'The file is empty.'],
    ['Lat,Long (-W)\n47.5,3.25', 'No column found for Longitude.'],
    [HEADER, 'The file has no rows below its header.'],
    [ROW, 'No column found for Latitude, Longitude.'],
    [`Lat A,Long A,Lat B,Other\n${ROW}`, 'No column found for Longitude B.'],
    [`${HEADER}\n"${ROW}\n${ROW}`, expect.stringContaining('Row 2 has a quotation mark')],
  ])('refuses %j with the cause', (text, error) => {
    expect(parseSurveyCsv(text)).toEqual({ ok: false, error });
  });

  test('reads 10,000 rows and refuses one more', () => {
    expect(parseLines(createCandidatesCsv(10_000)).links).toHaveLength(10_000);
    expect(parseSurveyCsv(createCandidatesCsv(10_001))).toEqual({
      ok: false,
      error: expect.stringContaining('10,000 rows'),
    });
  });
});

describe('properties', () => {
  test('never throws', () => {
    const fragments = fc.constantFrom(HEADER, ROW, 'Name', '(ft)', ...',;\t"\n\r -1.°N\0');
    fc.assert(
      fc.property(fc.string({ unit: fragments, size: 'medium' }), (text) => {
        expect(() => parseSurveyCsv(text)).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('turns every row into a valid link or a rejected row', () => {
    const cells = fc.string({ unit: fc.constantFrom(...'0189.- /e', 'ft', 'MHz'), maxLength: 3 });
    const rows = fc.array(fc.tuple(cells, cells, cells, cells), { minLength: 1 });
    fc.assert(
      fc.property(rows, (values) => {
        const { links, rejectedRows } = parseLines(
          `${HEADER},Height (ft),Frequency,Gain A,Elevation B`,
          ...values.map((row) => `${ROW},${row.join()}`),
        );
        expect(links.filter((link) => linkPlanSchema.safeParse(link).success)).toHaveLength(
          values.length - rejectedRows.length,
        );
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
