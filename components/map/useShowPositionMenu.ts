import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';

import { type MenuItem, useShowMenu } from '@/components/ui/useShowMenu';
import { useDraftActions } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { formatPosition } from '@/lib/format/coordinates';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { DraftSite } from '@/lib/link/draftPlan';
import { getSitePosition, SITE_IDS, type SiteId } from '@/lib/link/sites';

interface PositionHandlers {
  onSetSite: (siteId: SiteId, position: Coordinates) => void;
  onAddLandmark: (siteId: SiteId, position: Coordinates) => void;
}

function describeSiteItem(site: DraftSite, siteId: SiteId): Omit<MenuItem, 'onPress'> {
  return { label: `Set Site ${siteId} here`, icon: MapPin, detail: site.name.trim() || undefined };
}

function describeLandmarkItem(site: DraftSite, siteId: SiteId): Omit<MenuItem, 'onPress'> {
  const item = { label: `Landmark for Site ${siteId}`, icon: Flag };
  if (getSitePosition(site) === null) {
    return { ...item, detail: `Set Site ${siteId} first`, isDisabled: true };
  }
  return { ...item, detail: site.landmark && `Replaces “${site.landmark.name}”` };
}

/** Returns a function that asks what to put at a long-pressed position. */
export function useShowPositionMenu({
  onSetSite,
  onAddLandmark,
}: PositionHandlers): (position: Coordinates) => void {
  const { getDraft } = useDraftActions();
  const settings = useSettings();
  const showMenu = useShowMenu();

  return (position) => {
    const { plan } = getDraft();
    const siteItems = SITE_IDS.map((siteId): MenuItem => ({
      ...describeSiteItem(plan[`site${siteId}`], siteId),
      onPress: () => onSetSite(siteId, position),
    }));
    const landmarkItems = SITE_IDS.map((siteId): MenuItem => ({
      ...describeLandmarkItem(plan[`site${siteId}`], siteId),
      onPress: () => onAddLandmark(siteId, position),
    }));
    showMenu({
      title: formatPosition(position, settings),
      items: [...siteItems, ...landmarkItems],
    });
  };
}
