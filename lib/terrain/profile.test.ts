import { computeSampleCount } from './profile';

test.each([
  ['111 m', 0.001, 64],
  ['10 km', 0.089932, 335],
  ['300 km', 2.69796, 10_000],
])('a path of %s to longitude %d gets %d samples', (_length, lng, expectedCount) => {
  expect(computeSampleCount({ siteA: { lat: 0, lng: 0 }, siteB: { lat: 0, lng } })).toBe(
    expectedCount,
  );
});
