import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from './Text';
import { MOTION_DURATION_MS } from './theme';
import { useHideToast } from './useShowToast';

export interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called for a tap outside the sheet, a swipe down on its title and Android's back button. */
  onClose: () => void;
}

const styles = StyleSheet.create({
  keyboardAvoider: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, pointerEvents: 'box-none' },
});

function useHardwareBackPress(onPress: () => void): void {
  const consumePress = useEffectEvent(() => {
    onPress();
    return true;
  });
  // Subscribes once: the latest subscriber is called first, and that must be the topmost sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => consumePress());
    return () => subscription.remove();
  }, []);
}

/** The frame of every dialog and menu. Open one with `useShowSheet`. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const swipeDown = Gesture.Fling()
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(() => onClose());
  useHardwareBackPress(onClose);
  // An earlier toast would cover the sheet's buttons.
  const hideToast = useHideToast();
  useEffect(() => hideToast(), [hideToast]);

  return (
    <View className="flex-1" style={{ paddingTop: top + 24 }} onAccessibilityEscape={onClose}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onClose()}
        className="absolute inset-0 bg-scrim"
      />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardAvoider}>
        <Animated.View entering={SlideInDown.duration(MOTION_DURATION_MS)} style={styles.panel}>
          <View
            role="dialog"
            aria-label={title}
            className="w-full max-w-content shrink self-center rounded-t-[28px] bg-surface"
          >
            <GestureDetector gesture={swipeDown}>
              <View collapsable={false} className="gap-3 px-5 pb-3 pt-2.5">
                <View className="h-[5px] w-9 self-center rounded-full bg-border" />
                <Text role="heading" variant="header">
                  {title}
                </Text>
              </View>
            </GestureDetector>
            <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
              <View className="gap-3 px-5" style={{ paddingBottom: bottom + 16 }}>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
