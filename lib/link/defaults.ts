import type { LinkPlan, Site } from './schema';

/** The values of a new site. */
export const SITE_DEFAULTS = {
  name: '',
  groundElevM: null,
  elevSource: 'auto',
  antennaHeightM: 30,
  antennaDiameterM: 0.6,
  efficiencyPct: 55,
} as const satisfies Partial<Site>;

/** The radio values of a new link. */
export const RADIO_DEFAULTS = {
  freqGHz: 18,
  txPowerDbm: 20,
  extraLossDb: 0,
} as const satisfies Partial<LinkPlan>;

/** The values that apply where a plan omits an optional field. */
export const PLAN_DEFAULTS = {
  clearanceMarginM: 3,
  clutterHeightM: 0,
  // The worse case in rain.
  polarization: 'horizontal',
  targetAvailabilityPct: 99.99,
} as const satisfies Partial<LinkPlan>;
