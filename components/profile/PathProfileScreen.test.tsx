import { fireEvent, screen } from '@testing-library/react-native';

import { TYPED_GROUND } from '@/test/fixtures/path';
import { renderApp } from '@/test/renderApp';
import { pressControl } from '@/test/steps/links';
import { createRidgeServices, renderPathProfile } from '@/test/steps/profile';

// The path is 10 km at 18 GHz between 30 m masts. By ITU-R P.530, its middle needs 1.47 m for the
// bulge and 6.45 m for the first Fresnel zone, and then the 3 m margin.

describe('a path over a 40 m ridge', () => {
  test('is blocked, with the distance, the depth and the terrain source', async () => {
    await renderPathProfile({}, createRidgeServices(40));

    expect(await screen.findByText('Blocked')).toBeOnTheScreen();
    expect(
      screen.getByText('The terrain at 5.00 km blocks the line of sight by 11.5 m.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/Terrain: Test terrain \(30 m grid\)/)).toBeOnTheScreen();
  });

  test('becomes clear with a tap on a suggested height', async () => {
    await renderPathProfile({}, createRidgeServices(40));

    await pressControl('button', 'Raise B to 71.9 m');

    expect(screen.getByText('Clear')).toBeOnTheScreen();
    expect(screen.getByLabelText('Antenna B height')).toHaveDisplayValue('71.9');
  });

  test('is recalculated while a slider moves', async () => {
    await renderPathProfile({}, createRidgeServices(40));

    fireEvent(screen.getByLabelText('Adjust antenna A'), 'valueChange', 100);

    expect(screen.getByLabelText('Antenna A height')).toHaveDisplayValue('75');
    expect(await screen.findByLabelText('Clearance: 11.0 m')).toBeOnTheScreen();
  });

  test('shares the coordinates of the ridge', async () => {
    const { services } = await renderPathProfile({}, createRidgeServices(40));

    await pressControl('button', 'Share critical point');

    expect(services.share.shareText).toHaveBeenCalledWith('Critical point: 45.04497, 0.00000');
  });
});

test('a 400 m ridge says that 300 m is not enough', async () => {
  await renderPathProfile({}, createRidgeServices(400));

  expect(await screen.findByText(/^300 m at both ends is not enough/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Both Over 300 m' })).toBeDisabled();
});

test('a clear path with an automatic ground asks for typed ones before it offers lower heights', async () => {
  await renderPathProfile({ siteA: TYPED_GROUND });

  expect(await screen.findByText(/type both ground elevations/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Lower/ })).not.toBeOnTheScreen();
});

test('a clear path with typed grounds stays clear at the lowest heights', async () => {
  await renderPathProfile({ siteA: TYPED_GROUND, siteB: TYPED_GROUND });

  await pressControl('button', 'Both by −19.0 m');

  expect(screen.getByText('Clear')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Both At lowest' })).toBeDisabled();
});

test('a 20 m tree allowance blocks 2 km between 15 m masts', async () => {
  const { user } = await renderPathProfile({ distanceKm: 2, heightM: 15 });

  await user.type(screen.getByLabelText('Tree allowance'), '20');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('a gap is reported, and the path is not checked', async () => {
  await renderPathProfile({}, createRidgeServices(null));

  expect(await screen.findByText('The terrain data has gaps')).toBeOnTheScreen();
  expect(screen.getByText('Not checked')).toBeOnTheScreen();
});

test('unavailable terrain loads after "Try again"', async () => {
  const services = createRidgeServices(0);
  services.api.setOnline(false);
  await renderPathProfile({}, services);
  await screen.findByText('Terrain unavailable');

  services.api.setOnline(true);
  await pressControl('button', 'Try again');

  expect(await screen.findByText('Clear')).toBeOnTheScreen();
});

test('a path over 300 km says that it is too long', async () => {
  await renderPathProfile({ distanceKm: 301 });

  expect(screen.getByText('Too long for a profile')).toBeOnTheScreen();
});

test('without sites, the screen leads back to the Calculator', async () => {
  const { getPathname } = await renderApp({ initialUrl: '/profile' });

  await pressControl('button', 'Enter sites');

  expect(getPathname()).toBe('/');
});
