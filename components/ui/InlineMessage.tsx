import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { bindUnitsToNumbers } from '@/lib/format/figures';

import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, TONES } from './theme';

interface InlineMessageProps {
  tone: Tone;
  message: string;
  icon?: LucideIcon;
}

/** One small line under a field or a figure. */
export function InlineMessage({ tone, message, icon }: InlineMessageProps): ReactElement {
  const { color } = TONES[tone];
  return (
    <View aria-live="polite" className="flex-row gap-1.5">
      {icon && (
        <View className="pt-0.5">
          <Icon icon={icon} color={color} size={15} />
        </View>
      )}
      <Text
        role={tone === 'danger' ? 'alert' : undefined}
        variant="label"
        weight={tone === 'neutral' ? 'regular' : 'medium'}
        color={color}
        className="shrink"
      >
        {bindUnitsToNumbers(message)}
      </Text>
    </View>
  );
}
