import differenceWith from 'lodash/differenceWith';
import sortBy from 'lodash/sortBy';

import { type ApiProblem, type ApiResult, isOutcomeUnknown } from '@/lib/api/problem';
import type { ErrorCode, LinkEntry } from '@/lib/api/types';
import { getLinkContent, hasSameContent } from '@/lib/link/content';
import {
  getLinkVersion,
  isLive,
  type LinkRecord,
  needsUpload,
  type Rejection,
} from '@/lib/linkStore/linkRecord';
import type { LinkTransaction } from '@/lib/linkStore/linkTransaction';

import { reconcileRecord, restampRecord } from './reconcile';
import { parseRemoteEntry, type RemoteEntry } from './remoteEntry';
import { SyncError, type SyncRun } from './syncRun';

/** The base of a link that was never synced. It matches no stored version, so it only creates. */
const CREATE_ONLY_BASE = new Date(0).toISOString();

/** A further pass uploads the merges and conflict copies that the previous one produced. */
const MAX_PASS_COUNT = 3;

const REJECTIONS_BY_CODE: Partial<Record<ErrorCode, Rejection>> = {
  link_limit_reached: 'limitReached',
  payload_too_large: 'limitReached',
  validation_failed: 'invalidLink',
};

/** Null for a problem that is not specific to one link. */
function getRejection(problem: ApiProblem): Rejection | null {
  if (problem.kind === 'clockAhead') return 'clockAhead';
  return problem.kind === 'rejected' ? (REJECTIONS_BY_CODE[problem.code] ?? null) : null;
}

/** Runs `operation` on the current record, which the user may have changed during a request. */
function runRecordTransaction<T>(
  run: SyncRun,
  id: string,
  operation: (transaction: LinkTransaction, record: LinkRecord) => Promise<T>,
): Promise<T | null> {
  return run.runTransaction(async (transaction) => {
    const record = transaction.getRecord(id);
    return record && needsUpload(record, run.session.userId)
      ? operation(transaction, record)
      : null;
  });
}

/** Stores the upload as unacknowledged before it is sent. Returns the record without that mark. */
function prepareUpload(run: SyncRun, id: string): Promise<LinkRecord | null> {
  return runRecordTransaction(run, id, async (transaction, record) => {
    if (isLive(record)) {
      const upload = getLinkContent(record.link);
      const otherUploads = differenceWith(record.unacknowledgedUploads, [upload], hasSameContent);
      await transaction.writeRecord({
        ...record,
        unacknowledgedUploads: [...otherUploads, upload],
      });
    }
    return record;
  });
}

function sendRecord({ api, session }: SyncRun, record: LinkRecord): Promise<ApiResult<LinkEntry>> {
  const { link, remoteId: id } = record;
  const baseUpdatedAt = record.baseUpdatedAt ?? CREATE_ONLY_BASE;
  return isLive(record)
    ? api.putLink(session.accessToken, { ...getLinkVersion(link), id }, baseUpdatedAt)
    : api.deleteLink(session.accessToken, { id, deletedAt: link.updatedAt }, baseUpdatedAt);
}

async function applyResponse(run: SyncRun, sent: LinkRecord, entry: RemoteEntry): Promise<void> {
  const isApplied = entry.link !== null && hasSameContent(entry.link, sent.link);
  const conflictCopy = await runRecordTransaction(run, sent.link.id, (transaction, record) => {
    const { unacknowledgedUploads } = isApplied ? record : sent;
    return reconcileRecord(transaction, { ...record, unacknowledgedUploads }, entry);
  });
  if (conflictCopy) run.conflictCopies.push(conflictCopy);
}

/** Removes the mark of `prepareUpload` from a refused upload, and applies `update`. */
async function applyRejection(
  run: SyncRun,
  { link, unacknowledgedUploads }: LinkRecord,
  update: (record: LinkRecord) => LinkRecord,
): Promise<void> {
  await runRecordTransaction(run, link.id, (transaction, record) =>
    transaction.writeRecord(update({ ...record, unacknowledgedUploads })),
  );
}

/** Returns false if the server refused the record, which is then skipped until the next run. */
async function pushRecord(run: SyncRun, id: string, canRestamp = true): Promise<boolean> {
  const sent = await prepareUpload(run, id);
  if (!sent) return true;

  const response = await sendRecord(run, sent);
  if (response.ok) {
    const entry = parseRemoteEntry(response.value);
    if (entry) await applyResponse(run, sent, entry);
    return entry !== null;
  }

  const { problem } = response;
  if (problem.kind === 'clockAhead' && canRestamp) {
    await applyRejection(run, sent, (record) =>
      restampRecord(record, Date.parse(problem.serverTime)),
    );
    return pushRecord(run, id, false);
  }
  if (isOutcomeUnknown(problem)) throw new SyncError(problem);

  const rejection = getRejection(problem);
  await applyRejection(run, sent, (record) => ({ ...record, rejection }));
  if (!rejection) throw new SyncError(problem);
  return false;
}

/**
 * Deletes come first, because they make room under the link limit. New links follow, so that a
 * conflict copy reaches the server before the edit that replaces its version there.
 */
function listPendingIds(run: SyncRun): Promise<string[]> {
  return run.runTransaction(async (transaction) => {
    const records = transaction
      .getRecords()
      .filter((each) => needsUpload(each, run.session.userId));
    const sortedRecords = sortBy(records, isLive, (record) => record.baseUpdatedAt !== null);
    return sortedRecords.map(({ link }) => link.id);
  });
}

/** Uploads the signed-in account's pending saves and deletes. */
export async function pushChanges(run: SyncRun): Promise<void> {
  const rejectedIds = new Set<string>();
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    const ids = (await listPendingIds(run)).filter((id) => !rejectedIds.has(id));
    if (ids.length === 0) return;
    for (const id of ids) {
      if (!(await pushRecord(run, id))) rejectedIds.add(id);
    }
  }
}
