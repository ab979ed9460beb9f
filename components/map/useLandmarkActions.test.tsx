import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { changeSite, createLinkContent } from '@/test/fixtures/links';
import { renderApp } from '@/test/renderApp';
import { fillFields } from '@/test/steps/calculator';
import { enterName, openLink, pressControl, readStoredLinks, seedLinks } from '@/test/steps/links';
import {
  getMarker,
  HILL,
  longPressMap,
  openMapTab,
  pressMarker,
  renderMap,
} from '@/test/steps/map';

const CHURCH = { name: 'Church tower', lat: 0.01, lng: 0 };

async function submitName(name: string) {
  await enterName(name);
  await pressControl('button', 'Save landmark');
}

async function addLandmark(siteId = 'A', name = CHURCH.name) {
  await longPressMap(CHURCH.lat, CHURCH.lng);
  await pressControl('menuitem', `Landmark for Site ${siteId}`);
  await submitName(name);
}

async function renderSavedLink(link = createLinkContent()) {
  const { services } = await renderApp({ services: seedLinks([link]) });
  await openLink(link.name);
  await openMapTab();
  return services;
}

describe('from the long-press menu', () => {
  test.each(['A', 'B'])('a landmark for Site %s gets a named marker', async (siteId) => {
    await renderMap();

    await addLandmark(siteId);

    expect(screen.getByText('Church tower')).toBeVisible();
    expect(getMarker(`Landmark ${siteId}`)).toHaveProp('coordinate', {
      latitude: 0.01,
      longitude: 0,
    });
  });

  test('a blank name is refused', async () => {
    await renderMap();

    await addLandmark('A', '  ');

    expect(screen.getByText('Enter a name')).toBeVisible();
  });

  test('an end without a position cannot have a landmark', async () => {
    await renderMap({ siteB: {} });

    await longPressMap(0.01, 0);

    expect(screen.getByRole('menuitem', { name: 'Landmark for Site B' })).toBeDisabled();
  });

  test('a landmark 33 m from its site is refused', async () => {
    await renderMap();

    await longPressMap(0.0003, 0);
    await pressControl('menuitem', 'Landmark for Site A');

    expect(screen.getByText(/at least 50 m from Site A/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

test('a landmark can be renamed', async () => {
  await renderMap({ siteA: { ...HILL, landmark: CHURCH } });

  await pressMarker('Landmark A');
  await pressControl('menuitem', 'Rename');
  await submitName('Spire');

  expect(screen.getByLabelText(/^Landmark A: /)).toHaveTextContent('Spire');
});

describe('on a saved link', () => {
  test('a landmark is stored at once', async () => {
    const services = await renderSavedLink();

    await addLandmark('A', ' Church tower ');

    expect((await readStoredLinks(services))[0].siteA.landmark).toEqual(CHURCH);
    expect(getMarker('Landmark A')).toBeVisible();
  });

  test('a removed landmark leaves the map and the storage', async () => {
    const services = await renderSavedLink(
      changeSite(createLinkContent(), 'A', { landmark: CHURCH }),
    );

    await pressMarker('Landmark A');
    await pressControl('menuitem', 'Remove');
    await pressControl('button', 'Remove landmark');

    expect(screen.queryByLabelText('Landmark A marker')).toBeNull();
    expect((await readStoredLinks(services))[0].siteA.landmark).toBeUndefined();
  });

  test('with an unsaved frequency, only the landmark is stored', async () => {
    const services = await renderSavedLink();
    await pressControl('tab', 'Calculator');
    await fillFields({ Frequency: '23' });
    await pressControl('tab', 'Map');

    await addLandmark();

    expect(await readStoredLinks(services)).toMatchObject([
      { freqGHz: 18, siteA: { landmark: CHURCH } },
    ]);
  });

  test('after an unsaved move of 2 km, a landmark is unsaved too', async () => {
    const services = await renderSavedLink();
    await pressControl('tab', 'Calculator');
    await fillFields({ 'Site A latitude': '0.02' });
    await pressControl('tab', 'Map');

    await addLandmark();

    const [{ siteA }] = await readStoredLinks(services);
    expect(getMarker('Landmark A')).toBeVisible();
    expect([siteA.lat, siteA.landmark]).toEqual([0, undefined]);
  });

  test('a failed write is reported, and the typed name stays', async () => {
    const services = await renderSavedLink();
    services.storage.failures.write = true;

    await addLandmark();

    expect(screen.getByText(/^Could not save to this device/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Church tower');
  });
});

describe('requested by Align', () => {
  async function requestLandmark() {
    await act(async () => router.navigate('/align?site=B'));
    await act(async () => router.dismissTo('/map?landmark=B'));
  }

  test('a long press asks for the name, and saving returns to that end', async () => {
    await renderMap();
    await requestLandmark();
    expect(screen.getByText('Long-press a landmark for Site B')).toBeVisible();

    await longPressMap(CHURCH.lat, CHURCH.lng);
    await submitName(CHURCH.name);

    // From Site B, Site A is at 270° and the landmark at 270° + atan(0.01 / 0.1).
    expect(screen.getByText('Aim 5.7° left of Church tower')).toBeVisible();
  });

  test('the request ends once it has returned to Align', async () => {
    await renderMap();
    await requestLandmark();

    await pressControl('button', 'Back to Align');
    await act(async () => router.back());

    expect(screen.getByRole('button', { name: /^Path profile/ })).toBeVisible();
  });

  test('the request ends when the user leaves the tab', async () => {
    await renderMap();
    await requestLandmark();

    await pressControl('tab', 'Calculator');
    await pressControl('tab', 'Map');

    expect(screen.getByRole('button', { name: /^Path profile/ })).toBeVisible();
  });

  test('the same end can be requested again', async () => {
    await renderMap();
    await requestLandmark();
    await pressControl('button', 'Back to Align');

    await requestLandmark();

    expect(screen.getByText('Long-press a landmark for Site B')).toBeVisible();
  });

  test('an unknown end is ignored', async () => {
    await renderMap({ initialUrl: '/map?landmark=C' });

    expect(screen.getByRole('button', { name: /^Path profile/ })).toBeVisible();
  });
});
