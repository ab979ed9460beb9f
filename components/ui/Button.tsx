import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ColorToken } from '@/lib/theme/palettes';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

const VARIANTS = {
  primary: { containerClass: 'min-h-12 bg-primary px-3', color: 'onAccent' },
  secondary: { containerClass: 'min-h-11 bg-primarySubtle px-3', color: 'primary' },
  neutral: { containerClass: 'min-h-11 bg-input px-3', color: 'foreground' },
  danger: { containerClass: 'min-h-12 bg-input px-3', color: 'danger' },
  quiet: { containerClass: 'min-h-11 px-3', color: 'muted' },
  link: { containerClass: 'min-h-11 min-w-11', color: 'primary' },
} satisfies Record<string, { containerClass: string; color: ColorToken }>;

/** A labeled callback that a notice, toast or empty state shows as a button. */
export interface Action {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Replaces `label` for screen readers where several buttons share a label. */
  accessibilityLabel?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  accessibilityLabel = label,
  isLoading = false,
  isDisabled = false,
  className = '',
}: ButtonProps): ReactElement {
  const { containerClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-1.5 rounded-control py-2 active:opacity-60 ${containerClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Pressable>
  );
}
