import { useConfirm } from '@/components/ui/useConfirm';
import { useSessionStore } from '@/context/session';
import { usePendingRecords } from '@/context/sync';
import { formatCount } from '@/lib/format/count';

/** Returns a function that signs out, after a question if changes still await upload. */
export function useSignOut(): () => Promise<void> {
  const sessionStore = useSessionStore();
  const pendingCount = usePendingRecords().length;
  const confirm = useConfirm();

  return async () => {
    const question = {
      title: `Sign out with ${formatCount(pendingCount, 'change')} not uploaded?`,
      message: 'Your changes stay on this device. They can be uploaded when you sign in again.',
      confirmLabel: 'Sign out anyway',
    };
    if (pendingCount === 0 || (await confirm(question))) await sessionStore.signOut();
  };
}
