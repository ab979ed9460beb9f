import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useThemeColors } from '@/context/theme';
import type { ColorToken } from '@/lib/theme/palettes';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
});
