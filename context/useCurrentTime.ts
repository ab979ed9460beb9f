import { useSyncExternalStore } from 'react';

const RESOLUTION_MS = 30_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, RESOLUTION_MS);
  return () => clearInterval(timer);
}

function getRoundedTimeMs(): number {
  return Math.floor(Date.now() / RESOLUTION_MS) * RESOLUTION_MS;
}

/** Milliseconds since the epoch, in steps of 30 s, for texts such as "2 min ago". */
export function useCurrentTime(): number {
  return useSyncExternalStore(subscribeToClock, getRoundedTimeMs);
}
