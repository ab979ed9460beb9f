import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Share from 'lucide-react-native/icons/share';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, CardHeader } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { Text } from '@/components/ui/Text';
import { useShareText } from '@/components/ui/useShareText';
import { useSettings } from '@/context/settings';
import { formatPosition, formatSharedPosition } from '@/lib/format/coordinates';
import { formatDistance } from '@/lib/format/figures';
import type { Coordinates } from '@/lib/geo/coordinates';

export const CriticalPointCard = memo(function CriticalPointCard({
  distKm,
  ...position
}: Coordinates & { distKm: number }): ReactElement {
  const settings = useSettings();
  const shareText = useShareText();
  return (
    <Card>
      <CardHeader title="Critical point" />
      <View>
        <Text weight="semibold" isTabular selectable>
          {formatPosition(position, settings)}
        </Text>
        <Text variant="label" color="muted">
          {formatDistance(distKm, settings)} from site A. Survey here first.
        </Text>
      </View>
      <FieldRow>
        <Button
          variant="secondary"
          icon={Share}
          label="Share"
          accessibilityLabel="Share critical point"
          onPress={() => shareText(formatSharedPosition('Critical point', position))}
        />
        <Button
          variant="secondary"
          icon={MapPin}
          label="Map"
          accessibilityLabel="Show critical point on the map"
          onPress={() => router.dismissTo('/map?focus=criticalPoint')}
        />
      </FieldRow>
    </Card>
  );
});
