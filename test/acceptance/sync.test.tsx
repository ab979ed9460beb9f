import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { createSignedInServices } from '@/test/steps/account';
import { fillFields, TEN_KILOMETER_SITES } from '@/test/steps/calculator';
import { getLinkRow, pressControl, saveDraftAs } from '@/test/steps/links';

test('check 9: a link saved offline is Pending, and Synced after "Sync now"', async () => {
  const { services, cloud } = await createSignedInServices();
  await renderApp({ services });
  services.api.setOnline(false);

  await fillFields(TEN_KILOMETER_SITES);
  await saveDraftAs('Hill–Tower');
  await pressControl('tab', 'Links');
  expect(getLinkRow('Hill–Tower')).toHaveTextContent(/Pending/);

  services.api.setOnline(true);
  await pressControl('tab', 'Settings');
  await pressControl('button', 'Sync now');
  await pressControl('tab', 'Links');

  expect(getLinkRow('Hill–Tower')).toHaveTextContent(/Synced/);
  expect(cloud.getLinks()).toMatchObject([{ name: 'Hill–Tower' }]);
});

test('check 12: with the cloud switched off, Settings says so and local save works', async () => {
  const { services } = await createSignedInServices();
  services.api.server.config.cloudEnabledRemote = false;
  await renderApp({ services });

  await fillFields(TEN_KILOMETER_SITES);
  await saveDraftAs('Hill–Tower');
  await pressControl('tab', 'Links');
  expect(getLinkRow('Hill–Tower')).toHaveTextContent(/Local/);

  await pressControl('tab', 'Settings');
  expect(screen.getByText('Cloud saving is currently unavailable.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sync now' })).toBeNull();
  expect(services.api.countCalls('getLinkChanges') + services.api.countCalls('putLink')).toBe(0);
});
