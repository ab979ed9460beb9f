import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/ui/InlineMessage';
import { useDraft } from '@/context/draft';
import { getEntryValue } from '@/lib/input/numberEntry';
import { hasUnusedDatasheetGain } from '@/lib/link/antennaGain';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { SITE_IDS } from '@/lib/link/sites';

function describeUnusedGains(plan: DraftPlan): string | null {
  const siteIds = SITE_IDS.filter((siteId) =>
    hasUnusedDatasheetGain(plan[`site${siteId}`], getEntryValue(plan.freqGHz)),
  );
  if (siteIds.length === 0) return null;
  return `Gain at ${siteIds.join(' and ')} is estimated: the datasheet figure is for another diameter or band.`;
}

export function UnusedGainWarning({ className }: { className?: string }): ReactNode {
  const message = useDraft(({ plan }) => describeUnusedGains(plan));
  if (message === null) return null;
  return (
    <View className={className}>
      <InlineMessage tone="warning" icon={TriangleAlert} message={message} />
    </View>
  );
}
