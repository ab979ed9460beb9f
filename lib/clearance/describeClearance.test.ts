import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import {
  analyzeScenario,
  createObstacle,
  createSpikes,
  type PathScenario,
} from '@/test/fixtures/path';

import { describeClearance, formatFresnelFraction } from './describeClearance';

test.each<[string, PathScenario]>([
  [
    'The tightest point, at 5.00 km, is 28.5 m below the line of sight, clear of the Fresnel zone.',
    {},
  ],
  [
    'Trees at 3.43 km reach into the first Fresnel zone.',
    { obstacles: [createObstacle(3.43, 25)] },
  ],
  [
    'A building at 5.00 km leaves less than the 3 m height margin.',
    { obstacles: [createObstacle(5, 21, { kind: 'building' })] },
  ],
  [
    'The terrain at 25.00 km leaves less than 30% of the first Fresnel zone in worst-case refraction.',
    { distanceKm: 50, heightM: 60 },
  ],
  ['The terrain at 25.00 km blocks the line of sight by 6.8 m.', { distanceKm: 50 }],
  [
    'The terrain at 0.02 km blocks the line of sight by 5.0 m, counting the 20 m tree allowance.',
    { distanceKm: 2, heightM: 15, clutterHeightM: 20 },
  ],
  [
    'Terrain data is missing between 1.90 km and 2.10 km, so the path cannot be confirmed.',
    { computeElevationM: createSpikes({ 2: null }) },
  ],
  [
    'The terrain at 5.00 km blocks the line of sight by 0.1 m.',
    { computeElevationM: createSpikes({ 5: 28.54 }) },
  ],
  [
    'Trees next to site A block the line of sight by 10.0 m.',
    { obstacles: [createObstacle(0.004, 40)] },
  ],
  ['Enter a valid frequency to check the path.', { freqGHz: undefined }],
])('the sentence reads "%s"', (expected, scenario) => {
  expect(describeClearance(analyzeScenario(scenario), DEFAULT_SETTINGS)).toBe(expected);
});

test('the sentence uses miles and feet when they are set', () => {
  const settings = { ...DEFAULT_SETTINGS, distUnit: 'mi', heightUnit: 'ft' } as const;

  expect(describeClearance(analyzeScenario({ distanceKm: 50 }), settings)).toBe(
    'The terrain at 15.53 mi blocks the line of sight by 22.3 ft.',
  );
});

test('a zone that is 99.9% free does not show as 100%', () => {
  expect(formatFresnelFraction(0.999)).toBe('99%');
});
