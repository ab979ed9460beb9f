import mapValues from 'lodash/mapValues';

import type { ApiClient } from '@/lib/api/client';
import type { LinkNotifier } from '@/lib/api/linkNotifier';
import type { ApiProblem, ApiResult } from '@/lib/api/problem';

import { createFailure } from './results';
import { createFakeServer } from './server';

type Method = keyof ApiClient;
type Route = (...args: unknown[]) => Promise<ApiResult<unknown>>;

export interface Fault {
  /** Default: every method. */
  method?: Method;
  /** The number of calls affected. Default: all. */
  times?: number;
  delayMs?: number;
  /** Runs before the request reaches the server, which waits for the returned promise. */
  beforeRequest?: () => unknown;
  /** Answers with this problem, and the request never reaches the server. */
  problem?: ApiProblem;
  /** The server handles the request, and the client sees a timeout. */
  losesResponse?: boolean;
}

function cloneAsJson<T>(value: T): T {
  return JSON.parse(JSON.stringify(value));
}

/** One device's connection to `server`. Pass the same `server` for several devices. */
export function createFakeApi(server = createFakeServer()) {
  const calls: { method: Method; args: unknown[] }[] = [];
  let faults: (Fault & { times: number })[] = [];
  let isOnline = true;

  function consumeFault(method: Method): Fault {
    const fault = faults.find(
      (candidate) => candidate.times > 0 && (candidate.method ?? method) === method,
    );
    if (fault) fault.times -= 1;
    return fault ?? {};
  }

  async function callRoute(method: Method, args: unknown[]) {
    calls.push({ method, args });
    if (!isOnline) return createFailure({ kind: 'unreachable' });

    const { delayMs, beforeRequest, problem, losesResponse } = consumeFault(method);
    if (delayMs) await new Promise((resolve) => setTimeout(resolve, delayMs));
    await beforeRequest?.();
    if (args.some((arg) => arg instanceof AbortSignal && arg.aborted)) {
      return createFailure({ kind: 'canceled' });
    }
    if (problem) return createFailure(problem);

    const result = await (server.routes[method] as Route)(...cloneAsJson(args));
    return losesResponse ? createFailure({ kind: 'timeout' }) : cloneAsJson(result);
  }

  const client = mapValues(server.routes, (_route, method: Method): Route => {
    return (...args) => callRoute(method, args);
  }) as unknown as ApiClient;

  const openSockets = new Set<() => void>();
  const linkNotifier: LinkNotifier = {
    subscribe: (token, listener) => {
      const userId = server.accounts.getSession(token)?.userId ?? '';
      const unsubscribe = server.getLinkTable(userId).subscribe(() => {
        if (isOnline) listener();
      });
      openSockets.add(unsubscribe);
      return () => {
        openSockets.delete(unsubscribe);
        unsubscribe();
      };
    },
  };

  return {
    ...client,
    server,
    linkNotifier,
    calls,
    countCalls: (method: Method) => calls.filter((call) => call.method === method).length,
    countOpenSockets: () => openSockets.size,
    /** While offline, every call fails as unreachable and no notice arrives. */
    setOnline: (value: boolean) => void (isOnline = value),
    /** A call gets the first matching fault that has `times` left. */
    addFault: (fault: Fault) => void faults.push({ times: Infinity, ...fault }),
    clearFaults: () => void (faults = []),
  };
}
