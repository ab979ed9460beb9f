import { createContext, type ReactElement, useCallback, useContext, useRef } from 'react';
import { StyleSheet, type TextInput, type View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Leaves room for a two-line error between the focused field and the keyboard. */
const KEYBOARD_GAP_PT = 64;
/** Leaves room above a revealed input for its label and the Calculator's summary line. */
const REVEALED_INPUT_OFFSET_PT = 112;
const MARGIN_PT = 16;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: MARGIN_PT },
});

/** React Native's TypeScript declarations omit `getInnerViewRef`. */
type ScrollViewInstance = KeyboardAwareScrollViewRef & { getInnerViewRef: () => View };

type RevealInput = (input: TextInput) => void;

/** The default serves an input in a sheet, which renders outside every `ScreenScrollView`. */
const RevealInputContext = createContext<RevealInput>((input) => input.focus());

/** The scrolling body of a screen: cards with the standard margin and gap. */
export function ScreenScrollView(props: KeyboardAwareScrollViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollViewInstance>(null);

  const revealInput = useCallback<RevealInput>((input) => {
    const scrollView = scrollViewRef.current;
    if (!scrollView) return;
    // `focus` alone scrolls nothing when the input already has the focus.
    input.measureLayout(scrollView.getInnerViewRef(), (_left, top) =>
      scrollView.scrollTo({ y: Math.max(0, top - REVEALED_INPUT_OFFSET_PT), animated: false }),
    );
    input.focus();
  }, []);

  return (
    <RevealInputContext value={revealInput}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_GAP_PT}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + MARGIN_PT }]}
        {...props}
      />
    </RevealInputContext>
  );
}

/** Returns a function that focuses an input and scrolls it near the top of the screen. */
export function useRevealInput(): RevealInput {
  return useContext(RevealInputContext);
}
