import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { Text } from '@/components/ui/Text';
import type { SiteId } from '@/lib/link/sites';

interface CheckMarkProps {
  isChecked: boolean;
  /** Replaces the check mark with the badge of that site. */
  siteId?: SiteId;
}

interface CheckRowProps extends CheckMarkProps {
  label: string;
  details: string[];
  onToggle: () => void;
}

function CheckMark({ isChecked, siteId }: CheckMarkProps): ReactElement {
  if (!isChecked) return <View className="h-6 w-6 rounded-full border-[1.5px] border-muted" />;
  if (siteId) return <SiteBadge siteId={siteId} />;
  return (
    <View className="h-6 w-6 items-center justify-center rounded-full bg-primary">
      <Icon icon={Check} color="onAccent" size={16} />
    </View>
  );
}

export function CheckRow({
  label,
  details,
  isChecked,
  siteId,
  onToggle,
}: CheckRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={[label, isChecked && siteId && `site ${siteId}`, ...details]
        .filter(Boolean)
        .join(', ')}
      aria-checked={isChecked}
      onPress={() => onToggle()}
      className="min-h-[52px] flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <CheckMark isChecked={isChecked} siteId={siteId} />
      <View className="flex-1">
        <Text weight="semibold">{label}</Text>
        {details.map((detail) => (
          <Text key={detail} variant="label" color="muted">
            {detail}
          </Text>
        ))}
      </View>
    </Pressable>
  );
}
