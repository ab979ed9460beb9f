import { computeBoundedMultipathOutage, computeMultipathOutage } from './multipath';

const LONDON = {
  lat: 51.5,
  refractivityGradient: -121.8,
  terrainRoughnessM: 39.9,
  siteAAntennaElevationM: 90,
  siteBAntennaElevationM: 140,
  distanceKm: 25,
  freqGHz: 13,
};
const PERSIAN_GULF = {
  lat: 25,
  refractivityGradient: -700,
  terrainRoughnessM: 2.8,
  siteAAntennaElevationM: 70,
  siteBAntennaElevationM: 80,
  distanceKm: 35,
  freqGHz: 7,
};
const TROMSO = {
  lat: 69.65,
  refractivityGradient: -150.7,
  terrainRoughnessM: 285.2,
  siteAAntennaElevationM: 60,
  siteBAntennaElevationM: 320,
  distanceKm: 9,
  freqGHz: 18,
};

describe('computeMultipathOutage', () => {
  // Worst month: ITU-Rpy 0.5.2. Year: crc-covlib, with ΔG limited to at most 10.8 dB.
  test.each([
    ['a shallow fade', LONDON, 10, 0.191240593918, 0.0462552647388],
    ['a deep fade above 45° of latitude', LONDON, 40, 0.000170627712297, 2.55734314337e-5],
    ['a deep fade below 45° of latitude', PERSIAN_GULF, 40, 0.0550775220801, 0.0172508655928],
    ['fading that falls in a single month', TROMSO, 40, 3.58017248109e-7, 2.97785776407e-8],
  ])('gives the reference values for %s', (_, path, fadeMarginDb, worstMonthPct, annualPct) => {
    const outage = computeMultipathOutage({ ...path, fadeMarginDb });
    expect(outage.worstMonthPct / worstMonthPct).toBeCloseTo(1, 6);
    expect(outage.annualPct / annualPct).toBeCloseTo(1, 6);
  });

  test('is zero on a path shorter than 5 km', () => {
    expect(computeMultipathOutage({ ...LONDON, distanceKm: 4.9, fadeMarginDb: 3 })).toEqual({
      worstMonthPct: 0,
      annualPct: 0,
    });
  });
});

describe('computeBoundedMultipathOutage', () => {
  // p0 is about 4,200 and the transition depth 29.3 dB.
  const severePath = { ...PERSIAN_GULF, refractivityGradient: -1026 };

  test('gives only a lower bound for a shallow fade where p0 exceeds 2,000', () => {
    expect(computeBoundedMultipathOutage({ ...severePath, fadeMarginDb: 29 }).bound).toBe(
      'atLeast',
    );
  });

  test('gives a figure for a deep fade on the same path', () => {
    expect(computeBoundedMultipathOutage({ ...severePath, fadeMarginDb: 30 }).bound).toBe('exact');
  });
});
