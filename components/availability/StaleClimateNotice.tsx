import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useDraft, useDraftActions } from '@/context/draft';
import { isManualClimateStale, resetManualClimate } from '@/lib/availability/climate';

export function StaleClimateNotice(): ReactNode {
  const { updatePlan } = useDraftActions();
  const isStale = useDraft(({ plan }) => isManualClimateStale(plan));
  if (!isStale) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title="The climate was typed for another path"
      action={{ label: 'Use ITU map values', onPress: () => updatePlan(resetManualClimate) }}
    />
  );
}
