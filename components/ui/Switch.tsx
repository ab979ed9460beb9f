import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from './theme';

interface SwitchProps {
  accessibilityLabel: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL_PT = 20;

export function Switch({ accessibilityLabel, isOn, onChange }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL_PT : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="h-11 justify-center active:opacity-60"
    >
      <View className={`w-[50px] rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-terrain'}`}>
        <Animated.View style={thumbStyle}>
          <View className="h-6 w-6 rounded-full bg-thumb" />
        </Animated.View>
      </View>
    </Pressable>
  );
}
