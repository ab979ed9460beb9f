import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import { hasErrorCode, isTokenProblem } from '@/lib/api/problem';
import type { Session } from '@/lib/api/types';
import type { Link } from '@/lib/link/schema';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { CloudSwitch } from '@/lib/session/cloudSwitch';
import type { SessionStore } from '@/lib/session/sessionStore';
import type { KeyValueStorage } from '@/lib/storage/keyValueStorage';
import { loadPersistedStore } from '@/lib/storage/persistedStore';
import { createSerialQueue } from '@/lib/util/serialQueue';

import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { createSyncRun, SyncError, type SyncProblem, type SyncRun } from './syncRun';

const checkpointSchema = z.object({ cursor: z.string(), lastSyncAt: z.iso.datetime() }).partial();
const checkpointsSchema = z.record(z.string(), checkpointSchema.optional());

export interface SyncState {
  isSyncing: boolean;
  /** Why the last run stopped early. The next successful pull clears it. */
  problem: SyncProblem | null;
  /** The conflict copies that the last run made. */
  conflictCopies: readonly Link[];
  /** By user id, so that an account resumes where it left off. */
  checkpoints: z.infer<typeof checkpointsSchema>;
}

export interface SyncEngine extends Omit<StoreApi<SyncState>, 'setState'> {
  /** Pulls, then pushes. Calls during a run share one further run, and resolve after it. */
  syncLinks: () => Promise<void>;
}

interface SyncEngineOptions {
  api: ApiClient;
  storage: KeyValueStorage;
  linkStore: LinkStore;
  sessionStore: SessionStore;
  cloudSwitch: CloudSwitch;
}

export async function loadSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { api, storage, linkStore, sessionStore, cloudSwitch } = options;
  const checkpointStore = await loadPersistedStore({
    storage,
    key: 'syncCheckpoints',
    schema: checkpointsSchema,
    defaultValue: {},
  });
  const { setState, ...store } = createStore<SyncState>(() => ({
    isSyncing: false,
    problem: null,
    conflictCopies: [],
    // Without a cursor, the first pull recovers the server's copy of an unreadable record.
    checkpoints: linkStore.getState().unreadableCount > 0 ? {} : checkpointStore.getState().value,
  }));
  sessionStore.subscribe(() => setState({ problem: null }));

  function updateCheckpoint(userId: string, changes: z.infer<typeof checkpointSchema>): void {
    const previous = store.getState().checkpoints;
    const checkpoints = { ...previous, [userId]: { ...previous[userId], ...changes } };
    setState({ checkpoints });
    checkpointStore.setState({ value: checkpoints });
  }

  async function exchangeChanges(run: SyncRun): Promise<SyncProblem | null> {
    const { userId } = run.session;
    try {
      const cursor = await pullChanges(run, store.getState().checkpoints[userId]?.cursor ?? null);
      if (cursor !== null) {
        updateCheckpoint(userId, { cursor });
        setState({ problem: null });
      }
      await pushChanges(run);
      if (cursor === null) return { kind: 'unsupportedLink' };
      updateCheckpoint(userId, { lastSyncAt: new Date().toISOString() });
      return null;
    } catch (error) {
      if (error instanceof SyncError) return error.problem;
      throw error;
    }
  }

  async function syncSession(session: Session): Promise<void> {
    const run = createSyncRun(api, linkStore, session);
    setState({ isSyncing: true });
    try {
      const problem = await exchangeChanges(run);
      if (sessionStore.getState().session !== session) return;
      setState({ problem });
      if (problem && isTokenProblem(problem)) await sessionStore.expireSession(problem);
      if (problem && hasErrorCode(problem, 'cloud_disabled')) cloudSwitch.setEnabled(false);
    } finally {
      setState({ isSyncing: false, conflictCopies: run.conflictCopies });
    }
  }

  const enqueue = createSerialQueue();
  let queuedRun: Promise<void> | null = null;

  function syncLinks(): Promise<void> {
    queuedRun ??= enqueue(async () => {
      queuedRun = null;
      const { session } = sessionStore.getState();
      if (session && cloudSwitch.getState() === 'enabled') await syncSession(session);
    });
    return queuedRun;
  }

  return { ...store, syncLinks };
}
