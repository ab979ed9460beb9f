import type { Quantity } from '@/lib/link/limits';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { getNumberFormat } from './numberFormats';

const parseText = (quantity: Quantity, text: string) =>
  getNumberFormat(quantity, DEFAULT_SETTINGS).parse(text);

test.each<[Quantity, string, number]>([
  ['freqGHz', ' 18.195 ', 18.195],
  ['freqGHz', '18,195', 18.195],
  ['freqGHz', '18 ghz', 18],
  ['antennaDiameterM', ',6m', 0.6],
  ['txPowerDbm', '−5 dBm', -5],
  ['txPowerDbm', '– 5', -5],
  ['txPowerDbm', '－５．５', -5.5],
  ['antennaHeightM', '0', 0],
  ['antennaHeightM', '-0', 0],
  ['antennaHeightM', '10.', 10],
  ['groundElevM', '1,200.5', 1200.5],
  ['groundElevM', '1\u202F200,5', 1200.5],
  ['kFactor', '4/3', 4 / 3],
])('%s reads "%s" as %d', (quantity, text, value) => {
  expect(parseText(quantity, text)).toEqual({ ok: true, value });
});

test.each<[Quantity, string, string]>([
  ['groundElevM', '1,200', 'Unclear comma: type 1200 or 1.2'],
  ['antennaHeightM', '100 ft', 'Enter a number in m'],
  ['freqGHz', '1e1', 'Enter a number in GHz'],
  ['freqGHz', '1.2.3', 'Enter a number in GHz'],
  ['freqGHz', '0.9', 'Must be 1 to 100 GHz'],
  ['antennaDiameterM', '5.1', 'Must be 0.1 to 5 m'],
  ['efficiencyPct', '0', 'Must be 1 to 100 %'],
  ['antennaHeightM', '301', 'Must be 0 to 300 m'],
  ['extraLossDb', '-1', 'Must be 0 to 100 dB'],
  ['groundElevM', '9001', 'Must be −500 to 9000 m'],
  ['kFactor', '1/3', 'Must be 0.4 to 10'],
  ['kFactor', '4/0', 'Enter a number'],
])('%s refuses "%s" with "%s"', (quantity, text, error) => {
  expect(parseText(quantity, text)).toEqual({ ok: false, error });
});

test('the default k-factor shows as a fraction', () => {
  expect(getNumberFormat('kFactor', DEFAULT_SETTINGS).format(4 / 3)).toBe('4/3');
});

describe('a height in feet', () => {
  const format = getNumberFormat('antennaHeightM', { ...DEFAULT_SETTINGS, heightUnit: 'ft' });

  test('is stored in metres', () => {
    expect(format.parse('100 ft')).toEqual({ ok: true, value: 30.48 });
  });

  test('has its range stated in feet', () => {
    expect(format.parse('985')).toEqual({ ok: false, error: 'Must be 0 to 984.25 ft' });
  });
});
