import Hourglass from 'lucide-react-native/icons/hourglass';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { LinkListItem } from '@/lib/savedLinks/linkList';

interface NoMatchesProps {
  /** The items that match the search, before the clearance filter. */
  foundItems: readonly LinkListItem[];
  onShowAll: () => void;
}

export function NoMatches({ foundItems, onShowAll }: NoMatchesProps): ReactElement {
  if (foundItems.some((item) => item.isChecking)) {
    return <EmptyState icon={Hourglass} title="Checking paths…" />;
  }
  return (
    <EmptyState
      icon={SearchX}
      title="No matching links"
      message={
        foundItems.length === 0
          ? 'Check the spelling, or try part of the name.'
          : 'No link has this verdict.'
      }
      action={{ label: 'Show all links', onPress: onShowAll }}
    />
  );
}
