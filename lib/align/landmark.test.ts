import { describeLandmark } from './landmark';

const SITE = { lat: 0, lng: 0 };
const DUE_NORTH = { name: 'Church tower', lat: 0.01, lng: 0 };

test('a target clockwise of the landmark is to its right', () => {
  expect(describeLandmark(DUE_NORTH, SITE, 12.4)).toBe('Aim 12.4° right of Church tower');
});

test('a target anticlockwise of the landmark is to its left, across north', () => {
  expect(describeLandmark(DUE_NORTH, SITE, 350)).toBe('Aim 10.0° left of Church tower');
});

test('a landmark 11 m from the site gives no instruction', () => {
  expect(describeLandmark({ ...DUE_NORTH, lat: 0.0001 }, SITE, 12.4)).toBeNull();
});
