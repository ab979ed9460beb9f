import { computeRainAttenuationDb, computeRainOutage } from './rain';

// ITU-R Working Party 3M validation examples for P.530.
const ITU_EXAMPLES = [
  {
    rainRateMmH: 53.7662,
    distanceKm: 20,
    freqGHz: 13,
    polarization: 'vertical',
    exceedancePct: 0.001,
    attenuationDb: 51.8956,
  },
  {
    rainRateMmH: 105.5145,
    distanceKm: 10,
    freqGHz: 18,
    polarization: 'horizontal',
    exceedancePct: 0.1,
    attenuationDb: 21.0394,
  },
  {
    rainRateMmH: 33.7179,
    distanceKm: 8,
    freqGHz: 30,
    polarization: 'vertical',
    exceedancePct: 1,
    attenuationDb: 3.0032,
  },
] as const;

describe('computeRainAttenuationDb', () => {
  test.each(ITU_EXAMPLES)('gives the ITU example at $freqGHz GHz', (example) => {
    expect(computeRainAttenuationDb(example)).toBeCloseTo(example.attenuationDb, 3);
  });

  // ITU-Rpy 0.5.2. The denominator of equation (32) is small in the first case, negative in the second.
  test.each([
    { rainRateMmH: 42, distanceKm: 0.1, freqGHz: 60, attenuationDb: 3.48652469 },
    { rainRateMmH: 5, distanceKm: 40, freqGHz: 2, attenuationDb: 0.0458616072 },
  ])('caps the distance factor at 2.5 on a $distanceKm km path', ({ attenuationDb, ...path }) => {
    const parameters = { ...path, polarization: 'vertical', exceedancePct: 0.01 } as const;
    expect(computeRainAttenuationDb(parameters)).toBeCloseTo(attenuationDb, 7);
  });
});

describe('computeRainOutage', () => {
  // On this path the ITU example gives 2.8463 dB at 1 %, 9.7859 dB at 0.1 % and 51.8956 dB at 0.001 %.
  const [path] = ITU_EXAMPLES;

  test('inverts the ITU example', () => {
    expect(computeRainOutage({ ...path, fadeMarginDb: 9.7859 })).toEqual({
      pct: expect.closeTo(0.1, 5),
      bound: 'exact',
    });
  });

  test('is only bounded above for a margin beyond the 0.001 % fade', () => {
    expect(computeRainOutage({ ...path, fadeMarginDb: 52 })).toEqual({
      pct: 0.001,
      bound: 'atMost',
    });
  });

  test('is only bounded below for a margin within the 1 % fade', () => {
    expect(computeRainOutage({ ...path, fadeMarginDb: 2.8 })).toEqual({ pct: 1, bound: 'atLeast' });
  });

  test('is zero where it never rains', () => {
    expect(computeRainOutage({ ...path, rainRateMmH: 0, fadeMarginDb: 1 })).toEqual({
      pct: 0,
      bound: 'exact',
    });
  });
});
