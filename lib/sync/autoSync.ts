import type { LinkNotifier } from '@/lib/api/linkNotifier';
import { isOutcomeUnknown } from '@/lib/api/problem';
import type { AppStateMonitor } from '@/lib/device/appState';
import type { NetworkMonitor } from '@/lib/device/network';
import type { Unsubscribe } from '@/lib/device/subscription';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { CloudSwitch } from '@/lib/session/cloudSwitch';
import type { SessionStore } from '@/lib/session/sessionStore';

import type { SyncEngine, SyncState } from './syncEngine';
import type { SyncProblem } from './syncRun';

const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 60_000;

interface AutoSyncOptions {
  syncEngine: SyncEngine;
  cloudSwitch: CloudSwitch;
  sessionStore: SessionStore;
  linkStore: LinkStore;
  linkNotifier: LinkNotifier;
  network: NetworkMonitor;
  appState: AppStateMonitor;
}

/** Exponential backoff. Null for a problem that a retry cannot resolve. */
function getRetryDelayMs(problem: SyncProblem, failureCount: number): number | null {
  if (problem.kind === 'rateLimited') return problem.retryAfterMs;
  if (!isOutcomeUnknown(problem)) return null;
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

/** Syncs now and after every event that may leave the device and the server apart. */
export function startAutoSync(options: AutoSyncOptions): Unsubscribe {
  const { syncEngine, cloudSwitch, sessionStore, linkStore, linkNotifier } = options;
  let isForeground = true;
  let isStopped = false;
  let closeSocket: Unsubscribe | null = null;
  let failureCount = 0;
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
    if (cloudSwitch.getState() === 'enabled') void sessionStore.revokePendingToken();
  }

  async function resumeSyncAfterConfig(): Promise<void> {
    const previousStatus = cloudSwitch.getState();
    await cloudSwitch.refreshStatus();
    // A changed status has already resumed sync through its subscription.
    if (cloudSwitch.getState() === previousStatus) resumeSync();
  }

  function scheduleRetry({ isSyncing, problem }: SyncState, previous: SyncState): void {
    if (isSyncing === previous.isSyncing) return;
    clearTimeout(retryTimer);
    if (isSyncing) return;
    failureCount = problem ? failureCount + 1 : 0;
    const delayMs = problem && getRetryDelayMs(problem, failureCount);
    if (delayMs !== null && isForeground) retryTimer = setTimeout(requestSync, delayMs);
  }

  const subscriptions = [
    sessionStore.subscribe(resumeSync),
    cloudSwitch.subscribe(resumeSync),
    syncEngine.subscribe(scheduleRetry),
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
