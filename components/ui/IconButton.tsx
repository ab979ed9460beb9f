import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';

import { Icon } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { containerClass: 'bg-primary', color: 'onAccent' },
  secondary: { containerClass: 'bg-primarySubtle', color: 'primary' },
  plain: { containerClass: '', color: 'foreground' },
  quiet: { containerClass: '', color: 'muted' },
} satisfies Record<string, { containerClass: string; color: ColorToken }>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isLoading = false,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-[14px] active:opacity-60 ${containerClass} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isLoading ? <Spinner color={color} /> : <Icon icon={icon} color={color} size={21} />}
    </Pressable>
  );
}
