import { computeFresnelRadiusM } from './fresnel';

// Expected values: ITU-Rpy 0.5.2.
test.each([
  { distKm: 0.005, distanceKm: 0.505, freqGHz: 2, expectedM: 0.86070717 },
  { distKm: 0.005, distanceKm: 40.005, freqGHz: 18, expectedM: 0.28831531 },
  { distKm: 5, distanceKm: 10, freqGHz: 2, expectedM: 19.34198801 },
])('the radius at $distKm of $distanceKm km and $freqGHz GHz is $expectedM m', (row) => {
  expect(computeFresnelRadiusM(row.distKm, row.distanceKm, row.freqGHz)).toBeCloseTo(
    row.expectedM,
    7,
  );
});
