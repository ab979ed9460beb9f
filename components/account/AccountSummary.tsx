import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type Tone, TONES } from '@/components/ui/theme';

interface AccountSummaryProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  /** For an email address, which has no space to wrap at. */
  isTitleTruncated?: boolean;
  detail: string;
  /** Shown at the right edge. */
  children?: ReactNode;
}

export function AccountSummary({
  icon,
  tone,
  title,
  isTitleTruncated = false,
  detail,
  children,
}: AccountSummaryProps): ReactElement {
  const { color, backgroundClass } = TONES[tone];
  return (
    <View className="flex-row items-center gap-3">
      <View className={`h-11 w-11 items-center justify-center rounded-full ${backgroundClass}`}>
        <Icon icon={icon} color={color} size={22} />
      </View>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={isTitleTruncated ? 1 : undefined}>
          {title}
        </Text>
        <Text variant="label" color="muted">
          {detail}
        </Text>
      </View>
      {children}
    </View>
  );
}
