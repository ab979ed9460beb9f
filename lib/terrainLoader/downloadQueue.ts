import { createStore, type StoreApi } from 'zustand/vanilla';

const MAX_RUNNING_JOB_COUNT = 3;

/** Why a job is suspended, the most urgent first. */
const STOP_REASONS = ['writeFailed', 'offline', 'unavailable', 'canceled'] as const;
const WAITING_STATUSES = ['queued', ...STOP_REASONS] as const;

export type StopReason = (typeof STOP_REASONS)[number];
type JobStatus = 'queued' | 'running' | StopReason;

export type JobOutcome =
  | { kind: 'done' | 'aborted' | Exclude<StopReason, 'canceled'> }
  | { kind: 'rateLimited'; retryAfterMs: number };

export interface DownloadProgress {
  /** Jobs that are queued or running. */
  activeCount: number;
  /** Jobs that have ended since the queue was last idle. */
  finishedCount: number;
  isRateLimited: boolean;
  stoppedCount: number;
  stopReason: StopReason | null;
}

export interface DownloadQueue {
  progress: StoreApi<DownloadProgress>;
  /** Does nothing while the job with `id` is running. While others are offline, it joins them. */
  addJob: (id: string) => void;
  /** Does nothing while the job with `id` is running. */
  removeJob: (id: string) => void;
  isJobRunning: (id: string) => boolean;
  /** Suspends the present jobs. Jobs added later still run. */
  cancelJobs: () => void;
  resumeJobs: (reasons?: readonly StopReason[]) => void;
  /** Resolves when no job is queued or running. */
  waitUntilIdle: () => Promise<void>;
}

const IDLE_PROGRESS: DownloadProgress = {
  activeCount: 0,
  finishedCount: 0,
  isRateLimited: false,
  stoppedCount: 0,
  stopReason: null,
};

async function waitUntilIdle(progress: StoreApi<DownloadProgress>): Promise<void> {
  if (progress.getState().activeCount === 0) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = progress.subscribe(({ activeCount }) => {
      if (activeCount > 0) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Runs a few jobs at a time. `runJob` must not reject. */
export function createDownloadQueue(runJob: (id: string) => Promise<JobOutcome>): DownloadQueue {
  const progress = createStore(() => IDLE_PROGRESS);
  const jobIds: Record<JobStatus, Set<string>> = {
    queued: new Set(),
    running: new Set(),
    writeFailed: new Set(),
    offline: new Set(),
    unavailable: new Set(),
    canceled: new Set(),
  };
  let finishedCount = 0;
  let cancellationCount = 0;
  let rateLimitTimerCount = 0;

  function moveJobs(from: JobStatus, to: JobStatus): void {
    jobIds[from].forEach((id) => jobIds[to].add(id));
    jobIds[from].clear();
  }

  function deleteWaitingJob(id: string): boolean {
    return WAITING_STATUSES.some((status) => jobIds[status].delete(id));
  }

  function publishProgress(): void {
    const activeCount = jobIds.queued.size + jobIds.running.size;
    if (activeCount === 0) finishedCount = 0;
    progress.setState({
      activeCount,
      finishedCount,
      isRateLimited: rateLimitTimerCount > 0,
      stoppedCount: STOP_REASONS.reduce((count, reason) => count + jobIds[reason].size, 0),
      stopReason: STOP_REASONS.find((reason) => jobIds[reason].size > 0) ?? null,
    });
  }

  function startJobs(): void {
    for (const id of jobIds.queued) {
      if (rateLimitTimerCount > 0 || jobIds.running.size >= MAX_RUNNING_JOB_COUNT) break;
      jobIds.queued.delete(id);
      jobIds.running.add(id);
      void executeJob(id);
    }
    publishProgress();
  }

  function pauseQueue(durationMs: number): void {
    rateLimitTimerCount += 1;
    setTimeout(() => {
      rateLimitTimerCount -= 1;
      startJobs();
    }, durationMs);
  }

  function applyOutcome(id: string, { kind }: JobOutcome): void {
    if (kind === 'aborted' || kind === 'rateLimited') {
      jobIds.queued.add(id);
    } else if (kind === 'offline') {
      moveJobs('queued', 'offline');
      jobIds.offline.add(id);
    } else if (kind === 'done') {
      finishedCount += 1;
      // The connection works, so one timeout does not hold up the rest of a batch.
      moveJobs('offline', 'queued');
    } else {
      finishedCount += 1;
      jobIds[kind].add(id);
    }
  }

  async function executeJob(id: string): Promise<void> {
    const initialCancellationCount = cancellationCount;
    const outcome = await runJob(id);
    jobIds.running.delete(id);
    if (outcome.kind === 'rateLimited') pauseQueue(outcome.retryAfterMs);
    if (cancellationCount === initialCancellationCount) applyOutcome(id, outcome);
    else if (outcome.kind !== 'done') jobIds.canceled.add(id);
    startJobs();
  }

  return {
    progress,
    addJob: (id) => {
      if (jobIds.running.has(id) || jobIds.queued.has(id)) return;
      const isOffline = jobIds.offline.size > 0;
      deleteWaitingJob(id);
      jobIds[isOffline ? 'offline' : 'queued'].add(id);
      startJobs();
    },
    removeJob: (id) => {
      if (deleteWaitingJob(id)) publishProgress();
    },
    isJobRunning: (id) => jobIds.running.has(id),
    cancelJobs: () => {
      cancellationCount += 1;
      moveJobs('queued', 'canceled');
      moveJobs('offline', 'canceled');
      publishProgress();
    },
    resumeJobs: (reasons = STOP_REASONS) => {
      reasons.forEach((reason) => moveJobs(reason, 'queued'));
      startJobs();
    },
    waitUntilIdle: () => waitUntilIdle(progress),
  };
}
