import fc from 'fast-check';

import { getNumberFormat } from '@/lib/input/numberFormats';
import type { AntennaHeights } from '@/lib/propagation/clearance';
import { DEFAULT_SETTINGS, type DisplaySettings } from '@/lib/settings/settings';
import {
  analyzeScenario,
  createObstacle,
  createSpikes,
  type PathScenario,
  TYPED_GROUND,
} from '@/test/fixtures/path';

import { suggestHeights } from './suggestHeights';

function getSuggestedHeights(scenario: PathScenario, settings: DisplaySettings = DEFAULT_SETTINGS) {
  const suggestions = suggestHeights(analyzeScenario(scenario), settings);
  if (!('suggested' in suggestions)) throw new Error(`Unexpected kind "${suggestions.kind}"`);
  return suggestions.suggested;
}

function getStatusAt(scenario: PathScenario, heights: AntennaHeights) {
  return analyzeScenario({
    ...scenario,
    siteA: { ...scenario.siteA, antennaHeightM: heights.A },
    siteB: { ...scenario.siteB, antennaHeightM: heights.B },
  }).clearanceStatus;
}

// In the middle of the default path the ray needs 1.472 m of bulge, 6.447 m of Fresnel radius and
// the 3 m margin: 10.919 m above a ridge.
test('a 40 m ridge needs one antenna at 71.9 m, or both at 51 m', () => {
  expect(getSuggestedHeights({ computeElevationM: createSpikes({ 5: 40 }) })).toEqual({
    A: { A: 71.9, B: 30 },
    B: { A: 30, B: 71.9 },
    both: { A: 51, B: 51 },
  });
});

test('a height above 300 m is not suggested', () => {
  expect(getSuggestedHeights({ computeElevationM: createSpikes({ 5: 200 }) })).toEqual({
    A: null,
    B: null,
    both: { A: 211, B: 211 },
  });
});

test('the lower antenna rises alone once the higher one reaches 300 m', () => {
  const scenario = { computeElevationM: createSpikes({ 5: 285 }), siteA: { antennaHeightM: 280 } };

  expect(getSuggestedHeights(scenario).both).toEqual({ A: 300, B: 291.9 });
});

test('a clear path with both grounds typed shows how far the antennas can come down', () => {
  const scenario = {
    computeElevationM: createSpikes({ 5: 40 }),
    heightM: 60,
    siteA: TYPED_GROUND,
    siteB: TYPED_GROUND,
  };

  expect(getSuggestedHeights(scenario)).toEqual({
    A: { A: 41.9, B: 60 },
    B: { A: 60, B: 41.9 },
    both: { A: 51, B: 51 },
  });
});

test('antennas over a deep valley come down to the height margin and no further', () => {
  const scenario = { computeElevationM: () => -200, siteA: TYPED_GROUND, siteB: TYPED_GROUND };

  expect(getSuggestedHeights(scenario).A).toEqual({ A: 3, B: 30 });
});

test('a clear path with an automatic ground gets no lower heights', () => {
  expect(suggestHeights(analyzeScenario({ siteA: TYPED_GROUND }), DEFAULT_SETTINGS)).toEqual({
    kind: 'needsManualGround',
  });
});

test('a clear path with a ground typed for another position gets no lower heights', () => {
  const movedSite = { ...TYPED_GROUND, manualElevationPosition: { lat: 45, lng: 0.01 } };
  const analysis = analyzeScenario({ siteA: movedSite, siteB: TYPED_GROUND });

  expect(suggestHeights(analysis, DEFAULT_SETTINGS)).toEqual({ kind: 'staleManualGround' });
});

test('a path with a gap gets no heights', () => {
  const analysis = analyzeScenario({ computeElevationM: createSpikes({ 2: null, 5: 40 }) });

  expect(suggestHeights(analysis, DEFAULT_SETTINGS)).toEqual({ kind: 'unavailable' });
});

describe('on any path', () => {
  const createDecimal = (min: number, max: number) =>
    fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
  const siteArbitrary = fc.record({
    antennaHeightM: createDecimal(0, 300),
    groundElevM: createDecimal(0, 200),
    elevSource: fc.constant('manual' as const),
  });
  const scenarioArbitrary = fc
    .record({
      distanceKm: createDecimal(0.02, 80),
      startLat: fc.constantFrom(0, 45),
      siteA: siteArbitrary,
      siteB: siteArbitrary,
      freqGHz: createDecimal(1, 100),
      kFactor: createDecimal(0.4, 10),
      clearanceMarginM: createDecimal(0, 10),
      clutterHeightM: createDecimal(0, 25),
      obstacles: fc.array(
        fc
          .tuple(createDecimal(0, 40), createDecimal(0, 60))
          .map((values) => createObstacle(...values)),
        { maxLength: 3 },
      ),
      elevationsM: fc.array(createDecimal(0, 200), { minLength: 2, maxLength: 40 }),
    })
    .map(({ elevationsM, ...scenario }): PathScenario => ({
      ...scenario,
      pointCount: elevationsM.length,
      computeElevationM: (_, index) => elevationsM[index],
    }));

  test.each(['m', 'ft'] as const)('applying a height suggested in %s gives Clear', (heightUnit) => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const suggested = Object.values(
        getSuggestedHeights(scenario, { ...DEFAULT_SETTINGS, heightUnit }),
      );

      for (const heights of suggested.filter((item) => item !== null)) {
        expect(getStatusAt(scenario, heights)).toBe('clear');
        expect(Math.min(heights.A, heights.B)).toBeGreaterThanOrEqual(0);
        expect(Math.max(heights.A, heights.B)).toBeLessThanOrEqual(300);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  test('0.2 m less than a raised height is not Clear', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const heights = getSuggestedHeights(scenario).B;
      fc.pre(heights !== null && analyzeScenario(scenario).clearanceStatus !== 'clear');

      expect(getStatusAt(scenario, { ...heights, B: heights.B - 0.2 })).not.toBe('clear');
    });
    fc.assert(property, { seed: 1 });
  });

  test('both heights are missing only if two 300 m antennas are not Clear', () => {
    const property = fc.property(scenarioArbitrary, (scenario) => {
      const isSolvable = getStatusAt(scenario, { A: 300, B: 300 }) === 'clear';

      expect(getSuggestedHeights(scenario).both !== null).toBe(isSolvable);
    });
    fc.assert(property, { seed: 1 });
  });
});

// The exact height is 71.838 m, or 235.69 ft.
test('a height in feet is rounded up to a tenth of a foot', () => {
  const settings = { ...DEFAULT_SETTINGS, heightUnit: 'ft' } as const;
  const heights = getSuggestedHeights({ computeElevationM: createSpikes({ 5: 40 }) }, settings).A!;

  expect(getNumberFormat('antennaHeightM', settings).format(heights.A)).toBe('235.7');
});
