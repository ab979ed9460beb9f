import { createLinkAnalyzer } from '@/lib/link/analyzeLink';
import type { DraftPlan } from '@/lib/link/draftPlan';
import type { Radio } from '@/lib/link/schema';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import type { Profile } from '@/lib/terrain/profile';
import { TEST_CLIMATE } from '@/test/linkFixtures';
import { createPlan, createProfile, type PathScenario } from '@/test/pathFixtures';

export const INVALID_ENTRY = { text: 'x', error: 'Enter a number' };

export const TEST_RADIO: Radio = {
  name: 'Test radio',
  modes: [
    { modulation: 'QPSK', capacityMbps: 80, rxThresholdDbm: -80, maxTxPowerDbm: 24 },
    { modulation: '256 QAM', capacityMbps: 350, rxThresholdDbm: -60, maxTxPowerDbm: 17 },
  ],
};

/** By default 10 km at 18 GHz and sea level, with −40.60 dBm in free space, in a temperate climate. */
export function createClimatePlan(scenario: PathScenario = {}): DraftPlan {
  return createPlan({
    climate: TEST_CLIMATE,
    ...scenario,
    siteA: { groundElevM: 0, ...scenario.siteA },
    siteB: { groundElevM: 0, ...scenario.siteB },
  });
}

export function createAnalyzer(profile: Profile | null) {
  return createLinkAnalyzer(profile, DEFAULT_SETTINGS);
}

export function analyzeClimateScenario(scenario: PathScenario = {}) {
  const profile = createProfile(scenario.distanceKm, scenario.computeElevationM);
  return createAnalyzer(profile)(createClimatePlan(scenario));
}
