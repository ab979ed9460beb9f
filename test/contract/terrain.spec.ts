import { expect, test } from '@playwright/test';

import { createRejection } from '@/test/fakeApi/results';
import { unwrapResult } from '@/test/unwrapResult';

import { describeContract } from './describeContract';

// Inside the bundled terrain. 0.1° of latitude is 11.1195 km on a sphere of radius 6371.0088 km.
const PATH = { siteA: { lat: 36.3, lng: -84.2 }, siteB: { lat: 36.4, lng: -84.2 } };
const SOURCE = { name: expect.any(String), resolutionM: expect.any(Number) };

describeContract(({ api }) => {
  test('a profile runs from the elevation of site A to that of site B', async () => {
    const start = await unwrapResult(api.getElevation(PATH.siteA));
    const end = await unwrapResult(api.getElevation(PATH.siteB));

    const { points, sources } = await unwrapResult(api.getProfile(PATH, 64));

    expect(points).toHaveLength(64);
    expect(points[0]).toEqual({ distKm: 0, elevationM: expect.closeTo(start.elevationM) });
    expect(points[63]).toEqual({
      distKm: expect.closeTo(11.1195, 3),
      elevationM: expect.closeTo(end.elevationM),
    });
    expect(sources).toEqual([SOURCE]);
  });

  test('a path longer than 300 km is refused', async () => {
    const result = await api.getProfile({ ...PATH, siteB: { lat: 39.3, lng: -84.2 } }, 64);

    expect(result).toEqual(createRejection('validation_failed'));
  });

  test('a climate has the three values of ITU-R P.530', async () => {
    expect(await unwrapResult(api.getClimate(PATH.siteA))).toEqual({
      rainRateMmH: expect.any(Number),
      refractivityGradient: expect.any(Number),
      terrainRoughnessM: expect.any(Number),
    });
  });
});
