import type { ReactElement } from 'react';

import { ClimateFields } from '@/components/availability/ClimateFields';
import { RadioChoiceRow } from '@/components/availability/RadioChoiceRow';
import { TargetFields } from '@/components/availability/TargetFields';
import { Disclosure } from '@/components/ui/Disclosure';
import { useDraft } from '@/context/draft';
import { isInvalidEntry } from '@/lib/input/numberEntry';
import type { DraftPlan } from '@/lib/link/draftPlan';

function hasInvalidEntry({
  rxThresholdDbm,
  targetAvailabilityPct,
  manualClimate = {},
}: DraftPlan): boolean {
  return [rxThresholdDbm, targetAvailabilityPct, ...Object.values(manualClimate)].some(
    isInvalidEntry,
  );
}

/** The "More" section of the Radio card. */
export function RadioMoreFields(): ReactElement {
  const summary = useDraft(({ plan }) => plan.radio?.name ?? 'Threshold, target, climate');
  const hasError = useDraft(({ plan }) => hasInvalidEntry(plan));
  return (
    <Disclosure accessibilityLabel="More for the radio" summary={summary} hasError={hasError}>
      <RadioChoiceRow />
      <TargetFields />
      <ClimateFields />
    </Disclosure>
  );
}
