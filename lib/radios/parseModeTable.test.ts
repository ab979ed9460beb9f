import fc from 'fast-check';

import { radioSchema } from '@/lib/link/schema';

import { parseModeTable } from './parseModeTable';

/** Each mode as [modulation, capacity, threshold, power?], or the error message. */
function parseRows(text: string) {
  const result = parseModeTable(text);
  return result.ok ? result.value.map((mode) => Object.values(mode)) : result.error;
}

test.each([
  [
    'tabs',
    'Modulation\tData rate [Mbps]\tRSS for BER 1e-6 [dBm]\nQPSK\t80.5\t-85\n16 QAM\t160\t-78.5\n',
  ],
  [
    'semicolons and decimal commas',
    'Modulation;Capacity;Threshold\r\nQPSK;80,5;-85\r\n16 QAM;160;-78,5',
  ],
  ['quoted CSV', '"QPSK","80,5","-85"\n"16 QAM","160","-78,5"'],
  ['commas and spaces', 'QPSK, 80.5, -85\n16 QAM, 160, -78.5'],
  [
    'Markdown',
    '| Mode | Mbps | dBm |\n|---|---|---|\n| QPSK | 80.5 | -85 |\n| 16 QAM | 160 | -78.5 |',
  ],
  [
    'the single spaces of a PDF',
    'Modulation Data rate [Mbps] RSS for BER 1e-6 [dBm]\nQPSK 80,5 –85\n16 QAM 160 −78,5',
  ],
  ['each cell on its own line', 'Mode\nCapacity\nThreshold\nQPSK\n80.5\n-85\n16 QAM\n160\n-78.5'],
  ['a title and no header', 'Model 18 56 MHz\nQPSK 80.5 -85\n16 QAM 160 -78.5'],
  ['a capacity in the title', 'Up to 1 Gbps, Gbit Ethernet\nQPSK 80.5 -85\n16 QAM 160 -78.5'],
  ['a space after the minus', 'QPSK 80.5 - 85\n16 QAM 160 - 78.5'],
  ['units in the cells', 'QPSK 80.5 Mbps -85 dBm\n16 QAM 0.16 Gbit/s -78.5dBm*'],
  ['another column order and no header', '-85\tQPSK\t80.5\n-78.5\t16 QAM\t160'],
  [
    'a title, empty rows and a footnote',
    'Model 18, 56 MHz\n\nMode\tRate\tSensitivity\nQPSK\t80.5\t-85\n\n16 QAM\t160\t-78.5\n* Typical at 25 °C',
  ],
  [
    'columns that are not needed',
    'Channel (MHz);Mode;Capacity;SNR;MSE [dB];Threshold\n28;QPSK;80.5;8;-21;-85\n28;16 QAM;160;15;-27;-78.5',
  ],
  [
    'headings in another language',
    'Modulation\tDurchsatz\tEmpfindlichkeit\nQPSK\t80,5\t-85\n16 QAM\t160\t-78,5',
  ],
  [
    'one column for each mode',
    'Modulation\tQPSK\t16 QAM\nCapacity\t80.5\t160\nThreshold\t-85\t-78.5',
  ],
  [
    'one column for each mode, from a PDF',
    'QPSK 16 QAM\nThroughput (Mbps) 80.5 160\nRx threshold (dBm) -85 -78.5',
  ],
])('reads a table with %s', (_, text) => {
  expect(parseRows(text)).toEqual([
    ['QPSK', 80.5, -85],
    ['16 QAM', 160, -78.5],
  ]);
});

test.each([
  ['its heading', 'Mode\tTx power\tCapacity\tRx threshold\nQPSK\t23\t10\t-90\nQAM 16\t21\t20\t-84'],
  [
    'a heading from a PDF',
    'Mode Max Tx power (dBm) Capacity (Mbps) Rx threshold\nQPSK 23 10 -90\nQAM 16 21 20 -84',
  ],
  ['its unit', 'QPSK +23 dBm 10 -90 dBm\nQAM 16 +21 dBm 20 -84 dBm'],
  ['its falling values', 'QPSK 23 10 -90\nQAM 16 21 20 -84'],
])('finds the maximum power by %s', (_, text) => {
  expect(parseRows(text)).toEqual([
    ['QPSK', 10, -90, 23],
    ['QAM 16', 20, -84, 21],
  ]);
});

test('reads one typed row in the order modulation, capacity, threshold, power', () => {
  expect(parseRows('QPSK 80 -85 23')).toEqual([['QPSK', 80, -85, 23]]);
});

