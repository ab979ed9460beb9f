import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Row, RowList } from '@/components/ui/Row';
import { useSettings } from '@/context/settings';
import type { Alignment } from '@/lib/align/alignment';
import { describeLandmark } from '@/lib/align/landmark';
import { MAX_SUN_ELEVATION_DEG } from '@/lib/align/sun';
import { computeTurnDeg, describeOffset } from '@/lib/align/turn';
import { formatAngle, formatAzimuth } from '@/lib/format/figures';
import { formatDistanceAndAzimuth } from '@/lib/map/formatDistanceAndAzimuth';

import { useSunPosition } from './useSunPosition';

const UNUSABLE_SUN_LABELS = {
  belowHorizon: 'The sun is below the horizon',
  tooHigh: 'The sun is too high for a bearing',
};

interface ReferenceProps {
  alignment: Alignment;
}

function LandmarkRow({ alignment }: ReferenceProps): ReactElement {
  const { siteId, landmark, position, trueAzimuthDeg } = alignment;
  const settings = useSettings();
  const rowProps = {
    icon: Flag,
    // `navigate` would stack a second tab navigator on this screen.
    onPress: (): void => router.dismissTo({ pathname: '/map', params: { landmark: siteId } }),
  };
  if (landmark === null) {
    return (
      <Row
        {...rowProps}
        label="Mark a landmark on the map"
        detail="One that you can see from this end"
      />
    );
  }

  const instruction = describeLandmark(landmark, position, trueAzimuthDeg);
  if (instruction === null) {
    return (
      <Row
        {...rowProps}
        label="Mark another landmark"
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
    const detail = `It serves between the horizon and ${MAX_SUN_ELEVATION_DEG}°`;
    return <Row icon={Sun} label={UNUSABLE_SUN_LABELS[status]} detail={detail} />;
  }

  const shadowOffsetDeg = computeTurnDeg(azimuthDeg + 180, alignment.trueAzimuthDeg);
  return (
    <View className="gap-1 pb-3">
      <Row
        icon={Sun}
        label={describeOffset(computeTurnDeg(azimuthDeg, alignment.trueAzimuthDeg), 'the sun')}
        detail={`Now ${formatAzimuth(azimuthDeg, 1)} true, ${formatAngle(elevationDeg, 0)} high`}
      />
      <InlineMessage
        tone="warning"
        icon={TriangleAlert}
        message={`Never look into the sun, least of all through a sight. ${describeOffset(shadowOffsetDeg, 'an upright pole’s shadow')} instead.`}
      />
    </View>
  );
}

/** The bearing references that steel cannot disturb. */
export function ReferencesCard({ alignment }: ReferenceProps): ReactElement {
  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Without a compass" className="py-3" />
        <LandmarkRow alignment={alignment} />
        <SunRow alignment={alignment} />
      </RowList>
    </Card>
  );
}
