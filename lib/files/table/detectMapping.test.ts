import { getValue } from '@/test/fixtures/files';

import { listMappingCaveats } from './columnMapping';
import { detectMapping } from './detectMapping';
import { readDelimitedText } from './readDelimitedText';
import { describeAssignment } from '../survey/fields';

const ROW = '47.5,-3.25,60,47.6,-3.125,15';
const SITE_A_LABELS = ['Latitude A', 'Longitude A', 'Antenna height A'];
const SITE_B_LABELS = ['Latitude B', 'Longitude B', 'Antenna height B'];

function describeColumns(...lines: string[]) {
  return detectMapping(getValue(readDelimitedText(lines.join('\n')))).map(describeAssignment);
}

describe('headers without a site', () => {
  test.each([
    ['spelled in two ways', 'Lat A,Long A,Antenna height,Lat B,Long B,Ant. height (m)'],
    ['numbered by an Excel table', 'Lat,Long,Height,Lat2,Long3,Height4'],
    ['numbered by pandas', 'Lat,Long,Height,Lat.1,Long.1,Height.1'],
    ['numbered by QGIS', 'Lat,Long,Height A,Lat_1,Long_1,Height B'],
  ])('belong to A and then B when %s', (_, header) => {
    expect(describeColumns(header, ROW)).toEqual([...SITE_A_LABELS, ...SITE_B_LABELS]);
  });

  test('belong to B and then A where the marked headers have that order', () => {
    const header = 'Remote lat,Remote long,Height,Hub lat,Hub long,Height';
    expect(describeColumns(header, ROW)).toEqual([...SITE_B_LABELS, ...SITE_A_LABELS]);
  });

  test('are one value where adjacent columns differ only in the unit', () => {
    const header = 'Lat A,Long A,Lat B,Long B,Height (m),Height (ft)';
    expect(describeColumns(header, '47.5,3,47.6,3,30.48,100').slice(4)).toEqual([
      'Antenna height',
      'Not used',
    ]);
  });
});

describe('a header of two rows', () => {
  test.each([
    ['merged cells', 'Site A,,,Site B,,,Frequency'],
    ['labels above the middle column', ',Site A,,,Site B,,Frequency'],
  ])('groups columns by site with %s', (_, upperRow) => {
    expect(describeColumns(upperRow, 'Lat,Long,Height,Lat,Long,Height,', `${ROW},11`)).toEqual([
      ...SITE_A_LABELS,
      ...SITE_B_LABELS,
      'Frequency',
    ]);
  });

  test('groups columns by field', () => {
    expect(describeColumns('Latitude,,Longitude,', 'A,B,A,B', '47.5,47.6,3.1,3.2')).toEqual([
      'Latitude A',
      'Latitude B',
      'Longitude A',
      'Longitude B',
    ]);
  });

  test('does not include a title', () => {
    expect(describeColumns('South', 'Lat,Long', '47.5,3.1')).toEqual(['Latitude', 'Longitude']);
  });
});

test('reports no assumed unit for a column whose cells state theirs', () => {
  const table = getValue(readDelimitedText('Lat,Long,Height,Diameter\n47.5,3.1,100 ft,0.6'));
  expect(listMappingCaveats(table, detectMapping(table)).unitlessColumns).toEqual(['Diameter']);
});
