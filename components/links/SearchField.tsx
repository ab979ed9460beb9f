import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';
import { formatCount } from '@/lib/files/formatCount';

interface SearchFieldProps {
  linkCount: number;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ linkCount, value, onChangeText }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`mx-4 flex-row items-center rounded-control border bg-surface pl-3 ${isFocused ? 'border-primary' : 'border-border'}`}
    >
      <Icon icon={Search} color="muted" size={18} />
      <TextInput
        aria-label="Search links"
        placeholder={`Search ${formatCount(linkCount, 'link')}`}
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
