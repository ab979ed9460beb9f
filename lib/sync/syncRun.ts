import type { ApiClient } from '@/lib/api/client';
import type { ApiProblem } from '@/lib/api/problem';
import type { Session } from '@/lib/api/types';
import type { Link } from '@/lib/link/schema';
import type { LinkStore } from '@/lib/linkStore/linkStore';
import type { LinkTransaction } from '@/lib/linkStore/linkTransaction';

export type SyncProblem =
  | ApiProblem
  | { kind: 'storageFailed' }
  /** The account holds a link that this version of the app cannot validate. */
  | { kind: 'unsupportedLink' };

/** Ends a sync run early. */
export class SyncError extends Error {
  readonly problem: SyncProblem;

  constructor(problem: SyncProblem) {
    super(`Sync stopped with problem ${problem.kind}.`);
    this.problem = problem;
  }
}

/** The context of one pull and push for one session. */
export interface SyncRun {
  api: ApiClient;
  session: Session;
  /** Rejects with a `SyncError` when a write fails or the account has signed out. */
  runTransaction: <T>(operation: (transaction: LinkTransaction) => Promise<T>) => Promise<T>;
  /** The conflict copies made so far. */
  conflictCopies: Link[];
}

export function createSyncRun(api: ApiClient, linkStore: LinkStore, session: Session): SyncRun {
  return {
    api,
    session,
    conflictCopies: [],
    runTransaction: async (operation) => {
      const result = await linkStore.runTransaction((transaction) => {
        if (transaction.ownerId !== session.userId) throw new SyncError({ kind: 'canceled' });
        return operation(transaction);
      });
      if (!result.ok) throw new SyncError({ kind: 'storageFailed' });
      return result.value;
    },
  };
}
