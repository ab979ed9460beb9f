import Compass from 'lucide-react-native/icons/compass';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Magnet from 'lucide-react-native/icons/magnet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ComponentProps, memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { Notice, type NoticeProps } from '@/components/ui/Notice';
import { useServices } from '@/context/services';
import type { CompassStatus } from '@/lib/align/guidance';
import { LOCATION_FAILURE_TEXTS } from '@/lib/location/locationFailure';

/** One line each: these states alternate as the phone moves, and must not shift the layout. */
const HINTS = {
  starting: { tone: 'neutral', message: 'Starting the compass…' },
  ready: { tone: 'neutral', message: 'Approximate. Aim with the top edge.' },
  notFlat: { tone: 'warning', icon: Smartphone, message: 'Hold the phone flat for the compass' },
  uncalibrated: {
    tone: 'warning',
    icon: InfinityIcon,
    message: 'Poor calibration: wave a figure of 8',
  },
} satisfies Partial<Record<CompassStatus, ComponentProps<typeof InlineMessage>>>;

const NOTICES: Record<Exclude<CompassStatus, keyof typeof HINTS>, NoticeProps> = {
  noSensor: {
    tone: 'info',
    icon: Compass,
    title: 'This device has no compass',
    message: 'Use a hand compass with the magnetic azimuth, a landmark or the sun.',
  },
  permissionUndetermined: {
    tone: 'info',
    icon: Compass,
    title: 'The compass needs location access',
    message: 'The phone gives no heading without it.',
  },
  permissionDenied: {
    tone: 'warning',
    icon: MapPinOff,
    title: LOCATION_FAILURE_TEXTS.denied.title,
    message: 'Only the compass needs it.',
  },
  servicesOff: {
    tone: 'warning',
    icon: MapPinOff,
    title: LOCATION_FAILURE_TEXTS.servicesOff.title,
    message: 'Turn it on in the phone’s settings to use the compass.',
  },
  noHeading: {
    tone: 'warning',
    icon: Compass,
    title: 'The compass is not responding',
    message: 'Turn the phone a little, away from steel and magnets.',
  },
  weakField: {
    tone: 'warning',
    icon: Magnet,
    title: 'No compass works here',
    message: 'The magnetic pole is too close. Use a landmark or the sun.',
  },
};

function hasHint(status: CompassStatus): status is keyof typeof HINTS {
  return status in HINTS;
}

interface CompassNoticeProps {
  status: CompassStatus;
  onRestart: () => void;
}

export const CompassNotice = memo(function CompassNotice({
  status,
  onRestart,
}: CompassNoticeProps): ReactElement {
  const { location } = useServices();
  if (hasHint(status)) {
    return (
      <View className="-mt-2 items-center">
        <InlineMessage {...HINTS[status]} />
      </View>
    );
  }

  const actions: Partial<Record<CompassStatus, Action>> = {
    permissionUndetermined: {
      label: 'Allow location',
      onPress: () => void location.requestPermission().then(onRestart, onRestart),
    },
    permissionDenied: { label: 'Open settings', onPress: () => void location.openSettings() },
    servicesOff: { label: 'Try again', onPress: onRestart },
    noHeading: { label: 'Try again', onPress: onRestart },
  };
  return <Notice {...NOTICES[status]} action={actions[status]} />;
});
