import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { InlineMessage } from './InlineMessage';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** For a field whose row already names it. Screen readers still hear the label. */
  isLabelHidden?: boolean;
  /** A unit or a counter, shown inside the frame. */
  suffix?: string;
  error?: string;
  /** For a field too narrow for its message, which the caller then shows. */
  isErrorHidden?: boolean;
}

export function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger bg-surface';
  return isFocused ? 'border-primary bg-surface' : 'border-input bg-input';
}

/** A labeled input with its error below it. `className` lays out the whole field. */
export function TextField({
  label,
  accessibilityLabel = label,
  isLabelHidden = false,
  suffix = '',
  error,
  isErrorHidden = false,
  className = '',
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={`gap-1 ${className}`}>
      {!isLabelHidden && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-1 rounded-control border-[1.5px] pr-2.5 ${getBorderClass(error !== undefined, isFocused)}`}
      >
        <TextInput
          aria-label={accessibilityLabel}
          accessibilityHint={error ?? suffix}
          className={`flex-1 py-2 pl-2.5 pr-0 font-inter-medium text-[16px] ${inputProps.multiline ? 'max-h-48 min-h-24 align-top' : 'min-h-[42px]'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== '' && (
          <Text variant="unit" color="muted">
            {suffix}
          </Text>
        )}
      </View>
      {error !== undefined && !isErrorHidden && <InlineMessage tone="danger" message={error} />}
    </View>
  );
}
