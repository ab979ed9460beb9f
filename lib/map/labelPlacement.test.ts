import { chooseLabelPlacement } from './labelPlacement';

const NORTHWARD_PATH = { siteA: { lat: 0, lng: 0 }, siteB: { lat: 0.1, lng: 0 } };

test.each([
  [0.02, 'centered'],
  [0.045, 'above'],
  [0.055, 'below'],
  [0.08, 'centered'],
])('a critical point at latitude %d of 0.1 leaves the label %s', (lat, expectedPlacement) => {
  expect(chooseLabelPlacement(NORTHWARD_PATH, { lat, lng: 0 })).toBe(expectedPlacement);
});

test('the label leaves an east-west line, most of which it would cover', () => {
  const path = { siteA: { lat: 0, lng: 0 }, siteB: { lat: 0, lng: 0.1 } };

  expect(chooseLabelPlacement(path, { lat: 0, lng: 0.03 })).toBe('above');
});
