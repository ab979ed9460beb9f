import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { CLEARANCE_ICONS, getClearanceColor } from '@/components/profile/clearanceTones';
import { ProfileThumbnail } from '@/components/profile/ProfileThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/theme';
import { useSettings } from '@/context/settings';
import { useLinkSyncStatus } from '@/context/sync';
import { CLEARANCE_LABELS } from '@/lib/clearance/describeClearance';
import { formatDistance } from '@/lib/format/figures';
import { formatRelativeTime } from '@/lib/format/relativeTime';
import type { LinkListItem } from '@/lib/savedLinks/linkList';

import { SwipeToDelete } from './SwipeToDelete';
import { useLinkActions } from './useLinkActions';
import type { SwipedChangeHandler } from './useSwipedRow';

const SYNC_BADGES = {
  local: { tone: 'neutral', icon: Smartphone, label: 'Local' },
  pending: { tone: 'warning', icon: RefreshCw, label: 'Pending' },
  synced: { tone: 'neutral', icon: CloudCheck, label: 'Synced' },
} as const;

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface LinkRowProps extends LinkListItem {
  nowMs: number;
  isSwiped: boolean;
  onSwipedChange: SwipedChangeHandler;
}

export const LinkRow = memo(function LinkRow({
  link,
  distanceKm,
  thumbnail,
  clearanceStatus,
  isChecking,
  nowMs,
  isSwiped,
  onSwipedChange,
}: LinkRowProps): ReactElement {
  const { openLink, showLinkMenu, deleteAfterConfirmation } = useLinkActions(link);
  const { badge, note } = useLinkSyncStatus(link);
  const syncBadge = SYNC_BADGES[badge];
  const details = [
    formatDistance(distanceKm, useSettings()),
    formatRelativeTime(link.updatedAt, nowMs),
  ];
  const clearanceLabel = isChecking ? 'Checking…' : CLEARANCE_LABELS[clearanceStatus].short;
  const clearanceColor = getClearanceColor(clearanceStatus);

  return (
    <SwipeToDelete
      itemId={link.id}
      isSwiped={isSwiped}
      onSwipedChange={onSwipedChange}
      onDelete={deleteAfterConfirmation}
    >
      <View className="bg-surface">
        <Pressable
          role="button"
          aria-label={[link.name, ...details, clearanceLabel, syncBadge.label, note]
            .filter(Boolean)
            .join(', ')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') deleteAfterConfirmation();
          }}
          // The release that ends a swipe must not count as a press.
          disabled={isSwiped}
          onPress={openLink}
          onLongPress={showLinkMenu}
          className="flex-row items-center gap-3 px-3 pb-2 pt-2.5 active:opacity-60"
        >
          <ProfileThumbnail thumbnail={thumbnail} />
          <View className="flex-1">
            <View className="pr-8">
              <Text weight="semibold">{link.name}</Text>
              <Text variant="label" color="muted">
                {details.join(' · ')}
              </Text>
            </View>
            <View className="flex-row items-center gap-1 pt-0.5">
              <Icon icon={CLEARANCE_ICONS[clearanceStatus]} color={clearanceColor} size={14} />
              <Text variant="label" weight="medium" color={clearanceColor} className="flex-1">
                {clearanceLabel}
              </Text>
              <Badge {...syncBadge} />
            </View>
            {note !== null && (
              <Text variant="label" color={TONES[syncBadge.tone].color} className="py-1">
                {note}
              </Text>
            )}
          </View>
        </Pressable>
        <View className="absolute right-1 top-0">
          <IconButton
            variant="quiet"
            icon={Ellipsis}
            accessibilityLabel={`Actions for ${link.name}`}
            onPress={showLinkMenu}
          />
        </View>
      </View>
    </SwipeToDelete>
  );
});
