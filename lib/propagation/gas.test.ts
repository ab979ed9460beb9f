import { computeGasAttenuationDbPerKm, computeStandardAtmosphere } from './gas';

describe('computeGasAttenuationDbPerKm', () => {
  // ITU-R Study Group 3 validation examples for P.676-13.
  test.each([
    [1, 0.00543956278523],
    [22, 0.187337256302],
    [60, 14.7783166371],
    [80, 0.342367616903],
  ])('gives the ITU example at %d GHz', (freqGHz, expectedDbPerKm) => {
    const atmosphere = { dryPressureHpa: 1013.25, temperatureK: 288.15, waterVaporDensityGm3: 7.5 };
    expect(computeGasAttenuationDbPerKm({ freqGHz, ...atmosphere })).toBeCloseTo(
      expectedDbPerKm,
      9,
    );
  });

  test('agrees with ITU-Rpy 0.5.2 in cold, thin air', () => {
    const atmosphere = {
      dryPressureHpa: 696.21850485,
      temperatureK: 273.15,
      waterVaporDensityGm3: 3,
    };
    expect(computeGasAttenuationDbPerKm({ freqGHz: 23, ...atmosphere })).toBeCloseTo(
      0.100036882667,
      9,
    );
  });
});

describe('computeStandardAtmosphere', () => {
  test('excludes water vapor from the sea-level pressure of 1013.25 hPa', () => {
    expect(computeStandardAtmosphere(0).dryPressureHpa).toBeCloseTo(1003.277, 3);
  });

  // U.S. Standard Atmosphere 1976: 795.0 hPa, of which 3.5 hPa is water vapor at 7.5/e g/m³.
  test('matches the standard atmosphere at 2,000 m', () => {
    expect(computeStandardAtmosphere(2000)).toEqual({
      temperatureK: expect.closeTo(275.15, 2),
      dryPressureHpa: expect.closeTo(791.5, 0),
      waterVaporDensityGm3: expect.closeTo(2.759, 3),
    });
  });
});
