import { once } from 'node:events';
import { createServer, type OutgoingHttpHeaders, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type ApiClient, createApiClient } from './client';

const POSITION = { lat: 0, lng: -84.5 };
const SERVER_TIME = '2026-03-01T12:00:00.000Z';

let server: Server;
let api: ApiClient;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  api = createApiClient({ baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });
});

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

function stubResponse(status: number, body: object | string, headers?: OutgoingHttpHeaders) {
  server.on('request', (_request, response) => {
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
}

test.each([
  [200, '<html>Guest Wi-Fi</html>', { kind: 'serverError' }],
  [202, { retryAfterS: 7 }, { kind: 'pending', retryAfterMs: 7000 }],
  [401, { code: 'unauthorized' }, { kind: 'unauthorized' }],
  [401, { code: 'account_deleted' }, { kind: 'accountDeleted' }],
  [404, { code: 'no_terrain_data' }, { kind: 'rejected', code: 'no_terrain_data' }],
  [404, '<html>Not Found</html>', { kind: 'serverError' }],
  [
    409,
    { code: 'clock_ahead', serverTime: SERVER_TIME },
    { kind: 'clockAhead', serverTime: SERVER_TIME },
  ],
  [413, '<html>Too Large</html>', { kind: 'rejected', code: 'payload_too_large' }],
  [429, { code: 'rate_limited' }, { kind: 'rateLimited', retryAfterMs: 7000 }],
  [429, { code: 'too_many_attempts' }, { kind: 'tooManyAttempts', retryAfterMs: 7000 }],
  [503, { code: 'service_unavailable' }, { kind: 'serverError' }],
])('status %d with body %j is the problem %j', async (status, body, problem) => {
  stubResponse(status, body, { 'Retry-After': '7' });

  expect(await api.getElevation(POSITION)).toEqual({ ok: false, problem });
});

test('a captive portal’s page does not confirm the deletion of an account', async () => {
  stubResponse(200, '<html>Guest Wi-Fi</html>');

  expect(await api.deleteAccount('token')).toEqual({ ok: false, problem: { kind: 'serverError' } });
});

test('a dropped connection is unreachable', async () => {
  server.on('request', (request) => request.destroy());

  expect(await api.getConfig()).toEqual({ ok: false, problem: { kind: 'unreachable' } });
});

test('an aborted request is canceled', async () => {
  const controller = new AbortController();
  server.on('request', () => controller.abort());

  const result = await api.getElevation(POSITION, controller.signal);

  expect(result).toEqual({ ok: false, problem: { kind: 'canceled' } });
});

test.each([
  ['terrain', 8000, () => api.getElevation(POSITION)],
  ['sync', 10_000, () => api.getLinkChanges('token', null)],
])('a %s request times out after %d ms', async (_, timeoutMs, sendRequest) => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const onResult = jest.fn();
  const request = sendRequest().then(onResult);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(onResult).toHaveBeenCalledWith({ ok: false, problem: { kind: 'timeout' } });
});
