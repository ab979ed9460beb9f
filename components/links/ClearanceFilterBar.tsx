import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { CLEARANCE_LABELS } from '@/lib/clearance/describeClearance';
import {
  CLEARANCE_STATUSES,
  type ClearanceFilter,
  filterItems,
  type LinkListItem,
} from '@/lib/savedLinks/linkList';

const FILTERS: ClearanceFilter[] = ['all', ...CLEARANCE_STATUSES];

interface FilterChipProps {
  label: string;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

function FilterChip({ label, count, isSelected, onPress }: FilterChipProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-label={`${label}, ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View
        className={`min-h-8 flex-row items-center gap-1.5 rounded-full border px-2.5 ${isSelected ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
      >
        <Text variant="label" weight="semibold" color={isSelected ? 'onAccent' : 'foreground'}>
          {label}
        </Text>
        <Text isTabular variant="label" color={isSelected ? 'onAccent' : 'muted'}>
          {count}
        </Text>
      </View>
    </Pressable>
  );
}

interface ClearanceFilterBarProps {
  /** The items before filtering. */
  items: readonly LinkListItem[];
  value: ClearanceFilter;
  onChange: (filter: ClearanceFilter) => void;
}

/** One chip for each clearance status that occurs, with its number of links. */
export function ClearanceFilterBar({
  items,
  value,
  onChange,
}: ClearanceFilterBarProps): ReactElement {
  const chips = FILTERS.map((filter) => ({
    filter,
    count: filterItems(items, filter).length,
  })).filter(({ filter, count }) => count > 0 || filter === value || filter === 'all');
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="radiogroup"
          aria-label="Filter by verdict"
          className="flex-row gap-1.5 px-4 py-1"
        >
          {chips.map(({ filter, count }) => (
            <FilterChip
              key={filter}
              label={filter === 'all' ? 'All' : CLEARANCE_LABELS[filter].short}
              count={count}
              isSelected={filter === value}
              onPress={() => onChange(filter)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
