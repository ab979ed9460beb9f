import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

interface CardListProps<Item> extends PropsWithChildren {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A virtualized list that looks like one card of rows. `children` scroll above it. */
export function CardList<Item>({ items, renderItem, children }: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View className="gap-3 px-4 pb-2">{children}</View>}
      ListFooterComponent={<View className="h-4" />}
      renderItem={({ item, index }) => (
        <View
          className={`mx-4 border-x border-t border-border bg-surface px-4 ${index === 0 ? 'rounded-t-card' : ''} ${index === items.length - 1 ? 'rounded-b-card border-b' : ''}`}
        >
          {renderItem(item, index)}
        </View>
      )}
    />
  );
}
