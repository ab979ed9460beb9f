import { type ReactElement, useState } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';

import {
  countInsertedCharacters,
  formatEntry,
  isIncompleteNumber,
  parseEntry,
} from '@/lib/input/fieldText';
import { isInvalidEntry, type NumberEntry } from '@/lib/input/numberEntry';
import type { NumberFormat } from '@/lib/input/numberFormats';

import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  format: NumberFormat;
  entry: NumberEntry;
  /** `entry` is undefined for an empty field. `isPaste` means several characters arrived at once. */
  onChange: (entry: NumberEntry, isPaste: boolean) => void;
}

interface Edit {
  typedText: string;
  /** How the entry that `typedText` produced is formatted. */
  formattedText: string;
}

/** The numeric keypads of both platforms have no reliable minus key, and iOS's has no return key. */
function getKeyboardType(format: NumberFormat): KeyboardTypeOptions {
  if (Platform.OS === 'ios') return 'numbers-and-punctuation';
  return format.isUnsignedDecimal ? 'decimal-pad' : 'default';
}

/** Shows the text as typed during an edit, and the formatted entry at all other times. */
export function NumberField({
  format,
  entry,
  onChange,
  onBlur,
  error,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  const [edit, setEdit] = useState<Edit | null>(null);
  const formattedText = formatEntry(entry, format);
  // An entry or a unit that was changed elsewhere ends the edit.
  const isEditing = edit?.formattedText === formattedText;
  const isIncomplete = isEditing && (format.isIncomplete ?? isIncompleteNumber)(edit.typedText);
  const text = isEditing ? edit.typedText : formattedText;

  function changeText(typedText: string): void {
    const typedEntry = parseEntry(typedText, format);
    setEdit({ typedText, formattedText: formatEntry(typedEntry, format) });
    onChange(typedEntry, countInsertedCharacters(text, typedText) > 1);
  }

  return (
    <TextField
      value={text}
      suffix={format.unit}
      error={isInvalidEntry(entry) && !isIncomplete ? entry.error : error}
      keyboardType={getKeyboardType(format)}
      autoCapitalize="none"
      autoComplete="off"
      onChangeText={changeText}
      onBlur={(event) => {
        setEdit(null);
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
