import { v4 as createUuid } from 'uuid';

import type { Handoff } from '@/lib/align/handoff';
import { encodeHandoffUrl } from '@/lib/align/handoffUrl';
import type { LinkContent } from '@/lib/link/content';
import {
  MAX_MODULATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OBSTACLE_COUNT,
  MAX_RADIO_MODE_COUNT,
} from '@/lib/link/limits';
import { changeSite, createCompleteLinkContent, createLinkContent } from '@/test/linkFixtures';

/** Hill to Tower: 11.12 km due east along the equator, with both antennas 130 m above the sea. */
export function createLevelLink(changes: Partial<LinkContent> = {}) {
  const ground = { groundElevM: 100 };
  return changeSite(changeSite(createLinkContent(changes), 'A', ground), 'B', ground);
}

/** With k = 0.5 both antennas tilt down by d/(2kR) = 0.1°, and with k = 4/3 by 0.0375°. */
export function createTestHandoff(changes: Partial<Handoff> = {}): Handoff {
  return {
    linkId: null,
    siteId: 'B',
    calculationSettings: { curvatureOn: true, kFactor: 0.5 },
    expectedLevel: { rxDbm: -51.25, caveats: [] },
    content: createLevelLink(),
    ...changes,
  };
}

/** The route that expo-router derives from the URL. */
export function getHandoffRoute(handoff: Handoff) {
  return encodeHandoffUrl(handoff).replace('clearhop:/', '');
}

/** Random characters of four UTF-8 bytes each. */
function createRandomText(length: number) {
  return Array.from({ length }, () =>
    String.fromCodePoint(0x20000 + Math.floor(Math.random() * 0xa000)),
  ).join('');
}

/** Every list and text at its limit, with values that compress poorly. */
export function createLargestHandoff() {
  const { random } = Math;
  const content = createCompleteLinkContent();
  const createSite = (lat: number) => ({
    ...content.siteA,
    lat: lat + random(),
    lng: random(),
    name: createRandomText(MAX_NAME_LENGTH),
    landmark: { name: createRandomText(MAX_NAME_LENGTH), lat: random(), lng: random() },
    measurements: undefined,
  });
  const obstacles = Array.from({ length: MAX_OBSTACLE_COUNT }, () => ({
    id: createUuid(),
    kind: 'building' as const,
    lat: random(),
    lng: random(),
    heightM: random() * 100,
  }));
  const modes = Array.from({ length: MAX_RADIO_MODE_COUNT }, () => ({
    modulation: createRandomText(MAX_MODULATION_LENGTH),
    capacityMbps: 1 + random() * 1000,
    rxThresholdDbm: -50 - random() * 40,
    maxTxPowerDbm: random() * 30,
  }));
  return createTestHandoff({
    linkId: createUuid(),
    content: {
      ...content,
      name: createRandomText(MAX_NAME_LENGTH),
      siteA: createSite(0),
      siteB: createSite(2),
      obstacles,
      radio: { name: createRandomText(MAX_NAME_LENGTH), modes },
    },
  });
}
