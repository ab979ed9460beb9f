import type { ApiClient } from '@/lib/api/client';
import { isTokenProblem } from '@/lib/api/problem';
import type { TokenStore } from '@/lib/device/tokenStore';

/** Revokes the token of an ended session, which stays in the token store until that succeeds. */
export interface TokenRevoker {
  setPendingToken: (token: string | null) => void;
  /** Never rejects. Does nothing without a pending token. */
  revokePendingToken: () => Promise<void>;
}

export function createTokenRevoker(api: ApiClient, tokenStore: TokenStore): TokenRevoker {
  let pendingToken: string | null = null;

  function setPendingToken(token: string | null): void {
    pendingToken = token;
  }

  async function revokePendingToken(): Promise<void> {
    const token = pendingToken;
    if (token === null) return;
    const response = await api.signOut(token);
    const isRevoked = response.ok || isTokenProblem(response.problem);
    // After a sign-in during the request, `tokenStore` holds the new session's token.
    if (!isRevoked || pendingToken !== token) return;
    pendingToken = null;
    await tokenStore.removeToken().catch(() => undefined);
  }

  return { setPendingToken, revokePendingToken };
}
