import { diagnoseLevel } from './diagnosis';

const EXPECTED_LEVEL = { rxDbm: -44, caveats: [] };

test.each([
  [-44, 'aligned', 'As expected: aligned'],
  [-41, 'aligned', '3.0 dB high: aligned'],
  [-47.04, 'aligned', '3.0 dB low: aligned'],
  [-47.1, 'low', '3.1 dB low: keep peaking'],
  [-59, 'low', '15.0 dB low: keep peaking'],
  [-59.1, 'sideLobe', '15.1 dB low: probably a side lobe'],
  [-40.9, 'high', '3.1 dB high: check the plan’s inputs'],
])('%d dBm against −44 dBm is %s', (rxDbm, status, title) => {
  expect(diagnoseLevel(rxDbm, EXPECTED_LEVEL, 1.94)).toMatchObject({ status, title });
});

test.each([
  [1.94, '6°'],
  [210, '180°'],
  [null, '3 beamwidths'],
])('a side lobe with a beamwidth of %p° asks for a sweep of %s', (beamwidthDeg, sweep) => {
  expect(diagnoseLevel(-65, EXPECTED_LEVEL, beamwidthDeg)?.advice).toMatch(
    new RegExp(`^Sweep ${sweep} each way.*crossed polarisation`),
  );
});

test.each([
  ['terrainNotChecked', 'terrain not checked'],
  ['pathBlocked', 'the path is blocked'],
  ['nearField', 'in the near field'],
] as const)('"aligned" carries the caveat %s', (caveat, clause) => {
  expect(diagnoseLevel(-45, { rxDbm: -44, caveats: [caveat] }, 1.94)).toMatchObject({
    status: 'alignedWithCaveats',
    title: `1.0 dB low: aligned, but ${clause}`,
  });
});

test('an unknown expected level gives no diagnosis', () => {
  expect(diagnoseLevel(-45, { rxDbm: null, caveats: [] }, 1.94)).toBeNull();
});
