import memoize from 'lodash/memoize';

import type { ApiClient } from '@/lib/api/client';
import type { ApiResult } from '@/lib/api/problem';
import type { Session } from '@/lib/api/types';

import { createFakeAccounts } from './accounts';
import { createFakeLinkTable, type FakeLinkTable } from './links';
import { createFailure, createRejection, createSuccess } from './results';
import { createFakeTerrain } from './terrain';

/** The server's state and rules, in memory. `config.cloudEnabledRemote` is the cloud switch. */
export function createFakeServer({ getTimeMs = () => Date.now() } = {}) {
  const config = { cloudEnabledRemote: true };
  const accounts = createFakeAccounts(getTimeMs);
  const terrain = createFakeTerrain();
  const getLinkTable = memoize<(userId: string) => FakeLinkTable>(() =>
    createFakeLinkTable(getTimeMs),
  );

  function requireCloud<T>(handleRequest: () => ApiResult<T>) {
    return config.cloudEnabledRemote ? handleRequest() : createRejection('cloud_disabled');
  }

  function requireSession<T>(token: string, handleRequest: (session: Session) => ApiResult<T>) {
    if (accounts.isAccountDeleted(token)) return createFailure({ kind: 'accountDeleted' });
    const session = accounts.getSession(token);
    return session ? handleRequest(session) : createFailure({ kind: 'unauthorized' });
  }

  function requireOwner<T>(token: string, handleRequest: (ownerId: string) => ApiResult<T>) {
    return requireCloud(() => requireSession(token, ({ userId }) => handleRequest(userId)));
  }

  const routes: ApiClient = {
    getConfig: async () => createSuccess(config),
    requestCode: async (email) => requireCloud(() => accounts.requestCode(email)),
    verifyCode: async (email, code) => requireCloud(() => accounts.verifyCode(email, code)),
    signOut: async (token) =>
      requireSession(token, () => createSuccess(accounts.revokeToken(token))),
    deleteAccount: async (token) =>
      requireSession(token, (session) => createSuccess(accounts.deleteAccount(session))),
    getLinkChanges: async (token, cursor) =>
      requireOwner(token, (ownerId) => getLinkTable(ownerId).getChanges(cursor)),
    putLink: async (token, link, baseUpdatedAt) =>
      requireOwner(token, (ownerId) =>
        getLinkTable(ownerId).writeEntry({ ...link, ownerId, deletedAt: null }, baseUpdatedAt),
      ),
    deleteLink: async (token, { id, deletedAt }, baseUpdatedAt) =>
      requireOwner(token, (ownerId) =>
        getLinkTable(ownerId).writeEntry({ id, updatedAt: deletedAt, deletedAt }, baseUpdatedAt),
      ),
    getElevation: async (position) => terrain.getElevation(position),
    getProfile: async (path, sampleCount) => terrain.getProfile(path, sampleCount),
    getClimate: async () => createSuccess(terrain.climate),
  };

  return { config, accounts, terrain, getLinkTable, routes };
}
