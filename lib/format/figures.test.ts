import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { formatAzimuth, formatDistance, formatFigure, formatHeight, formatTilt } from './figures';

test('an unknown value is a dash without a unit', () => {
  expect(formatFigure(null, 'dBm')).toBe('—');
});

test('a negative value that rounds to zero has no sign', () => {
  expect(formatFigure(-0.004, 'dB')).toBe('0.00 dB');
});

test('an azimuth that rounds to 360° shows as 0°', () => {
  expect(formatAzimuth(359.999)).toBe('0.00°');
});

test.each([
  [0.573, '0.57° UP'],
  [-0.573, '0.57° DOWN'],
  [-0.004, '0.00° LEVEL'],
])('a tilt of %d° shows as %s', (tiltDeg, expected) => {
  expect(formatTilt(tiltDeg)).toBe(expected);
});

test('a marathon is 26.22 mi', () => {
  expect(formatDistance(42.195, { ...DEFAULT_SETTINGS, distUnit: 'mi' })).toBe('26.22 mi');
});

test('30.48 m is 100 ft', () => {
  expect(formatHeight(30.48, { ...DEFAULT_SETTINGS, heightUnit: 'ft' })).toBe('100.00 ft');
});
