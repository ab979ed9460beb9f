import { getLinkSyncStatus } from './linkSyncStatus';

const SIGNED_IN = { rejection: null, userId: 'user-1', cloudStatus: 'enabled' } as const;
const PENDING_LINK = { ownerId: 'user-1', syncState: 'pending' } as const;

test('a pending change stays Pending after signing out', () => {
  const status = getLinkSyncStatus(PENDING_LINK, { ...SIGNED_IN, userId: null });

  expect(status).toEqual({ badge: 'pending', note: null });
});

test('another account’s link is Local, with the reason', () => {
  const status = getLinkSyncStatus({ ownerId: 'user-2', syncState: 'synced' }, SIGNED_IN);

  expect(status).toEqual({ badge: 'local', note: 'Belongs to another account' });
});

test('with cloud saving off, every link is Local', () => {
  const status = getLinkSyncStatus(PENDING_LINK, { ...SIGNED_IN, cloudStatus: 'disabled' });

  expect(status).toEqual({ badge: 'local', note: null });
});
