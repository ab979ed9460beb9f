import {
  createCloud,
  createDevice,
  createSignedInDevice,
  createSyncedDevices,
  EMAIL,
  OTHER_EMAIL,
  summarizeLinks,
  syncDevices,
  type TestDevice,
} from '@/test/fixtures/devices';

const SIGNED_OUT_STATE = { session: null, tokenProblem: null };
const EXPIRED_STATE = { session: null, tokenProblem: { kind: 'unauthorized' } };

function getToken({ sessionStore }: TestDevice) {
  return sessionStore.getState().session!.accessToken;
}

async function switchAccount(device: TestDevice, email: string) {
  await device.sessionStore.signOut();
  await device.signIn(email);
}

describe('the stored session', () => {
  test('survives a restart, with its token in the token store only', async () => {
    const phone = await createSignedInDevice();

    await phone.restartApp();

    expect(phone.sessionStore.getState().session?.email).toBe(EMAIL);
    expect(await phone.tokenStore.readToken()).toBe(getToken(phone));
    expect([...phone.storage.items.values()].join()).not.toContain(getToken(phone));
  });

  test('a token that survived a reinstall is revoked and erased', async () => {
    const phone = await createSignedInDevice();
    const token = getToken(phone);
    phone.storage.items.clear();

    await phone.restartApp();
    await phone.sessionStore.revokePendingToken();

    expect(phone.sessionStore.getState()).toEqual(SIGNED_OUT_STATE);
    expect(phone.api.server.accounts.getSession(token)).toBeUndefined();
    expect(await phone.tokenStore.readToken()).toBeNull();
  });

  test('an unreadable token counts as an expired session', async () => {
    const phone = await createSignedInDevice();
    await phone.createLink();
    phone.tokenStore.failures.read = true;

    await phone.restartApp();

    expect(phone.sessionStore.getState()).toEqual(EXPIRED_STATE);
    expect(phone.getLinks()).toMatchObject([{ ownerId: null, syncState: 'local' }]);
  });

  test('a token that cannot be stored fails the sign-in', async () => {
    const phone = await createDevice();
    phone.tokenStore.failures.write = true;

    expect(await phone.signIn()).toEqual({ kind: 'storageFailed' });
    expect(phone.sessionStore.getState().session).toBeNull();
  });
});

test('no code is requested while /config is unreachable and nothing is cached', async () => {
  const phone = await createDevice();
  phone.api.addFault({ method: 'getConfig', problem: { kind: 'timeout' } });

  expect(await phone.sessionStore.requestCode(EMAIL)).toEqual({ kind: 'unreachable' });
  expect(phone.api.countCalls('requestCode')).toBe(0);
});

test('links saved before signing in are uploaded only once they are claimed', async () => {
  const cloud = createCloud();
  const phone = await createDevice(cloud);
  await phone.createLink();
  await phone.signIn();

  await phone.syncLinks();
  expect(cloud.getLinks()).toHaveLength(0);

  await phone.linkStore.claimUnownedLinks();
  await phone.syncLinks();
  expect(cloud.getLinks()).toHaveLength(1);
});

describe('signing out', () => {
  test('revokes the token and erases it', async () => {
    const phone = await createSignedInDevice();
    const token = getToken(phone);

    await phone.sessionStore.signOut();

    expect(phone.api.server.accounts.getSession(token)).toBeUndefined();
    expect(await phone.tokenStore.readToken()).toBeNull();
  });

  test('works offline, keeps all links and clears the owner of those never synced', async () => {
    const { phone } = await createSyncedDevices();
    await phone.createLink({ name: 'Never synced' });
    phone.api.setOnline(false);

    await phone.sessionStore.signOut();
    await phone.restartApp();

    expect(phone.sessionStore.getState().session).toBeNull();
    expect(phone.getLinks()).toMatchObject([
      { name: 'Never synced', ownerId: null, syncState: 'local' },
      { name: 'Hill–Tower', ownerId: expect.any(String), syncState: 'synced' },
    ]);
  });

  test('offline leaves a token that the next sign-in revokes, without erasing its own', async () => {
    const phone = await createSignedInDevice();
    const token = getToken(phone);
    phone.api.addFault({ method: 'signOut', times: 1, problem: { kind: 'unreachable' } });

    await switchAccount(phone, OTHER_EMAIL);
    await phone.sessionStore.revokePendingToken();
    await phone.restartApp();

    expect(phone.api.server.accounts.getSession(token)).toBeUndefined();
    expect(phone.sessionStore.getState().session?.email).toBe(OTHER_EMAIL);
  });

  test('with a response that arrives after the next sign-in keeps the new token', async () => {
    const phone = await createSignedInDevice();
    phone.api.addFault({ method: 'signOut', times: 1, beforeRequest: () => phone.signIn() });

    await phone.sessionStore.signOut();

    expect(await phone.tokenStore.readToken()).toBe(getToken(phone));
  });

  test('offline lasts past a restart even if the account cannot be removed', async () => {
    const phone = await createSignedInDevice();
    phone.api.setOnline(false);
    phone.storage.failures.write = true;

    await phone.sessionStore.signOut();
    await phone.restartApp();

    expect(phone.sessionStore.getState().session).toBeNull();
  });

  test('during a pull discards the response', async () => {
    const laptop = await createSignedInDevice((await createSyncedDevices()).cloud);
    laptop.api.addFault({ method: 'signOut', problem: { kind: 'timeout' } });
    laptop.api.addFault({ method: 'getLinkChanges', beforeRequest: laptop.sessionStore.signOut });

    await laptop.syncLinks();

    expect(laptop.getLinks()).toEqual([]);
  });
});

