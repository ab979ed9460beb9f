import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createLinkNotifier } from './linkNotifier';

// The contract tests cover the real socket. These cover refusals, which need control of time.
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function subscribeWithFakeSocket(baseUrl = 'https://example.com') {
  const emitter = new EventEmitter();
  const socket = Object.assign(emitter, {
    active: false,
    connect: jest.fn(),
    disconnect: () => emitter.emit('disconnect'),
    off: () => emitter.removeAllListeners(),
  });
  (io as jest.Mock).mockReturnValue(socket);
  const listener = jest.fn();
  const unsubscribe = createLinkNotifier({ baseUrl }).subscribe('token', listener);
  return { socket, listener, unsubscribe };
}

test('a path in baseUrl prefixes the Socket.IO path', () => {
  subscribeWithFakeSocket('https://example.com/api/');

  const options = expect.objectContaining({ path: '/api/socket.io' });
  expect(io).toHaveBeenLastCalledWith('https://example.com', options);
});

test('a refused socket requests a sync and reconnects later', () => {
  const { socket, listener } = subscribeWithFakeSocket();

  socket.emit('connect_error');
  jest.runAllTimers();

  expect(listener).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('a connection error that Socket.IO retries by itself requests no sync', () => {
  const { socket, listener } = subscribeWithFakeSocket();
  socket.active = true;

  socket.emit('connect_error');

  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing cancels the reconnection', () => {
  const { socket, unsubscribe } = subscribeWithFakeSocket();
  socket.emit('connect_error');

  unsubscribe();
  jest.runAllTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});
