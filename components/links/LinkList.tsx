import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCurrentTime } from '@/context/useCurrentTime';
import type { LinkListItem } from '@/lib/links/linkList';

import { LinkRow } from './LinkRow';

interface LinkListProps {
  items: readonly LinkListItem[];
  /** Identifies the search, filter and order. A change scrolls the list to its top. */
  viewKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

const styles = StyleSheet.create({ content: { paddingHorizontal: 16, paddingBottom: 16 } });

/** Otherwise a link that moves to the top is inserted above the visible rows. */
const NO_SCROLL_ANCHOR = { disabled: true };

/** Together, the rows' frames form one card. */
function getFrameClass(index: number, rowCount: number): string {
  const topClass = index === 0 ? 'rounded-t-card border-t' : '';
  const bottomClass = index === rowCount - 1 ? 'rounded-b-card' : '';
  return `overflow-hidden border-x border-b border-border ${topClass} ${bottomClass}`;
}

export function LinkList({ items, viewKey, header, emptyState }: LinkListProps): ReactElement {
  const nowMs = useCurrentTime();
  const listRef = useRef<FlashListRef<LinkListItem>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [viewKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.link.id}
      renderItem={({ item, index }) => (
        <View className={getFrameClass(index, items.length)}>
          <LinkRow {...item} nowMs={nowMs} />
        </View>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}
