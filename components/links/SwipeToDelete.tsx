import Trash from 'lucide-react-native/icons/trash';
import { type PropsWithChildren, type ReactElement, useLayoutEffect, useRef } from 'react';
import { Pressable } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SwipeToDeleteProps extends PropsWithChildren {
  itemId: string;
  /** True from the start of a swipe until the row closes. */
  onSwipedChange: (isSwiped: boolean) => void;
  onDelete: () => void;
}

/** Screen readers cannot swipe: the row offers them a delete action instead of this button. */
export function SwipeToDelete({
  itemId,
  onSwipedChange,
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  // FlashList reuses a row for another item, which must not inherit an open swipe.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  function closeAndDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedChange(true)}
      onSwipeableWillClose={() => onSwipedChange(false)}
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
