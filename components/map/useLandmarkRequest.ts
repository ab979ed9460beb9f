import { router, useLocalSearchParams } from 'expo-router';

import { useDraftPath } from '@/context/draft';
import { parseSiteId, type SiteId } from '@/lib/link/sites';

export interface LandmarkRequest {
  siteId: SiteId;
  returnToAlign: () => void;
}

/** The Align screen's request for a landmark, `/map?landmark=A`. Null without a path to align. */
export function useLandmarkRequest(): LandmarkRequest | null {
  const { landmark } = useLocalSearchParams();
  const path = useDraftPath();
  const siteId = parseSiteId(landmark);
  if (siteId === null || path === null) return null;

  return {
    siteId,
    returnToAlign: () => {
      // The tab keeps its parameters, and going back from Align shows it again.
      router.setParams({ landmark: undefined });
      router.navigate({ pathname: '/align', params: { site: siteId } });
    },
  };
}
