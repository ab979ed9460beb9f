import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface DisclosureProps extends PropsWithChildren {
  accessibilityLabel: string;
  /** What the section holds, shown while it is collapsed. */
  summary: string;
  /** Expands the section, so that an error inside it is never hidden. */
  hasError: boolean;
}

/** The "More" section at the bottom of a padded card. */
export function Disclosure({
  accessibilityLabel,
  summary,
  hasError,
  children,
}: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <View className="-mb-3 mt-1 border-t border-border">
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center gap-2 pt-1 active:opacity-60"
      >
        <Text weight="semibold" color="primary">
          More
        </Text>
        <Text variant="label" color="muted" numberOfLines={1} className="flex-1 text-right">
          {isExpanded ? '' : summary}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="muted" size={18} />
      </Pressable>
      {isExpanded && <View className="gap-3 pb-3">{children}</View>}
    </View>
  );
}
