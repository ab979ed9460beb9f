import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { useServices } from '@/context/services';
import { findNearerSiteId } from '@/lib/align/nearerSite';
import { parseSiteId, type Path, type SiteId } from '@/lib/link/sites';
import { acquireFixIfAllowed } from '@/lib/location/acquireFix';

/** The end in the route's `site` parameter or, until one is selected, the end nearer to the phone. */
export function useSelectedSite(path: Path): [SiteId, (siteId: SiteId) => void] {
  const { location } = useServices();
  const { site } = useLocalSearchParams();
  const selectedSiteId = parseSiteId(site);
  const [nearerSiteId, setNearerSiteId] = useState<SiteId | null>(null);

  useEffect(() => {
    if (selectedSiteId !== null) return;
    let isCurrent = true;
    void acquireFixIfAllowed(location).then((fix) => {
      if (isCurrent && fix.status === 'acquired') {
        setNearerSiteId(findNearerSiteId(path, fix.position, fix.accuracyM));
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [location, path, selectedSiteId]);

  function selectSite(siteId: SiteId): void {
    if (siteId !== selectedSiteId) router.setParams({ site: siteId });
  }

  return [selectedSiteId ?? nearerSiteId ?? 'A', selectSite];
}
