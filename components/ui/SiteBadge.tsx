import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SiteId } from '@/lib/link/sites';

import { Text } from './Text';

const BACKGROUND_CLASSES: Record<SiteId, string> = { A: 'bg-siteA', B: 'bg-siteB' };

export const SiteBadge = memo(function SiteBadge({ siteId }: { siteId: SiteId }): ReactElement {
  return (
    <View
      aria-hidden
      className={`h-6 w-6 items-center justify-center rounded-full ${BACKGROUND_CLASSES[siteId]}`}
    >
      <Text variant="label" weight="bold" color="onAccent" allowFontScaling={false}>
        {siteId}
      </Text>
    </View>
  );
});
