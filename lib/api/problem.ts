import type { ErrorBody, ErrorCode } from './types';

/** A 401: the token will never be accepted again. */
export type TokenProblem = { kind: 'unauthorized' } | { kind: 'accountDeleted' };

/** Why a request has no value. */
export type ApiProblem =
  | { kind: 'unreachable' }
  | { kind: 'timeout' }
  /** A 5xx, or a response that is not from this API, such as a captive portal's page. */
  | { kind: 'serverError' }
  /** The caller's `signal` aborted the request. */
  | { kind: 'canceled' }
  | TokenProblem
  /** A 202: the server is downloading terrain. */
  | { kind: 'pending'; retryAfterMs: number }
  | { kind: 'rateLimited'; retryAfterMs: number }
  | { kind: 'tooManyAttempts'; retryAfterMs: number }
  | { kind: 'clockAhead'; serverTime: string }
  | { kind: 'rejected'; code: ErrorCode };

export type ApiResult<T> = { ok: true; value: T } | { ok: false; problem: ApiProblem };

const DEFAULT_RETRY_AFTER_MS = 5000;

/** Converts a `Retry-After` header in seconds to milliseconds. */
export function parseRetryAfterMs(header: unknown): number {
  const seconds = Number(header);
  return seconds > 0 ? seconds * 1000 : DEFAULT_RETRY_AFTER_MS;
}

interface ErrorResponse {
  status: number;
  /** Has no fields when a reverse proxy answered. */
  body: Partial<ErrorBody>;
  retryAfterMs: number;
}

export function getResponseProblem({ status, body, retryAfterMs }: ErrorResponse): ApiProblem {
  const { code, serverTime } = body;
  if (code === 'too_many_attempts') return { kind: 'tooManyAttempts', retryAfterMs };
  if (code === 'clock_ahead' && serverTime) return { kind: 'clockAhead', serverTime };
  if (code === 'account_deleted') return { kind: 'accountDeleted' };
  if (status === 401) return { kind: 'unauthorized' };
  if (status === 413) return { kind: 'rejected', code: 'payload_too_large' };
  if (status === 429) return { kind: 'rateLimited', retryAfterMs };
  return code && status < 500 ? { kind: 'rejected', code } : { kind: 'serverError' };
}

/** An `ApiProblem`, or a member of a union that extends it. */
interface Problem {
  kind: string;
  code?: ErrorCode;
}

export function hasErrorCode(problem: Problem, code: ErrorCode): boolean {
  return problem.code === code;
}

export function isConnectionProblem({ kind }: Problem): boolean {
  return kind === 'unreachable' || kind === 'timeout';
}

export function isTokenProblem(problem: Problem): problem is TokenProblem {
  return problem.kind === 'unauthorized' || problem.kind === 'accountDeleted';
}

/** Whether the server may have applied the request despite `problem`. */
export function isOutcomeUnknown(problem: Problem): boolean {
  return isConnectionProblem(problem) || problem.kind === 'serverError';
}
