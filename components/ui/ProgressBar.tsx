import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/context/theme';
import type { ColorToken } from '@/lib/theme/palettes';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorToken;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percentage = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-2 overflow-hidden rounded-full bg-input"
    >
      <View
        className="h-2 rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
