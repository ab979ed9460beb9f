import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { analyzeScenario, createObstacle, type PathScenario } from '@/test/fixtures/path';

import { listPathWarnings } from './pathWarnings';

function listWarnings(scenario: PathScenario) {
  return listPathWarnings(analyzeScenario(scenario), DEFAULT_SETTINGS);
}

test('an obstacle beside the path is reported as not counted', () => {
  expect(listWarnings({ obstacles: [createObstacle(5, 40, { lng: 0.01 })] })).toEqual([
    '1 obstacle is no longer on the path and is not counted.',
  ]);
});

test('a typed ground that buries its antenna in the terrain data is named', () => {
  expect(listWarnings({ siteB: { groundElevM: -35, elevSource: 'manual' } })).toEqual([
    expect.stringContaining('site B is 35.0 m below the terrain data'),
  ]);
});

test('a low typed ground on a clear path gives no warning', () => {
  expect(listWarnings({ siteB: { groundElevM: -5, elevSource: 'manual' } })).toEqual([]);
});

test('a ground of 100 m typed as its 328 ft is named', () => {
  const siteA = { groundElevM: 328, elevSource: 'manual' } as const;

  expect(listWarnings({ computeElevationM: () => 100, siteA })).toEqual([
    expect.stringContaining('site A is 228 m above the terrain data'),
  ]);
});

test('a typed ground 10 m above the terrain data gives no warning', () => {
  expect(listWarnings({ siteA: { groundElevM: 10, elevSource: 'manual' } })).toEqual([]);
});
