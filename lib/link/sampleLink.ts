import { RADIO_DEFAULTS, SITE_DEFAULTS } from './defaults';
import type { LinkPlan } from './schema';

/** A 12.19 km link in Tennessee, inside the terrain tile that the server bundles. */
export const SAMPLE_LINK: { name: string; plan: LinkPlan } = {
  name: 'Ridge – Water tower',
  plan: {
    siteA: { ...SITE_DEFAULTS, name: 'Ridge', lat: 36.26667, lng: -84.16667 },
    siteB: {
      ...SITE_DEFAULTS,
      name: 'Water tower',
      lat: 36.37167,
      lng: -84.1275,
      antennaHeightM: 24,
    },
    ...RADIO_DEFAULTS,
    extraLossDb: 1,
    // Illustrative values that describe no real product.
    radio: {
      name: 'Example radio (not a real product)',
      modes: [
        { modulation: 'QPSK', capacityMbps: 88, rxThresholdDbm: -77, maxTxPowerDbm: 23 },
        { modulation: '16 QAM', capacityMbps: 178, rxThresholdDbm: -71, maxTxPowerDbm: 21 },
        { modulation: '64 QAM', capacityMbps: 270, rxThresholdDbm: -65, maxTxPowerDbm: 20 },
        { modulation: '256 QAM', capacityMbps: 365, rxThresholdDbm: -59, maxTxPowerDbm: 19 },
        { modulation: '1024 QAM', capacityMbps: 450, rxThresholdDbm: -53, maxTxPowerDbm: 18 },
      ],
    },
  },
};
