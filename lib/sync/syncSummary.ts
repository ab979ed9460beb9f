import { isOutcomeUnknown } from '@/lib/api/problem';
import { formatCount } from '@/lib/format/count';
import type { ProblemText } from '@/lib/format/problemText';
import { formatRelativeTime } from '@/lib/format/relativeTime';
import type { LinkRecord } from '@/lib/linkStore/linkRecord';
import { describeAccountProblem } from '@/lib/session/describeAccountProblem';

import { REJECTION_MESSAGES } from './linkSyncStatus';
import type { SyncProblem } from './syncRun';

interface SyncProgress {
  isSyncing: boolean;
  lastSyncAt: string | undefined;
  pendingCount: number;
}

/** For example "Synced 2 min ago · 1 pending". */
export function formatSyncStatus(progress: SyncProgress, nowMs: number): string {
  const { isSyncing, lastSyncAt, pendingCount } = progress;
  const idleText = lastSyncAt
    ? `Synced ${formatRelativeTime(lastSyncAt, nowMs)}`
    : 'Not synced yet';
  const stateText = isSyncing ? 'Syncing…' : idleText;
  return pendingCount > 0 ? `${stateText} · ${pendingCount}\u00A0pending` : stateText;
}

export function describeSyncProblem(problem: SyncProblem): ProblemText {
  if (problem.kind === 'unsupportedLink') {
    return { title: 'Some links can’t be opened', message: 'Update Clearhop to get them.' };
  }
  const text = describeAccountProblem(problem);
  return isOutcomeUnknown(problem)
    ? { ...text, message: 'Your links are safe on this device. Sync will try again by itself.' }
    : text;
}

/** Null unless the server refused one of `records`. */
export function describeRejections(records: readonly LinkRecord[]): ProblemText | null {
  const rejections = records.flatMap(({ rejection }) => rejection ?? []);
  if (rejections.length === 0) return null;
  return {
    title: `${formatCount(rejections.length, 'link')} could not be uploaded`,
    message: REJECTION_MESSAGES[rejections[0]],
  };
}
