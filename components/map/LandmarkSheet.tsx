import type { ReactElement } from 'react';

import { NameSheet } from '@/components/ui/NameSheet';
import { Text } from '@/components/ui/Text';
import { useSitePosition } from '@/context/draft';
import { useSettings } from '@/context/settings';
import { formatDistanceAndAzimuth } from '@/lib/format/distanceAndAzimuth';
import type { Landmark } from '@/lib/link/schema';
import type { SiteId } from '@/lib/link/sites';

import { useSetLandmark } from './useSetLandmark';

interface LandmarkSheetProps {
  siteId: SiteId;
  /** A new landmark has an empty name. */
  landmark: Landmark;
  onSaved?: () => void;
  onClose: () => void;
}

/** Asks for the name of a landmark, and saves it. */
export function LandmarkSheet({
  siteId,
  landmark,
  onSaved,
  onClose,
}: LandmarkSheetProps): ReactElement {
  const settings = useSettings();
  const sitePosition = useSitePosition(siteId);
  const setLandmark = useSetLandmark();

  return (
    <NameSheet
      title={`Landmark for Site ${siteId}`}
      initialName={landmark.name}
      placeholder="Such as Church tower"
      submitLabel="Save landmark"
      onSubmit={(name) => setLandmark(siteId, { ...landmark, name })}
      onSaved={onSaved}
      onClose={onClose}
    >
      {sitePosition && (
        <Text color="muted">
          {formatDistanceAndAzimuth(sitePosition, landmark, settings)} from Site {siteId}
        </Text>
      )}
    </NameSheet>
  );
}
