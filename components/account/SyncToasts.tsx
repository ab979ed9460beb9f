import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShowToast } from '@/components/ui/useShowToast';
import { useSessionStore } from '@/context/session';
import { useSyncEngine } from '@/context/sync';
import { formatCount } from '@/lib/files/formatCount';
import type { Link } from '@/lib/link/schema';
import { SESSION_EXPIRED_TEXT } from '@/lib/session/describeAccountProblem';

function describeConflicts(copies: readonly Link[]): string {
  return copies.length === 1
    ? `A link changed on two devices. The earlier version is kept as “${copies[0].name}”.`
    : `${formatCount(copies.length, 'link')} changed on two devices. The earlier versions are kept as “(conflict)” copies.`;
}

/** Reports what a sync in the background did that the user has to know, on any screen. */
export function SyncToasts(): null {
  const syncEngine = useSyncEngine();
  const sessionStore = useSessionStore();
  const showToast = useShowToast();

  useEffect(
    () =>
      syncEngine.subscribe(({ conflictCopies }, previous) => {
        if (conflictCopies === previous.conflictCopies || conflictCopies.length === 0) return;
        const action = { label: 'View', onPress: (): void => router.navigate('/links') };
        showToast({ tone: 'info', message: describeConflicts(conflictCopies), action });
      }),
    [syncEngine, showToast],
  );

  useEffect(
    () =>
      sessionStore.subscribe(({ hasExpired }, previous) => {
        if (!hasExpired || previous.hasExpired) return;
        const action = { label: 'Sign in', onPress: (): void => router.navigate('/sign-in') };
        showToast({ tone: 'info', message: SESSION_EXPIRED_TEXT.title, action });
      }),
    [sessionStore, showToast],
  );

  return null;
}
