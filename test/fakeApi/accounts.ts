import { v4 as createUuid } from 'uuid';

import type { Session } from '@/lib/api/types';

import { createFailure, createRejection, createSuccess } from './results';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

function normalizeEmail(email: string) {
  return email.trim().toLowerCase();
}

export function createFakeAccounts(getTimeMs: () => number) {
  const userIdsByEmail = new Map<string, string>();
  const sessionsByToken = new Map<string, Session>();
  const revokedTokens = new Set<string>();
  const codesByEmail = new Map<string, { code: string; expiresAtMs: number }>();
  const failuresByEmail = new Map<string, { count: number; expiresAtMs: number }>();
  let lastCode = 204_816;

  /** Signs in without a code, creating the account if needed. */
  function createSession(email: string): Session {
    const userId = userIdsByEmail.get(email) ?? createUuid();
    const session = { userId, email, accessToken: `token-${createUuid()}` };
    userIdsByEmail.set(email, userId);
    sessionsByToken.set(session.accessToken, session);
    return session;
  }

  function requestCode(email: string) {
    lastCode += 1;
    const expiresAtMs = getTimeMs() + CODE_LIFETIME_MS;
    codesByEmail.set(normalizeEmail(email), { code: String(lastCode), expiresAtMs });
    return createSuccess(undefined);
  }

  function getUnexpired<T extends { expiresAtMs: number }>(value: T | undefined) {
    return value && value.expiresAtMs > getTimeMs() ? value : undefined;
  }

  function verifyCode(typedEmail: string, code: string) {
    const email = normalizeEmail(typedEmail);
    const failures = getUnexpired(failuresByEmail.get(email));
    if (failures?.count === MAX_ATTEMPT_COUNT) {
      const retryAfterMs = failures.expiresAtMs - getTimeMs();
      return createFailure({ kind: 'tooManyAttempts', retryAfterMs });
    }
    if (getUnexpired(codesByEmail.get(email))?.code !== code) {
      const count = (failures?.count ?? 0) + 1;
      failuresByEmail.set(email, { count, expiresAtMs: getTimeMs() + CODE_LIFETIME_MS });
      return createRejection('invalid_code');
    }
    codesByEmail.delete(email);
    failuresByEmail.delete(email);
    return createSuccess(createSession(email));
  }

  function isAccountDeleted(token: string) {
    const session = sessionsByToken.get(token);
    return session !== undefined && userIdsByEmail.get(session.email) !== session.userId;
  }

  return {
    createSession,
    requestCode,
    verifyCode,
    deleteAccount: ({ email }: Session) => void userIdsByEmail.delete(email),
    isAccountDeleted,
    getSession: (token: string) =>
      revokedTokens.has(token) || isAccountDeleted(token) ? undefined : sessionsByToken.get(token),
    revokeToken: (token: string) => void revokedTokens.add(token),
    /** The code of the last mail to `email`. */
    getCode: (email: string) => codesByEmail.get(normalizeEmail(email))?.code ?? '',
  };
}
