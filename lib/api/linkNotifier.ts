import { io } from 'socket.io-client';

import type { Unsubscribe } from '@/lib/device/subscription';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/** Hints that a sync is due. Sync is correct without them. */
export interface LinkNotifier {
  /** Holds a socket open for the account of `token` until unsubscribed. */
  subscribe: (token: string, listener: () => void) => Unsubscribe;
}

export function createLinkNotifier({ baseUrl }: { baseUrl: string }): LinkNotifier {
  return {
    subscribe: (token, listener) => {
      // Socket.IO would read a path in its URL argument as a namespace.
      const { origin, pathname } = new URL(baseUrl);
      const socket = io(origin, {
        path: `${pathname.replace(/\/$/, '')}/socket.io`,
        auth: { token },
        transports: ['websocket'],
        reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
        forceNew: true,
      });
      let reconnectionTimer: ReturnType<typeof setTimeout> | undefined;

      // Socket.IO does not reconnect after the server refuses or closes a socket. The listener's
      // sync finds out whether the cause was a revoked token or the cloud switch.
      function recoverFromRejection(): void {
        if (socket.active) return;
        reconnectionTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
        listener();
      }

      socket.on('links_changed', listener);
      // Events sent while the socket was disconnected are not replayed.
      socket.on('connect', listener);
      socket.on('connect_error', recoverFromRejection);
      socket.on('disconnect', recoverFromRejection);

      return () => {
        clearTimeout(reconnectionTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
