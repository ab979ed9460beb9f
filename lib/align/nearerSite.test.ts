import { createLinkContent } from '@/test/fixtures/links';

import { findNearerSiteId } from './nearerSite';

// The sites are at 0° and 0.1° east, 11.12 km apart.
test.each([
  [0.01, 10, 'A'],
  [0.09, null, 'B'],
  [0.06, 3000, null],
])('a fix at %d° east with an accuracy of %p m selects %p', (lng, accuracyM, expected) => {
  expect(findNearerSiteId(createLinkContent(), { lat: 0, lng }, accuracyM)).toBe(expected);
});