test('leaves out the power of a mode whose cell is a dash', () => {
  expect(parseRows('Mode;Rate;Threshold;Power\nQPSK;10;-90;–\n8PSK;15;-86;20')).toEqual([
    ['QPSK', 10, -90],
    ['8PSK', 15, -86, 20],
  ]);
});

test.each([
  ['its heading', 'Mode\tThroughput at 2000 MHz (Gbps)\tThreshold\nQPSK\t2.5\t-70'],
  ['a heading that says Gbits/s', 'Mode\tCapacity L1 Gbits/s\tThreshold\nQPSK\t2.5\t-70'],
  ['the first of two header lines', 'Mode\tRate (Gbps)\tThreshold\n\tL1\tBER 1e-6\nQPSK\t2.5\t-70'],
  ['a PDF header in another language', 'Modulation Débit (Gbit/s) Seuil (dBm)\nQPSK 2,5 -70'],
  ['a cell that says Gbit', 'QPSK 2.5 Gbit -70'],
])('converts a capacity that is in gigabits according to %s', (_, text) => {
  expect(parseRows(text)).toEqual([['QPSK', 2500, -70]]);
});

test('reads a PDF row in which every number has a decimal comma', () => {
  expect(parseRows('QPSK 80,5 -85,5 23,5')).toEqual([['QPSK', 80.5, -85.5, 23.5]]);
});

test('reads "1 020" from a PDF as one capacity, not a capacity and a power', () => {
  expect(parseRows('256 QAM -60 1 020')).toEqual([['256 QAM', 1020, -60]]);
});

test.each(['Min Tx power', 'EIRP (dBm)'])('does not take "%s" for the maximum power', (heading) => {
  expect(parseRows(`Mode;Rate;Threshold;${heading}\nQPSK;80;-85;5`)).toEqual([['QPSK', 80, -85]]);
});

test('numbers the modes of a table that has no modulation column', () => {
  expect(parseRows('100\t-80\n200\t-70')).toEqual([
    ['Mode 1', 100, -80],
    ['Mode 2', 200, -70],
  ]);
});

test.each([
  ['No modes found', 'Modulation\tCapacity\tThreshold'],
  ['No receiver thresholds found', 'QPSK 80 85\n16QAM 160 78'],
  ['No capacities found', 'Mode\tTx power\tThreshold\nQPSK\t23\t-85'],
  ['2 columns could be the threshold', 'Mode\tRate\tBER 1e-3\tBER 1e-6\nQPSK\t80\t-87\t-85'],
  ['2 columns could be the capacity', 'QPSK 40 80 -85\n16QAM 80 160 -78'],
  ['2 columns could be the capacity', 'QPSK 28 80 -85\n16QAM 28 160 -78'],
  ['Capacity of 64QAM: Unclear comma: type 1200 or 1.2', 'QPSK\t400\t-75\n64QAM\t1,200\t-62'],
  ['Capacity of 64QAM: Unclear point: type 1200 or 1.2', 'QPSK\t400\t-75\n64QAM\t1.200\t-62'],
  ['Threshold of 16QAM: Enter a number in dBm', 'QPSK\t80\t-85\n16QAM\t160'],
  ['Threshold of QPSK: Must be −120 to −20 dBm', 'Mode\tRate\tThreshold\nQPSK\t80\t85'],
  ['Convert the power column to dBm', 'Mode;Rate;Threshold;Tx power (mW)\nQPSK;80;-85;32'],
  ['Convert the power column to dBm', 'Mode;Rate;Threshold;Tx power [W]\nQPSK;80;-85;1'],
  ['Convert the threshold column to dBm', 'Mode;Rate;Threshold (dBW)\nQPSK;80;-107'],
  ['Check that the rows line up', 'QPSK 88 -77 23\n16 QAM -71 21'],
  ['at most 32 modes', 'QPSK\t80\t-85\n'.repeat(33)],
  ['too long', 'x'.repeat(10_001)],
])('refuses with "%s" (%#)', (expectedMessage, text) => {
  expect(parseRows(text)).toEqual(expect.stringContaining(expectedMessage));
});

test('any text gives valid modes or a message', () => {
  const fragment = fc.constantFrom(
    'QPSK',
    '16 QAM',
    '-80',
    '20',
    '1,5',
    'Gbps',
    'dBm',
    '"',
    ';',
    ',',
    '\t',
    ' ',
    '\n',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, size: 'medium' }), (text) => {
      const result = parseModeTable(text);
      return result.ok
        ? radioSchema.safeParse({ name: 'Radio', modes: result.value }).success
        : result.error !== '';
    }),
    { seed: 1, numRuns: 500 },
  );
});
