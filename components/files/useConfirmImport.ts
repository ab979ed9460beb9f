import { router } from 'expo-router';
import { useState } from 'react';

import { useShowToast } from '@/components/ui/useShowToast';
import { useServices } from '@/context/services';
import { WRITE_ERROR_MESSAGES, type WriteResult } from '@/lib/storage/writeResult';

interface ImportConfirmation {
  onPress: () => void;
  isLoading: boolean;
  error: string | null;
}

/** Runs `write`, then returns to Links with its message. A failure keeps the preview open. */
export function useConfirmImport(write: () => Promise<WriteResult<string>>): ImportConfirmation {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function confirmImport(): Promise<void> {
    setIsLoading(true);
    setError(null);
    const result = await write();
    if (!result.ok) {
      setIsLoading(false);
      setError(WRITE_ERROR_MESSAGES[result.error]);
      return;
    }
    haptics.playFeedback('success');
    showToast({ tone: 'success', message: result.value });
    router.dismissTo('/links');
  }

  return { onPress: () => void confirmImport(), isLoading, error };
}
