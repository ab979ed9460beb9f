import { INVALID_ENTRY } from '@/test/fixtures/availability';

import { computeSiteGainDbi } from './antennaGain';
import { SITE_DEFAULTS } from './defaults';

const datasheetGain = { gainDbi: 39.4, antennaDiameterM: 0.6, freqGHz: 18 };
const site = { ...SITE_DEFAULTS, datasheetGain };

test('a datasheet gain replaces the estimate anywhere in its band', () => {
  expect(computeSiteGainDbi(site, 19.5)).toBe(39.4);
});

// The estimate is 38.48 dBi at 0.6 m and 18 GHz. Doubling either adds 6.02 dB.
test('another diameter returns to the estimate', () => {
  expect(computeSiteGainDbi({ ...site, antennaDiameterM: 1.2 }, 18)).toBeCloseTo(44.5, 2);
});

test('another band returns to the estimate', () => {
  expect(computeSiteGainDbi(site, 36)).toBeCloseTo(44.5, 2);
});

test('an invalid datasheet gain gives no gain', () => {
  const invalidSite = { ...site, datasheetGain: { ...datasheetGain, gainDbi: INVALID_ENTRY } };
  expect(computeSiteGainDbi(invalidSite, 18)).toBeNull();
});

test('an invalid efficiency does not affect a datasheet gain', () => {
  expect(computeSiteGainDbi({ ...site, efficiencyPct: INVALID_ENTRY }, 18)).toBe(39.4);
});
