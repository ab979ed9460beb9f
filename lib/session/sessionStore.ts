import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import {
  type ApiProblem,
  type ApiResult,
  hasErrorCode,
  type TokenProblem,
} from '@/lib/api/problem';
import type { Session } from '@/lib/api/types';
import { releaseAllLinks, releaseNeverSyncedLinks } from '@/lib/linkStore/linkOwnership';
import type { LinkStore } from '@/lib/linkStore/linkStore';

import { loadAccountHistory } from './accountHistory';
import type { CloudSwitch } from './cloudSwitch';
import {
  readSession,
  removeAccount,
  removeSession,
  type SessionStorage,
  writeSession,
} from './sessionStorage';
import { createTokenRevoker, type TokenRevoker } from './tokenRevoker';

export type AccountProblem = ApiProblem | { kind: 'storageFailed' };

interface SessionState {
  session: Session | null;
  /** Why the last session ended, unless the user ended it on this device. */
  tokenProblem: TokenProblem | null;
}

/** The signed-in account. A method that can fail resolves to its problem, or to null. */
export interface SessionStore extends Omit<StoreApi<SessionState>, 'setState'> {
  requestCode: (email: string) => Promise<AccountProblem | null>;
  signIn: (email: string, code: string) => Promise<AccountProblem | null>;
  /** Works offline. The token then awaits `revokePendingToken`. */
  signOut: () => Promise<void>;
  revokePendingToken: () => Promise<void>;
  /** Signs out after a 401. */
  expireSession: (problem: TokenProblem) => Promise<void>;
  deleteAccount: () => Promise<AccountProblem | null>;
}

interface SessionStoreOptions extends SessionStorage {
  api: ApiClient;
  linkStore: LinkStore;
  cloudSwitch: CloudSwitch;
}

async function restoreSession(
  options: SessionStoreOptions,
  tokenRevoker: TokenRevoker,
): Promise<SessionState> {
  const { account, accessToken } = await readSession(options);
  if (!account) {
    // A token remains after an offline sign-out and, on iOS, after a reinstall.
    tokenRevoker.setPendingToken(accessToken);
    return { session: null, tokenProblem: null };
  }
  if (accessToken) return { session: { ...account, accessToken }, tokenProblem: null };

  // A restored device backup has an account but no token.
  await options.linkStore.runTransaction((transaction) =>
    releaseNeverSyncedLinks(transaction, account.userId),
  );
  await removeSession(options);
  return { session: null, tokenProblem: { kind: 'unauthorized' } };
}

export async function loadSessionStore(options: SessionStoreOptions): Promise<SessionStore> {
  const { api, linkStore, cloudSwitch } = options;
  const tokenRevoker = createTokenRevoker(api, options.tokenStore);
  const { setPendingToken, revokePendingToken } = tokenRevoker;
  const accountHistory = await loadAccountHistory(options.storage);
  const initialState = await restoreSession(options, tokenRevoker);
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

  /** An address gets another user id only after its account was deleted. */
  async function releaseDeletedAccountLinks({ email, userId }: Session): Promise<void> {
    const previousUserId = accountHistory.getUserId(email) ?? userId;
    if (previousUserId !== userId) {
      await linkStore.runTransaction((transaction) => releaseAllLinks(transaction, previousUserId));
    }
    accountHistory.setUserId(email, userId);
  }

  async function signIn(email: string, code: string): Promise<AccountProblem | null> {
    const response = await callIfCloudEnabled(() => api.verifyCode(email, code));
    if (!response.ok) return response.problem;
    // The last attempt, because the new token replaces the pending one.
    void revokePendingToken();
    setPendingToken(null);
    await releaseDeletedAccountLinks(response.value);
    try {
      await writeSession(options, response.value);
    } catch {
      return { kind: 'storageFailed' };
    }
    setState({ session: response.value, tokenProblem: null });
    return null;
  }

  async function endSession(
    tokenProblem: TokenProblem | null,
    releaseLinks: typeof releaseAllLinks,
  ): Promise<void> {
    const { session } = store.getState();
    setState({ session: null, tokenProblem });
    if (!session) return;
    await linkStore.runTransaction((transaction) => releaseLinks(transaction, session.userId));
  }

  async function expireSession(problem: TokenProblem): Promise<void> {
    const isDeleted = problem.kind === 'accountDeleted';
    await endSession(problem, isDeleted ? releaseAllLinks : releaseNeverSyncedLinks);
    await removeSession(options);
  }

  async function signOut(): Promise<void> {
    const { session } = store.getState();
    if (!session) return;
    await endSession(null, releaseNeverSyncedLinks);
    await removeAccount(options);
    setPendingToken(session.accessToken);
    await revokePendingToken();
  }

  async function deleteAccount(): Promise<AccountProblem | null> {
    const { session } = store.getState();
    if (!session) return store.getState().tokenProblem ?? { kind: 'unauthorized' };
    const response = await api.deleteAccount(session.accessToken);
    // A retry after a lost response gets `accountDeleted`.
    if (!response.ok && response.problem.kind !== 'accountDeleted') {
      if (response.problem.kind === 'unauthorized') await expireSession(response.problem);
      return response.problem;
    }
    await endSession(null, releaseAllLinks);
    await removeSession(options);
    return null;
  }

  return {
    ...store,
    requestCode,
    signIn,
    signOut,
    revokePendingToken,
    expireSession,
    deleteAccount,
  };
}
