import { formatObstructionLoss } from './obstructionLoss';

test.each([
  [0, true, '0.00 dB'],
  [6.02, true, '6.02 dB'],
  [6.02, false, '≥6.02 dB'],
  [0, false, '—'],
  [null, false, '—'],
])(
  'a loss of %s dB with isTerrainChecked %s reads %s',
  (diffractionLossDb, isTerrainChecked, expected) => {
    expect(formatObstructionLoss({ diffractionLossDb, isTerrainChecked })).toBe(expected);
  },
);
