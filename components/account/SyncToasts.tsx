import { router } from 'expo-router';
import { useEffect } from 'react';

import { useShowToast } from '@/components/ui/useShowToast';
import { useSessionStore } from '@/context/session';
import { useSyncEngine } from '@/context/sync';
import { formatCount } from '@/lib/format/count';
import type { Link } from '@/lib/link/schema';
import { describeAccountProblem } from '@/lib/session/describeAccountProblem';

const VIEW_ACTION = { label: 'View', onPress: (): void => router.navigate('/links') };
const SIGN_IN_ACTION = { label: 'Sign in', onPress: (): void => router.navigate('/sign-in') };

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
        showToast({
          tone: 'info',
          message: describeConflicts(conflictCopies),
          action: VIEW_ACTION,
        });
      }),
    [syncEngine, showToast],
  );

  useEffect(
    () =>
      sessionStore.subscribe(({ tokenProblem }, previous) => {
        if (!tokenProblem || previous.tokenProblem) return;
        const action = tokenProblem.kind === 'unauthorized' ? SIGN_IN_ACTION : undefined;
        showToast({ tone: 'info', message: describeAccountProblem(tokenProblem).title, action });
      }),
    [sessionStore, showToast],
  );

  return null;
}
