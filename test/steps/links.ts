import { fireEvent, screen } from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';

import type { Draft } from '@/lib/draft/draft';
import { loadLinkStore } from '@/lib/linkStore/linkStore';
import { encodeRecord } from '@/lib/storage/record';
import { createFakeServices, type FakeServices } from '@/test/fakes/services';
import { createLinkEntries, type LinkSeed } from '@/test/fixtures/linkRecords';
import { advanceTime } from '@/test/renderApp';

/** Stores links on a device before the app starts, and returns its services. */
export function seedLinks(seeds: LinkSeed[], services = createFakeServices()) {
  for (const [key, text] of createLinkEntries(seeds)) services.storage.items.set(key, text);
  return services;
}

/** Stores the open form on a device before the app starts. */
export function seedDraft(draft: Draft, { storage }: FakeServices) {
  storage.items.set('draft', encodeRecord(draft));
}

export async function readStoredLinks({ storage }: FakeServices) {
  return (await loadLinkStore(storage)).getLinks();
}

/** Presses a control and lets the writes that it starts finish. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(10);
}

export async function enterName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await advanceTime(0);
}

/** Saves the open link. `buttonLabel` is "Overwrite" or "Save as new" for a name in use. */
export async function saveDraftAs(name: string, buttonLabel = 'Save link') {
  await pressControl('button', 'Save');
  await enterName(name);
  await pressControl('button', buttonLabel);
}

function getRowPattern(name: string) {
  return new RegExp(`^${escapeRegExp(name)}, \\d`);
}

export function getLinkRow(name: string) {
  return screen.getByLabelText(getRowPattern(name));
}

export async function openLink(name: string) {
  await pressControl('tab', 'Links');
  await pressControl('button', getRowPattern(name));
}

/** The rendered rows in alphabetical order: FlashList's tree is not in display order. */
export function listRowNames() {
  const prefix = /^Actions for /;
  return screen
    .queryAllByLabelText(prefix)
    .map((button) => String(button.props.accessibilityLabel).replace(prefix, ''))
    .sort();
}
