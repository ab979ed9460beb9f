import { computeTurnDeg, describeAimOffset } from './turn';

test.each([
  [355, 5, 10],
  [5, 355, -10],
  [10, 200, -170],
])('the turn from %d° to %d° is %d°', (headingDeg, targetDeg, expectedDeg) => {
  expect(computeTurnDeg(headingDeg, targetDeg)).toBe(expectedDeg);
});

test.each([
  [12.44, 'Aim 12.4° right of Church tower'],
  [-3, 'Aim 3.0° left of Church tower'],
  [-0.04, 'Aim in line with Church tower'],
])('an offset of %d° reads "%s"', (offsetDeg, expected) => {
  expect(describeAimOffset(offsetDeg, 'Church tower')).toBe(expected);
});
