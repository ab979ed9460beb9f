import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useUnreadableLinkCount } from '@/context/links';
import { formatCount } from '@/lib/format/count';

export function UnreadableLinksNotice(): ReactNode {
  const unreadableCount = useUnreadableLinkCount();
  if (unreadableCount === 0) return null;
  return (
    <View className="mb-3">
      <Notice
        tone="warning"
        icon={TriangleAlert}
        title={`${formatCount(unreadableCount, 'saved link')} could not be read`}
        message="Nothing has been deleted. Restart or update Clearhop to try again."
      />
    </View>
  );
}
