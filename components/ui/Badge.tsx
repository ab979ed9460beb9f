import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './theme';

interface BadgeProps {
  tone: Tone;
  icon: LucideIcon;
  label: string;
}

export const Badge = memo(function Badge({ tone, icon, label }: BadgeProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View
      className={`min-h-7 flex-row items-center gap-1.5 rounded-full pl-2 pr-2.5 ${backgroundClass}`}
    >
      <Icon icon={icon} color={color} size={15} />
      <Text variant="label" weight="semibold" color={color}>
        {label}
      </Text>
    </View>
  );
});
