import { computeDistanceKm } from '@/lib/geo/geodesy';
import { createServicesWithTerrain } from '@/test/fakes/services';
import { createPlan, type PathScenario } from '@/test/fixtures/path';
import { renderApp } from '@/test/renderApp';

import { waitForTerrain } from './calculator';
import { seedDraft } from './links';

/** The middle of the default scenario's path, which has a sample within 15 m. */
const RIDGE_POSITION = { lat: 45.044966, lng: 0 };

/** Services whose terrain is at sea level except for one ridge. Null makes the ridge a gap. */
export function createRidgeServices(ridgeElevationM: number | null) {
  return createServicesWithTerrain((position) =>
    computeDistanceKm(position, RIDGE_POSITION) < 0.02 ? ridgeElevationM : 0,
  );
}

/** Opens the Path profile screen with `scenario` as the draft, and waits for its terrain. */
export async function renderPathProfile(
  scenario: PathScenario = {},
  services = createRidgeServices(0),
) {
  seedDraft({ name: 'Hill–Tower', plan: createPlan(scenario), baseline: null }, services);
  const app = await renderApp({ initialUrl: '/profile', services });
  await waitForTerrain();
  return app;
}
