import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/test/fakes/services';
import { summarizeLinks } from '@/test/fixtures/devices';
import {
  addMeasurement,
  createLinkContent,
  createLinkContents,
  createMeasurement,
} from '@/test/fixtures/links';
import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import {
  enterName,
  openLink,
  pressControl,
  readStoredLinks,
  saveDraftAs,
  seedLinks,
} from '@/test/steps/links';

async function renderFilledForm(services = createFakeServices()) {
  const app = await renderApp({ services });
  await fillFields({ ...TEN_KILOMETER_SITES, Frequency: '23' });
  return app;
}

test('a save is confirmed, and the open link counts as saved', async () => {
  const { services } = await renderFilledForm();
  await saveDraftAs('  Depot ');

  expect(screen.getByText('Saved “Depot”')).toBeOnTheScreen();
  expect(screen.getByText('Saved · 23 GHz')).toBeOnTheScreen();
  expect(services.haptics.playFeedback).toHaveBeenCalledWith('success');
});

test('the suggested name comes from the site names', async () => {
  await renderFilledForm();
  await fillFields({ 'Site A name': 'Hill', 'Site B name': 'Tower' });
  await pressControl('button', 'Save');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hill – Tower');
});

test('a blank or 61-character name is refused, and a corrected one is saved', async () => {
  const { services } = await renderFilledForm();
  await pressControl('button', 'Save');
  await pressControl('button', 'Save link');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();

  await enterName('x'.repeat(61));
  await pressControl('button', 'Save link');
  expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();

  await enterName('x'.repeat(60));
  await pressControl('button', 'Save link');
  expect(await readStoredLinks(services)).toMatchObject([{ name: 'x'.repeat(60) }]);
});

test('Overwrite keeps the id of the link whose name differs only in case', async () => {
  const { services } = await renderFilledForm(seedLinks([createLinkContent()]));
  const [{ id }] = await readStoredLinks(services);
  await saveDraftAs(' hill–tower', 'Overwrite');
  expect(await readStoredLinks(services)).toMatchObject([{ id, freqGHz: 23 }]);
});

test('the sheet says that overwriting another link removes its readings', async () => {
  await renderFilledForm(
    seedLinks([addMeasurement(createLinkContent(), 'A', createMeasurement())]),
  );
  await pressControl('button', 'Save');
  await enterName('Hill–Tower');
  expect(
    screen.getByText('11.12 km, edited just now. Overwriting it removes its 1 reading.'),
  ).toBeOnTheScreen();
});

test('Save as new appends a number and opens the new link', async () => {
  const { services } = await renderFilledForm(seedLinks([createLinkContent()]));
  await saveDraftAs('Hill–Tower', 'Save as new');
  expect(screen.getByLabelText('Link name')).toHaveDisplayValue('Hill–Tower (2)');
  expect(await readStoredLinks(services)).toHaveLength(2);
});

test('a loaded link saved under another name leaves the original unchanged', async () => {
  const { services } = await renderApp({ services: seedLinks([createLinkContent()]) });
  await openLink('Hill–Tower');
  await fillFields({ Frequency: '23' });
  await saveDraftAs('Option 2');

  expect(summarizeLinks(await readStoredLinks(services))).toEqual([
    'Hill–Tower: 18',
    'Option 2: 23',
  ]);
});

test('at 500 links, a new link is refused and Overwrite still works', async () => {
  const services = seedLinks(createLinkContents(500));
  services.api.setOnline(false);
  await renderFilledForm(services);
  await saveDraftAs('Link 7', 'Save as new');
  expect(screen.getByText(/^You can keep up to 500 saved links/)).toBeOnTheScreen();

  await pressControl('button', 'Overwrite');
  expect(screen.getByText('Saved “Link 7”')).toBeOnTheScreen();
  expect(await readStoredLinks(services)).toHaveLength(500);
});

test('a failed write is shown in the sheet, and a second attempt saves the same input', async () => {
  const { services } = await renderFilledForm();
  services.storage.failures.write = true;
  await saveDraftAs('Depot');
  expect(screen.getByText(/^Could not save to this device/)).toBeOnTheScreen();

  services.storage.failures.write = false;
  await pressControl('button', 'Save link');
  expect(await readStoredLinks(services)).toMatchObject([{ name: 'Depot', freqGHz: 23 }]);
});

test('a failed profile write is reported at the save and on the Links tab', async () => {
  const { services } = await renderFilledForm();
  await waitForTerrain();
  services.profileFiles.failures.write = true;
  await saveDraftAs('Depot');
  expect(screen.getByText(/^Saved “Depot”\. Free up some storage/)).toBeOnTheScreen();

  await pressControl('tab', 'Links');
  expect(screen.getByText('Terrain could not be stored for 1 link')).toBeOnTheScreen();
});

test('a link planned online opens whole after a restart without a network', async () => {
  const { services, restartApp } = await renderFilledForm();
  await waitForTerrain();
  services.api.setOnline(false);
  await saveDraftAs('Depot');
  await pressControl('tab', 'Links');
  await pressControl('button', 'New link');

  await restartApp();
  await openLink('Depot');

  expect(await screen.findByText('Path clear')).toBeOnTheScreen();
  expect(screen.getByLabelText('Site B ground elevation')).toHaveDisplayValue('100.9');
  expect((await readStoredLinks(services))[0].climate).toEqual(services.api.server.terrain.climate);
});

test('the open link keeps its profile when it is deleted and saved again offline', async () => {
  const { services, restartApp } = await renderApp({ services: seedLinks([createLinkContent()]) });
  await waitForTerrain();
  services.api.setOnline(false);
  await restartApp();
  await openLink('Hill–Tower');
  await pressControl('tab', 'Links');
  await pressControl('button', 'Actions for Hill–Tower');
  await pressControl('menuitem', 'Delete');
  await pressControl('button', 'Delete link');
  expect(services.profileFiles.files.size).toBe(0);

  await pressControl('tab', 'Calculator');
  await saveDraftAs('Hill–Tower');
  expect(services.profileFiles.files.size).toBe(1);
});

test('unsaved changes to a saved link survive a restart and can then be saved', async () => {
  const { services, restartApp } = await renderFilledForm();
  await saveDraftAs('Depot');
  await fillFields({ Frequency: '38' });

  await restartApp();
  expect(screen.getByText('Unsaved changes · 38 GHz')).toBeOnTheScreen();

  await saveDraftAs('Depot', 'Overwrite');
  expect(await readStoredLinks(services)).toMatchObject([{ name: 'Depot', freqGHz: 38 }]);
});

test('opening the sheet removes a toast that would cover its buttons', async () => {
  await renderFilledForm();
  await saveDraftAs('Depot');

  await pressControl('button', 'Save');

  expect(screen.queryByText('Saved “Depot”', { includeHiddenElements: true })).toBeNull();
});

test('overwriting a link after a move of a site says where its readings are', async () => {
  await renderApp({
    services: seedLinks([addMeasurement(createLinkContent(), 'A', createMeasurement())]),
  });
  await openLink('Hill–Tower');
  await fillFields({ 'Site B latitude': '0.05' });

  await pressControl('button', 'Save');
  expect(screen.getByText(/the previous path is kept as a separate link/)).toBeOnTheScreen();
  await pressControl('button', 'Overwrite');

  expect(
    await screen.findByText(/Its readings are in “Hill–Tower \(previous path\)”/),
  ).toBeOnTheScreen();
});
