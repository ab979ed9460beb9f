import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Row, RowList } from '@/components/ui/Row';
import { useServices } from '@/context/services';
import { useSettings } from '@/context/settings';
import type { Alignment } from '@/lib/align/alignment';
import { describeLandmark } from '@/lib/align/landmark';
import { MAX_SUN_ELEVATION_DEG } from '@/lib/align/sun';
import { computeTurnDeg, describeAimOffset } from '@/lib/align/turn';
import { formatDistanceAndAzimuth } from '@/lib/format/distanceAndAzimuth';
import { formatAngle, formatAzimuth } from '@/lib/format/figures';

import { useSunPosition } from './useSunPosition';

const UNUSABLE_SUN_LABELS = {
  belowHorizon: 'The sun is below the horizon',
  tooHigh: 'The sun is too high for a bearing',
};

interface ReferenceProps {
  alignment: Alignment;
}

function LandmarkRow({ alignment, hasMap }: ReferenceProps & { hasMap: boolean }): ReactElement {
  const { siteId, landmark, position, trueAzimuthDeg } = alignment;
  const settings = useSettings();
  // `navigate` would stack a second tab navigator on this screen.
  const openMap = (): void => router.dismissTo({ pathname: '/map', params: { landmark: siteId } });
  const rowProps = { icon: Flag, onPress: hasMap ? openMap : undefined };
  if (landmark === null) {
    return (
      <Row {...rowProps} label="Mark a landmark on the map" detail="One visible from this end" />
    );
  }

  const instruction = describeLandmark(landmark, position, trueAzimuthDeg);
  if (instruction === null) {
    return (
      <Row
        {...rowProps}
        label={hasMap ? 'Mark another landmark' : 'No usable landmark'}
        detail={`${landmark.name} is too close to give a bearing`}
      />
    );
  }
  const detail = `${formatDistanceAndAzimuth(position, landmark, settings)} true`;
  return <Row {...rowProps} label={instruction} detail={detail} />;
}

function SunRow({ alignment }: ReferenceProps): ReactElement {
  const { status, azimuthDeg, elevationDeg } = useSunPosition(alignment.position);
  if (status !== 'usable') {
    const detail = `It gives a bearing when 0° to ${MAX_SUN_ELEVATION_DEG}° high`;
    return <Row icon={Sun} label={UNUSABLE_SUN_LABELS[status]} detail={detail} />;
  }

  const shadowOffsetDeg = computeTurnDeg(azimuthDeg + 180, alignment.trueAzimuthDeg);
  return (
    <View className="gap-1 pb-3">
      <Row
        icon={Sun}
        label={describeAimOffset(computeTurnDeg(azimuthDeg, alignment.trueAzimuthDeg), 'the sun')}
        detail={`Now ${formatAzimuth(azimuthDeg, 1)} true, ${formatAngle(elevationDeg, 0)} high`}
      />
      <InlineMessage
        tone="warning"
        icon={TriangleAlert}
        message={`Never look into the sun, least of all through a sight. ${describeAimOffset(shadowOffsetDeg, 'an upright pole’s shadow')} instead.`}
      />
    </View>
  );
}

/** The bearing references that steel cannot disturb. */
export function ReferencesCard({ alignment }: ReferenceProps): ReactElement {
  // A build without a map cannot mark a landmark, but can receive one by sync or from a crew.
  const hasMap = useServices().MapView !== null;
  const hasLandmarkRow = hasMap || alignment.landmark !== null;
  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Without a compass" className="py-3" />
        {hasLandmarkRow && <LandmarkRow alignment={alignment} hasMap={hasMap} />}
        <SunRow alignment={alignment} />
      </RowList>
    </Card>
  );
}
