import { MAX_LINK_COUNT } from '@/lib/link/limits';
import type { Link } from '@/lib/link/schema';
import { belongsToOtherAccount } from '@/lib/linkStore/linkOwnership';
import type { Rejection } from '@/lib/linkStore/linkRecord';
import type { CloudStatus } from '@/lib/session/cloudSwitch';

export const REJECTION_MESSAGES: Record<Rejection, string> = {
  limitReached: `Your account has reached its limit of ${MAX_LINK_COUNT} links. Delete some to make room.`,
  clockAhead: 'This device’s clock is ahead. Correct its date and time.',
  invalidLink: 'The server refused a value. Check the link and save it again.',
};

export interface LinkSyncStatus {
  badge: 'local' | 'pending' | 'synced';
  /** Why the link is not being uploaded. */
  note: string | null;
}

interface SyncConditions {
  rejection: Rejection | null;
  /** The signed-in account. */
  userId: string | null;
  cloudStatus: CloudStatus;
}

export function getLinkSyncStatus(
  { ownerId, syncState }: Pick<Link, 'ownerId' | 'syncState'>,
  { rejection, userId, cloudStatus }: SyncConditions,
): LinkSyncStatus {
  if (ownerId === null || cloudStatus === 'disabled') return { badge: 'local', note: null };
  if (belongsToOtherAccount({ ownerId }, userId)) {
    return { badge: 'local', note: 'Belongs to another account' };
  }
  if (syncState === 'synced') return { badge: 'synced', note: null };
  return { badge: 'pending', note: rejection && REJECTION_MESSAGES[rejection] };
}
