import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { createClimatePlan, INVALID_ENTRY } from '@/test/fixtures/availability';
import { createObstacle, createProfile, type PathScenario } from '@/test/fixtures/path';

import { analyzeLink, createLinkAnalyzer } from './analyzeLink';

// Beyond the horizon, where the diffraction loss depends on the polarization.
const BASE_SCENARIO = { distanceKm: 50, heightM: 5, freqGHz: 2 };
const PROFILE = createProfile(BASE_SCENARIO.distanceKm);

function analyzeEdit(edit: PathScenario) {
  const analyzePlan = createLinkAnalyzer(PROFILE, DEFAULT_SETTINGS);
  const editedPlan = createClimatePlan({ ...BASE_SCENARIO, ...edit });
  const before = analyzePlan(createClimatePlan(BASE_SCENARIO));
  return { editedPlan, before, after: analyzePlan(editedPlan) };
}

const PATH_EDITS: PathScenario[] = [
  { freqGHz: 11 },
  { freqGHz: INVALID_ENTRY },
  { polarization: 'vertical' },
  { clutterHeightM: 10 },
  { clutterHeightM: INVALID_ENTRY },
  { clearanceMarginM: 7 },
  { obstacles: [createObstacle(20, 15)] },
  { siteA: { antennaHeightM: 6 } },
  { siteA: { elevSource: 'manual' } },
  { siteB: { groundElevM: 1 } },
  { siteB: { lng: 0.0001 } },
];

const OTHER_EDITS: PathScenario[] = [
  { txPowerDbm: 11 },
  { rxThresholdDbm: -70 },
  { targetAvailabilityPct: 99.9 },
  { siteA: { antennaDiameterM: 1.8 } },
];

test.each([...PATH_EDITS, ...OTHER_EDITS])(
  'after the edit %j, the results equal those of an uncached analysis',
  (edit) => {
    const { editedPlan, before, after } = analyzeEdit(edit);

    expect(after).not.toEqual(before);
    expect(after).toEqual(analyzeLink(editedPlan, PROFILE, DEFAULT_SETTINGS));
  },
);

test.each(OTHER_EDITS)('the edit %j reuses the path analysis', (edit) => {
  const { before, after } = analyzeEdit(edit);

  expect(after.pathAnalysis).toBe(before.pathAnalysis);
});
