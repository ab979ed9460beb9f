import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { renderApp } from '@/test/renderApp';
import { fillFields, waitForTerrain } from '@/test/steps/calculator';

test('a form that could not be read is reported after the launch', async () => {
  const services = createFakeServices();
  services.storage.items.set('draft', '{"version":1,"val');

  await renderApp({ services });
  await waitForTerrain();

  expect(screen.getByText('The form you last had open could not be read')).toBeVisible();
});

test('an edit that could not be stored is reported', async () => {
  const { services } = await renderApp();
  services.storage.failures.write = true;

  await fillFields({ Frequency: '23' });

  expect(screen.getByText('This form could not be stored')).toBeVisible();
});
