import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/theme';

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
  return (
    <View className="flex-row items-center gap-3">
      <IconCircle icon={icon} tone={tone} size="small" />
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
