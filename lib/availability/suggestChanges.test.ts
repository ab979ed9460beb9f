import { createAnalyzer, createClimatePlan } from '@/test/fixtures/availability';
import { createProfile, createSpikes, type PathScenario } from '@/test/fixtures/path';

import { describePlanChange } from './planChange';
import { suggestChanges } from './suggestChanges';

// At −65 dBm the margin is 23.8 dB. By P.530-17 equations (32) and (33), rain exceeds about 24.1 dB
// (horizontal) and 20.6 dB (vertical) for 0.01 % of the year, and 18.3 dB at 15 GHz.
function listSuggestions(scenario: PathScenario = {}) {
  const plan = createClimatePlan({ rxThresholdDbm: -65, ...scenario });
  const analyzePlan = createAnalyzer(
    createProfile(scenario.distanceKm, scenario.computeElevationM),
  );
  return suggestChanges(plan, analyzePlan)?.suggestions.map(({ change }) =>
    describePlanChange(change),
  );
}

test('offers the smallest change of each kind', () => {
  expect(listSuggestions()).toEqual([
    'Vertical polarisation',
    '0.9 m antennas at both ends',
    '15 GHz band',
  ]);
});

test('enlarges only the smaller of two different antennas when that suffices', () => {
  const scenario = { siteA: { antennaDiameterM: 1.2 }, siteB: { antennaDiameterM: 0.3 } };
  expect(listSuggestions(scenario)).toContain('0.6 m antenna at site B');
});

// Mid-path, the ray clears the hill by 9.7 m. F1 plus the 3 m margin is 9.45 m at 18 GHz and 10.07 m at 15 GHz.
test('omits a lower band whose wider Fresnel zone would make a clear path marginal', () => {
  expect(listSuggestions({ computeElevationM: createSpikes({ 5: 18.8 }) })).toEqual([
    'Vertical polarisation',
    '0.9 m antennas at both ends',
  ]);
});

test('offers changes when the profile has a gap', () => {
  expect(listSuggestions({ computeElevationM: createSpikes({ 5: null }) })).toContain(
    'Vertical polarisation',
  );
});

test('combines changes when none suffices alone', () => {
  expect(listSuggestions({ rxThresholdDbm: -55, manualClimate: { rainRateMmH: 140 } })).toEqual([
    expect.stringMatching(/^\d+ GHz band, [\d.]+ m antennas at both ends$/),
  ]);
});

test('offers larger antennas to a link that has no margin at all', () => {
  expect(listSuggestions({ distanceKm: 2, rxThresholdDbm: -25 })).toContainEqual(
    expect.stringContaining('antennas at both ends'),
  );
});

test.each<[string, PathScenario]>([
  ['the target is met', { rxThresholdDbm: -80 }],
  [
    'only the terrain check is missing',
    { rxThresholdDbm: -80, computeElevationM: createSpikes({ 5: null }) },
  ],
  ['the antennas are in the near field', { distanceKm: 0.02 }],
  ['the path is blocked', { computeElevationM: createSpikes({ 5: 30 }) }],
])('does not search when %s', (_, scenario) => {
  expect(listSuggestions(scenario)).toBeUndefined();
});

test('finds nothing for a target that the rain method cannot confirm', () => {
  expect(listSuggestions({ targetAvailabilityPct: 99.9995 })).toEqual([]);
});
