import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { Text } from '@/components/ui/Text';
import { getBorderClass } from '@/components/ui/TextField';
import { TextInput } from '@/components/ui/TextInput';
import { CODE_LENGTH, extractCodeDigits } from '@/lib/session/signInInput';

const LABEL = 'Sign-in code';

// iOS sends no touches to a view with an opacity below 0.01.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: 'transparent' } });

interface CodeFieldProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
export function CodeField({ code, error, onChange }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;
  return (
    <View className="gap-1">
      <Text variant="label" color="muted">
        {LABEL}
      </Text>
      <View>
        <View aria-hidden className="flex-row gap-1.5">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-control border-[1.5px] ${getBorderClass(error !== undefined, index === activeIndex)}`}
            >
              <Text variant="keyFigure" isTabular>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          accessibilityHint={error}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          enterKeyHint="done"
          className="absolute inset-0"
          style={styles.input}
          value={code}
          onChangeText={(text) => onChange(extractCodeDigits(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error !== undefined && <InlineMessage tone="danger" message={error} />}
    </View>
  );
}
