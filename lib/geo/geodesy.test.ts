import { getGreatCircleBearing } from 'geolib';

import { computeAzimuthDeg, computeDistanceKm, computeMidpoint } from './geodesy';

// GeographicLib 2.1 on a sphere of 6,371,008.8 m.
const CASES = [
  {
    name: 'a 10 m path',
    from: { lat: 10.77652, lng: 106.70098 },
    to: { lat: 10.7765837, lng: 106.7010449 },
    distanceM: 10.021412,
    azimuthDeg: 45.024904559,
    backAzimuthDeg: 225.024916694,
    midpoint: { lat: 10.77655185, lng: 106.70101245 },
  },
  {
    name: 'a path just west of north',
    from: { lat: 48, lng: 2 },
    to: { lat: 48.4496602, lng: 1.9999527 },
    distanceM: 50000.00214,
    azimuthDeg: 359.996002401,
    backAzimuthDeg: 179.995967126,
    midpoint: { lat: 48.2248301, lng: 1.999976454 },
  },
  {
    name: 'a path across the antimeridian',
    from: { lat: 46.7587311, lng: 179.8315252 },
    to: { lat: 46.640087, lng: -179.7653427 },
    distanceM: 33454.098681,
    azimuthDeg: 113.078650455,
    backAzimuthDeg: 293.37203689,
    midpoint: { lat: 46.699586015, lng: -179.966687292 },
  },
  {
    name: 'a path at 85° N',
    from: { lat: 85.3642307, lng: 73.3920688 },
    to: { lat: 85.3639607, lng: 73.3713886 },
    distanceM: 188.265941,
    azimuthDeg: 260.834202138,
    backAzimuthDeg: 80.813589594,
    midpoint: { lat: 85.364095775, lng: 73.3817284 },
  },
];

describe.each(CASES)('$name', ({ from, to, ...expected }) => {
  test('has the distance of GeographicLib within 1 mm', () => {
    expect(computeDistanceKm(from, to) * 1000).toBeCloseTo(expected.distanceM, 3);
  });

  test('has both azimuths of GeographicLib within 1e-6°', () => {
    expect(computeAzimuthDeg(from, to)).toBeCloseTo(expected.azimuthDeg, 6);
    expect(computeAzimuthDeg(to, from)).toBeCloseTo(expected.backAzimuthDeg, 6);
  });

  test('has the bearing of geolib', () => {
    expect(computeAzimuthDeg(from, to)).toBeCloseTo(getGreatCircleBearing(from, to), 6);
  });

  test('has the midpoint of GeographicLib', () => {
    expect(computeMidpoint(from, to)).toEqual({
      lat: expect.closeTo(expected.midpoint.lat, 7),
      lng: expect.closeTo(expected.midpoint.lng, 7),
    });
  });
});
