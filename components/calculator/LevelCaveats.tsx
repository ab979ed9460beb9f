import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDeferredAnalysis } from '@/context/analysis';
import { listLevelCaveats } from '@/lib/link/levelCaveats';

/** What the open link's "Expected on site" does not account for. */
export function LevelCaveats({ className = '' }: { className?: string }): ReactNode {
  const caveats = listLevelCaveats(useDeferredAnalysis());
  if (caveats.length === 0) return null;
  return (
    <View className={`gap-1 ${className}`}>
      {caveats.map((caveat) => (
        <InlineMessage key={caveat} tone="warning" icon={TriangleAlert} message={caveat} />
      ))}
    </View>
  );
}
