import type { LucideIcon } from 'lucide-react-native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useDraft, useDraftPath } from '@/context/draft';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getSitePosition, SITE_IDS, SITES_TOO_CLOSE_MESSAGE } from '@/lib/link/sites';
import type { ColorToken } from '@/lib/theme/palettes';

import { MapProfileCard } from './MapProfileCard';
import type { LandmarkRequest } from './useLandmarkRequest';

interface Hint {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  message: string;
}

function getMissingPathHint(plan: DraftPlan): Hint {
  const missingSiteIds = SITE_IDS.filter((siteId) => !getSitePosition(plan[`site${siteId}`]));
  switch (missingSiteIds.length) {
    case 0:
      return {
        icon: TriangleAlert,
        color: 'warning',
        title: 'The sites are too close',
        message: `${SITES_TOO_CLOSE_MESSAGE}. Drag one, or long-press the map.`,
      };
    case 1:
      return {
        icon: MapPin,
        color: `site${missingSiteIds[0]}`,
        title: `Now set Site ${missingSiteIds[0]}`,
        message: 'Long-press the other end of the link, or type it in the Calculator.',
      };
    default:
      return {
        icon: MapPin,
        color: 'primary',
        title: 'No sites yet',
        message: 'Long-press the map to set a site, or type its coordinates in the Calculator.',
      };
  }
}

function HintCard({
  icon,
  color,
  title,
  message,
  children,
}: PropsWithChildren<Hint>): ReactElement {
  return (
    <Card>
      <View aria-live="polite" className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone="neutral" size="small" color={color} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" weight="semibold">
            {title}
          </Text>
          <Text variant="label" color="muted">
            {message}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

/** The card at the bottom of the map: the profile, or what to do next. */
export function MapCard({
  landmarkRequest,
}: {
  landmarkRequest: LandmarkRequest | null;
}): ReactElement {
  const plan = useDraft((draft) => draft.plan);
  const path = useDraftPath();
  if (path === null) return <HintCard {...getMissingPathHint(plan)} />;
  if (landmarkRequest === null) return <MapProfileCard path={path} />;

  const { siteId, returnToAlign } = landmarkRequest;
  return (
    <HintCard
      icon={Flag}
      color={`site${siteId}`}
      title={`Long-press a landmark for Site ${siteId}`}
      message="Pick something you can see from the antenna. The further away, the better."
    >
      <Button variant="neutral" label="Back to Align" onPress={returnToAlign} />
    </HintCard>
  );
}