describe('a 401', () => {
  test('signs the user out and keeps the links', async () => {
    const { phone, id } = await createSyncedDevices();
    await phone.editLink(id, { freqGHz: 11 });
    await phone.createLink({ name: 'Never synced' });
    phone.api.server.accounts.revokeToken(getToken(phone));

    await phone.syncLinks();

    expect(phone.sessionStore.getState()).toEqual(EXPIRED_STATE);
    expect(phone.getLinks()).toMatchObject([
      { name: 'Never synced', ownerId: null, syncState: 'local' },
      { freqGHz: 11, ownerId: expect.any(String), syncState: 'pending' },
    ]);
  });

  test('for the previous session does not sign out the next one', async () => {
    const phone = await createSignedInDevice();
    const beforeRequest = () => switchAccount(phone, OTHER_EMAIL);
    phone.api.addFault({ method: 'getLinkChanges', times: 1, beforeRequest });

    await phone.syncLinks();

    expect(phone.sessionStore.getState().session?.email).toBe(OTHER_EMAIL);
  });
});

describe('a switch of account', () => {
  test('uploads nothing of the first account, whose edit resumes on its return', async () => {
    const { cloud, phone, id } = await createSyncedDevices();
    await phone.editLink(id, { freqGHz: 11 });

    await switchAccount(phone, OTHER_EMAIL);
    await phone.linkStore.claimUnownedLinks();
    await phone.syncLinks();
    expect(phone.api.countCalls('putLink')).toBe(0);

    await switchAccount(phone, EMAIL);
    await phone.syncLinks();
    expect(summarizeLinks(cloud.getLinks())).toEqual(['Hill–Tower: 11']);
  });

  test('keeps two accounts’ links apart when they have the same id', async () => {
    const { cloud, phone, id } = await createSyncedDevices();
    const laptop = await createDevice(cloud);
    await laptop.signIn(OTHER_EMAIL);
    await laptop.linkStore.restoreLinks(phone.getLinks());
    await laptop.editLink(id, { name: 'Restored' });

    await switchAccount(phone, OTHER_EMAIL);
    await syncDevices(laptop, phone);
    await phone.editLink(phone.getLinks()[0].id, { freqGHz: 23 });
    await phone.syncLinks();

    expect(summarizeLinks(phone.getLinks())).toEqual(['Hill–Tower: 18', 'Restored: 23']);
    expect(cloud.getLinks(OTHER_EMAIL)).toMatchObject([{ id, freqGHz: 23 }]);
  });
});

describe('deleting the account', () => {
  test('leaves its links on the device, local and unowned', async () => {
    const { phone } = await createSyncedDevices();

    expect(await phone.sessionStore.deleteAccount()).toBeNull();

    expect(phone.sessionStore.getState()).toEqual(SIGNED_OUT_STATE);
    expect(phone.getLinks()).toMatchObject([{ ownerId: null, syncState: 'local' }]);
  });

  test('makes the links on its other devices local at their next sync', async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await tablet.editLink(id, { freqGHz: 23 });

    await phone.sessionStore.deleteAccount();
    await tablet.syncLinks();

    expect(tablet.sessionStore.getState().tokenProblem).toEqual({ kind: 'accountDeleted' });
    expect(tablet.getLinks()).toMatchObject([{ freqGHz: 23, ownerId: null, syncState: 'local' }]);
  });

  test('makes the links on a signed-out device local when the address signs in again', async () => {
    const { phone, tablet } = await createSyncedDevices();
    await tablet.sessionStore.signOut();
    await tablet.restartApp();

    await phone.sessionStore.deleteAccount();
    await tablet.signIn();

    expect(tablet.getLinks()).toMatchObject([{ ownerId: null, syncState: 'local' }]);
  });

  test('succeeds on the retry after a lost response', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.addFault({ method: 'deleteAccount', times: 1, losesResponse: true });
    await phone.sessionStore.deleteAccount();

    expect(await phone.sessionStore.deleteAccount()).toBeNull();

    expect(phone.getLinks()).toMatchObject([{ ownerId: null, syncState: 'local' }]);
  });

  test('changes nothing offline', async () => {
    const { phone } = await createSyncedDevices();
    phone.api.setOnline(false);

    expect(await phone.sessionStore.deleteAccount()).toEqual({ kind: 'unreachable' });

    expect(phone.sessionStore.getState().session?.email).toBe(EMAIL);
    expect(phone.getLinks()).toMatchObject([{ syncState: 'synced' }]);
  });
});
