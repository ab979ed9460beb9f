import { act } from '@testing-library/react-native';

import { createDraftFromLink } from '@/lib/draft/draft';
import { createServicesWithTerrain, type FakeServices } from '@/test/fakes/services';
import { createLevelLink } from '@/test/fixtures/align';
import { MID_2027 } from '@/test/fixtures/clock';
import { advanceTime, renderApp } from '@/test/renderApp';

import { readStoredLinks, seedDraft, seedLinks } from './links';

/** Starts the app on Align, with `link` saved and open. */
export async function renderAlign({
  link = createLevelLink(),
  services = createServicesWithTerrain(() => 100),
  initialUrl = '/align?site=A',
  time = MID_2027,
} = {}) {
  jest.setSystemTime(time);
  const [storedLink] = await readStoredLinks(seedLinks([link], services));
  seedDraft(createDraftFromLink(storedLink), services);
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
