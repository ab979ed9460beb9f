import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

/** A small heading above one or more cards. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-2">
      <Text role="heading" variant="label" weight="semibold" color="muted" className="px-1 pt-0.5">
        {title}
      </Text>
      {children}
    </View>
  );
}
