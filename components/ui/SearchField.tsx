import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Layout only, such as a margin. */
  className?: string;
}

export function SearchField({
  accessibilityLabel,
  placeholder,
  value,
  onChangeText,
  className = '',
}: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border bg-surface pl-3 ${isFocused ? 'border-primary' : 'border-border'} ${className}`}
    >
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        aria-label={accessibilityLabel}
        placeholder={placeholder}
        value={value}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 flex-1 px-2 py-2 font-inter-regular text-[16px]"
      />
      {value !== '' && (
        <IconButton
          variant="quiet"
          icon={X}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
