import { INVALID_ENTRY } from '@/test/fixtures/availability';
import {
  analyzeScenario,
  createObstacle,
  createPlan,
  createProfile,
  createSpikes,
} from '@/test/fixtures/path';

import { createPathAnalyzer } from './analyzePath';

// The default scenario is 10 km at 18 GHz between 30 m masts. In its middle, by ITU-R P.530, the
// bulge is 1.47 m (5.14 m in the worst case) and the first Fresnel radius is 6.45 m.

test('there is no analysis without a profile', () => {
  expect(createPathAnalyzer(null, 4 / 3)(createPlan())).toBeNull();
});

test('there is no analysis without both sites', () => {
  expect(analyzeScenario({ siteB: { lat: undefined } })).toBeNull();
});

describe('status', () => {
  test('50 km of flat ground between 30 m masts is blocked by the 36.8 m bulge', () => {
    expect(analyzeScenario({ distanceKm: 50 })).toMatchObject({
      clearanceStatus: 'blocked',
      criticalPoint: { distKm: 25, clearanceM: expect.closeTo(30 - 36.8, 1) },
    });
  });

  test('2 km of flat ground between 15 m masts is blocked by 20 m trees', () => {
    const analysis = analyzeScenario({ distanceKm: 2, heightM: 15, clutterHeightM: 20 });

    expect(analysis.clearanceStatus).toBe('blocked');
    expect(analysis.diffractionLossDb).toBeGreaterThan(20);
  });

  test.each([
    [19, 'clear', null],
    [19.2, 'marginal', 'heightMargin'],
    [22.2, 'marginal', 'fresnelZone'],
    [28.6, 'blocked', 'lineOfSight'],
  ])('a %d m ridge in the middle makes the path %s', (elevationM, clearanceStatus, failedCheck) => {
    const analysis = analyzeScenario({ computeElevationM: createSpikes({ 5: elevationM }) });

    expect(analysis).toMatchObject({ clearanceStatus, failedCheck });
  });

  test('a smaller height margin makes a tight path clear', () => {
    const scenario = { computeElevationM: createSpikes({ 5: 22 }), clearanceMarginM: 0 };

    expect(analyzeScenario(scenario).clearanceStatus).toBe('clear');
  });

  // At 50 km the worst-case bulge is 61.7 m and the radius 14.4 m: 70 m masts free 0.58 of it.
  test.each([
    [45, null],
    [10, 'worstCaseZone'],
  ])('50 km between 70 m masts at latitude %d has failedCheck %s', (startLat, expected) => {
    expect(analyzeScenario({ distanceKm: 50, heightM: 70, startLat }).failedCheck).toBe(expected);
  });

  test.each([
    [0, 'clear'],
    [40, 'blocked'],
  ])('a profile of two points under %d m trees is %s', (clutterHeightM, expected) => {
    expect(
      analyzeScenario({ distanceKm: 0.02, pointCount: 2, clutterHeightM }).clearanceStatus,
    ).toBe(expected);
  });
});

describe('critical point', () => {
  const computeElevationM = createSpikes({ 1: 17, 5: 12 });

  test('is the one deepest in the Fresnel zone, not the highest', () => {
    expect(analyzeScenario({ computeElevationM }).criticalPoint).toMatchObject({
      distKm: 5,
      clearanceM: expect.closeTo(30 - 12 - 1.47, 2),
      fresnelFraction: expect.closeTo(16.53 / 6.447, 2),
    });
  });

  test('has coordinates on the path', () => {
    expect(analyzeScenario({ computeElevationM }).criticalPoint?.position).toEqual({
      lat: expect.closeTo(45 + 5 / 111.195, 6),
      lng: expect.closeTo(0, 6),
    });
  });
});

describe('gaps', () => {
  test.each([0, 22.2])('leave a path with a %d m ridge unknown', (elevationM) => {
    const analysis = analyzeScenario({
      computeElevationM: createSpikes({ 2: null, 5: elevationM }),
    });

    expect(analysis).toMatchObject({ clearanceStatus: 'unknown', hasGaps: true });
  });

  test('do not hide known terrain that blocks the path, nor its loss', () => {
    const analysis = analyzeScenario({ computeElevationM: createSpikes({ 2: null, 5: 60 }) });

    expect(analysis.clearanceStatus).toBe('blocked');
    expect(analysis.diffractionLossDb).toBeGreaterThan(30);
  });

  test('run from the last known point to the next', () => {
    const { gaps } = analyzeScenario({
      computeElevationM: (distKm) => (distKm < 1 || (distKm > 4 && distKm < 6) ? null : 0),
    });

    expect(gaps).toEqual([
      { startKm: 0, endKm: 1 },
      { startKm: 4, endKm: 6 },
    ]);
  });

  test('over the whole path give no loss, even between typed ground elevations', () => {
    const site = { groundElevM: 100, elevSource: 'manual' } as const;
    const analysis = analyzeScenario({ computeElevationM: () => null, siteA: site, siteB: site });

    expect(analysis).toMatchObject({ clearanceStatus: 'unknown', diffractionLossDb: null });
  });
});

