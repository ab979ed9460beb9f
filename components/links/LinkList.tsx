import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '@/context/useCurrentTime';
import type { LinkListItem } from '@/lib/savedLinks/linkList';

import { LinkRow } from './LinkRow';
import { useSwipedRow } from './useSwipedRow';

interface LinkListProps {
  items: readonly LinkListItem[];
  /** Identifies the search, filter and order. A change scrolls the list to its top. */
  viewKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 16 },
  // Adjacent borders overlap. FlashList ignores a 1 px change of height, so every row has all four.
  frame: { marginBottom: -1 },
});

/** Otherwise a link that moves to the top is inserted above the visible rows. */
const NO_SCROLL_ANCHOR = { disabled: true };

function getItemKey(item: LinkListItem): string {
  return item.link.id;
}

/** Together, the rows' frames form one card. */
function getFrameClass(index: number, rowCount: number): string {
  const topClass = index === 0 ? 'rounded-t-card' : '';
  const bottomClass = index === rowCount - 1 ? 'rounded-b-card' : '';
  return `overflow-hidden border border-border ${topClass} ${bottomClass}`;
}

export function LinkList({ items, viewKey, header, emptyState }: LinkListProps): ReactElement {
  const nowMs = useCurrentTime();
  const { swipedId, setRowSwiped, closeSwipedRow } = useSwipedRow();
  const listRef = useRef<FlashListRef<LinkListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [viewKey]);

  const renderItem = useCallback<ListRenderItem<LinkListItem>>(
    ({ item, index }) => (
      <View style={styles.frame} className={getFrameClass(index, items.length)}>
        <LinkRow
          {...item}
          nowMs={nowMs}
          isSwiped={item.link.id === swipedId}
          onSwipedChange={setRowSwiped}
        />
      </View>
    ),
    [items.length, nowMs, setRowSwiped, swipedId],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScrollBeginDrag={closeSwipedRow}
      contentContainerStyle={styles.content}
    />
  );
}
