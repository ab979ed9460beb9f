import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/test/fakes/services';
import { changeSite, createLinkContent } from '@/test/fixtures/links';
import { advanceTime, renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import {
  enterName,
  getLinkRow,
  listRowNames,
  openLink,
  pressControl,
  saveDraftAs,
  seedLinks,
} from '@/test/steps/links';

// 30 m masts over 11.12 km of level ground are clear, and 40 m trees block them.
const LINKS = [
  createLinkContent({ name: 'Zürich' }),
  createLinkContent({ name: 'Forest', clutterHeightM: 40 }),
];

async function renderLinks(services = seedLinks(LINKS)) {
  const app = await renderApp({ initialUrl: '/links', services });
  await advanceTime(10);
  return app;
}

async function chooseRowAction(name: string, action: string) {
  await pressControl('button', `Actions for ${name}`);
  await pressControl('menuitem', action);
}

test('without links, the screen says how to save one', async () => {
  await renderLinks(seedLinks([]));
  expect(
    screen.getByText('No saved links yet — fill in two sites and tap Save.'),
  ).toBeOnTheScreen();
});

test('a row gives name, distance, last edit, clearance status and sync state', async () => {
  await renderLinks();
  expect(screen.getByLabelText('Zürich, 11.12 km, just now, Clear, Local')).toBeOnTheScreen();
});

test('search narrows the list, and a search without a match can be reset', async () => {
  await renderLinks();
  fireEvent.changeText(screen.getByLabelText('Search links'), 'ZUR');
  expect(listRowNames()).toEqual(['Zürich']);

  fireEvent.changeText(screen.getByLabelText('Search links'), 'harbour');
  expect(screen.getByText('No matching links')).toBeOnTheScreen();
  await pressControl('button', 'Show all links');
  expect(listRowNames()).toEqual(['Forest', 'Zürich']);
});

test('the filter shows only the links with the chosen status', async () => {
  await renderLinks();
  await pressControl('radio', 'Blocked, 1');
  expect(listRowNames()).toEqual(['Forest']);
});

test('the status follows a saved edit', async () => {
  await renderLinks();
  await openLink('Forest');
  await fillFields({ 'Site A antenna height': '80', 'Site B antenna height': '80' });
  await saveDraftAs('Forest', 'Overwrite');
  await pressControl('tab', 'Links');
  expect(getLinkRow('Forest')).toHaveTextContent(/Clear/);
});

test('the status follows the k-factor', async () => {
  // Over 27.8 km, the bulge d²/8kR is 11.4 m at k = 4/3 and 37.9 m at k = 0.4.
  await renderLinks(seedLinks([changeSite(LINKS[0], 'B', { lng: 0.25 })]));
  expect(getLinkRow('Zürich')).toHaveTextContent(/Clear/);

  await pressControl('tab', 'Settings');
  await fillFields({ 'k-factor': '0.4' });
  await pressControl('tab', 'Links');
  expect(getLinkRow('Zürich')).toHaveTextContent(/Blocked/);
});

test('automatic elevations from other terrain data do not lift a link over the trees', async () => {
  // 125 m would put the antennas 15 m above the 40 m trees on the profile's 100 m of ground.
  const ground = { groundElevM: 125 };
  const services = seedLinks([changeSite(changeSite(LINKS[1], 'A', ground), 'B', ground)]);
  services.api.addFault({ method: 'getProfile', delayMs: 2000 });
  await renderLinks(services);
  await openLink('Forest');
  await advanceTime(3000);

  expect(screen.getAllByText('Path blocked')[0]).toBeOnTheScreen();
  expect(screen.getByLabelText('Site A ground elevation')).toHaveDisplayValue('100');
  await pressControl('tab', 'Links');
  expect(getLinkRow('Forest')).toHaveTextContent(/Blocked/);
});

test('opening a link asks before it replaces unsaved input', async () => {
  const { getPathname } = await renderApp({ services: seedLinks(LINKS) });
  await fillFields({ 'Site A latitude': '12' });
  await openLink('Forest');
  await pressControl('button', 'Cancel');
  expect(getPathname()).toBe('/links');

  await pressControl('tab', 'Calculator');
  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('12');
});

test('Rename refuses the name of another link and accepts a free one', async () => {
  await renderLinks();
  await chooseRowAction('Forest', 'Rename');
  await enterName('zürich ');
  await pressControl('button', 'Rename');
  expect(screen.getByText('Another link has this name')).toBeOnTheScreen();

  await enterName('Woods');
  await pressControl('button', 'Rename');
  expect(listRowNames()).toEqual(['Woods', 'Zürich']);
});

test('Duplicate adds a numbered copy', async () => {
  await renderLinks();
  await chooseRowAction('Forest', 'Duplicate');
  expect(listRowNames()).toEqual(['Forest', 'Forest (2)', 'Zürich']);
});

test('a delete that is not confirmed keeps the link', async () => {
  await renderLinks();
  await chooseRowAction('Forest', 'Delete');
  await pressControl('button', 'Cancel');
  expect(listRowNames()).toEqual(['Forest', 'Zürich']);
});

test('a failed delete is reported and keeps the link', async () => {
  const { services } = await renderLinks();
  services.storage.failures.write = true;
  await chooseRowAction('Forest', 'Delete');
  await pressControl('button', 'Delete link');
  expect(screen.getByText(/^Could not save to this device/)).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Forest', 'Zürich']);
});

test('an unreadable record is reported and kept, and the other links are listed', async () => {
  const services = seedLinks(LINKS);
  services.storage.items.set('link/truncated', '{"vers');
  await renderLinks(services);
  expect(screen.getByText('1 saved link could not be read')).toBeOnTheScreen();
  expect(listRowNames()).toEqual(['Forest', 'Zürich']);
  expect(services.storage.items.get('link/truncated')).toBe('{"vers');
});

test.each([
  ['the network returns', ({ network }: FakeServices) => network.setOnline(true)],
  [
    'the app returns to the foreground',
    ({ appState }: FakeServices) => appState.setForeground(true),
  ],
])('links without terrain are not checked until %s', async (_event, emitEvent) => {
  const services = seedLinks(LINKS);
  services.api.setOnline(false);
  await renderLinks(services);
  expect(getLinkRow('Zürich')).toHaveTextContent(/Not checked/);
  expect(screen.getByText('Terrain is still to load for 2 links')).toBeOnTheScreen();

  services.api.setOnline(true);
  await act(async () => emitEvent(services));
  await advanceTime(10);
  expect(getLinkRow('Zürich')).toHaveTextContent(/Clear/);
});

test('a batch download shows a progress bar, and can be canceled and resumed', async () => {
  const services = seedLinks(LINKS);
  services.api.addFault({ method: 'getProfile', delayMs: 2000 });
  await renderLinks(services);
  expect(screen.getByRole('progressbar', { name: 'Loading terrain' })).toBeOnTheScreen();

  await pressControl('button', 'Cancel loading terrain');
  await advanceTime(3000);
  expect(getLinkRow('Zürich')).toHaveTextContent(/Not checked/);

  await pressControl('button', 'Resume');
  await advanceTime(3000);
  expect(getLinkRow('Zürich')).toHaveTextContent(/Clear/);
  expect(screen.queryByRole('progressbar')).toBeNull();
});
