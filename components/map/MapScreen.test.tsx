import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';
import { Polyline } from 'react-native-maps';

import type { MapViewProps } from '@/context/mapView';
import {
  createFakeServices,
  createOfflineServices,
  createServicesWithTerrain,
} from '@/test/fakes/services';
import { fillFields, waitForTerrain } from '@/test/steps/calculator';
import { pressControl } from '@/test/steps/links';
import { getMap, getMarker, HILL, matchCoordinate, pressMarker, renderMap } from '@/test/steps/map';

import { GoogleMapView } from './GoogleMapView';

function getStatusBarStyle() {
  return screen.UNSAFE_getAllByType(StatusBar).at(-1)!.props.style;
}

describe('the link', () => {
  test('both sites have a labelled marker', async () => {
    await renderMap({ siteB: { lat: 0, lng: 0.1 } });

    expect(getMarker('Site A')).toHaveProp('coordinate', { latitude: 0, longitude: 0 });
    expect(screen.getByLabelText(/^Site A: /)).toHaveTextContent('Hill');
    expect(getMarker('Site B')).toHaveProp('coordinate', { latitude: 0, longitude: 0.1 });
    expect(screen.getByLabelText(/^Site B: /)).toHaveTextContent('Site B');
  });

  test('a great circle joins the sites, with distance and azimuth at its middle', async () => {
    await renderMap();

    expect(screen.UNSAFE_getAllByType(Polyline).at(-1)!.props).toMatchObject({
      geodesic: true,
      coordinates: [matchCoordinate(0, 0), matchCoordinate(0, 0.1)],
    });
    const label = screen.getByLabelText(/^Distance and azimuth/);
    expect(label).toHaveTextContent('11.12 km · 90.00°');
    expect(label).toHaveProp('coordinate', matchCoordinate(0, 0.05));
  });

  test('the label of a link across the antimeridian lies between its sites', async () => {
    await renderMap({ siteA: { lat: 0, lng: 179.98 }, siteB: { lat: 0, lng: -179.92 } });

    const label = screen.getByLabelText('Distance and azimuth: 11.12 km · 90.00°');
    expect(label).toHaveProp('coordinate', matchCoordinate(0, -179.97));
  });

  test('the label follows the distance unit', async () => {
    await renderMap();

    await pressControl('tab', 'Settings');
    await pressControl('radio', 'miles');
    await pressControl('tab', 'Map');

    expect(screen.getByLabelText('Distance and azimuth: 6.91 mi · 90.00°')).toBeVisible();
  });

  test('typing in the Calculator does not re-render the hidden map', async () => {
    const services = createFakeServices();
    const renderMapView = jest.fn((props: MapViewProps) => <GoogleMapView {...props} />);
    services.MapView = renderMapView;
    await renderMap({ services });
    await pressControl('tab', 'Calculator');
    renderMapView.mockClear();

    await fillFields({ 'Site B longitude': '0.2', 'Site A antenna height': '45' });
    await waitForTerrain();

    expect(renderMapView).not.toHaveBeenCalled();
  });
});

describe('an incomplete link', () => {
  test('without sites there is a hint and no marker', async () => {
    await renderMap({ siteA: {}, siteB: {} });

    expect(screen.getByText('No sites yet')).toBeVisible();
    expect(screen.queryByLabelText(/ marker$/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Fit to link' })).toBeDisabled();
  });

  test('a single valid site has its marker, and the hint asks for the other', async () => {
    await renderMap({ siteA: { lat: { text: '95', error: 'Must be −90 to 90' }, lng: 0 } });

    expect(screen.getAllByLabelText(/ marker$/)).toHaveLength(1);
    expect(getMarker('Site B')).toBeVisible();
    expect(screen.getByText('Now set Site A')).toBeVisible();
  });

  test('sites at one position are explained and get no azimuth', async () => {
    await renderMap({ siteB: HILL });

    expect(screen.getByText(/must be at least 10 m apart/)).toBeVisible();
    expect(screen.queryByLabelText(/^Distance and azimuth/)).toBeNull();
  });
});

describe('layers', () => {
  test('the map starts with labelled satellite imagery and switches to roads', async () => {
    await renderMap();
    expect(getMap()).toHaveProp('mapType', 'hybrid');

    await pressControl('radio', 'Road');

    expect(getMap()).toHaveProp('mapType', 'standard');
  });

  test.each([
    ['radio', 'Road'],
    ['tab', 'Calculator'],
  ])('the status bar is light over imagery, and dark again after the %s %s', async (role, name) => {
    await renderMap();
    expect(getStatusBarStyle()).toBe('light');

    await pressControl(role, name);

    expect(getStatusBarStyle()).toBe('dark');
  });
});

describe('terrain', () => {
  /** Level ground with a 200 m peak at longitude 0.03. */
  function createBlockedServices() {
    return createServicesWithTerrain(({ lng }) => Math.max(0, 200 - 20_000 * Math.abs(lng - 0.03)));
  }

  test('the card gives the verdict and opens the path profile', async () => {
    const { getPathname } = await renderMap({ services: createBlockedServices() });

    await pressControl('button', 'Path profile, 11.12 km · 90.00°, Path blocked');

    expect(getPathname()).toBe('/profile');
  });

  test('the critical point is marked on the peak', async () => {
    await renderMap({ services: createBlockedServices() });

    expect(getMarker('Critical point')).toHaveProp('coordinate', matchCoordinate(0, 0.03, 3));
  });

  test('the critical point’s coordinates can be shared', async () => {
    const { services } = await renderMap({ services: createBlockedServices() });

    await pressMarker('Critical point');
    await pressControl('menuitem', 'Share coordinates');

    expect(services.share.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Critical point: 0\.00000, 0\.0(29|30)\d\d$/),
    );
  });

  test('a terrain download is announced', async () => {
    const services = createFakeServices();
    services.api.addFault({
      method: 'getProfile',
      problem: { kind: 'pending', retryAfterMs: 5000 },
    });

    await renderMap({ services });

    expect(screen.getByText('Downloading terrain…')).toBeVisible();
  });

  test('offline, the link is drawn and the path is not checked', async () => {
    const services = createOfflineServices();

    await renderMap({ services });

    expect(await screen.findByText('Terrain unavailable')).toBeVisible();
    expect(
      screen.getByRole('button', { name: /11\.12 km · 90\.00°, Path not checked$/ }),
    ).toBeVisible();
    expect(screen.getAllByLabelText(/ marker$/)).toHaveLength(2);
  });
});

test('a build without a Google key says so, and keeps the profile card', async () => {
  const services = createFakeServices();
  services.MapView = null;

  await renderMap({ services, isInitialized: false });

  expect(screen.getByText(/without a Google Maps key/)).toBeVisible();
  expect(screen.getByRole('button', { name: /11\.12 km · 90\.00°, Path clear$/ })).toBeVisible();
});
