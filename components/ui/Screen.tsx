import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { navigateBack } from './navigation';
import { Text } from './Text';

/** The background of a screen, clear of the status bar and limited in width on tablets. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  return (
    <Screen>
      <View className="min-h-16 flex-row items-center gap-1 px-4">
        <Text role="heading" variant="screenTitle" className="flex-1">
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

interface StackScreenProps extends TabScreenProps {
  subtitle?: string;
}

/** A pushed screen, with a back button. */
export function StackScreen({
  title,
  subtitle,
  actions,
  children,
}: StackScreenProps): ReactElement {
  return (
    <Screen>
      <View className="min-h-16 flex-row items-center gap-1 pl-2 pr-4">
        <IconButton icon={ChevronLeft} accessibilityLabel="Back" onPress={navigateBack} />
        <View className="flex-1">
          <Text role="heading" variant="header" numberOfLines={1}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="label" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </Screen>
  );
}
