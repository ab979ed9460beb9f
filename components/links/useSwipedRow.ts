import { useCallback, useState } from 'react';

import { useIsScreenFocused } from '@/context/screenFocus';

export type SwipedChangeHandler = (itemId: string, isSwiped: boolean) => void;

interface SwipedRow {
  swipedId: string | null;
  setRowSwiped: SwipedChangeHandler;
  closeSwipedRow: () => void;
}

/** Tracks the one row of a list that is swiped open. Leaving the screen closes it. */
export function useSwipedRow(): SwipedRow {
  const isFocused = useIsScreenFocused();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  if (!isFocused && swipedId !== null) setSwipedId(null);

  const setRowSwiped = useCallback<SwipedChangeHandler>((itemId, isSwiped) => {
    if (isSwiped) setSwipedId(itemId);
    else setSwipedId((currentId) => (currentId === itemId ? null : currentId));
  }, []);

  return { swipedId, setRowSwiped, closeSwipedRow: () => setSwipedId(null) };
}
