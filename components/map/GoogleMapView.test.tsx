import { fireEvent, screen } from '@testing-library/react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';

import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { encodeRecord } from '@/lib/storage/record';
import { PALETTES } from '@/lib/theme/palettes';
import { createFakeServices } from '@/test/fakes/services';
import { pressControl } from '@/test/steps/links';
import {
  dragMarker,
  getMap,
  getMarker,
  layOutMap,
  longPressMap,
  renderMap,
} from '@/test/steps/map';

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates');

function reportMapReady() {
  fireEvent(getMap(), 'mapReady');
}

function listChildInstances() {
  return [...screen.UNSAFE_getAllByType(Marker), ...screen.UNSAFE_getAllByType(Polyline)].map(
    (child) => child.instance,
  );
}

test('the map uses Google, starts on the link and has no directions toolbar', async () => {
  await renderMap({ isInitialized: false });

  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    toolbarEnabled: false,
    initialRegion: { longitude: expect.closeTo(0.05, 5), longitudeDelta: expect.closeTo(0.1, 5) },
  });
});

test.each([
  ['it is ready', layOutMap, reportMapReady],
  ['it is laid out', reportMapReady, layOutMap],
])('the map is not fitted before %s', async (_condition, sendFirstEvent, sendSecondEvent) => {
  await renderMap({ isInitialized: false });

  sendFirstEvent();
  expect(fitToCoordinates).not.toHaveBeenCalled();

  sendSecondEvent();
  expect(fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('the padding keeps Google’s logo clear of the overlays', async () => {
  await renderMap();

  fireEvent(screen.getByTestId('map-header'), 'layout', {
    nativeEvent: { layout: { height: 102 } },
  });
  fireEvent(screen.getByTestId('map-footer'), 'layout', {
    nativeEvent: { layout: { height: 146 } },
  });

  expect(getMap()).toHaveProp('mapPadding', { top: 102, right: 0, bottom: 146, left: 0 });
});

test('setting a site adds no child to the map and replaces none', async () => {
  await renderMap({ siteB: {} });
  const initialInstances = listChildInstances();

  await longPressMap(0, 0.1);
  await pressControl('menuitem', 'Set Site B here');

  expect(getMarker('Site B')).toHaveProp('opacity', 1);
  expect(new Set([...initialInstances, ...listChildInstances()]).size).toBe(
    initialInstances.length,
  );
});

test('the long press that lifts a marker opens no menu', async () => {
  await renderMap();

  fireEvent(getMarker('Site B'), 'dragStart');
  await longPressMap(0, 0.1);

  expect(screen.queryByRole('menuitem')).toBeNull();
});

test('a long press after a drag opens the menu', async () => {
  await renderMap();
  await dragMarker('Site B', 0, 0.2);
  await pressControl('tab', 'Map');

  await longPressMap(0, 0.1);

  expect(screen.getByRole('menuitem', { name: 'Set Site A here' })).toBeVisible();
});

test.each([
  ['dark', expect.stringContaining(PALETTES.dark.surface)],
  ['light', '[]'],
])('the road map follows the %s theme', async (appearance, expectedStyle) => {
  const services = createFakeServices();
  services.storage.items.set('settings', encodeRecord({ ...DEFAULT_SETTINGS, appearance }));
  await renderMap({ services });

  await pressControl('radio', 'Road');

  expect(getMap()).toHaveProp('customMapStyleString', expectedStyle);
});
