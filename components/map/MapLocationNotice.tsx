import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { LocationNotice } from '@/components/ui/LocationNotice';
import type { LocationFailure } from '@/lib/location/locationFailure';

interface MapLocationNoticeProps {
  failure: LocationFailure;
  onDismiss: () => void;
}

export function MapLocationNotice({ failure, onDismiss }: MapLocationNoticeProps): ReactElement {
  return (
    <View className="flex-row overflow-hidden rounded-card border border-border bg-warningSubtle">
      <View className="-mr-3 flex-1">
        <LocationNotice failure={failure} />
      </View>
      <IconButton variant="quiet" icon={X} accessibilityLabel="Dismiss" onPress={onDismiss} />
    </View>
  );
}
