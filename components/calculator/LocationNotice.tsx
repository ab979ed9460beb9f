import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/context/services';
import type { FixResult } from '@/lib/location/acquireFix';

export type LocationFailure = Exclude<FixResult['status'], 'acquired'>;

const TEXTS: Record<LocationFailure, { title: string; message: string }> = {
  denied: {
    title: 'Location is off for Clearhop',
    message: 'Allow it, so that Clearhop can tell where you stand.',
  },
  servicesOff: {
    title: 'Location is switched off on this phone',
    message: 'Turn it on in the phone’s settings, then try again.',
  },
  timeout: {
    title: 'No position after 15 seconds',
    message: 'Move to where you can see the sky, then try again.',
  },
  failed: {
    title: 'Could not read your position',
    message: 'Check that location is on, then try again.',
  },
};

/** Why there is no GPS fix, and what to do about it. */
export function LocationNotice({ failure }: { failure: LocationFailure }): ReactElement {
  const { location } = useServices();
  const settingsAction = {
    label: 'Open settings',
    onPress: (): void => void location.openSettings(),
  };
  return (
    <Notice
      tone="warning"
      icon={MapPinOff}
      {...TEXTS[failure]}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
