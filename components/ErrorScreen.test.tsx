import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/steps/links';

async function renderCrashedApp() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const subscribe = jest.spyOn(services.network, 'subscribe').mockImplementation(() => {
    throw new Error('Simulated native module failure');
  });
  return { ...(await renderApp({ services })), repairFailure: () => subscribe.mockRestore() };
}

test('an unexpected error shows the error screen', async () => {
  await renderCrashedApp();

  expect(await screen.findByText('Something went wrong')).toBeVisible();
});

test('"Try again" restarts the app', async () => {
  const { repairFailure } = await renderCrashedApp();
  repairFailure();

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Enter two sites to see the path')).toBeVisible();
});
