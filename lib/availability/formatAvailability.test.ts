import type { AnnualAvailability } from './annualAvailability';
import { formatAvailability, formatDowntime } from './formatAvailability';

function createAvailability(fields: Partial<AnnualAvailability>): AnnualAvailability {
  const outage = { pct: 0, bound: 'exact' } as const;
  return { ...outage, rainOutage: outage, multipathOutage: outage, target: null, ...fields };
}

describe('formatAvailability', () => {
  test.each<[Partial<AnnualAvailability>, string]>([
    [{ pct: 99.98999 }, '99.989%'],
    [{ pct: 99.99 }, '99.990%'],
    [{ pct: 99.99968 }, '99.9996%'],
    [{ pct: 100 }, 'at least 99.9999%'],
    [{ pct: 99.9989, bound: 'atLeast' }, 'at least 99.998%'],
    [{ pct: 98.97, bound: 'atMost' }, 'at most 98.970%'],
    [{ pct: 99.9977, target: { pct: 99.9975, status: 'met' } }, '99.9977%'],
  ])('writes %j as %s', (fields, expected) => {
    expect(formatAvailability(createAvailability(fields))).toBe(expected);
  });

  test('writes a bound as a symbol for tables', () => {
    expect(
      formatAvailability(createAvailability({ pct: 99.999, bound: 'atLeast' }), 'symbol'),
    ).toBe('≥99.999%');
  });

  test('writes a dash when there is no figure', () => {
    expect(formatAvailability(null)).toBe('—');
  });
});

// 1 % of a year of 365.25 days is 5,259.6 minutes.
test.each([
  [0.01, 'exact', '53 min/yr'],
  [0.001, 'atMost', '≤5.3 min/yr'],
  [1, 'atLeast', '≥5260 min/yr'],
  [1e-7, 'exact', '<0.1 min/yr'],
  [0, 'exact', '0 min/yr'],
] as const)('formatDowntime writes %d %% (%s) as %s', (pct, bound, expected) => {
  expect(formatDowntime({ pct, bound })).toBe(expected);
});
