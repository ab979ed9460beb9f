import { screen } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { type ComponentType, Profiler } from 'react';

import { renderApp } from '@/test/renderApp';
import { fillFields, TEN_KILOMETER_SITES, waitForTerrain } from '@/test/steps/calculator';
import { pressControl, saveDraftAs } from '@/test/steps/links';

const renderedIds = new Set<string>();

/** Wraps each component of a module in a profiler, which reports every render in its subtree. */
function mockWithProfilers(modulePath: string) {
  const components = jest.requireActual<Record<string, ComponentType<object>>>(modulePath);
  return mapValues(
    components,
    (Component, name) =>
      function ProfiledComponent(props: { siteId?: string }) {
        return (
          <Profiler id={name + (props.siteId ?? '')} onRender={(id) => renderedIds.add(id)}>
            <Component {...props} />
          </Profiler>
        );
      },
  );
}

jest.mock('./SiteCard', () => mockWithProfilers('./SiteCard'));
jest.mock('../links/LinksScreen', () => mockWithProfilers('../links/LinksScreen'));
jest.mock('../map/MapScreen', () => mockWithProfilers('../map/MapScreen'));
jest.mock('../settings/SettingsScreen', () => mockWithProfilers('../settings/SettingsScreen'));

/** A tab is mounted on its first visit. */
async function openSavedLinkWithAllTabs() {
  const app = await renderApp();
  await fillFields(TEN_KILOMETER_SITES);
  await waitForTerrain();
  await saveDraftAs('Ridge');
  for (const tab of ['Map', 'Links', 'Settings', 'Calculator']) await pressControl('tab', tab);
  await waitForTerrain();
  return app;
}

test.each([
  ['Site A latitude', '.01', 'SiteCardA'],
  ['Site B longitude', '1', 'SiteCardB'],
  ['Site A antenna height', '.5', 'SiteCardA'],
  ['Site B ground elevation', '1', 'SiteCardB'],
  ['Site A name', 'Hill', 'SiteCardA'],
])(
  'typing in %s re-renders neither the other card nor a hidden tab',
  async (label, text, expectedId) => {
    const { user } = await openSavedLinkWithAllTabs();
    expect(renderedIds.size).toBe(5);
    renderedIds.clear();

    await user.type(screen.getByLabelText(label), text);
    await waitForTerrain();

    expect([...renderedIds]).toEqual([expectedId]);
  },
);
