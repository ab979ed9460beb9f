import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

const TABS = [
  { routeName: 'index', label: 'Calculator', icon: Calculator },
  { routeName: 'map', label: 'Map', icon: MapIcon },
  { routeName: 'links', label: 'Links', icon: List },
  { routeName: 'settings', label: 'Settings', icon: Settings },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Pressable
              key={routeName}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              className="min-h-[52px] flex-1 items-center justify-center gap-0.5 py-1 active:opacity-60"
            >
              <Icon icon={icon} color={color} size={23} />
              <Text
                variant="unit"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
