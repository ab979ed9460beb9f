import { chooseLabelPlacements } from './labelPlacement';

const ORIGIN = { lat: 0, lng: 0 };

test.each([
  [0.02, 'centered'],
  [0.045, 'above'],
  [0.055, 'below'],
  [0.08, 'centered'],
])(
  'a critical point at latitude %d of 0.1 leaves the path’s label %s',
  (lat, expectedPlacement) => {
    const path = { siteA: ORIGIN, siteB: { lat: 0.1, lng: 0 } };

    expect(chooseLabelPlacements(path, { lat, lng: 0 }).path).toBe(expectedPlacement);
  },
);

test.each([
  [0.1, { siteA: 'below', siteB: 'above' }],
  [-0.1, { siteA: 'above', siteB: 'below' }],
])('the names of a path to latitude %d lie beyond its ends', (lat, expectedPlacements) => {
  const path = { siteA: ORIGIN, siteB: { lat, lng: 0 } };

  expect(chooseLabelPlacements(path, null)).toMatchObject(expectedPlacements);
});

test('an east-west path has its label on one side and the names on the other', () => {
  const path = { siteA: ORIGIN, siteB: { lat: 0.01, lng: 0.1 } };

  expect(chooseLabelPlacements(path, { lat: 0.003, lng: 0.03 })).toEqual({
    path: 'above',
    siteA: 'below',
    siteB: 'below',
  });
});
