import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { INVALID_ENTRY } from '@/test/fixtures/availability';

import { RADIO_DEFAULTS, SITE_DEFAULTS } from './defaults';
import type { DraftPlan } from './draftPlan';
import { setEntry } from './editPlan';
import type { FieldPath } from './fieldPaths';
import { computeLinkResults } from './results';

/** 50 km along the equator, with the antenna centres at 100 m and 150 m. */
const PLAN: DraftPlan = {
  siteA: { ...SITE_DEFAULTS, lat: 0, lng: 0, groundElevM: 70 },
  siteB: { ...SITE_DEFAULTS, lat: 0, lng: 0.44966, groundElevM: 120 },
  ...RADIO_DEFAULTS,
};

function listNullKeys(values: object, prefix = '') {
  return Object.entries(values).flatMap(([key, value]) => (value === null ? [prefix + key] : []));
}

test.each<[FieldPath, string[]]>([
  [
    'siteA.lat',
    ['A.azimuthDeg', 'A.tiltDeg', 'B.azimuthDeg', 'B.tiltDeg', 'distanceKm', 'fsplDb', 'rxDbm'],
  ],
  ['siteA.groundElevM', ['A.tiltDeg', 'A.groundElevM', 'A.antennaElevationM', 'B.tiltDeg']],
  ['siteB.antennaHeightM', ['A.tiltDeg', 'B.tiltDeg', 'B.antennaElevationM']],
  ['siteA.antennaDiameterM', ['A.gainDbi', 'rxDbm']],
  ['siteB.efficiencyPct', ['B.gainDbi', 'rxDbm']],
  ['freqGHz', ['A.gainDbi', 'B.gainDbi', 'fsplDb', 'rxDbm']],
  ['txPowerDbm', ['rxDbm']],
  ['extraLossDb', ['rxDbm']],
])('an invalid %s makes exactly its dependent results unknown', (fieldPath, expectedKeys) => {
  const plan = setEntry(PLAN, fieldPath, INVALID_ENTRY);

  const results = computeLinkResults(plan, DEFAULT_SETTINGS);

  expect([
    ...listNullKeys(results.siteA, 'A.'),
    ...listNullKeys(results.siteB, 'B.'),
    ...listNullKeys(results),
  ]).toEqual(expectedKeys);
});

// The curvature drop at 50 km and k = 4/3 is 147.15 m: atan(−97.15 / 50,000) and atan(50 / 50,000).
test.each([
  [true, -0.1113],
  [false, 0.0573],
])('with curvatureOn %s, the tilt at the lower site is %d°', (curvatureOn, expectedDeg) => {
  const results = computeLinkResults(PLAN, { ...DEFAULT_SETTINGS, curvatureOn });

  expect(results.siteA.tiltDeg).toBeCloseTo(expectedDeg, 4);
});

// 2·D²/λ is 43.2 m for 0.6 m at 18 GHz.
test.each([
  ['42 m', 0.00038, true],
  ['44 m', 0.0004, false],
])('a %s path at longitude %d has isNearField %s', (_length, lng, expected) => {
  const results = computeLinkResults(setEntry(PLAN, 'siteB.lng', lng), DEFAULT_SETTINGS);

  expect(results.isNearField).toBe(expected);
});