describe('invalid input', () => {
  test.each([
    { freqGHz: INVALID_ENTRY },
    { clutterHeightM: INVALID_ENTRY },
    { siteA: { antennaHeightM: undefined } },
    { siteB: { groundElevM: INVALID_ENTRY } },
    { siteB: { groundElevM: null, elevSource: 'manual' as const } },
  ])('%j leaves the status and the loss unknown', (scenario) => {
    expect(analyzeScenario(scenario)).toMatchObject({
      clearanceStatus: 'unknown',
      diffractionLossDb: null,
    });
  });

  test('in the height margin leaves the loss known', () => {
    expect(analyzeScenario({ clearanceMarginM: INVALID_ENTRY })).toMatchObject({
      clearanceStatus: 'unknown',
      diffractionLossDb: 0,
    });
  });

  test('in the frequency leaves a blocked path blocked', () => {
    expect(analyzeScenario({ distanceKm: 50, freqGHz: INVALID_ENTRY }).clearanceStatus).toBe(
      'blocked',
    );
  });
});

describe('a manual ground elevation', () => {
  test('moves that antenna', () => {
    const { criticalPoint } = analyzeScenario({
      computeElevationM: createSpikes({ 5: 40 }),
      siteA: { groundElevM: 50, elevSource: 'manual' },
    });

    expect(criticalPoint?.clearanceM).toBeCloseTo((80 + 30) / 2 - 40 - 1.47, 2);
  });

  test('does not lower the terrain next to the mast', () => {
    const analysis = analyzeScenario({ siteA: { groundElevM: -35, elevSource: 'manual' } });

    expect(analysis).toMatchObject({ clearanceStatus: 'blocked', criticalPoint: { distKm: 0.1 } });
    expect(analysis.diffractionLossDb).toBeGreaterThan(20);
  });
});

describe('an obstacle', () => {
  test('between two samples stands on interpolated ground', () => {
    const { criticalPoint } = analyzeScenario({
      computeElevationM: createSpikes({ 5: 8 }),
      obstacles: [createObstacle(5.025, 25)],
    });

    expect(criticalPoint).toMatchObject({
      distKm: expect.closeTo(5.025, 6),
      elevationM: expect.closeTo(6 + 25, 4),
    });
  });

  test.each([
    [18, 18],
    [5, 10],
  ])('of %d m among 10 m trees has its top at %d m', (heightM, expectedM) => {
    const { criticalPoint } = analyzeScenario({
      clutterHeightM: 10,
      obstacles: [createObstacle(5, heightM)],
    });

    expect(criticalPoint?.elevationM).toBe(expectedM);
  });

  test('is not hidden by a lower one at the same position', () => {
    const obstacles = [40, 5, 10].map((heightM) => createObstacle(5, heightM));

    expect(analyzeScenario({ obstacles }).criticalPoint?.elevationM).toBe(40);
  });

  test('keeps its position when the sites are swapped', () => {
    const plan = createPlan({ obstacles: [createObstacle(3, 40)] });
    const swappedPlan = { ...plan, siteA: plan.siteB, siteB: plan.siteA };

    expect(
      createPathAnalyzer(createProfile(), 4 / 3)(swappedPlan)?.criticalPoint?.distKm,
    ).toBeCloseTo(7, 6);
  });

  // At 45° N, 0.001° of longitude is 78.6 m.
  test.each([
    { distKm: 5, lng: 0.0002, offsetM: 15.7, isOnPath: true, clearanceStatus: 'blocked' },
    { distKm: 5, lng: 0.001, offsetM: 78.6, isOnPath: false, clearanceStatus: 'clear' },
    { distKm: 10.02, lng: 0, offsetM: 20, isOnPath: false, clearanceStatus: 'clear' },
    { distKm: -0.02, lng: 0, offsetM: 20, isOnPath: false, clearanceStatus: 'clear' },
  ])('at $distKm km and $offsetM m from the path leaves it $clearanceStatus', (row) => {
    const analysis = analyzeScenario({
      obstacles: [createObstacle(row.distKm, 40, { lng: row.lng })],
    });

    expect(analysis).toMatchObject({
      clearanceStatus: row.clearanceStatus,
      obstacles: [{ isOnPath: row.isOnPath, offsetM: expect.closeTo(row.offsetM, 1) }],
    });
  });
});
