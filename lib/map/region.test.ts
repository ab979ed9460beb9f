import { computeCorners, computeLinkRegion, computeRegionAround } from './region';

function matchPosition(lat: number, lng: number) {
  return { lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) };
}

test('a link’s region has its sites in opposite corners', () => {
  const region = computeLinkRegion({ lat: 36.4, lng: -84.2 }, { lat: 36.3, lng: -84.1 })!;

  expect(computeCorners(region)).toEqual([matchPosition(36.3, -84.2), matchPosition(36.4, -84.1)]);
});

test.each([
  [179.9, -179.7],
  [-179.7, 179.9],
])('a link from longitude %d to %d spans the antimeridian, not the globe', (lngA, lngB) => {
  const region = computeLinkRegion({ lat: -16.8, lng: lngA }, { lat: -16.6, lng: lngB })!;

  expect(region.lngSpanDeg).toBeCloseTo(0.4);
  expect(computeCorners(region)).toEqual([
    matchPosition(-16.8, 179.9),
    matchPosition(-16.6, -179.7),
  ]);
});

test('a long link’s region includes the vertex of its great circle', () => {
  const region = computeLinkRegion({ lat: 45, lng: -45 }, { lat: 45, lng: 45 })!;

  // Napier's rule: tan(vertex latitude) = tan 45° / cos 45°.
  expect(computeCorners(region)[1].lat).toBeCloseTo(54.7356, 4);
});

test('a single site gets 2.5 km of surroundings in both directions', () => {
  // One degree is 111.195 km of latitude, and half of that of longitude at 60°.
  expect(computeLinkRegion(null, { lat: 60, lng: 10 })).toEqual({
    center: matchPosition(60, 10),
    latSpanDeg: expect.closeTo(2.5 / 111.195, 5),
    lngSpanDeg: expect.closeTo(5 / 111.195, 5),
  });
});

test('two sites at one position still span 100 m', () => {
  const position = { lat: 0, lng: 0 };

  expect(computeLinkRegion(position, position)!.latSpanDeg).toBeCloseTo(0.1 / 111.195, 6);
});

test('no site gives no region', () => {
  expect(computeLinkRegion(null, null)).toBeNull();
});

test('a pole gives a small region at the edge of the projection', () => {
  const region = computeRegionAround({ lat: 90, lng: 0 });

  expect(region.center.lat).toBe(85);
  expect(region.lngSpanDeg).toBeLessThan(1);
});
