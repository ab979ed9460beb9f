import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

const queryChart = () => screen.queryByLabelText(/^Path profile over/);

async function enterTenKilometerLink() {
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();
}

test('the empty state opens the sample link', async () => {
  await renderApp();

  await pressControl('button', 'Open a sample link');

  expect(await screen.findByLabelText('Distance: 12.19 km')).toBeVisible();
});

test('two sites give a chart and a verdict', async () => {
  await renderApp();

  await enterTenKilometerLink();

  expect(queryChart()).toBeVisible();
  expect(screen.getByText('Path clear')).toBeVisible();
});

test('moving a site removes the verdict of the previous path at once', async () => {
  await renderApp();
  await enterTenKilometerLink();

  await fillFields({ 'Site B longitude': '0.5' });

  expect(screen.queryByText('Path clear')).toBeNull();
  expect(screen.getByText('Loading terrain…')).toBeVisible();
});

test('without a profile, the expected level is labelled as not checked', async () => {
  const { services } = await renderApp();
  services.api.setOnline(false);

  await enterTenKilometerLink();

  expect(screen.getAllByText(/terrain not checked/)[0]).toBeVisible();
});

test('"Try again" loads a profile that was unavailable', async () => {
  const { services } = await renderApp();
  services.api.addFault({ method: 'getProfile', times: 1, problem: { kind: 'serverError' } });
  await enterTenKilometerLink();

  await pressControl('button', 'Try again');

  expect(await screen.findByText('Path clear')).toBeVisible();
});

test('a path over 300 km is explained without a request', async () => {
  const { services } = await renderApp();

  await fillFields({ ...TEN_KILOMETER_SITES, 'Site B longitude': '3' });
  await waitForTerrain();

  expect(screen.getByText('Too long for a profile')).toBeVisible();
  expect(services.api.countCalls('getProfile')).toBe(0);
});

test('swapping the sites keeps the profile without a network', async () => {
  const { services } = await renderApp();
  await enterTenKilometerLink();
  services.api.setOnline(false);

  await pressControl('button', 'Link actions');
  await pressControl('menuitem', 'Swap sites');
  await waitForTerrain();

  expect(screen.getByLabelText('Azimuth A→B: 270.00°')).toBeVisible();
  expect(queryChart()).toBeVisible();
});
