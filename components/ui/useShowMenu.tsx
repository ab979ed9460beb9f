import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useCallback } from 'react';
import { Pressable, View } from 'react-native';

import { useShowSheet } from '@/context/sheets';

import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { RowList } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface MenuItem extends Action {
  icon?: LucideIcon;
  detail?: string;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface Menu {
  title: string;
  items: MenuItem[];
}

function MenuRow({
  label,
  onPress,
  icon,
  detail,
  isSelected,
  isDestructive,
  isDisabled,
}: MenuItem): ReactElement {
  return (
    <Pressable
      role="menuitem"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-3 py-2 active:opacity-60 ${isDisabled ? 'opacity-40' : ''}`}
    >
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View className="flex-1">
        <Text weight="medium" color={isDestructive ? 'danger' : 'foreground'}>
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Pressable>
  );
}

/** Returns a function that shows a sheet of actions or choices. Picking an item closes it. */
export function useShowMenu(): (menu: Menu) => void {
  const showSheet = useShowSheet();
  return useCallback(
    ({ title, items }) =>
      showSheet((close) => (
        <Sheet title={title} onClose={close}>
          <RowList>
            {items.map((item, index) => (
              <MenuRow
                key={index}
                {...item}
                onPress={() => {
                  close();
                  item.onPress();
                }}
              />
            ))}
          </RowList>
          <Button variant="quiet" label="Cancel" onPress={close} />
        </Sheet>
      )),
    [showSheet],
  );
}
