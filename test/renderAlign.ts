import { act } from '@testing-library/react-native';

import { createDraftFromLink } from '@/lib/draft/draft';
import { encodeRecord } from '@/lib/storage/record';
import { createLevelLink } from '@/test/alignFixtures';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';
import { readStoredLinks, seedLinks } from '@/test/linkSteps';
import { advanceTime, renderApp } from '@/test/renderApp';

/** The decimal year 2027.5, for which NOAA publishes test values. */
export const MID_2027 = new Date('2027-07-02T12:00:00Z');

export function createServicesWithLocation() {
  const services = createFakeServices();
  services.location.state.permissionStatus = 'granted';
  return services;
}

export function createOfflineServices() {
  const services = createFakeServices();
  services.api.setOnline(false);
  return services;
}

function createServicesWithLevelTerrain() {
  const services = createFakeServices();
  services.api.server.terrain.computeElevationM = () => 100;
  return services;
}

/** Starts the app on Align, with `link` saved and open. */
export async function renderAlign({
  link = createLevelLink(),
  services = createServicesWithLevelTerrain(),
  initialUrl = '/align?site=A',
  time = MID_2027,
} = {}) {
  jest.useFakeTimers({ now: time });
  const [storedLink] = await readStoredLinks(seedLinks([link], services));
  services.storage.items.set('draft', encodeRecord(createDraftFromLink(storedLink)));
  const app = await renderApp({ initialUrl, services });
  await advanceTime(50);
  return app;
}

/** Reports a heading and lets the dial settle. */
export async function emitHeading(
  { compass }: FakeServices,
  magneticHeadingDeg: number,
  isCalibrated = true,
) {
  act(() => compass.emitHeading({ magneticHeadingDeg, isCalibrated }));
  await advanceTime(1000);
}
