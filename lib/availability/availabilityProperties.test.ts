import fc from 'fast-check';

import { normalizeSignedDeg } from '@/lib/geo/angles';
import { type Quantity, RANGES } from '@/lib/link/limits';
import type { LinkPlan } from '@/lib/link/schema';
import { hasMinimumLength } from '@/lib/link/sites';
import { createAnalyzer } from '@/test/fixtures/availability';

import { computeAnnualAvailability } from './annualAvailability';
import { truncateAvailability } from './formatAvailability';

const PARAMETERS = { seed: 1, numRuns: 1000 };
const STEP_COUNT = 100_000;

/** Uniform, with fast-check's bias to both limits. `fc.double` would cluster around zero. */
function generateNumber(min: number, max: number) {
  return fc.nat(STEP_COUNT).map((step) => min + ((max - min) * step) / STEP_COUNT);
}

function generateQuantity(quantity: Quantity) {
  return generateNumber(RANGES[quantity].min, RANGES[quantity].max);
}

const siteArbitrary = fc.record({
  name: fc.constant(''),
  lat: generateQuantity('lat'),
  lng: generateQuantity('lng'),
  groundElevM: fc.oneof(generateQuantity('groundElevM'), generateNumber(0, 300)),
  elevSource: fc.constant('manual' as const),
  antennaHeightM: generateQuantity('antennaHeightM'),
  antennaDiameterM: generateQuantity('antennaDiameterM'),
  efficiencyPct: generateQuantity('efficiencyPct'),
});

const distantPlanArbitrary = fc.record({
  siteA: siteArbitrary,
  siteB: siteArbitrary,
  freqGHz: generateQuantity('freqGHz'),
  txPowerDbm: generateQuantity('txPowerDbm'),
  extraLossDb: generateQuantity('extraLossDb'),
  polarization: fc.constantFrom('horizontal', 'vertical'),
  rxThresholdDbm: generateQuantity('rxThresholdDbm'),
  targetAvailabilityPct: generateQuantity('targetAvailabilityPct'),
  climate: fc.record({
    rainRateMmH: generateQuantity('rainRateMmH'),
    refractivityGradient: generateQuantity('refractivityGradient'),
    terrainRoughnessM: generateQuantity('terrainRoughnessM'),
  }),
});

/** Site B lies 0.0001° to 180° east of site A, evenly on a logarithmic scale. */
const planArbitrary: fc.Arbitrary<LinkPlan> = fc
  .tuple(distantPlanArbitrary, generateNumber(-4, Math.log10(180)))
  .map(([plan, logOffsetDeg]) => {
    const lng = normalizeSignedDeg(plan.siteA.lng + 10 ** logOffsetDeg);
    return { ...plan, siteB: { ...plan.siteB, lat: plan.siteA.lat, lng } };
  })
  .filter(hasMinimumLength);

const marginArbitrary = generateNumber(-2, 2.3).map((logMarginDb) => 10 ** logMarginDb);

const analyzePlan = createAnalyzer(null);

function computeAtMargin(plan: LinkPlan, fadeMarginDb: number) {
  const { fadingParameters, targetPct } = analyzePlan(plan).availability;
  return computeAnnualAvailability(fadingParameters!, fadeMarginDb, targetPct)!;
}

function listNonFiniteNumbers(value: unknown): number[] {
  if (typeof value === 'number') return Number.isFinite(value) ? [] : [value];
  return typeof value === 'object' && value
    ? Object.values(value).flatMap(listNonFiniteNumbers)
    : [];
}

test('more margin never lowers availability', () => {
  fc.assert(
    fc.property(planArbitrary, marginArbitrary, marginArbitrary, (plan, marginDb, increaseDb) => {
      expect(computeAtMargin(plan, marginDb + increaseDb).pct).toBeGreaterThanOrEqual(
        computeAtMargin(plan, marginDb).pct,
      );
    }),
    PARAMETERS,
  );
});

test('no valid plan or margin yields NaN or Infinity', () => {
  fc.assert(
    fc.property(planArbitrary, marginArbitrary, (plan, marginDb) => {
      expect(listNonFiniteNumbers([analyzePlan(plan), computeAtMargin(plan, marginDb)])).toEqual(
        [],
      );
    }),
    PARAMETERS,
  );
});

test('the displayed availability is below 100 and never above the computed one', () => {
  fc.assert(
    fc.property(planArbitrary, marginArbitrary, (plan, marginDb) => {
      const annual = computeAtMargin(plan, marginDb);
      expect(truncateAvailability(annual).pct).toBeLessThanOrEqual(Math.min(annual.pct, 99.9999));
    }),
    PARAMETERS,
  );
});
