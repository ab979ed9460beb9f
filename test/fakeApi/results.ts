import type { ApiProblem, ApiResult } from '@/lib/api/problem';
import type { ErrorCode } from '@/lib/api/types';

export function createSuccess<T>(value: T): ApiResult<T> {
  return { ok: true, value };
}

export function createFailure(problem: ApiProblem): ApiResult<never> {
  return { ok: false, problem };
}

export function createRejection(code: ErrorCode) {
  return createFailure({ kind: 'rejected', code });
}
