import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLinkAnalysis } from '@/context/analysis';
import type { Coordinates } from '@/lib/geo/coordinates';

/** Centers the map once for `/map?focus=criticalPoint`, wherever the user had left it. */
export function useCriticalPointRequest(centerOnPosition: (position: Coordinates) => void): void {
  const { focus } = useLocalSearchParams();
  const position = useLinkAnalysis().pathAnalysis?.criticalPoint?.position;
  const centerMap = useEffectEvent(centerOnPosition);

  useEffect(() => {
    if (focus !== 'criticalPoint' || position === undefined) return;
    centerMap(position);
    router.setParams({ focus: undefined });
  }, [focus, position]);
}
