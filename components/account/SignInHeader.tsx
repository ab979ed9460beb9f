import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

interface SignInHeaderProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
}

/** `children` is the text under the title. */
export function SignInHeader({ icon, title, children }: SignInHeaderProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-2 py-2">
      <View className="mb-1.5">
        <IconCircle icon={icon} tone="info" size="medium" />
      </View>
      <Text role="heading" variant="header" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="w-full text-center">
        {children}
      </Text>
    </View>
  );
}
