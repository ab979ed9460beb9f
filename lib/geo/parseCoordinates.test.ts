import fc from 'fast-check';

import { formatPosition, formatSharedPosition } from '@/lib/format/coordinates';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { parseCoordinate, parsePosition } from './parseCoordinates';

// Expected values are degrees + minutes / 60 + seconds / 3600.
describe('parseCoordinate', () => {
  test.each([
    ['lat', '0', 0],
    ['lat', ' 51.5 ', 51.5],
    ['lat', '47,42', 47.42],
    ['lat', '+12.25°', 12.25],
    ['lat', '−33.5', -33.5],
    ['lat', '– 33.5', -33.5],
    ['lat', '33.5 s', -33.5],
    ['lat', '33.5° South', -33.5],
    ['lat', '-33.5 S', -33.5],
    ['lat', '10.', 10],
    ['lat', '.5', 0.5],
    ['lat', '-90', -90],
    ['lng', '180', 180],
    ['lng', '4.25W', -4.25],
    ['lng', 'W 4.25', -4.25],
    ['lng', '084 15 00.00 W', -84.25],
    ['lat', `20°30'36"N`, 20.51],
    ['lat', '20° 30′ 36″ N', 20.51],
    ['lat', '20º30’1,8”N', 20.5005],
    ['lat', '20˚30‘36“', 20.51],
    ['lat', "20°30'36''", 20.51],
    ['lat', `20 deg 30' 36" N`, 20.51],
    ['lat', '20 30 36 N', 20.51],
    ['lat', '20\t30\t36\tN', 20.51],
    ['lat', '20-30-36 N', 20.51],
    ['lat', '20:30:36N', 20.51],
    ['lat', 'N20 30.6', 20.51],
    ['lat', '-0 30 0', -0.5],
  ] as const)('reads the %s %j as %d', (axis, text, expected) => {
    expect(parseCoordinate(text, axis)).toEqual({ ok: true, value: expect.closeTo(expected, 9) });
  });

  test('reads a negative zero as zero', () => {
    expect(parseCoordinate('-0', 'lat')).toEqual({ ok: true, value: 0 });
  });

  test.each([
    ['lat', '95', 'Must be −90 to 90'],
    ['lat', '90 0 1', 'Must be −90 to 90'],
    ['lng', '-180.1', 'Must be −180 to 180'],
    ['lat', '20 60 00 N', 'Minutes must be under 60'],
    ['lat', '20 30 75', 'Seconds must be under 60'],
    ['lat', '20.5 E', 'Use N or S here'],
    ['lng', '20.5 N', 'Use E or W here'],
    ['lat', '-20.5 N', 'The sign contradicts N'],
    ['lng', '+20.5 W', 'The sign contradicts W'],
    ['lng', '4.25 O', 'Not a longitude'],
  ] as const)('refuses the %s %j with "%s"', (axis, text, error) => {
    expect(parseCoordinate(text, axis)).toEqual({ ok: false, error });
  });

  test.each(['', '-', '1.2.3', '12abc', '1e1', '20.5 30', `20° 36"`, 'N 20 S', '0, 1', '0\t1'])(
    'does not take %j for one coordinate',
    (text) => {
      expect(parseCoordinate(text, 'lat')).toEqual({ ok: false, error: 'Not a latitude' });
    },
  );
});

describe('parsePosition', () => {
  test.each([
    '20.51, -4.25',
    '20.51,-4.25',
    '20.51 −4.25',
    '20.51\t-4.25',
    '20.51\n-4.25',
    '20.51 / -4.25',
    '(20.51, -4.25)',
    '20,51; -4,25',
    '20,51 -4,25',
    '20,51, -4,25',
    '20,51,-4,25',
    '20.51° N, 4.25° W',
    '20.51N4.25W',
    '4.25W 20.51N',
    '20°30’36”N 4°15’00”W',
    '20 30 36 N 4 15 0 W',
    '20 30 36 -4 15 0',
    '20:30:36N 4:15:00W',
    'N 20 30.6 W 004 15.0',
    'Lat: 20.51, Long: -4.25',
    'longitude=-4.25 latitude=20.51',
    'Lon, lat: -4.25, 20.51',
    'Site B: 20.51000, -4.25000 (±6 m)',
    'Phước Long: 20.51000, -4.25000',
    'Mast 12, 40: north (old): 20.51000, -4.25000',
    'geo:20.51,-4.25,310;u=35',
    'geo:0,0?q=20.51,-4.25(Mast)',
    'https://www.google.com/maps/place/Mast/@20.5,-4.2,15z/data=!3d20.51!4d-4.25',
    'https://www.google.co.uk/maps/@20.51,-4.25,15z',
    'https://www.google.com/maps/search/?api=1&query=20.51%2C-4.25',
    'https://www.google.com/maps/search/20.51,+-4.25?entry=tts',
    'Dropped pin\nhttps://maps.google.com/?q=20.51,-4.25',
    'https://maps.apple.com/?ll=20.51,-4.25&q=100%',
  ])('reads %j', (text) => {
    expect(parsePosition(text)).toEqual({
      ok: true,
      value: { lat: expect.closeTo(20.51, 9), lng: expect.closeTo(-4.25, 9) },
    });
  });

  test.each(['0, 1', '0\t1', 'geo:0,1'])('reads whole degrees in %j', (text) => {
    expect(parsePosition(text)).toEqual({ ok: true, value: { lat: 0, lng: 1 } });
  });

  test.each(['47,42', '47,42 N', '20 61 00 N', '20° 75', '20. 5', '20 30 36 5', '4.25,20,300'])(
    'does not split %j',
    (text) => {
      expect(parsePosition(text)).toEqual({ ok: false, error: 'Not a pair of coordinates' });
    },
  );

  test.each([
    ['10,5,20', 'Unclear pair: put ; between the two'],
    ['106.7, 10.7', 'Latitude: Must be −90 to 90'],
    ['10.7, 186.7', 'Longitude: Must be −180 to 180'],
    ['10.5N 20.5N', 'Longitude: Use E or W here'],
    ['https://maps.app.goo.gl/abc', 'A short link holds no coordinates'],
    ['https://maps.example.com/?ll=10.98,47.42', 'Not a Google Maps link'],
    ['geo:0,0?q=High+Street', 'This link holds no exact position'],
    ['https://www.google.com/maps/place/Mast/@20.5,-4.2,15z', 'This link holds no exact position'],
  ])('refuses %j with "%s"', (text, error) => {
    expect(parsePosition(text)).toEqual({ ok: false, error });
  });

  const positions = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  test('reads the shared text of any site name and both display formats', () => {
    fc.assert(
      fc.property(positions, fc.string({ unit: 'grapheme', minLength: 1 }), (position, name) => {
        const value = {
          lat: expect.closeTo(position.lat, 4),
          lng: expect.closeTo(position.lng, 4),
        };
        for (const text of [
          formatSharedPosition(name, position, 6),
          formatPosition(position, DEFAULT_SETTINGS),
          formatPosition(position, { ...DEFAULT_SETTINGS, coordFormat: 'dms' }),
        ]) {
          expect(parsePosition(text)).toEqual({ ok: true, value });
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('gives a message or a position within range for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...`0159.,;:- °'"NSEW%(`, 'geo:', 'lat ') });
    fc.assert(
      fc.property(texts, (text) => {
        const result = parsePosition(text);
        return result.ok
          ? Math.abs(result.value.lat) <= 90 && Math.abs(result.value.lng) <= 180
          : result.error !== '';
      }),
      { seed: 1, numRuns: 2000 },
    );
  });
});
