import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useOpenInCalculator } from '@/components/draft/useOpenInCalculator';
import { useLinksFileMenuItems } from '@/components/files/useLinksFileMenuItems';
import { IconButton } from '@/components/ui/IconButton';
import { useShowMenu } from '@/components/ui/useShowMenu';
import { EMPTY_DRAFT } from '@/lib/draft/draft';
import type { SortOrder } from '@/lib/savedLinks/linkList';

const FILE_MENU_TITLE = 'Import and export';

const SORT_OPTIONS: { value: SortOrder; label: string; detail: string }[] = [
  { value: 'lastEdit', label: 'Last edited', detail: 'Newest first' },
  { value: 'name', label: 'Name', detail: 'A to Z' },
  { value: 'distance', label: 'Distance', detail: 'Shortest first' },
  { value: 'clearanceStatus', label: 'Verdict', detail: 'Clear first, then shortest first' },
];

interface LinksHeaderActionsProps {
  canSort: boolean;
  sortOrder: SortOrder;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
}

export function LinksHeaderActions({
  canSort,
  sortOrder,
  onChangeSortOrder,
}: LinksHeaderActionsProps): ReactElement {
  const showMenu = useShowMenu();
  const fileItems = useLinksFileMenuItems();
  const openInCalculator = useOpenInCalculator();

  function showSortMenu(): void {
    const items = SORT_OPTIONS.map(({ value, ...texts }) => ({
      ...texts,
      isSelected: value === sortOrder,
      onPress: () => onChangeSortOrder(value),
    }));
    showMenu({ title: 'Sort by', items });
  }

  return (
    <>
      {canSort && (
        <IconButton icon={ArrowUpDown} accessibilityLabel="Sort" onPress={showSortMenu} />
      )}
      <IconButton
        icon={Ellipsis}
        accessibilityLabel={FILE_MENU_TITLE}
        onPress={() => showMenu({ title: FILE_MENU_TITLE, items: fileItems })}
      />
      <IconButton
        variant="primary"
        icon={Plus}
        accessibilityLabel="New link"
        onPress={() => openInCalculator(EMPTY_DRAFT)}
      />
    </>
  );
}
