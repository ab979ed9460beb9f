import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/Row';
import { useDeferredAnalysis } from '@/context/analysis';
import { describeAvailability } from '@/lib/availability/describeAvailability';
import { formatTargetStatus } from '@/lib/availability/formatAvailability';

export function AvailabilityRow(): ReactElement {
  const { availability } = useDeferredAnalysis();
  const target = availability.annual?.target;
  return (
    <Row
      icon={CloudRain}
      label="Availability"
      detail={target ? formatTargetStatus(target) : undefined}
      value={upperFirst(describeAvailability(availability))}
      onPress={() => router.navigate('/availability')}
    />
  );
}
