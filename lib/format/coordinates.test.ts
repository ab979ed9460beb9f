import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { formatCoordinate } from './coordinates';

const DMS_SETTINGS = { ...DEFAULT_SETTINGS, coordFormat: 'dms' } as const;

test('seconds that round to 60 carry into the degrees', () => {
  expect(formatCoordinate(8.999999999, 'lat', DMS_SETTINGS)).toBe('9°00′00.00″N');
});

test('a longitude between 0° and −1° keeps its hemisphere', () => {
  expect(formatCoordinate(-0.1275, 'lng', DMS_SETTINGS)).toBe('0°07′39.00″W');
});

test('a whole number of degrees keeps its trailing zeros', () => {
  expect(formatCoordinate(100, 'lng', DEFAULT_SETTINGS)).toBe('100');
});
