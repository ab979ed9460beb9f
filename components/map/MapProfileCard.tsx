import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ClearanceBadge } from '@/components/profile/ClearanceBadge';
import { ProfileChart } from '@/components/profile/ProfileChart';
import { ProfilePlaceholder } from '@/components/profile/ProfilePlaceholder';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useLinkAnalysis } from '@/context/analysis';
import { useSettings } from '@/context/settings';
import { CLEARANCE_LABELS } from '@/lib/clearance/describeClearance';
import { getClearanceStatus } from '@/lib/clearance/pathAnalysis';
import { formatDistanceAndAzimuth } from '@/lib/format/distanceAndAzimuth';
import type { Path } from '@/lib/link/sites';

const CHART_HEIGHT_PT = 88;

/** The profile and clearance status. It repeats the line's label, which the map draws as a bitmap. */
export function MapProfileCard({ path }: { path: Path }): ReactElement {
  const { pathAnalysis } = useLinkAnalysis();
  const isNarrow = useIsNarrowScreen();
  const figures = formatDistanceAndAzimuth(path.siteA, path.siteB, useSettings());
  const status = getClearanceStatus(pathAnalysis);

  return (
    <Card variant="flush">
      <Pressable
        role="button"
        aria-label={`Path profile, ${figures}, ${CLEARANCE_LABELS[status].long}`}
        onPress={() => router.navigate('/profile')}
        className="active:opacity-60"
      >
        <View className="min-h-11 flex-row items-center gap-0.5 pl-3.5 pr-1.5 pt-0.5">
          <Text
            isTabular
            variant={isNarrow ? 'label' : 'body'}
            weight="semibold"
            className="flex-1"
          >
            {figures}
          </Text>
          <ClearanceBadge status={status} wording={isNarrow ? 'short' : 'long'} />
          <Icon icon={ChevronRight} color="muted" size={18} />
        </View>
        {pathAnalysis && <ProfileChart pathAnalysis={pathAnalysis} height={CHART_HEIGHT_PT} />}
      </Pressable>
      {!pathAnalysis && <ProfilePlaceholder height={CHART_HEIGHT_PT} />}
    </Card>
  );
}
