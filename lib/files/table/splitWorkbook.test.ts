import { unzipSync } from 'fflate';
import times from 'lodash/times';

import { createWorkbook } from '@/test/fixtures/files';

import { readWorkbook } from './readWorkbook';
import { splitWorkbook } from './splitWorkbook';

test.each(['', 'x:'])('a large sheet with the tag prefix "%s" is split between rows', (prefix) => {
  const rows = times(3, (index) => `<${prefix}row r="${index + 1}"/>`.padEnd(300_000));
  const createSheet = (rowsXml: string) =>
    `<worksheet><${prefix}sheetData>${rowsXml}</${prefix}sheetData></worksheet>`;

  expect(splitWorkbook({ sheet: createSheet(rows.join('')), strings: '<sst/>' })).toEqual([
    { sheet: createSheet(rows[0] + rows[1]), strings: '<sst/>' },
    { sheet: createSheet(rows[2]), strings: '<sst/>' },
  ]);
});

test.each(['<sheetData/>', '<sheetData></sheetData>', '<sheetData><row r="1"/></sheetData>'])(
  'the small sheet %s stays in one workbook',
  (sheet) => {
    expect(splitWorkbook({ sheet })).toEqual([{ sheet }]);
  },
);

test('each row of a split workbook is read once, with its sheet and row number', async () => {
  const header = ['Name', 'Latitude', 'Longitude'];
  const names = times(9000, (index) => `Crête ${index}`);
  const workbook = createWorkbook({
    Hubs: [header, ['Mill', 47, -3]],
    Sites: [header, ...names.map((name) => [name, 47, -3])],
  });

  expect(await readWorkbook(unzipSync(workbook))).toMatchObject({
    value: [
      { name: 'Hubs', rows: [{ rowNumber: 2, cells: ['Mill', '47', '-3'] }] },
      {
        name: 'Sites',
        rows: names.map((name, index) => ({ rowNumber: index + 2, cells: [name, '47', '-3'] })),
      },
    ],
  });
});
