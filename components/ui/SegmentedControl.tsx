import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';

import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Layout only, such as a width. */
  className?: string;
}

const SELECTED_SHADOW: ViewStyle = { boxShadow: '0 1px 3px rgba(10, 16, 28, 0.18)' };

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      className={`flex-row rounded-control bg-input ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-60"
          >
            <View
              style={isSelected ? SELECTED_SHADOW : undefined}
              className={`grow justify-center rounded-[9px] px-1 ${isSelected ? 'bg-raised' : ''}`}
            >
              <Text
                variant="detail"
                weight="semibold"
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
