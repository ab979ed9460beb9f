import { v4 as createUuid } from 'uuid';

import type { LinkContent } from '@/lib/link/content';
import { RADIO_DEFAULTS, SITE_DEFAULTS } from '@/lib/link/defaults';
import type { Measurement, Site } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';

export const TEST_CLIMATE = { rainRateMmH: 42, refractivityGradient: -300, terrainRoughnessM: 100 };

export function createLinkContent(changes: Partial<LinkContent> = {}): LinkContent {
  return {
    name: 'Hill–Tower',
    siteA: { ...SITE_DEFAULTS, name: 'Hill', lat: 0, lng: 0 },
    siteB: { ...SITE_DEFAULTS, name: 'Tower', lat: 0, lng: 0.1 },
    ...RADIO_DEFAULTS,
    ...changes,
  };
}

/** Named "Link 1", "Link 2" and so on. */
export function createLinkContents(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createLinkContent({ name: `Link ${index + 1}` }),
  );
}

export function createMeasurement(changes: Partial<Measurement> = {}): Measurement {
  const measuredAt = '2026-03-01T10:00:00.000Z';
  return { id: createUuid(), measuredAt, rxDbm: -45, expectedRxDbm: -42, note: '', ...changes };
}

export function changeSite<T extends LinkContent>(link: T, siteId: SiteId, changes: Partial<Site>) {
  return { ...link, [`site${siteId}`]: { ...link[`site${siteId}`], ...changes } } as T;
}

export function addMeasurement<T extends LinkContent>(
  link: T,
  siteId: SiteId,
  measurement: Measurement,
) {
  const { measurements = [] } = link[`site${siteId}`];
  return changeSite(link, siteId, { measurements: [measurement, ...measurements] });
}

/** Has every optional field, and text with quotes, outer spaces and an emoji. */
export function createCompleteLinkContent(): LinkContent {
  const content = createLinkContent({
    name: 'Đà Lạt "north" 📡',
    clearanceMarginM: 5,
    clutterHeightM: 12.5,
    obstacles: [{ id: createUuid(), kind: 'trees', lat: 0, lng: 0.05, heightM: 22 }],
    polarization: 'vertical',
    rxThresholdDbm: -70.5,
    targetAvailabilityPct: 99.995,
    radio: {
      name: 'Radio',
      modes: [{ modulation: 'QPSK', capacityMbps: 40, rxThresholdDbm: -88, maxTxPowerDbm: 24 }],
    },
    climate: { rainRateMmH: 42.123456789, refractivityGradient: -300, terrainRoughnessM: 0 },
    manualClimate: { rainRateMmH: 60 },
    manualClimatePosition: { lat: 0.16, lng: 0.05 },
  });
  return changeSite(content, 'A', {
    name: ' Hill ',
    lat: 1 / 3,
    groundElevM: -12.25,
    elevSource: 'manual',
    accuracyM: 6,
    manualElevationPosition: { lat: 0, lng: 1e-7 },
    datasheetGain: { gainDbi: 39.1, antennaDiameterM: 0.6, freqGHz: 18 },
    landmark: { name: 'Church', lat: 0.01, lng: 0.05 },
    measurements: [createMeasurement({ expectedRxDbm: null, note: ' Light rain\n' })],
  });
}
