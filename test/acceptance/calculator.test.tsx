import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

test('check 1: one degree along the equator gives 111.20 km, 90.00° and 270.00°', async () => {
  await renderApp();

  await fillFields({ ...TEN_KILOMETER_SITES, 'Site B longitude': '1' });

  expect(screen.getByLabelText('Distance: 111.20 km')).toBeVisible();
  expect(screen.getByLabelText('Azimuth, true at A: 90.00°')).toBeVisible();
  expect(screen.getByLabelText('Azimuth, true at B: 270.00°')).toBeVisible();
});

test('check 2: without curvature, 100 m over 10 km gives 0.57° UP and 0.57° DOWN', async () => {
  await renderApp({ initialUrl: '/settings' });
  await pressControl('switch', 'Earth curvature in tilt');
  await pressControl('tab', 'Calculator');

  await fillFields({
    ...TEN_KILOMETER_SITES,
    'Site A ground elevation': '70',
    'Site B ground elevation': '170',
  });

  expect(screen.getByLabelText('Tilt at A: 0.57° UP')).toBeVisible();
  expect(screen.getByLabelText('Tilt at B: 0.57° DOWN')).toBeVisible();
});

test('check 3: a 0.6 m antenna at 18 GHz and 55 % has 38.48 dBi', async () => {
  await renderApp();

  await fillFields({
    Frequency: '18',
    'Site A antenna diameter': '0.6',
    'Site A antenna efficiency': '55',
  });

  expect(screen.getByLabelText('Antenna gain at A: 38.48 dBi')).toBeVisible();
});

test('check 4: 10 km at 18 GHz and 20 dBm loses 137.56 dB and receives −40.60 dBm', async () => {
  await renderApp();

  await fillFields({
    ...TEN_KILOMETER_SITES,
    Frequency: '18',
    'Transmit power': '20',
    'Extra losses': '0',
  });

  expect(screen.getByLabelText('Free-space path loss: 137.56 dB')).toBeVisible();
  expect(screen.getByLabelText('Received power at A: −40.60 dBm')).toBeVisible();
  expect(screen.getByLabelText('Received power at B: −40.60 dBm')).toBeVisible();
});

test('check 5: a latitude of 95 shows an error and blanks the results that need it', async () => {
  await renderApp();
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();

  await fillFields({ 'Site A latitude': '95' });

  expect(screen.getByRole('alert')).toHaveTextContent('Must be −90 to 90');
  const dependentResults = [
    'Distance',
    'Azimuth, true at A',
    'Azimuth, true at B',
    'Tilt at A',
    'Tilt at B',
    'Ground at A',
    'Free-space path loss',
    'Received power at A',
    'Received power at B',
  ];
  for (const result of dependentResults) {
    expect(screen.getByLabelText(`${result}: —`)).toBeVisible();
  }
});

test('check 6: denied location is explained and leaves the coordinates unchanged', async () => {
  const { services } = await renderApp();
  services.location.state.promptResponse = 'denied';
  await fillFields({ 'Site A latitude': '47.42', 'Site A longitude': '10.98' });

  await pressControl('button', 'Use my location for site A');

  expect(await screen.findByText('Location is off for Clearhop')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(screen.getByLabelText('Site A latitude')).toHaveDisplayValue('47.42');
  expect(screen.getByLabelText('Site A longitude')).toHaveDisplayValue('10.98');
});

test('check 10: without the elevation service, typed elevations give the tilt', async () => {
  const { services } = await renderApp();
  services.api.setOnline(false);
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();
  expect(screen.getAllByText('Elevation unavailable — enter manually')).toHaveLength(2);
  expect(screen.getByLabelText('Tilt at A: —')).toBeVisible();

  await fillFields({ 'Site A ground elevation': '70', 'Site B ground elevation': '170' });

  // atan((100 m − 5.886 m of curvature) / 10 km) = 0.539°.
  expect(screen.getByLabelText('Tilt at A: 0.54° UP')).toBeVisible();
});
