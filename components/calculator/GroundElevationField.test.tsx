import { act, screen } from '@testing-library/react-native';

import { advanceTime, renderApp } from '@/test/renderApp';
import { fillFields, waitForTerrain } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';

// The fake terrain is 100 m high plus 10 m per degree of longitude.
const moveSiteToLongitude = (lng: string) =>
  fillFields({ 'Site A latitude': '0', 'Site A longitude': lng });
const getElevationField = () => screen.getByLabelText('Site A ground elevation');

describe('automatic elevation', () => {
  test('is filled in from the server', async () => {
    await renderApp();

    await moveSiteToLongitude('2');
    await waitForTerrain();

    expect(getElevationField()).toHaveDisplayValue('120');
  });

  test('is requested once, 800 ms after the last edit', async () => {
    const { services } = await renderApp();
    await moveSiteToLongitude('1');
    await advanceTime(700);
    await moveSiteToLongitude('2');

    await advanceTime(799);
    expect(services.api.countCalls('getElevation')).toBe(0);
    await advanceTime(1);
    expect(services.api.countCalls('getElevation')).toBe(1);
  });

  test('is cleared as soon as the coordinates change', async () => {
    await renderApp();
    await moveSiteToLongitude('1');
    await waitForTerrain();

    await moveSiteToLongitude('2');

    expect(getElevationField()).toHaveDisplayValue('');
  });

  test('ignores a late response for earlier coordinates', async () => {
    const { services } = await renderApp();
    services.api.addFault({ method: 'getElevation', times: 1, delayMs: 5000 });
    await moveSiteToLongitude('1');
    await waitForTerrain();

    await moveSiteToLongitude('2');
    await waitForTerrain();
    await advanceTime(5000);

    expect(getElevationField()).toHaveDisplayValue('120');
  });

  test('fills in by itself after the server has downloaded the terrain', async () => {
    const { services } = await renderApp();
    services.api.addFault({
      method: 'getElevation',
      times: 2,
      problem: { kind: 'pending', retryAfterMs: 1000 },
    });
    await moveSiteToLongitude('1');
    await waitForTerrain();
    expect(screen.getByText('Downloading terrain…')).toBeVisible();

    await advanceTime(2100);

    expect(getElevationField()).toHaveDisplayValue('110');
  });

  test('stays empty over a void in the terrain', async () => {
    const { services } = await renderApp();
    services.api.server.terrain.computeElevationM = () => null;

    await moveSiteToLongitude('1');
    await waitForTerrain();

    expect(getElevationField()).toHaveDisplayValue('');
    expect(screen.getByText('Elevation unavailable — enter manually')).toBeVisible();
  });

  test('is requested again when the network returns', async () => {
    const { services } = await renderApp();
    services.api.setOnline(false);
    await moveSiteToLongitude('1');
    await waitForTerrain();

    services.api.setOnline(true);
    act(() => services.network.setOnline(true));
    await advanceTime(10);

    expect(getElevationField()).toHaveDisplayValue('110');
  });
});

describe('a typed elevation', () => {
  test('is not overwritten by a response that was under way', async () => {
    const { services } = await renderApp();
    services.api.addFault({ method: 'getElevation', delayMs: 3000 });
    await moveSiteToLongitude('1');
    await waitForTerrain();

    await fillFields({ 'Site A ground elevation': '55' });
    await advanceTime(3000);

    expect(getElevationField()).toHaveDisplayValue('55');
  });

  test('is kept and flagged when the site moves more than 100 m', async () => {
    await renderApp();
    await moveSiteToLongitude('1');
    await fillFields({ 'Site A ground elevation': '55' });

    await moveSiteToLongitude('1.001');
    await waitForTerrain();

    expect(getElevationField()).toHaveDisplayValue('55');
    expect(screen.getByText('This elevation was typed for another position')).toBeVisible();
  });

  test('that was typed before the coordinates is flagged after a later move too', async () => {
    await renderApp();
    await fillFields({ 'Site A ground elevation': '55' });
    await moveSiteToLongitude('1');
    await waitForTerrain();

    await moveSiteToLongitude('1.001');

    expect(screen.getByText('This elevation was typed for another position')).toBeVisible();
  });

  test('is not flagged when the site moves 89 m', async () => {
    await renderApp();
    await moveSiteToLongitude('1');
    await fillFields({ 'Site A ground elevation': '55' });

    await moveSiteToLongitude('1.0008');

    expect(screen.queryByText(/typed for another position/)).toBeNull();
  });

  test('is replaced after "Use terrain value"', async () => {
    await renderApp();
    await moveSiteToLongitude('1');
    await fillFields({ 'Site A ground elevation': '55' });

    await pressControl('button', 'Use terrain value for site A');
    await waitForTerrain();

    expect(getElevationField()).toHaveDisplayValue('110');
  });
});
