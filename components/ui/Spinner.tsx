import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '@/context/theme';
import type { ColorToken } from '@/lib/theme/palettes';

/** Decorative: the text beside it says what is loading. */
export function Spinner({ color = 'muted' }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator aria-hidden size="small" color={useThemeColors()[color]} />;
}
