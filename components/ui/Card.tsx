import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const VARIANT_CLASSES = {
  /** Fields and text, with padding and a gap between children. */
  padded: 'gap-3 p-4',
  /** A `RowList`, whose rows bring their own height. */
  rows: 'px-4 py-1',
  /** Content that reaches the card's edges. */
  flush: 'overflow-hidden',
};

interface CardProps extends PropsWithChildren {
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
}

export function Card({ variant = 'padded', className = '', children }: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card border border-border bg-surface ${VARIANT_CLASSES[variant]} ${className}`}
    >
      {children}
    </View>
  );
}

interface CardHeaderProps {
  title: string;
  /** Shown at the right edge. */
  children?: ReactNode;
  className?: string;
}

export function CardHeader({ title, className = '', children }: CardHeaderProps): ReactElement {
  return (
    <View className={`flex-row items-center justify-between gap-2 ${className}`}>
      <Text role="heading" variant="cardTitle" className="shrink">
        {title}
      </Text>
      {children}
    </View>
  );
}
