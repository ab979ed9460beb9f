import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { useServices } from '@/context/services';
import { LOCATION_FAILURE_TEXTS, type LocationFailure } from '@/lib/location/locationFailure';

import { Notice } from './Notice';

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
      {...LOCATION_FAILURE_TEXTS[failure]}
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
