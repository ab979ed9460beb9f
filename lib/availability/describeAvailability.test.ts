import { analyzeClimateScenario, TEST_RADIO } from '@/test/fixtures/availability';
import { createSpikes, type PathScenario } from '@/test/fixtures/path';

import { listAvailabilityNotes } from './describeAvailability';

function listNotes(scenario: PathScenario) {
  return listAvailabilityNotes(analyzeClimateScenario({ radio: TEST_RADIO, ...scenario }));
}

test('a path inside the range of every method has no notes', () => {
  expect(listNotes({})).toEqual([]);
});

test.each<[string, PathScenario]>([
  ['Terrain not checked', { computeElevationM: createSpikes({ 5: null }) }],
  ['in each other’s near field', { distanceKm: 0.02 }],
  ['uses the typed threshold', { rxThresholdDbm: -70 }],
  ['cannot reach the transmit power', { txPowerDbm: 30 }],
  ['Rain outage is below 0.001%', { freqGHz: 6 }],
  ['Rain outage is above 1%', { rxThresholdDbm: -42 }],
  ['Rain is extrapolated', { distanceKm: 70, heightM: 300 }],
  ['outside the method’s range (length, frequency)', { distanceKm: 6, freqGHz: 80 }],
])('notes "%s"', (expectedText, scenario) => {
  expect(listNotes(scenario)).toContainEqual(expect.stringContaining(expectedText));
});
