import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useIsScreenFocused } from '@/context/screenFocus';
import { PALETTES } from '@/lib/theme/palettes';

/** The scrim's height as a multiple of the status bar's. */
const SCRIM_HEIGHT_RATIO = 1.6;

/** A light status bar over a dark scrim, which keeps it legible over snow, sand and cloud. */
export function SatelliteStatusBar(): ReactElement {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsScreenFocused();
  const color = PALETTES.dark.background;
  return (
    <View aria-hidden className="absolute inset-x-0 top-0" style={{ pointerEvents: 'none' }}>
      {isFocused && <StatusBar style="light" />}
      <Svg width="100%" height={top * SCRIM_HEIGHT_RATIO}>
        <Defs>
          <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.7} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.58} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
      </Svg>
    </View>
  );
}
