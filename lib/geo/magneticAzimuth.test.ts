// Expected values are NOAA NCEI's test values for WMM2025.
import { MID_2027 } from '@/test/fixtures/clock';

import { computeMagneticAzimuthDeg, computeMagneticField } from './magneticAzimuth';

const YEAR_2025 = new Date('2025-01-01T00:00:00Z');

test.each([
  [80, 0, YEAR_2025, 1.28],
  [0, 120, YEAR_2025, -0.16],
  [-80, -120, MID_2027, 68.49],
  [-13, -59, MID_2027, -17.49],
])('the declination at %d, %d on %p is %d°', (lat, lng, time, expectedDeg) => {
  expect(computeMagneticField({ lat, lng }, time).declinationDeg).toBeCloseTo(expectedDeg, 2);
});

test('an easterly declination of 68.49° makes the magnetic azimuth smaller', () => {
  expect(computeMagneticAzimuthDeg(100, { lat: -80, lng: -120 }, MID_2027)).toBeCloseTo(31.51, 2);
});

test('a westerly declination of 17.49° makes the magnetic azimuth larger, across north', () => {
  expect(computeMagneticAzimuthDeg(350, { lat: -13, lng: -59 }, MID_2027)).toBeCloseTo(7.49, 2);
});

test.each([
  { lat: 89, lng: -121, intensityNt: 1504, expected: 'unusable' },
  { lat: 72, lng: -115, intensityNt: 5027, expected: 'degraded' },
  { lat: 80, lng: 0, intensityNt: 6523, expected: 'normal' },
])('a compass in a horizontal field of about $intensityNt nT is $expected', (row) => {
  expect(computeMagneticField(row, YEAR_2025).compassReliability).toBe(row.expected);
});

test('the model expires at the start of 2030', () => {
  // magvar warns once about a date outside the model's validity.
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const position = { lat: 0, lng: 120 };

  expect(computeMagneticField(position, new Date('2029-12-31T23:00Z')).isModelExpired).toBe(false);
  expect(computeMagneticField(position, new Date('2030-01-01T00:00Z')).isModelExpired).toBe(true);
});
