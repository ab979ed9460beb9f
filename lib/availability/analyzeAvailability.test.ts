import {
  analyzeClimateScenario,
  createAnalyzer,
  createClimatePlan,
  INVALID_ENTRY,
  TEST_RADIO,
} from '@/test/fixtures/availability';
import { createSpikes, type PathScenario } from '@/test/fixtures/path';

function analyzeWithRadio(scenario: PathScenario) {
  return analyzeClimateScenario({ radio: TEST_RADIO, ...scenario }).availability;
}

test.each<[string, PathScenario]>([
  ['incomplete', { freqGHz: INVALID_ENTRY }],
  ['blocked', { computeElevationM: createSpikes({ 5: 30 }) }],
  ['noThreshold', { radio: undefined }],
  ['noMargin', { extraLossDb: 40 }],
  ['noClimate', { climate: undefined }],
  ['noClimate', { manualClimate: { rainRateMmH: INVALID_ENTRY } }],
  ['noElevation', { siteA: { groundElevM: null } }],
])('status %s has no availability for the link or any mode (%#)', (expectedStatus, scenario) => {
  const { status, annual, modes } = analyzeWithRadio(scenario);
  expect(status).toBe(expectedStatus);
  expect([annual, ...modes.map((mode) => mode.annual)].filter(Boolean)).toEqual([]);
});

// ITU-R Working Party 3M example: 21.04 dB is exceeded for 0.1 % over 10 km at 18 GHz.
test('a typed rain rate takes precedence and gives the ITU example outage', () => {
  const { annual } = analyzeWithRadio({
    manualClimate: { rainRateMmH: 105.5145 },
    rxThresholdDbm: -41.16 - 21.04,
  });
  expect(annual?.rainOutage.pct).toBeCloseTo(0.1, 3);
});

test('a path under 5 km needs only the rain rate', () => {
  const scenario = { distanceKm: 3, climate: undefined, manualClimate: { rainRateMmH: 42 } };
  expect(analyzeWithRadio(scenario).status).toBe('ready');
});

describe('where rain outage is only known to be below 0.001 %', () => {
  const scenario = { freqGHz: 6, rxThresholdDbm: -75 };

  test('the availability is at least 100 − 0.001 − multipath', () => {
    const annual = analyzeWithRadio(scenario).annual!;
    expect(annual.multipathOutage.pct).toBeGreaterThan(0.0001);
    expect(annual).toMatchObject({
      bound: 'atLeast',
      pct: expect.closeTo(99.999 - annual.multipathOutage.pct, 9),
    });
  });

  test.each([
    [99.99, 'met'],
    [99.999, 'unconfirmed'],
    [99.9999, 'missed'],
  ])('a target of %d is %s', (targetAvailabilityPct, expectedStatus) => {
    expect(analyzeWithRadio({ ...scenario, targetAvailabilityPct }).annual?.target?.status).toBe(
      expectedStatus,
    );
  });

  test('a path without multipath meets a target of 99.999', () => {
    const { annual } = analyzeWithRadio({ distanceKm: 1, targetAvailabilityPct: 99.999 });
    expect(annual?.target?.status).toBe('met');
  });
});

test('an upper bound on availability never meets a target', () => {
  const { annual } = analyzeWithRadio({
    distanceKm: 4,
    rxThresholdDbm: -34,
    targetAvailabilityPct: 90,
  });
  expect(annual).toMatchObject({ pct: 99, bound: 'atMost', target: { status: 'unconfirmed' } });
});

describe('a figure that reaches the target', () => {
  test('is only conditionally met without a profile, for the link and its modes', () => {
    const plan = createClimatePlan({ radio: TEST_RADIO });
    const { annual, modes } = createAnalyzer(null)(plan).availability;
    expect(annual?.target?.status).toBe('metIfClear');
    expect(modes.map((mode) => mode.annual?.target?.status)).toEqual(['metIfClear', 'missed']);
  });

  test('is only conditionally met when the profile has a gap', () => {
    const { annual } = analyzeWithRadio({ computeElevationM: createSpikes({ 5: null }) });
    expect(annual?.target?.status).toBe('metIfClear');
  });

  // The far field of a 0.6 m antenna at 18 GHz starts at 2·D²/λ = 43 m.
  test('is unconfirmed in the near field', () => {
    expect(analyzeWithRadio({ distanceKm: 0.02 }).annual?.target?.status).toBe('unconfirmed');
  });
});
