import {
  computeEarthBulgeM,
  computeRequiredHeightM,
  computeRequiredHeights,
  computeWorstCaseCriterion,
} from './clearance';

test('the bulge in the middle of 50 km is 36.8 m at k = 4/3', () => {
  expect(computeEarthBulgeM(25, 50, 4 / 3)).toBeCloseTo(36.8, 1);
});

describe('computeWorstCaseCriterion', () => {
  // Expected values: ITU-R P.530-19, equation (4) and §2.2.2.1.
  test.each([
    [20, 0.566],
    [50, 0.795],
    [100, 0.92],
  ])('a path of %d km has k = %d', (distanceKm, expected) => {
    expect(computeWorstCaseCriterion(distanceKm, 45).kFactor).toBeCloseTo(expected, 3);
  });

  test.each([
    [31, 10, 0.6],
    [31, -23.4, 0.6],
    [31, 23.5, 0.3],
    [30, 10, 0.3],
  ])('a path of %d km at latitude %d needs %d of the zone', (distanceKm, lat, expected) => {
    expect(computeWorstCaseCriterion(distanceKm, lat).fresnelFraction).toBe(expected);
  });
});

describe('computeRequiredHeights', () => {
  function createInput(ridgeElevationM: number, marginM = 0) {
    const points = [
      { distKm: 0, elevationM: 100 },
      { distKm: 2, elevationM: ridgeElevationM },
      { distKm: 10, elevationM: 120 },
    ];
    const heights = { A: 30, B: 30 };
    return { points, heights, marginM, freqGHz: 10, kFactor: 4 / 3, fresnelFraction: 1 };
  }

  // The ray must pass 150 m + 0.942 m of bulge + 6.920 m of Fresnel radius = 157.862 m.
  test.each([
    [150, 0],
    [147, 3],
  ])('each antenna rises until the ray clears a %d m ridge by %d m', (elevationM, marginM) => {
    expect(computeRequiredHeights(createInput(elevationM, marginM))).toEqual({
      A: expect.closeTo(150 + (7.862 * 10) / 8 - 100, 2),
      B: expect.closeTo(130 + (27.862 * 10) / 2 - 120, 2),
    });
  });

  test('a path over a valley needs no height', () => {
    expect(computeRequiredHeights(createInput(0))).toEqual({ A: 0, B: 0 });
  });
});

describe('computeRequiredHeightM', () => {
  function createInput(ridgeElevationM: number | null) {
    const points = [
      { distKm: 0, elevationM: 100 },
      { distKm: 2, elevationM: ridgeElevationM },
      { distKm: 10, elevationM: 120 },
    ];
    return { points, otherAntennaHeightM: 30, freqGHz: 10, kFactor: 4 / 3, fresnelFraction: 1 };
  }

  // The ray must pass 150 m + 0.942 m of bulge + 6.920 m of Fresnel radius = 157.862 m.
  test.each([
    ['A', 150 + (7.862 * 10) / 8 - 100],
    ['B', 130 + (27.862 * 10) / 2 - 120],
  ] as const)('site %s rises until the ray clears the ridge', (raisedSite, expectedM) => {
    expect(computeRequiredHeightM({ ...createInput(150), raisedSite })).toBeCloseTo(expectedM, 2);
  });

  test('an unknown point gives no height', () => {
    expect(computeRequiredHeightM({ ...createInput(null), raisedSite: 'A' })).toBeNull();
  });
});
