import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface SignInHeaderProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
}

/** `children` is the text under the title. */
export function SignInHeader({ icon, title, children }: SignInHeaderProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-2 py-2">
      <View className="mb-1.5 h-14 w-14 items-center justify-center rounded-full bg-primarySubtle">
        <Icon icon={icon} color="primary" size={26} />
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
