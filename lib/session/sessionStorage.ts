import { z } from 'zod';

import type { Session } from '@/lib/api/types';
import type { TokenStore } from '@/lib/device/tokenStore';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { decodeRecord, encodeRecord } from '@/lib/storage/record';

const ACCOUNT_KEY = 'account';

const accountSchema = z.object({ userId: z.string(), email: z.string() });

/** The token is kept in `tokenStore` only, and the account that it belongs to in `storage`. */
export interface SessionStorage {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

interface StoredSession {
  account: z.infer<typeof accountSchema> | null;
  accessToken: string | null;
}

/** A part that cannot be read counts as absent. */
export async function readSession({ storage, tokenStore }: SessionStorage): Promise<StoredSession> {
  const [accountText, accessToken] = await Promise.all([
    storage.readItem(ACCOUNT_KEY).catch(() => null),
    tokenStore.readToken().catch(() => null),
  ]);
  return { account: accountText ? decodeRecord(accountText, accountSchema) : null, accessToken };
}

export async function writeSession(
  { storage, tokenStore }: SessionStorage,
  { userId, email, accessToken }: Session,
): Promise<void> {
  // In this order, a failure never leaves one account paired with another's token.
  await storage.removeItem(ACCOUNT_KEY);
  await tokenStore.writeToken(accessToken);
  await storage.writeItem(ACCOUNT_KEY, encodeRecord({ userId, email }));
}

/** Keeps the token for its revocation, unless the account cannot be removed. Never rejects. */
export function removeAccount(sessionStorage: SessionStorage): Promise<void> {
  return sessionStorage.storage.removeItem(ACCOUNT_KEY).catch(() => removeSession(sessionStorage));
}

/** Never rejects: removing either part is enough to stay signed out. */
export async function removeSession({ storage, tokenStore }: SessionStorage): Promise<void> {
  await Promise.allSettled([tokenStore.removeToken(), storage.removeItem(ACCOUNT_KEY)]);
}
