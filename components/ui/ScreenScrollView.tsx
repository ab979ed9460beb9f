import type { ComponentPropsWithRef, ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for a two-line error between the focused field and the keyboard. */
const KEYBOARD_GAP_PT = 64;

/** The scrolling body of a screen: cards with the standard margin and gap. */
export function ScreenScrollView({
  children,
  ...props
}: ComponentPropsWithRef<typeof KeyboardAwareScrollView>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP_PT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      {...props}
    >
      <View className="grow gap-3 px-4 pb-4">{children}</View>
    </KeyboardAwareScrollView>
  );
}
