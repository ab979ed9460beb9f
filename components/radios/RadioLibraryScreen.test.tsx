import { screen } from '@testing-library/react-native';

import { loadRadioStore } from '@/lib/radios/radioStore';
import { createFakeServices } from '@/test/fakes/services';
import { TEST_RADIO } from '@/test/fixtures/availability';
import { renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

async function openLibrary(services = createFakeServices()) {
  await (await loadRadioStore(services.storage)).saveRadio(TEST_RADIO);
  return renderApp({ initialUrl: '/radios', services });
}

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl('button', name);
}

test('a pasted radio is chosen for a link that has none, and survives a restart', async () => {
  const { restartApp, getPathname } = await openLibrary();
  await pressButtons('New radio');
  await fillFields({ 'Radio name': 'Pasted' });
  await pressButtons('Paste a table');
  await fillFields({ 'Table of modes': 'QPSK 80,5 -85\n16 QAM 160 -78\n64 QAM 250 -72' });

  await pressButtons('Use these modes', 'Save radio');
  expect(getPathname()).toBe('/radios');
  await restartApp('/radios');

  expect(screen.getByRole('radio', { name: 'Pasted', checked: true })).toHaveTextContent(
    /3 modes, up to 250 Mbit\/s/,
  );
});

test('editing a radio leaves the copy in the link unchanged', async () => {
  const { restartApp } = await openLibrary();
  await pressControl('radio', 'Test radio');
  await restartApp('/radios');

  await pressButtons('Edit Test radio', /^256 QAM/);
  await fillFields({ Capacity: '400' });
  await pressButtons('Done', 'Save radio');

  expect(screen.getByRole('radio', { name: 'Test radio', checked: false })).toHaveTextContent(
    /up to 400 Mbit\/s/,
  );
  expect(screen.getByText('2 modes, up to 350 Mbit/s')).toBeVisible();
});

test('an empty radio is refused with a message at each field', async () => {
  await openLibrary();

  await pressButtons('New radio', 'Save radio');

  expect(screen.getByText('Enter a name')).toBeVisible();
  expect(screen.getByText('Add at least one mode')).toBeVisible();
});

test('a typed mode is accepted once it has a threshold', async () => {
  await openLibrary();
  await pressButtons('New radio', 'Add a mode');
  await fillFields({ Modulation: 'QPSK', Capacity: '80' });
  await pressButtons('Done');
  expect(screen.getByText('Enter a value')).toBeOnTheScreen();

  await fillFields({ Threshold: '-85' });
  await pressButtons('Done');

  expect(screen.getByRole('button', { name: 'QPSK · 80 Mbit/s, Threshold −85 dBm' })).toBeVisible();
});

test('a failed save is reported and keeps the input', async () => {
  const { services } = await openLibrary();
  await pressButtons('Edit Test radio');
  await fillFields({ 'Radio name': 'Renamed' });
  services.storage.failures.write = true;

  await pressButtons('Save radio');

  expect(screen.getByText(/^Could not save to this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Radio name')).toHaveDisplayValue('Renamed');
});

test('leaving the editor with changes needs a confirmation', async () => {
  const { getPathname } = await openLibrary();
  await pressButtons('New radio');
  await fillFields({ 'Radio name': 'Unsaved' });

  await pressButtons('Back', 'Keep editing');
  expect(screen.getByLabelText('Radio name')).toHaveDisplayValue('Unsaved');

  await pressButtons('Back', 'Discard');
  expect(getPathname()).toBe('/radios');
});

test('deleting the last radio shows the empty library', async () => {
  await openLibrary();

  await pressButtons('Edit Test radio', 'Delete radio', 'Delete');

  expect(screen.getByText('No saved radios yet')).toBeVisible();
});

test('an unreadable record is reported above the readable radios', async () => {
  const services = createFakeServices();
  services.storage.items.set('radio/damaged', '{');

  await openLibrary(services);

  expect(screen.getByText('Some radios could not be read')).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Test radio' })).toBeVisible();
});

test('replacing a radio that only the link holds needs a confirmation', async () => {
  const { restartApp } = await openLibrary();
  await restartApp('/');
  await pressButtons('Open a sample link', 'More for the radio', /^Example radio/);

  await pressControl('radio', 'Test radio');
  await pressButtons('Cancel');
  expect(screen.getByRole('radio', { name: 'Test radio' })).not.toBeChecked();
  await pressControl('radio', 'Test radio');
  await pressButtons('Replace radio');

  expect(screen.getByRole('button', { name: /^Test radio, 2 modes/ })).toBeVisible();
});
