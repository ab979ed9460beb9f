import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import { type ApiProblem, type ApiResult, hasErrorCode } from '@/lib/api/problem';
import type { Session } from '@/lib/api/types';
import { releaseAllLinks, releaseNeverSyncedLinks } from '@/lib/storage/linkOwnership';
import type { LinkStore } from '@/lib/storage/linkStore';

import type { CloudSwitch } from './cloudSwitch';
import { readSession, removeSession, type SessionStorage, writeSession } from './sessionStorage';

export type AccountProblem = ApiProblem | { kind: 'storageFailed' };

interface SessionState {
  session: Session | null;
  /** Whether the last session ended without the user signing out. */
  hasExpired: boolean;
}

/** The signed-in account. A method that can fail resolves to its problem, or to null. */
export interface SessionStore extends Omit<StoreApi<SessionState>, 'setState'> {
  requestCode: (email: string) => Promise<AccountProblem | null>;
  signIn: (email: string, code: string) => Promise<AccountProblem | null>;
  /** Works offline. The token is then erased on the device without being revoked. */
  signOut: () => Promise<void>;
  /** Signs out after a 401. */
  expireSession: () => Promise<void>;
  deleteAccount: () => Promise<AccountProblem | null>;
}

interface SessionStoreOptions extends SessionStorage {
  api: ApiClient;
  linkStore: LinkStore;
  cloudSwitch: CloudSwitch;
}

async function restoreSession(options: SessionStoreOptions): Promise<SessionState> {
  const { account, accessToken } = await readSession(options);
  if (account && accessToken) return { session: { ...account, accessToken }, hasExpired: false };

  // An iOS token survives a reinstall, and a restored device backup has an account but no token.
  if (account) {
    await options.linkStore.runTransaction((transaction) =>
      releaseNeverSyncedLinks(transaction, account.userId),
    );
  }
  if (account || accessToken) await removeSession(options);
  return { session: null, hasExpired: account !== null };
}

export async function loadSessionStore(options: SessionStoreOptions): Promise<SessionStore> {
  const { api, linkStore, cloudSwitch } = options;
  const initialState = await restoreSession(options);
  const { setState, ...store } = createStore(() => initialState);
  linkStore.setOwnerId(initialState.session?.userId ?? null);
  store.subscribe(({ session }) => linkStore.setOwnerId(session?.userId ?? null));

  async function callIfCloudEnabled<T>(send: () => Promise<ApiResult<T>>): Promise<ApiResult<T>> {
    if (cloudSwitch.getState() !== 'enabled') await cloudSwitch.refreshStatus();
    const status = cloudSwitch.getState();
    if (status === 'disabled') {
      return { ok: false, problem: { kind: 'rejected', code: 'cloud_disabled' } };
    }
    if (status !== 'enabled') return { ok: false, problem: { kind: 'unreachable' } };

    const response = await send();
    if (!response.ok && hasErrorCode(response.problem, 'cloud_disabled')) {
      cloudSwitch.setEnabled(false);
    }
    return response;
  }

  async function requestCode(email: string): Promise<AccountProblem | null> {
    const response = await callIfCloudEnabled(() => api.requestCode(email));
    return response.ok ? null : response.problem;
  }

  async function signIn(email: string, code: string): Promise<AccountProblem | null> {
    const response = await callIfCloudEnabled(() => api.verifyCode(email, code));
    if (!response.ok) return response.problem;
    try {
      await writeSession(options, response.value);
    } catch {
      return { kind: 'storageFailed' };
    }
    setState({ session: response.value, hasExpired: false });
    return null;
  }

  async function endSession({ hasExpired }: Pick<SessionState, 'hasExpired'>): Promise<void> {
    const { session } = store.getState();
    setState({ session: null, hasExpired });
    if (!session) return;
    await linkStore.runTransaction((transaction) =>
      releaseNeverSyncedLinks(transaction, session.userId),
    );
    await removeSession(options);
  }

  function expireSession(): Promise<void> {
    return endSession({ hasExpired: true });
  }

  function signOut(): Promise<void> {
    const { session } = store.getState();
    if (session) void api.signOut(session.accessToken);
    return endSession({ hasExpired: false });
  }

  async function deleteAccount(): Promise<AccountProblem | null> {
    const { session } = store.getState();
    if (!session) return { kind: 'unauthorized' };
    const response = await api.deleteAccount(session.accessToken);
    if (!response.ok) {
      if (response.problem.kind === 'unauthorized') await expireSession();
      return response.problem;
    }
    await endSession({ hasExpired: false });
    await linkStore.runTransaction((transaction) => releaseAllLinks(transaction, session.userId));
    return null;
  }

  return { ...store, requestCode, signIn, signOut, expireSession, deleteAccount };
}
