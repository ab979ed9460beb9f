import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';

import { Icon } from './Icon';
import { type Tone, TONES } from './theme';

const SIZES = {
  small: { circleClass: 'h-11 w-11', iconSize: 22 },
  medium: { circleClass: 'h-14 w-14', iconSize: 26 },
  large: { circleClass: 'h-16 w-16', iconSize: 28 },
};

interface IconCircleProps {
  icon: LucideIcon;
  tone: Tone;
  size: keyof typeof SIZES;
  /** Replaces the icon color of `tone`. */
  color?: ColorToken;
}

export function IconCircle({
  icon,
  tone,
  size,
  color = TONES[tone].color,
}: IconCircleProps): ReactElement {
  const { circleClass, iconSize } = SIZES[size];
  return (
    <View
      className={`items-center justify-center rounded-full ${circleClass} ${TONES[tone].backgroundClass}`}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </View>
  );
}
