import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import isPlainObject from 'lodash/isPlainObject';

import { type ApiResult, getResponseProblem, parseRetryAfterMs } from './problem';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiRequest extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'> {
  token?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** The success status of a route that has no response body. */
  emptyStatus?: 202 | 204;
}

function parseResponse<T>(
  { status, data, headers }: AxiosResponse,
  emptyStatus: number | undefined,
): ApiResult<T> {
  const hasJsonBody = isPlainObject(data);
  if (status === emptyStatus) return { ok: true, value: undefined as T };
  if (status === 200 && hasJsonBody && !emptyStatus) return { ok: true, value: data };

  const retryAfterMs = parseRetryAfterMs(headers['retry-after']);
  if (status === 202) return { ok: false, problem: { kind: 'pending', retryAfterMs } };
  const body = hasJsonBody ? data : {};
  return { ok: false, problem: getResponseProblem({ status, body, retryAfterMs }) };
}

/** Never rejects: every failure becomes an `ApiProblem`. */
export async function sendRequest<T>(
  httpClient: AxiosInstance,
  { token, signal, timeoutMs = DEFAULT_TIMEOUT_MS, emptyStatus, ...config }: ApiRequest,
): Promise<ApiResult<T>> {
  if (signal?.aborted) return { ok: false, problem: { kind: 'canceled' } };

  // Android reports axios's own `timeout` as a network error, so a timer aborts the request.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await httpClient.request({
      ...config,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      signal: controller.signal,
      validateStatus: null,
    });
    return parseResponse(response, emptyStatus);
  } catch {
    if (signal?.aborted) return { ok: false, problem: { kind: 'canceled' } };
    return { ok: false, problem: { kind: controller.signal.aborted ? 'timeout' : 'unreachable' } };
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
