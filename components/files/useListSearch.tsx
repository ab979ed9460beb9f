import { type ReactNode, useMemo, useState } from 'react';

import { SearchField } from '@/components/ui/SearchField';
import { createNameMatcher, foldText } from '@/lib/input/searchText';

const MIN_SEARCHABLE_ITEM_COUNT = 12;

/** Filters a long list by name. A short list gets no `searchField`. */
export function useListSearch<Item>(
  label: string,
  items: readonly Item[],
  getName: (item: Item) => string,
): { matches: readonly Item[]; searchField: ReactNode; isSearching: boolean } {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const foldedNames = useMemo(
    () => (isSearching ? items.map((item) => foldText(getName(item))) : null),
    [items, isSearching, getName],
  );
  const matches = useMemo(() => {
    const isMatch = createNameMatcher(searchText);
    return foldedNames ? items.filter((_, index) => isMatch(foldedNames[index])) : items;
  }, [items, foldedNames, searchText]);
  const searchField = items.length >= MIN_SEARCHABLE_ITEM_COUNT && (
    <SearchField
      accessibilityLabel={label}
      placeholder={label}
      value={searchText}
      onChangeText={setSearchText}
      className="mx-4 mb-3"
    />
  );
  return { matches, searchField, isSearching };
}
