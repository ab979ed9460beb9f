import { computeRainCoefficients } from './rainCoefficients';

test.each([
  [6, 0, 0.0007056, 1.59],
  [6, 90, 0.0004878, 1.5728],
  [18, 0, 0.07078, 1.0818],
  [18, 90, 0.07708, 1.0025],
  [80, 0, 1.1704, 0.7115],
  [80, 90, 1.1668, 0.7021],
])(
  'matches ITU-R P.838-3 Table 5 at %d GHz and a tilt of %d°',
  (freqGHz, polarizationTiltDeg, expectedK, expectedAlpha) => {
    const { k, alpha } = computeRainCoefficients({
      freqGHz,
      pathElevationDeg: 0,
      polarizationTiltDeg,
    });
    expect(k / expectedK).toBeCloseTo(1, 3);
    expect(alpha).toBeCloseTo(expectedAlpha, 3);
  },
);
