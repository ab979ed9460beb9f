import { getValue } from '@/test/fixtures/files';

import { parseSurveyCsv } from '../parseSurveyCsv';
import { separateDuplicates } from './duplicates';

const ROW = 'Trunk,47.26667,3,30,47.5,3,20,18';

function parseLinks(...rows: string[]) {
  const header = 'Link,Lat A,Long A,Height A,Lat B,Long B,Height B,Frequency,Diameter';
  return getValue(parseSurveyCsv([header, ...rows].join('\n'))).links;
}

test.each([
  ['another name', 'Other,47.26667,3,30,47.5,3,20,18'],
  ['its ends exchanged', 'Trunk,47.5,3,20,47.26667,3,30,18'],
  ['another notation', 'Trunk,47 16 00 N,3,30,47.5,3,20,18'],
])('skips a saved link with %s', (_, row) => {
  expect(separateDuplicates(parseLinks(row), parseLinks(ROW))).toMatchObject({
    newLinks: [],
    duplicates: [{ rowNumber: 2, reason: 'Already saved as “Trunk”.' }],
  });
});

test.each([
  ['position', 'Trunk,47.2667,3,30,47.5,3,20,18'],
  ['height', 'Trunk,47.26667,3,30.1,47.5,3,20,18'],
  ['frequency', 'Trunk,47.26667,3,30,47.5,3,20,18.001'],
])('keeps a link with another %s', (_, row) => {
  expect(separateDuplicates(parseLinks(row), parseLinks(ROW)).newLinks).toHaveLength(1);
});

test('skips the return direction of a link in the same file', () => {
  const links = parseLinks(ROW, 'Trunk,47.5,3,20,47.26667,3,30,18');
  expect(separateDuplicates(links, []).duplicates).toEqual([
    { rowNumber: 3, name: 'Trunk', reason: 'Repeated in this file.' },
  ]);
});

test('keeps two antenna options for one path in the same file', () => {
  expect(separateDuplicates(parseLinks(`${ROW},0.6`, `${ROW},1.2`), []).newLinks).toHaveLength(2);
});

test('skips every option for a path when the file is imported again', () => {
  const links = parseLinks(`${ROW},0.6`, `${ROW},1.2`, ROW.replace('Trunk', 'Spare'));
  expect(separateDuplicates(links, links).newLinks).toEqual([]);
});
