import { WRITE_ERROR_MESSAGES, type WriteError } from '@/lib/storage/writeResult';

import { useShowToast } from './useShowToast';

/** Returns a function that reports a failed write in a toast. */
export function useShowWriteError(): (error: WriteError) => void {
  const showToast = useShowToast();
  return (error) => showToast({ tone: 'danger', message: WRITE_ERROR_MESSAGES[error] });
}
