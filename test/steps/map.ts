import { fireEvent, screen } from '@testing-library/react-native';

import { type Draft, EMPTY_DRAFT } from '@/lib/draft/draft';
import type { DraftSite } from '@/lib/link/draftPlan';
import { createFakeServices } from '@/test/fakes/services';
import { advanceTime, renderApp } from '@/test/renderApp';

import { waitForTerrain } from './calculator';
import { pressControl, seedDraft } from './links';

/** On the equator and 0.1° apart, which is 11.12 km at 111.195 km per degree. */
export const HILL = { name: 'Hill', lat: 0, lng: 0 };
export const TOWER = { name: 'Tower', lat: 0, lng: 0.1 };

/** The native view of the real react-native-maps component. */
export function getMap() {
  return screen.getByLabelText('Map of the link', { includeHiddenElements: true });
}

export function getMarker(name: string) {
  return screen.getByLabelText(`${name} marker`);
}

export function layOutMap() {
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
}

/** Sends the two events that a native map sends after mounting. */
export async function initializeMap() {
  layOutMap();
  fireEvent(getMap(), 'mapReady');
  await advanceTime(10);
}

export async function openMapTab() {
  await pressControl('tab', 'Map');
  await initializeMap();
}

/** Starts the app on the Map tab, with an unsaved link between `siteA` and `siteB`. */
export async function renderMap({
  siteA = HILL as Partial<DraftSite>,
  siteB = TOWER as Partial<DraftSite>,
  services = createFakeServices(),
  initialUrl = '/map',
  isInitialized = true,
} = {}) {
  const { plan } = EMPTY_DRAFT;
  const draft: Draft = {
    ...EMPTY_DRAFT,
    plan: { ...plan, siteA: { ...plan.siteA, ...siteA }, siteB: { ...plan.siteB, ...siteB } },
  };
  seedDraft(draft, services);
  const app = await renderApp({ initialUrl, services });
  if (isInitialized) await initializeMap();
  await waitForTerrain();
  return app;
}

export async function dragMarker(name: string, latitude: number, longitude: number) {
  const event = { nativeEvent: { coordinate: { latitude, longitude } } };
  fireEvent(getMarker(name), 'dragStart', event);
  fireEvent(getMarker(name), 'dragEnd', event);
  await advanceTime(10);
}

export async function pressMarker(name: string) {
  fireEvent.press(getMarker(name));
  await advanceTime(10);
}

export async function longPressMap(latitude: number, longitude: number) {
  fireEvent(getMap(), 'longPress', { nativeEvent: { coordinate: { latitude, longitude } } });
  await advanceTime(10);
}

export function panMap() {
  fireEvent(getMap(), 'regionChangeStart', { nativeEvent: { isGesture: true } });
}

/** Matches a coordinate of react-native-maps to `decimalCount` decimals. */
export function matchCoordinate(latitude: number, longitude: number, decimalCount = 5) {
  return {
    latitude: expect.closeTo(latitude, decimalCount),
    longitude: expect.closeTo(longitude, decimalCount),
  };
}
