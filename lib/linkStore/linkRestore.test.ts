import {
  createDevice,
  createSyncedDevices,
  OTHER_EMAIL,
  summarizeLinks,
} from '@/test/fixtures/devices';
import { createLinkContents } from '@/test/fixtures/links';
import { unwrapResult } from '@/test/unwrapResult';

test('a missing link is restored with its id and times', async () => {
  const oldPhone = await createDevice();
  const { id } = await oldPhone.createLink();
  const link = await oldPhone.editLink(id, { freqGHz: 23 });
  const newPhone = await createDevice();

  const summary = await unwrapResult(newPhone.linkStore.restoreLinks([link]));

  expect(summary).toEqual({ restoredCount: 1, unchangedCount: 0, conflictCount: 0 });
  expect(newPhone.getLinks()).toEqual([link]);
});

test('a version that differs from the device’s is added as a copy, only once', async () => {
  const phone = await createDevice();
  const backup = [await phone.createLink()];
  await phone.editLink(backup[0].id, { freqGHz: 23 });

  const firstSummary = await unwrapResult(phone.linkStore.restoreLinks(backup));
  const secondSummary = await unwrapResult(phone.linkStore.restoreLinks(backup));

  expect(firstSummary).toEqual({ restoredCount: 0, unchangedCount: 0, conflictCount: 1 });
  expect(secondSummary).toEqual({ restoredCount: 0, unchangedCount: 1, conflictCount: 0 });
  expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 23', 'Hill–Tower (conflict): 18']);
});

test('a link whose delete is still pending returns', async () => {
  const { phone, id } = await createSyncedDevices();
  const backup = phone.getLinks();
  await phone.linkStore.deleteLink(id);

  await phone.linkStore.restoreLinks(backup);
  await phone.syncLinks();

  expect(phone.getLinks()).toMatchObject([{ id, name: 'Hill–Tower', syncState: 'synced' }]);
});

test.each(['synced', 'deleted'])(
  'a version of another account’s %s link is added as a local copy, and uploaded to neither',
  async (syncState) => {
    const { phone, id } = await createSyncedDevices();
    const backup = [{ ...phone.getLinks()[0], freqGHz: 23 }];
    if (syncState === 'deleted') await phone.linkStore.deleteLink(id);
    await phone.sessionStore.signOut();
    await phone.signIn(OTHER_EMAIL);

    await phone.linkStore.restoreLinks(backup);
    await phone.syncLinks();
    await phone.sessionStore.signOut();
    await phone.signIn();
    await phone.syncLinks();

    expect(phone.api.countCalls('putLink')).toBe(0);
    expect(phone.getLinks()).toContainEqual(
      expect.objectContaining({ freqGHz: 23, ownerId: null }),
    );
  },
);

test('the link limit counts only the links that would be added', async () => {
  const { linkStore } = await createDevice();
  const links = await unwrapResult(linkStore.createLinks(createLinkContents(500)));
  const otherLink = await (await createDevice()).createLink();

  expect(await linkStore.restoreLinks(links)).toMatchObject({ value: { unchangedCount: 500 } });
  expect(await linkStore.restoreLinks([otherLink])).toEqual({ ok: false, error: 'limitReached' });
});
