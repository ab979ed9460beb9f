import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import MapView from 'react-native-maps';

import { createServicesWithLocation } from '@/test/fakes/services';
import { createLinkContent } from '@/test/fixtures/links';
import { advanceTime } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { openLink, pressControl, seedLinks } from '@/test/steps/links';
import {
  dragMarker,
  getMap,
  getMarker,
  initializeMap,
  longPressMap,
  matchCoordinate,
  panMap,
  renderMap,
} from '@/test/steps/map';

const NO_SITES = { siteA: {}, siteB: {} };
const DEVICE_COORDINATE = matchCoordinate(10.77652, 106.70098);

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

function getFittedCenter() {
  const [southWest, northEast] = fitToCoordinates.mock.lastCall![0]!;
  return {
    latitude: (southWest.latitude + northEast.latitude) / 2,
    longitude: (southWest.longitude + northEast.longitude) / 2,
  };
}

async function renderPannedMap(options?: Parameters<typeof renderMap>[0]) {
  await renderMap(options);
  panMap();
  fitToCoordinates.mockClear();
}

async function requestCriticalPoint() {
  await pressControl('button', /^Path profile/);
  await act(async () => router.dismissTo('/map?focus=criticalPoint'));
}

describe('fitting', () => {
  test('"Fit to link" returns to the link after a pan', async () => {
    await renderPannedMap();

    await pressControl('button', 'Fit to link');

    expect(getFittedCenter()).toEqual(matchCoordinate(0, 0.05));
  });

  test('typed coordinates refit the map', async () => {
    await renderPannedMap();

    await pressControl('tab', 'Calculator');
    await fillFields({ 'Site B longitude': '0.4' });
    await pressControl('tab', 'Map');

    expect(getFittedCenter()).toEqual(matchCoordinate(0, 0.2));
  });

  test('opening another link refits the map, even between the same sites', async () => {
    await renderPannedMap({ services: seedLinks([createLinkContent()]) });

    await openLink('Hill–Tower');
    await pressControl('button', 'Discard changes');
    await pressControl('tab', 'Map');

    expect(getFittedCenter()).toEqual(matchCoordinate(0, 0.05));
  });

  test('each request for the critical point centers the map on it', async () => {
    await renderMap();
    await requestCriticalPoint();
    panMap();
    fitToCoordinates.mockClear();

    await requestCriticalPoint();

    const { latitude, longitude } = getMarker('Critical point').props.coordinate;
    expect(getFittedCenter()).toEqual(matchCoordinate(latitude, longitude));
  });

  test('a request for a landmark centers the map on that end', async () => {
    await renderMap({ initialUrl: '/map?landmark=B' });

    expect(getFittedCenter()).toEqual(matchCoordinate(0, 0.1));
  });

  test('a panned map stays put after another edit and a recreation of the native map', async () => {
    await renderPannedMap();

    await pressControl('tab', 'Calculator');
    await fillFields({ 'Site A antenna height': '45' });
    await pressControl('tab', 'Map');
    await initializeMap();

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  test('moving sites on the map keeps the view that the user chose', async () => {
    await renderPannedMap();

    await longPressMap(0.001, 0);
    await pressControl('menuitem', 'Set Site A here');
    await dragMarker('Site B', 0.001, 0.1);
    await pressControl('tab', 'Map');

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });
});

describe('without sites', () => {
  test('the map centers on the device when location is already allowed', async () => {
    const services = createServicesWithLocation();

    await renderMap({ ...NO_SITES, services });

    expect(getFittedCenter()).toEqual(DEVICE_COORDINATE);
    expect(getMap()).toHaveProp('showsUserLocation', true);
  });

  test('opening the map does not prompt for location', async () => {
    const { services } = await renderMap(NO_SITES);

    expect(services.location.requestPermission).not.toHaveBeenCalled();
    expect(getMap()).toHaveProp('showsUserLocation', false);
    expect(screen.queryByText('Location is off for Clearhop')).toBeNull();
  });

  test('a fix that arrives after a pan adds the dot and leaves the camera alone', async () => {
    const services = createServicesWithLocation({ fixDelayMs: 5000 });
    await renderPannedMap({ ...NO_SITES, services });

    await advanceTime(5000);

    expect(getMap()).toHaveProp('showsUserLocation', true);
    expect(fitToCoordinates).not.toHaveBeenCalled();
  });
});

describe('"Show my position"', () => {
  async function requestDeniedPosition() {
    const { services } = await renderMap();
    services.location.state.promptResponse = 'denied';
    await pressControl('button', 'Show my position');
    return services;
  }

  test('adds the dot and centers on it', async () => {
    await renderMap();

    await pressControl('button', 'Show my position');

    expect(getMap()).toHaveProp('showsUserLocation', true);
    expect(getFittedCenter()).toEqual(DEVICE_COORDINATE);
  });

  test('stops following the device while the map is hidden', async () => {
    await renderMap();
    await pressControl('button', 'Show my position');

    await pressControl('tab', 'Calculator');

    expect(getMap()).toHaveProp('showsUserLocation', false);
  });

  test('offers the system settings after a denial, and adds no dot', async () => {
    const { location } = await requestDeniedPosition();

    await pressControl('button', 'Open settings');

    expect(location.openSettings).toHaveBeenCalled();
    expect(getMap()).toHaveProp('showsUserLocation', false);
  });

  test('has a notice that can be dismissed', async () => {
    await requestDeniedPosition();

    await pressControl('button', 'Dismiss');

    expect(screen.queryByText('Location is off for Clearhop')).toBeNull();
  });

  test('drops its notice after a visit to the system settings', async () => {
    const { appState } = await requestDeniedPosition();
    expect(screen.getByText('Location is off for Clearhop')).toBeVisible();

    await act(async () => appState.setForeground(false));
    await act(async () => appState.setForeground(true));

    expect(screen.queryByText('Location is off for Clearhop')).toBeNull();
  });

  test('reports that no fix arrived within 15 seconds', async () => {
    const { services } = await renderMap();
    services.location.state.position = null;

    await pressControl('button', 'Show my position');
    await advanceTime(15_000);

    expect(screen.getByText('No position after 15 seconds')).toBeVisible();
  });
});
