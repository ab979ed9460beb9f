import type { ComponentPropsWithRef, ReactElement } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useThemeColors } from '@/context/theme';

import { MAX_FONT_SCALE } from './theme';

export type TextInputProps = ComponentPropsWithRef<typeof NativeTextInput>;

const NEXT_FIELD_PROPS: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * A themed input without a frame. Its return key moves to the next field, unless it is multiline
 * or has its own `enterKeyHint`.
 */
export function TextInput({ className = '', ...props }: TextInputProps): ReactElement {
  const colors = useThemeColors();
  const movesToNextField = !props.multiline && props.enterKeyHint === undefined;
  return (
    <NativeTextInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      className={`min-w-0 text-foreground outline-none ${className}`}
      {...(movesToNextField && NEXT_FIELD_PROPS)}
      {...props}
    />
  );
}
