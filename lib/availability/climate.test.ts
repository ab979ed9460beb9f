import { moveSite } from '@/lib/link/editPlan';
import { createLinkContent } from '@/test/fixtures/links';

import { isManualClimateStale, setManualClimate } from './climate';

// On the equator, 0.1° is 11.1 km. Site B starts at longitude 0.1°.
function createMovedPlan(siteBLng: number) {
  const plan = setManualClimate(createLinkContent(), 'rainRateMmH', 95);
  return moveSite(plan, 'B', { lat: 0, lng: siteBLng });
}

test.each([
  [11, false, 0.3],
  [17, true, 0.4],
])('after a midpoint move of %i km, isManualClimateStale is %s', (_distanceKm, expected, lng) => {
  expect(isManualClimateStale(createMovedPlan(lng))).toBe(expected);
});

test('retyping the only typed value ties it to the new path', () => {
  expect(isManualClimateStale(setManualClimate(createMovedPlan(1), 'rainRateMmH', 60))).toBe(false);
});

test('typing another value leaves the earlier one stale', () => {
  const plan = setManualClimate(createMovedPlan(1), 'terrainRoughnessM', 80);

  expect(isManualClimateStale(plan)).toBe(true);
});
