import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';

test.each([
  [{ kind: 'unreachable' }, 'Check your connection.'],
  [{ kind: 'serverError' }, 'The server could not supply the data. Try again later.'],
  [
    { kind: 'rateLimited', retryAfterMs: 30_000 },
    'Too many requests. Wait a little and try again.',
  ],
] as const)('the problem %j shows "%s"', async (problem, expectedAdvice) => {
  const services = createFakeServices();
  services.api.addFault({ method: 'getProfile', problem });
  await renderApp({ services });

  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();

  expect(await screen.findByText(`The path is not checked. ${expectedAdvice}`)).toBeVisible();
});
