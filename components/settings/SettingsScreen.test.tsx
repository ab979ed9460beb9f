import { fireEvent, screen } from '@testing-library/react-native';

import { PALETTES } from '@/lib/theme/palettes';
import { createFakeServices } from '@/test/fakes/services';
import { changeSite, createLinkContent } from '@/test/fixtures/links';
import { renderApp } from '@/test/renderApp';
import { fillFields, waitForTerrain } from '@/test/steps/calculator';
import {
  getLinkRow,
  openLink,
  pressControl,
  readStoredLinks,
  saveDraftAs,
  seedLinks,
} from '@/test/steps/links';

async function chooseOptions(...labels: string[]) {
  await pressControl('tab', 'Settings');
  for (const label of labels) await pressControl('radio', label);
}

test('every setting survives a restart', async () => {
  const { restartApp } = await renderApp({ initialUrl: '/settings' });
  await chooseOptions('DMS', 'miles', 'feet');
  await pressControl('switch', 'Earth curvature in tilt');
  await fillFields({ 'k-factor': '2/3' });
  await pressControl('button', 'Appearance, System');
  await pressControl('menuitem', 'Dark');

  await restartApp('/settings');
  for (const name of ['DMS', 'miles', 'feet'])
    expect(screen.getByRole('radio', { name })).toBeChecked();
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(screen.getByLabelText('k-factor')).toHaveDisplayValue('2/3');
  expect(screen.getByText('Appearance')).toHaveStyle({ color: PALETTES.dark.foreground });
});

test('units apply in the list and in the Calculator', async () => {
  await renderApp({ services: seedLinks([createLinkContent()]) });
  await chooseOptions('DMS', 'miles', 'feet');
  await pressControl('tab', 'Links');
  // 11.1195 km / 1.609344, 30 m / 0.3048, and 0.1° = 6′.
  expect(getLinkRow('Hill–Tower')).toHaveTextContent(/6\.91 mi/);
  await openLink('Hill–Tower');
  expect(screen.getByLabelText('Site A antenna height')).toHaveDisplayValue(/^98\.4/);
  expect(screen.getByLabelText('Site B longitude')).toHaveDisplayValue(/^0°06′00/);
});

test('switching units back and forth changes no stored value', async () => {
  const content = changeSite(createLinkContent(), 'A', {
    lat: 0.0123456789,
    antennaHeightM: 30.123,
  });
  const { services } = await renderApp({ services: seedLinks([content]) });
  await openLink('Hill–Tower');
  await waitForTerrain();
  const initialLinks = await readStoredLinks(services);

  for (const labels of [
    ['DMS', 'miles', 'feet'],
    ['Decimal', 'km', 'metres'],
  ]) {
    await chooseOptions(...labels);
    await pressControl('tab', 'Calculator');
    for (const label of ['Site A latitude', 'Site A antenna height']) {
      fireEvent(screen.getByLabelText(label), 'focus');
      fireEvent(screen.getByLabelText(label), 'blur');
    }
    await saveDraftAs('Hill–Tower', 'Overwrite');
    expect(await readStoredLinks(services)).toEqual(initialLinks);
  }
});

test('a k-factor typed out of range leaves the earlier value, not its first digit', async () => {
  const { restartApp } = await renderApp({ initialUrl: '/settings' });
  fireEvent.changeText(screen.getByLabelText('k-factor'), '1');
  await fillFields({ 'k-factor': '13' });
  expect(screen.getByText('Must be 0.4 to 10. Still using 4/3.')).toBeOnTheScreen();

  await restartApp('/settings');
  expect(screen.getByLabelText('k-factor')).toHaveDisplayValue('4/3');
});

test('a setting that cannot be stored applies and is reported', async () => {
  const { services } = await renderApp({ initialUrl: '/settings' });
  services.storage.failures.write = true;
  await chooseOptions('miles');
  expect(screen.getByRole('radio', { name: 'miles' })).toBeChecked();
  expect(screen.getByText('Your settings could not be stored')).toBeOnTheScreen();
});

test('unreadable settings are reported', async () => {
  const services = createFakeServices();
  services.storage.items.set('settings', '{"vers');
  await renderApp({ initialUrl: '/settings', services });
  expect(screen.getByText('Your settings could not be read')).toBeOnTheScreen();
});

test('About has the license notices of both Copernicus products', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressControl('button', /^Clearhop,/);
  expect(screen.getByText(/^produced using Copernicus WorldDEM-30 © DLR/)).toBeOnTheScreen();
  expect(screen.getByText(/^produced using Copernicus WorldDEM™-90 © DLR/)).toBeOnTheScreen();
});
