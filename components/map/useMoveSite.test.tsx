import { screen } from '@testing-library/react-native';

import { changeSite, createLinkContent } from '@/test/fixtures/links';
import { fillFields, waitForTerrain } from '@/test/steps/calculator';
import {
  openLink,
  pressControl,
  readStoredLinks,
  saveDraftAs,
  seedLinks,
} from '@/test/steps/links';
import { dragMarker, getMarker, longPressMap, renderMap, TOWER } from '@/test/steps/map';

describe('long press', () => {
  test.each(['A', 'B'])('sets Site %s and stays on the map', async (siteId) => {
    const { getPathname } = await renderMap({ siteA: {}, siteB: {} });

    await longPressMap(47.12345678, -8.5);
    await pressControl('menuitem', `Set Site ${siteId} here`);

    expect(getMarker(`Site ${siteId}`)).toHaveProp('coordinate', {
      latitude: 47.123457,
      longitude: -8.5,
    });
    expect(getPathname()).toBe('/map');
  });

  test('changes nothing when canceled', async () => {
    await renderMap();

    await longPressMap(1, 1);
    await pressControl('button', 'Cancel');

    expect(screen.getByLabelText('Distance and azimuth: 11.12 km · 90.00°')).toBeVisible();
  });

  test('can be undone when it replaced a position', async () => {
    await renderMap();
    await longPressMap(0, 0.2);
    await pressControl('menuitem', 'Set Site B here');

    await pressControl('button', 'Undo');

    expect(getMarker('Site B')).toHaveProp('coordinate', { latitude: 0, longitude: 0.1 });
  });
});

describe('marker drag', () => {
  test.each([
    [0.101, 'Site B moved 111 m'],
    [0.2, 'Site B moved 11.12 km'],
  ])('to longitude %d reports "%s"', async (longitude, expectedMessage) => {
    await renderMap();

    await dragMarker('Site B', 0, longitude);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('has a hint until it was used once', async () => {
    await renderMap();
    expect(screen.getByText('Hold a site to drag it')).toBeVisible();

    await dragMarker('Site B', 0, 0.2);
    await pressControl('tab', 'Map');

    expect(screen.queryByText('Hold a site to drag it')).toBeNull();
  });

  test('Undo restores position, elevation, accuracy, climate and verdict while offline', async () => {
    const { services } = await renderMap({ siteB: { ...TOWER, accuracyM: 6 } });
    services.api.setOnline(false);
    await dragMarker('Site B', 0.1, 0.2);
    await waitForTerrain();

    await pressControl('button', 'Undo');
    await saveDraftAs('Restored');

    const [link] = await readStoredLinks(services);
    expect(link.siteB).toMatchObject({
      ...TOWER,
      groundElevM: expect.closeTo(101),
      elevSource: 'auto',
      accuracyM: 6,
    });
    expect(link.climate).toEqual(services.api.server.terrain.climate);
    expect(screen.getByText('Path clear')).toBeVisible();
  });

  test('Undo leaves another link alone, even with its site at the dragged position', async () => {
    const otherLink = changeSite(createLinkContent({ name: 'Other' }), 'B', { lng: 0.2 });
    await renderMap({ services: seedLinks([otherLink]) });
    await pressControl('tab', 'Calculator');
    await saveDraftAs('First');
    await pressControl('tab', 'Map');
    await dragMarker('Site B', 0, 0.2);
    // Without unsaved edits no confirmation opens, which would close the toast.
    await fillFields({ 'Site B longitude': '0.1' });
    await openLink('Other');

    await pressControl('button', 'Undo');

    expect(screen.getByLabelText('Site B longitude')).toHaveDisplayValue('0.2');
  });
});
