import { getLinkVersion } from '@/lib/linkStore/linkRecord';
import {
  createCloud,
  createSignedInDevice,
  createSyncedDevices,
  EMAIL,
  summarizeLinks,
  syncDevices,
} from '@/test/fixtures/devices';
import { createLinkContents } from '@/test/fixtures/links';

test('a late offline edit reaches a device that has pulled newer changes meanwhile', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await phone.editLink(id, { freqGHz: 11 });
  await tablet.createLink({ name: 'Newer' });
  await syncDevices(tablet, tablet);

  await syncDevices(phone, tablet);

  expect(summarizeLinks(tablet.getLinks())).toEqual(['Hill–Tower: 11', 'Newer: 18']);
});

test('a first pull of 500 links takes one request and one state update', async () => {
  const cloud = createCloud();
  const tablet = await createSignedInDevice(cloud);
  const phone = await createSignedInDevice(cloud);
  await tablet.linkStore.createLinks(createLinkContents(500));
  const listener = jest.fn();
  phone.linkStore.subscribe(listener);

  await syncDevices(tablet, phone);

  expect(phone.getLinks()).toHaveLength(500);
  expect(phone.api.countCalls('getLinkChanges')).toBe(1);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the cursor survives a restart', async () => {
  const { phone } = await createSyncedDevices();
  await phone.restartApp();

  await phone.syncLinks();

  expect(phone.api.calls.at(-1)).toEqual({
    method: 'getLinkChanges',
    args: [expect.any(String), expect.stringMatching(/^2026-/)],
  });
});

test('a change that could not be stored is pulled again', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await tablet.editLink(id, { freqGHz: 23 });
  phone.storage.failures.write = true;
  await syncDevices(tablet, phone);
  expect(phone.syncEngine.getState().problem).toEqual({ kind: 'storageFailed' });

  phone.storage.failures.write = false;
  await phone.syncLinks();

  expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 23']);
});

test('an unreadable record stays untouched, and its link is recovered from the server', async () => {
  const { phone, id } = await createSyncedDevices();
  phone.storage.items.set(`link/${id}`, '{"version":1,');

  await phone.restartApp();
  await phone.syncLinks();
  await phone.restartApp();
  await phone.syncLinks();

  expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 18']);
  expect(phone.storage.items.get(`link/${id}`)).toBe('{"version":1,');
});

test('a link that fails validation is reported on every run and hides no other', async () => {
  const { cloud, phone, tablet } = await createSyncedDevices();
  const [link] = cloud.getLinks();
  const updatedAt = new Date(cloud.getTimeMs()).toISOString();
  const { accessToken } = cloud.server.accounts.createSession(EMAIL);
  const invalidLink = { ...getLinkVersion(link), freqGHz: 140, updatedAt };
  await cloud.server.routes.putLink(accessToken, invalidLink, link.updatedAt);
  await tablet.createLink({ name: 'Valid' });

  await syncDevices(tablet, phone, phone);

  expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 18', 'Valid: 18']);
  expect(phone.syncEngine.getState().problem).toEqual({ kind: 'unsupportedLink' });
});
