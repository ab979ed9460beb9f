import { computeSunPosition } from './sun';

// NREL's Solar Position Algorithm, as implemented in pvlib 0.16.1.
test.each([
  ['2027-07-06T18:28:52Z', -19.6447, -128.7681, 38.683, 36.997, 'usable'],
  ['2030-04-21T07:39:41Z', 40.8778, 142.7871, 271.386, 16.825, 'usable'],
  ['2030-05-13T16:30:10Z', 4.1567, -158.7607, 71.514, 1.381, 'usable'],
  ['2031-09-27T09:23:40Z', 8.4123, 19.0776, 118.732, 69.64, 'usable'],
  ['2030-01-22T12:56:07Z', -28.5405, 8.2217, 292.628, 70.231, 'tooHigh'],
])(
  'at %s and %d, %d the sun bears %d° at %d°: %s',
  (time, lat, lng, azimuthDeg, elevationDeg, status) => {
    expect(computeSunPosition({ lat, lng }, new Date(time))).toEqual({
      azimuthDeg: expect.closeTo(azimuthDeg, 1),
      elevationDeg: expect.closeTo(elevationDeg, 1),
      status,
    });
  },
);

test('at midnight on the equator the sun is below the horizon', () => {
  const { status } = computeSunPosition({ lat: 0, lng: 0 }, new Date('2027-03-21T00:00:00Z'));

  expect(status).toBe('belowHorizon');
});
