import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeServices, createServicesWithLocation } from '@/test/fakes/services';
import { createLevelLink } from '@/test/fixtures/align';
import { changeSite } from '@/test/fixtures/links';
import { advanceTime, renderApp } from '@/test/renderApp';
import { renderAlign } from '@/test/steps/align';
import { fillFields } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

const NEAR_TOWER = { lat: 0, lng: 0.099 };
const LINK_WITH_LANDMARK = changeSite(createLevelLink(), 'A', {
  landmark: { name: 'Church tower', lat: 0.01, lng: 0.01 },
});

test('each end shows its own figures', async () => {
  await renderAlign({
    link: changeSite(createLevelLink(), 'B', { antennaHeightM: 80, antennaDiameterM: 1.2 }),
  });
  const expectFigures = (...labels: string[]) =>
    labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());

  // Tilt: ±atan(50 m / 11.12 km) − 0.0375° of curvature. Beamwidth: 70 × 16.66 mm / D.
  expectFigures('True: 90.00°', 'Tilt: 0.22° UP', 'Antenna height: 30.0 m', 'Beamwidth: 1.94°');
  await pressControl('radio', 'At Tower');
  expectFigures('True: 270.00°', 'Tilt: 0.30° DOWN', 'Antenna height: 80.0 m', 'Beamwidth: 0.97°');
  expectFigures('Polarisation: Horizontal');
});

test('with location already allowed, the nearer end is preselected', async () => {
  const services = createServicesWithLocation({ position: NEAR_TOWER });
  await renderAlign({ services, initialUrl: '/align' });

  expect(screen.getByRole('radio', { name: 'At Tower' })).toBeChecked();
});

test('a late GPS fix does not change the end once the user types', async () => {
  const services = createServicesWithLocation({ position: NEAR_TOWER, fixDelayMs: 3000 });
  await renderAlign({ services, initialUrl: '/align' });

  fireEvent(screen.getByLabelText('Measured level'), 'focus');
  await advanceTime(3000);

  expect(screen.getByRole('radio', { name: 'At Hill' })).toBeChecked();
});

test('an eastward link is aimed 45° right of a landmark to the north-east', async () => {
  await renderAlign({ link: LINK_WITH_LANDMARK });

  expect(screen.getByText('Aim 45.0° right of Church tower')).toBeOnTheScreen();
});

describe('in a build without a map', () => {
  test('marking a landmark is not offered', async () => {
    await renderAlign({ services: { ...createFakeServices(), MapView: null } });

    expect(screen.getByText('Without a compass')).toBeOnTheScreen();
    expect(screen.queryByText(/^Mark a landmark/)).toBeNull();
  });

  test('a landmark from another device gives its offset, but is no button', async () => {
    const services = { ...createFakeServices(), MapView: null };
    await renderAlign({ link: LINK_WITH_LANDMARK, services });

    expect(screen.getByText('Aim 45.0° right of Church tower')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Church tower/ })).toBeNull();
  });
});

test('the typed level survives a visit to the Map for a landmark', async () => {
  const { getPathname } = await renderAlign();
  await fillFields({ 'Measured level': '-50' });

  await pressControl('button', /^Mark a landmark on the map/);
  expect(getPathname()).toBe('/map');
  await act(async () => router.navigate('/align?site=A'));

  expect(screen.getByLabelText('Measured level')).toHaveDisplayValue('−50');
});

test('the sun gives an offset, with a warning not to look into it', async () => {
  // NREL's Solar Position Algorithm gives an azimuth of 38.68° here. The link runs due north.
  const lng = -128.7681;
  const link = changeSite(changeSite(createLevelLink(), 'A', { lat: -19.6447, lng }), 'B', {
    lat: -19.5,
    lng,
  });
  await renderAlign({ link, time: new Date('2027-07-06T18:28:52Z') });

  expect(screen.getByText('Aim 38.7° left of the sun')).toBeOnTheScreen();
  expect(screen.getByText(/^Never look into the sun.*141\.3° right of/)).toBeOnTheScreen();
});

test.each([
  ['2027-03-21T00:00:00Z', 'The sun is below the horizon'],
  ['2027-03-21T12:00:00Z', 'The sun is too high for a bearing'],
])('on the equator at %s, the sun gives no offset', async (isoTime, reason) => {
  await renderAlign({ time: new Date(isoTime) });

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByText(/of the sun$/)).toBeNull();
});

test('from 2030 the magnetic azimuth is shown with a warning', async () => {
  // magvar warns once about a date outside the model's validity.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await renderAlign({ time: new Date('2030-01-02T00:00:00Z') });

  expect(screen.getByText(/^The magnetic model has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Magnetic: \d/)).toBeOnTheScreen();
});

test('without two sites, the screen leads to the Calculator', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/align' });

  await pressControl('button', 'Open the Calculator');

  expect(getPathname()).toBe('/');
});
