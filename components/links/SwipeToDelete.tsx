import Trash from 'lucide-react-native/icons/trash';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { SwipedChangeHandler } from './useSwipedRow';

interface SwipeToDeleteProps extends PropsWithChildren {
  itemId: string;
  /** True from the start of a swipe until the row closes. Clearing it closes the row. */
  isSwiped: boolean;
  /** Must keep its identity between renders. */
  onSwipedChange: SwipedChangeHandler;
  onDelete: () => void;
}

/** Screen readers cannot swipe: the row offers them a delete action instead of this button. */
export function SwipeToDelete({
  itemId,
  isSwiped,
  onSwipedChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses a row for another item, which must not inherit an open swipe.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  useEffect(() => {
    if (!isSwiped) return undefined;
    const swipeable = swipeableRef.current;
    return () => {
      // Also needed after `reset`, which leaves a tap gesture enabled that cancels the row's press.
      swipeable?.close();
      onSwipedChange(itemId, false);
    };
  }, [isSwiped, itemId, onSwipedChange]);

  function closeAndDelete(): void {
    onSwipedChange(itemId, false);
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(itemId, true)}
      onSwipeableWillClose={() => onSwipedChange(itemId, false)}
      renderRightActions={() => (
        <Pressable
          aria-hidden
          onPress={closeAndDelete}
          className="w-[88px] items-center justify-center gap-0.5 bg-danger active:opacity-60"
        >
          <Icon icon={Trash} color="onAccent" />
          <Text variant="label" weight="semibold" color="onAccent">
            Delete
          </Text>
        </Pressable>
      )}
    >
      {children}
    </Swipeable>
  );
}
