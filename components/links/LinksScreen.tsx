import { memo, type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { TabScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useLinks } from '@/context/links';
import { formatCount } from '@/lib/format/count';
import type { Link } from '@/lib/link/schema';
import {
  type ClearanceFilter,
  createListItems,
  filterItems,
  searchItems,
  sortItems,
  type SortOrder,
} from '@/lib/savedLinks/linkList';

import { ClearanceFilterBar } from './ClearanceFilterBar';
import { LinkList } from './LinkList';
import { LinksHeaderActions } from './LinksHeaderActions';
import { NoLinks } from './NoLinks';
import { NoMatches } from './NoMatches';
import { TerrainDownloadStatus } from './TerrainDownloadStatus';
import { UnreadableLinksNotice } from './UnreadableLinksNotice';
import { useThumbnails } from './useThumbnails';

const LIST_HEADER = (
  <>
    <UnreadableLinksNotice />
    <TerrainDownloadStatus />
  </>
);

interface SearchableLinksProps {
  links: readonly Link[];
  sortOrder: SortOrder;
}

interface SearchResultsProps extends SearchableLinksProps {
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

const SearchResults = memo(function SearchResults({
  links,
  sortOrder,
  searchText,
  onChangeSearchText,
}: SearchResultsProps): ReactElement {
  const [filter, setFilter] = useState<ClearanceFilter>('all');
  const thumbnails = useThumbnails();
  const sortedItems = useMemo(
    () => sortItems(createListItems(links, thumbnails), sortOrder),
    [links, sortOrder, thumbnails],
  );
  const foundItems = searchItems(sortedItems, searchText);

  function showAllLinks(): void {
    onChangeSearchText('');
    setFilter('all');
  }

  return (
    <>
      <ClearanceFilterBar items={foundItems} value={filter} onChange={setFilter} />
      <LinkList
        items={filterItems(foundItems, filter)}
        viewKey={[sortOrder, filter, searchText].join()}
        header={LIST_HEADER}
        emptyState={<NoMatches foundItems={foundItems} onShowAll={showAllLinks} />}
      />
    </>
  );
});

function SearchableLinks({ links, sortOrder }: SearchableLinksProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  // Replacing the visible rows takes several frames, so the typed text renders first.
  const deferredSearchText = useDeferredValue(searchText);
  return (
    <>
      <SearchField
        accessibilityLabel="Search links"
        placeholder={`Search ${formatCount(links.length, 'link')}`}
        value={searchText}
        onChangeText={setSearchText}
        className="mx-4"
      />
      <SearchResults
        links={links}
        sortOrder={sortOrder}
        searchText={deferredSearchText}
        onChangeSearchText={setSearchText}
      />
    </>
  );
}

export function LinksScreen(): ReactElement {
  const links = useLinks();
  const [sortOrder, setSortOrder] = useState<SortOrder>('lastEdit');
  return (
    <TabScreen
      title="Links"
      actions={
        <LinksHeaderActions
          canSort={links.length > 1}
          sortOrder={sortOrder}
          onChangeSortOrder={setSortOrder}
        />
      }
    >
      {links.length === 0 ? <NoLinks /> : <SearchableLinks links={links} sortOrder={sortOrder} />}
    </TabScreen>
  );
}
