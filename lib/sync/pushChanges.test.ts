import {
  createCloud,
  createSignedInDevice,
  createSyncedDevices,
  HOUR_MS,
  summarizeLinks,
  syncDevices,
} from '@/test/fixtures/devices';
import { createLinkContents } from '@/test/fixtures/links';

test.each(['unreachable', 'timeout', 'serverError'] as const)(
  'after the problem %s, a link stays pending until the next run',
  async (kind) => {
    const phone = await createSignedInDevice();
    await phone.createLink();
    phone.api.addFault({ method: 'putLink', times: 1, problem: { kind } });

    await phone.syncLinks();
    expect(phone.getLinks()).toMatchObject([{ syncState: 'pending' }]);
    expect(phone.syncEngine.getState().problem).toEqual({ kind });

    await phone.syncLinks();
    expect(phone.getLinks()).toMatchObject([{ syncState: 'synced' }]);
    expect(phone.syncEngine.getState().problem).toBeNull();
  },
);

test('an edit during an upload is not acknowledged by that upload’s response', async () => {
  const { cloud, phone, id } = await createSyncedDevices();
  await phone.editLink(id, { freqGHz: 11 });
  const beforeRequest = () => phone.editLink(id, { freqGHz: 23 });
  phone.api.addFault({ method: 'putLink', times: 1, beforeRequest });
  phone.api.addFault({ method: 'putLink', times: 1, problem: { kind: 'unreachable' } });

  await phone.syncLinks();
  expect(phone.getLinks()).toMatchObject([{ freqGHz: 23, syncState: 'pending' }]);

  await phone.syncLinks();
  expect(summarizeLinks(cloud.getLinks())).toEqual(['Hill–Tower: 23']);
});

test('a delete during the first upload also deletes the link on the server', async () => {
  const cloud = createCloud();
  const phone = await createSignedInDevice(cloud);
  const { id } = await phone.createLink();
  phone.api.addFault({ method: 'putLink', beforeRequest: () => phone.linkStore.deleteLink(id) });

  await phone.syncLinks();

  expect(cloud.getLinks()).toEqual([]);
  expect(phone.linkStore.getState().records).toEqual([]);
});

describe('a lost response', () => {
  async function loseResponse() {
    const devices = await createSyncedDevices();
    await devices.phone.editLink(devices.id, { freqGHz: 11 });
    devices.phone.api.addFault({ method: 'putLink', times: 1, losesResponse: true });
    await devices.phone.syncLinks();
    return devices;
  }

  test('is acknowledged by the next pull, without another upload', async () => {
    const { phone } = await loseResponse();

    await phone.syncLinks();

    expect(phone.getLinks()).toMatchObject([{ freqGHz: 11, syncState: 'synced' }]);
    expect(phone.api.countCalls('putLink')).toBe(1);
  });

  test.each([23, 18])('causes no copy after a restart and an edit to %d GHz', async (freqGHz) => {
    const { cloud, phone, id } = await loseResponse();
    await phone.restartApp();
    await phone.editLink(id, { freqGHz });

    await phone.syncLinks();

    expect(summarizeLinks(cloud.getLinks())).toEqual([`Hill–Tower: ${freqGHz}`]);
  });
});

describe('a clock that is an hour wrong', () => {
  test.each([
    ['ahead', HOUR_MS],
    ['behind', -HOUR_MS],
  ])('%s neither loses its edit nor blocks the next one', async (_, phoneClockOffsetMs) => {
    const { phone, tablet, id } = await createSyncedDevices({ phoneClockOffsetMs });

    await phone.editLink(id, { freqGHz: 11 });
    await syncDevices(phone, tablet);
    expect(summarizeLinks(tablet.getLinks())).toEqual(['Hill–Tower: 11']);

    await tablet.editLink(id, { freqGHz: 23 });
    await syncDevices(tablet, phone);
    expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 23']);
  });

  test('ahead is replaced by the server’s time', async () => {
    const { cloud, phone, id } = await createSyncedDevices({ phoneClockOffsetMs: HOUR_MS });
    await phone.editLink(id, { freqGHz: 11 });

    await phone.syncLinks();

    expect(Date.parse(phone.getLinks()[0].updatedAt)).toBeLessThan(cloud.getTimeMs());
  });

  test('is restamped only once in a run', async () => {
    const phone = await createSignedInDevice();
    const { updatedAt: serverTime } = await phone.createLink();
    phone.api.addFault({ method: 'putLink', problem: { kind: 'clockAhead', serverTime } });

    await phone.syncLinks();

    expect(phone.api.countCalls('putLink')).toBe(2);
    expect(phone.linkStore.getState().records).toMatchObject([{ rejection: 'clockAhead' }]);
  });
});

test.each([
  ['link_limit_reached', 'limitReached'],
  ['payload_too_large', 'limitReached'],
  ['validation_failed', 'invalidLink'],
] as const)(
  'a link refused with %s keeps its reason and blocks no other',
  async (code, rejection) => {
    const phone = await createSignedInDevice();
    await phone.linkStore.createLinks(createLinkContents(2));
    phone.api.addFault({ method: 'putLink', times: 1, problem: { kind: 'rejected', code } });

    await phone.syncLinks();

    expect(phone.linkStore.getState().records).toMatchObject([
      { rejection, link: { syncState: 'pending' } },
      { rejection: null, link: { syncState: 'synced' } },
    ]);
  },
);

test('the limit blocks no pull, and a delete makes room for the refused link', async () => {
  const { phone, tablet, id } = await createSyncedDevices();
  await tablet.linkStore.createLinks(createLinkContents(499));
  const extraLink = await phone.createLink();

  await syncDevices(tablet, phone);
  expect(phone.getLinks()).toHaveLength(501);
  expect(phone.linkStore.getLink(extraLink.id)?.syncState).toBe('pending');

  await phone.linkStore.deleteLink(id);
  await phone.syncLinks();
  expect(phone.linkStore.getLink(extraLink.id)?.syncState).toBe('synced');
});
