import { v4 as createUuid } from 'uuid';

import type { LinkContent } from '@/lib/link/content';
import { RADIO_DEFAULTS, SITE_DEFAULTS } from '@/lib/link/defaults';
import type { Measurement, Site } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';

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
