import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { type Action, Button } from './Button';
import { IconCircle } from './IconCircle';
import { LinkIllustration } from './LinkIllustration';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  /** Without an icon, the two-mast illustration is shown. */
  icon?: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

/** Fills the space of a screen or list that has nothing to show. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-10">
      <View className="pb-2">
        {icon ? <IconCircle icon={icon} tone="info" size="large" /> : <LinkIllustration />}
      </View>
      <Text role="heading" variant="cardTitle" className="max-w-full text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" className="w-full max-w-80 text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3 min-w-52" {...action} />}
      {children}
    </View>
  );
}
