import { analyzeScenario, createSpikes } from '@/test/fixtures/path';

import { computeReadout } from './readout';

const analysis = analyzeScenario({ computeElevationM: createSpikes({ 2: null, 5: 12 }) });

test('a touch beside a peak reads the peak', () => {
  expect(computeReadout(analysis, 5.1, 0.15)).toMatchObject({
    distKm: 5,
    groundElevM: 12,
    clearanceM: expect.closeTo(30 - 12 - 1.47, 2),
  });
});

test('a touch in a gap reads only the distance', () => {
  expect(computeReadout(analysis, 2, 0.15)).toEqual({ distKm: 2 });
});

test.each([
  [0, 0.1],
  [10, 9.9],
])('a touch on the site at %d km reads the point at %d km', (distKm, expectedKm) => {
  expect(computeReadout(analysis, distKm, 0.01).distKm).toBe(expectedKm);
});
