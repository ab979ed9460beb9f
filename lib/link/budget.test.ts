import {
  analyzeClimateScenario,
  createAnalyzer,
  INVALID_ENTRY,
  TEST_RADIO,
} from '@/test/fixtures/availability';
import { createPlan, createSpikes, type PathScenario } from '@/test/fixtures/path';

// The default plan receives −40.60 dBm in free space. ITU-Rpy 0.5.2 gives 0.0571 dB/km of gases at
// 18 GHz and sea level, so it expects −41.17 dBm.
function computeOfflineBudget(scenario?: PathScenario) {
  return createAnalyzer(null)(createPlan(scenario)).budget;
}

describe('expected level', () => {
  test('uses sea-level gases and is marked unchecked without any terrain data', () => {
    expect(computeOfflineBudget()).toMatchObject({
      expectedRxDbm: expect.closeTo(-41.17, 2),
      isTerrainChecked: false,
    });
  });

  test('loses 14.99 dB per km at 61.15 GHz, as in ITU-Rpy 0.5.2', () => {
    expect(computeOfflineBudget({ distanceKm: 1, freqGHz: 61.15 }).gasLossDb).toBeCloseTo(14.99, 2);
  });

  test('loses less to gases at altitude', () => {
    const site = { groundElevM: 3000 };
    expect(computeOfflineBudget({ siteA: site, siteB: site }).gasLossDb).toBeLessThan(0.2);
  });

  test('includes the diffraction loss of an obstruction', () => {
    const { budget } = analyzeClimateScenario({ computeElevationM: createSpikes({ 5: 40 }) });
    expect(budget.diffractionLossDb).toBeGreaterThan(20);
    expect(budget.expectedRxDbm).toBeCloseTo(-41.16 - budget.diffractionLossDb!, 1);
  });

  test('is marked checked with a complete profile', () => {
    expect(analyzeClimateScenario().budget.isTerrainChecked).toBe(true);
  });

  test('is marked unchecked when the profile has a gap', () => {
    const { budget } = analyzeClimateScenario({ computeElevationM: createSpikes({ 5: null }) });
    expect(budget.isTerrainChecked).toBe(false);
  });

  test.each([
    ['antenna height', { siteA: { antennaHeightM: INVALID_ENTRY } }],
    ['ground elevation', { siteB: { groundElevM: INVALID_ENTRY } }],
    ['clutter height', { clutterHeightM: INVALID_ENTRY }],
  ])('is unknown while the %s is invalid', (_, scenario) => {
    expect(analyzeClimateScenario(scenario).budget.expectedRxDbm).toBeNull();
  });
});

test('EIRP is the power plus the gain, less half of the extra losses', () => {
  expect(computeOfflineBudget({ extraLossDb: 2 }).eirpADbm).toBeCloseTo(20 + 38.48 - 1, 2);
});

describe('fade margin', () => {
  test('is unknown without a threshold or a radio', () => {
    expect(computeOfflineBudget().fadeMarginDb).toBeNull();
  });

  test('is that of the most robust mode of the radio', () => {
    expect(computeOfflineBudget({ radio: TEST_RADIO }).fadeMarginDb).toBeCloseTo(38.83, 2);
  });

  test('uses a typed threshold in preference to the radio', () => {
    expect(
      computeOfflineBudget({ radio: TEST_RADIO, rxThresholdDbm: -70 }).fadeMarginDb,
    ).toBeCloseTo(28.83, 2);
  });

  test('with a typed threshold, counts no power beyond the 24 dBm that the radio has', () => {
    const budget = computeOfflineBudget({ radio: TEST_RADIO, rxThresholdDbm: -70, txPowerDbm: 30 });
    expect(budget.fadeMarginDb).toBeCloseTo(32.83, 2);
  });

  test('does not fall back to the radio while the typed threshold is invalid', () => {
    expect(
      computeOfflineBudget({ radio: TEST_RADIO, rxThresholdDbm: INVALID_ENTRY }).fadeMarginDb,
    ).toBeNull();
  });

  test('is 3 dB lower for a mode whose maximum is 3 dB below the transmit power', () => {
    expect(computeOfflineBudget({ radio: TEST_RADIO }).modes[1]).toMatchObject({
      isPowerCapped: true,
      fadeMarginDb: expect.closeTo(15.83, 2),
    });
  });
});
