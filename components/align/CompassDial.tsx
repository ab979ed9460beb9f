import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Sun from 'lucide-react-native/icons/sun';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SiteBadge } from '@/components/ui/SiteBadge';
import { Text } from '@/components/ui/Text';
import type { Alignment } from '@/lib/align/alignment';
import { DIAL_SIZE, MARKER_RADIUS, projectDialPoint } from '@/lib/align/dialGeometry';
import type { Guidance } from '@/lib/align/guidance';
import { isUsableLandmark } from '@/lib/align/landmark';
import { getTurnDirection } from '@/lib/align/turn';
import { formatAngle, formatAzimuth } from '@/lib/format/figures';
import { computeAzimuthDeg } from '@/lib/geo/geodesy';
import { getOtherSiteId } from '@/lib/link/sites';

import { DialScale } from './DialScale';
import { ON_BEARING_TEXT } from './useBearingHaptic';
import { useSunPosition } from './useSunPosition';

/** Larger text would reach the scale's labels. */
const MAX_CAPTION_FONT_SCALE = 1.2;

function DialMarker({ angleDeg, children }: PropsWithChildren<{ angleDeg: number }>): ReactElement {
  const { x, y } = projectDialPoint(angleDeg, MARKER_RADIUS);
  return (
    <View
      className="absolute -ml-3 -mt-3 h-6 w-6 items-center justify-center"
      style={{ left: `${(100 * x) / DIAL_SIZE}%`, top: `${(100 * y) / DIAL_SIZE}%` }}
    >
      {children}
    </View>
  );
}

interface CompassDialProps {
  alignment: Alignment;
  guidance: Guidance | null;
}

function getReadout({ alignment, guidance }: CompassDialProps): {
  caption: string;
  angle?: string;
} {
  if (guidance === null) {
    return { caption: 'From true north', angle: formatAzimuth(alignment.trueAzimuthDeg, 1) };
  }
  if (guidance.isOnBearing) return { caption: ON_BEARING_TEXT };
  return {
    caption: `Turn ${getTurnDirection(guidance.turnDeg)}`,
    angle: formatAngle(Math.abs(guidance.turnDeg), 0),
  };
}

export function CompassDial({ alignment, guidance }: CompassDialProps): ReactElement {
  const { position, landmark, trueAzimuthDeg } = alignment;
  const sun = useSunPosition(position);
  const headingDeg = guidance?.trueHeadingDeg ?? 0;
  const remoteSiteId = getOtherSiteId(alignment.siteId);
  const remoteSiteColor = `site${remoteSiteId}` as const;
  const guidanceColor = guidance?.isOnBearing ? 'onAccent' : remoteSiteColor;
  const { caption, angle } = getReadout({ alignment, guidance });

  return (
    <View
      accessible
      role="img"
      aria-label={`Compass: ${caption} ${angle ?? ''}`.trim()}
      className="aspect-square w-full max-w-80 self-center"
    >
      <DialScale guidance={guidance} arcColor={remoteSiteColor} />
      {sun.status === 'usable' && (
        <DialMarker angleDeg={sun.azimuthDeg - headingDeg}>
          <Icon icon={Sun} color="warning" />
        </DialMarker>
      )}
      {landmark && isUsableLandmark(position, landmark) && (
        <DialMarker angleDeg={computeAzimuthDeg(position, landmark) - headingDeg}>
          <Icon icon={Flag} size={18} />
        </DialMarker>
      )}
      <DialMarker angleDeg={trueAzimuthDeg - headingDeg}>
        <SiteBadge siteId={remoteSiteId} />
      </DialMarker>
      <View className="absolute inset-0 items-center justify-center">
        {angle === undefined ? (
          <Icon icon={Check} color="onAccent" size={52} />
        ) : (
          <Text isTabular variant="display" allowFontScaling={false}>
            {angle}
          </Text>
        )}
        <Text
          variant={guidance ? 'header' : 'body'}
          color={guidance ? guidanceColor : 'muted'}
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
        >
          {caption}
        </Text>
      </View>
    </View>
  );
}
