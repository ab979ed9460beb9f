import { computeDeltaBullingtonLossDb } from './diffraction';
import { computeBullingtonLossDb } from './diffractionBullington';

function createFlatPoints(distanceKm: number, stepKm: number) {
  return Array.from({ length: distanceKm / stepKm + 1 }, (_, index) => ({
    distKm: index * stepKm,
    elevationM: 0,
  }));
}

function createSeaInput(freqGHz: number, heightAM: number, heightBM: number) {
  return {
    points: createFlatPoints(40, 0.5),
    siteAAntennaElevationM: heightAM,
    siteBAntennaElevationM: heightBM,
    freqGHz,
    effectiveEarthRadiusKm: 8494.6784,
    polarization: 'vertical',
    seaFraction: 1,
  } as const;
}

// Expected values: the ITU-R P.452-18 validation examples, as distributed with Py452.
test.each([
  [7.5, 141.84767],
  [30, 215.552475],
])('100 km of flat land at %d GHz loses %d dB', (freqGHz, expectedDb) => {
  const lossDb = computeDeltaBullingtonLossDb({
    points: createFlatPoints(100, 1),
    siteAAntennaElevationM: 10,
    siteBAntennaElevationM: 10,
    freqGHz,
    effectiveEarthRadiusKm: 8735.511968,
    polarization: 'vertical',
    seaFraction: 0,
  });

  expect(lossDb).toBeCloseTo(expectedDb, 3);
});

// Expected values: Py452 (I. Stevanovic, OFCOM), commit 77aa816.
test.each([
  [2, 12, 12, 31.997144],
  [2, 26, 26, 14.496514],
  [2, 36, 23, 11.723549],
  [2, 59, 59, 0],
])(
  '40 km of sea at %d GHz between %d m and %d m loses %d dB',
  (freqGHz, heightAM, heightBM, expectedDb) => {
    expect(computeDeltaBullingtonLossDb(createSeaInput(freqGHz, heightAM, heightBM))).toBeCloseTo(
      expectedDb,
      3,
    );
  },
);

test('an antenna at 0 m has a finite loss', () => {
  const lossDb = computeDeltaBullingtonLossDb(createSeaInput(2, 0, 200));

  expect(lossDb).toBeGreaterThan(0);
  expect(lossDb).toBeLessThan(Infinity);
});

describe('computeBullingtonLossDb', () => {
  function computeLossDb(ridges: { distKm: number; elevationM: number }[]) {
    return computeBullingtonLossDb({
      points: [{ distKm: 0, elevationM: 0 }, ...ridges, { distKm: 8, elevationM: 0 }],
      siteAAntennaElevationM: 10,
      siteBAntennaElevationM: 10,
      freqGHz: 18,
      effectiveEarthRadiusKm: 8000,
    });
  }

  // Equations (31) and (57) at ν = 0.
  test('a ridge that exactly grazes the ray loses 12.48 dB', () => {
    expect(computeLossDb([{ distKm: 4, elevationM: 9 }])).toBeCloseTo(12.48, 2);
  });

  // With the bulge, both horizon rays rise 10 m/km and meet 40 m above the direct ray.
  test('two ridges lose as much as one edge where their horizon rays meet', () => {
    const ridges = [2, 6].map((distKm) => ({ distKm, elevationM: 29.25 }));

    expect(computeLossDb(ridges)).toBeCloseTo(42.8, 1);
  });
});
