import { useServices } from '@/context/services';

import { useShowToast } from './useShowToast';

/** Returns a function that opens the share sheet and reports a failure in a toast. */
export function useShareText(): (text: string) => void {
  const { share } = useServices();
  const showToast = useShowToast();
  return (text) => {
    share
      .shareText(text)
      .catch(() =>
        showToast({ tone: 'danger', message: 'Could not open the share sheet. Try again.' }),
      );
  };
}
