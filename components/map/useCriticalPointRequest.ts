import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useLinkAnalysis } from '@/context/analysis';
import { useIsScreenFocused } from '@/context/screenFocus';
import type { Coordinates } from '@/lib/geo/coordinates';

interface ScreenNavigation {
  setParams: (params: { focus: undefined }) => void;
}

/** Centers the map once for `/map?focus=criticalPoint`, wherever the user had left it. */
export function useCriticalPointRequest(centerOnPosition: (position: Coordinates) => void): void {
  const navigation = useNavigation<ScreenNavigation>();
  const isScreenFocused = useIsScreenFocused();
  const isRequested = useLocalSearchParams().focus === 'criticalPoint';
  const { pathAnalysis } = useLinkAnalysis();

  const centerOnCriticalPoint = useEffectEvent(() => {
    if (pathAnalysis?.criticalPoint) centerOnPosition(pathAnalysis.criticalPoint.position);
  });
  useEffect(() => {
    if (isRequested) centerOnCriticalPoint();
  }, [isRequested]);

  // The tab keeps its parameters, which would hide the next request.
  useEffect(() => {
    if (isRequested && !isScreenFocused) navigation.setParams({ focus: undefined });
  }, [isRequested, isScreenFocused, navigation]);
}
