import type { LinkNotifier } from '@/lib/api/linkNotifier';
import type { AppStateMonitor } from '@/lib/device/appState';
import type { NetworkMonitor } from '@/lib/device/network';
import type { Unsubscribe } from '@/lib/device/subscription';
import type { CloudSwitch } from '@/lib/session/cloudSwitch';
import type { SessionStore } from '@/lib/session/sessionStore';
import type { LinkStore } from '@/lib/storage/linkStore';

import type { SyncEngine, SyncState } from './syncEngine';

interface AutoSyncOptions {
  syncEngine: SyncEngine;
  cloudSwitch: CloudSwitch;
  sessionStore: SessionStore;
  linkStore: LinkStore;
  linkNotifier: LinkNotifier;
  network: NetworkMonitor;
  appState: AppStateMonitor;
}

/** Syncs now and after every event that may leave the device and the server apart. */
export function startAutoSync(options: AutoSyncOptions): Unsubscribe {
  const { syncEngine, cloudSwitch, sessionStore, linkStore, linkNotifier } = options;
  let isForeground = true;
  let isStopped = false;
  let closeSocket: Unsubscribe | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function requestSync(): void {
    void syncEngine.syncLinks();
  }

  // A socket can be dead without notice after the background or a change of network.
  function resetSocket(): void {
    const { session } = sessionStore.getState();
    const needsSocket = session && isForeground && cloudSwitch.getState() === 'enabled';
    closeSocket?.();
    closeSocket = needsSocket ? linkNotifier.subscribe(session.accessToken, requestSync) : null;
  }

  function resumeSync(): void {
    if (isStopped) return;
    resetSocket();
    requestSync();
  }

  async function resumeSyncAfterConfig(): Promise<void> {
    const previousStatus = cloudSwitch.getState();
    await cloudSwitch.refreshStatus();
    // A changed status has already resumed sync through its subscription.
    if (cloudSwitch.getState() === previousStatus) resumeSync();
  }

  function scheduleRateLimitRetry({ problem }: SyncState, previous: SyncState): void {
    if (problem === previous.problem) return;
    clearTimeout(retryTimer);
    if (problem?.kind === 'rateLimited') retryTimer = setTimeout(requestSync, problem.retryAfterMs);
  }

  const subscriptions = [
    sessionStore.subscribe(resumeSync),
    cloudSwitch.subscribe(resumeSync),
    syncEngine.subscribe(scheduleRateLimitRetry),
    linkStore.subscribe((state, previous) => {
      if (state.editCount !== previous.editCount) requestSync();
    }),
    options.network.subscribe((isOnline) => {
      if (isOnline) void resumeSyncAfterConfig();
    }),
    options.appState.subscribe((isNowForeground) => {
      isForeground = isNowForeground;
      if (isForeground) void resumeSyncAfterConfig();
      else resetSocket();
    }),
  ];
  void resumeSyncAfterConfig();

  return () => {
    isStopped = true;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
    clearTimeout(retryTimer);
  };
}
