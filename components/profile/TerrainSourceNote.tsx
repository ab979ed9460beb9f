import Mountain from 'lucide-react-native/icons/mountain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { describeTerrainSources } from '@/lib/clearance/describeClearance';
import type { TerrainSource } from '@/lib/terrain/profile';

export const TerrainSourceNote = memo(function TerrainSourceNote({
  sources,
}: {
  sources: TerrainSource[];
}): ReactNode {
  if (sources.length === 0) return null;
  return (
    <View className="px-4">
      <InlineMessage
        tone="neutral"
        icon={Mountain}
        message={`Terrain: ${describeTerrainSources(sources)}`}
      />
    </View>
  );
});
