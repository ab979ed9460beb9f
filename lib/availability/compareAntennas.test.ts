import { createAnalyzer, createClimatePlan } from '@/test/fixtures/availability';
import type { PathScenario } from '@/test/fixtures/path';

import { compareAntennas } from './compareAntennas';

function listOptions(scenario: PathScenario) {
  return compareAntennas(createClimatePlan(scenario), createAnalyzer(null));
}

// 70·λ/D reaches 0.4° at 8.74 m for 6 GHz, 2.91 m for 18 GHz and 0.66 m for 80 GHz.
test.each([
  [6, [0.3, 0.6, 0.9, 1.2, 1.8, 2.4, 3, 3.7]],
  [18, [0.3, 0.6, 0.9, 1.2, 1.8, 2.4]],
  [80, [0.3, 0.6]],
])('omits beams under 0.4° at %d GHz', (freqGHz, expectedDiametersM) => {
  expect(listOptions({ freqGHz }).map((option) => option.diameterM)).toEqual(expectedDiametersM);
});

test('doubling both diameters adds 12.04 dB of margin', () => {
  const [smallMarginDb, largeMarginDb] = listOptions({ rxThresholdDbm: -70 }).map(
    (option) => option.analysis.budget.fadeMarginDb!,
  );
  expect(largeMarginDb - smallMarginDb).toBeCloseTo(12.04, 2);
});

test('a datasheet gain applies only to its own diameter', () => {
  const datasheetGain = { gainDbi: 40, antennaDiameterM: 0.6, freqGHz: 18 };
  const gainsDbi = listOptions({ siteA: { datasheetGain } }).map(
    (option) => option.analysis.results.siteA.gainDbi,
  );
  expect(gainsDbi.slice(0, 3)).toEqual([expect.closeTo(32.46, 2), 40, expect.closeTo(42, 2)]);
});
