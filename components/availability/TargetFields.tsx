import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PlanField } from '@/components/draft/PlanField';
import { FieldRow } from '@/components/ui/FieldRow';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDraft, useDraftActions } from '@/context/draft';
import { TYPED_THRESHOLD_NOTE } from '@/lib/availability/describeAvailability';
import { PLAN_DEFAULTS } from '@/lib/link/defaults';
import { getPolarization, POLARIZATION_LABELS } from '@/lib/link/polarization';

const POLARIZATION_OPTIONS = (['horizontal', 'vertical'] as const).map((value) => ({
  value,
  label: POLARIZATION_LABELS[value],
}));

function PolarizationField(): ReactElement {
  const { updatePlan } = useDraftActions();
  const value = useDraft(({ plan }) => getPolarization(plan));
  return (
    <View className="gap-1">
      <Text variant="label" color="muted">
        Polarisation
      </Text>
      <SegmentedControl
        accessibilityLabel="Polarisation"
        options={POLARIZATION_OPTIONS}
        value={value}
        onChange={(polarization) => updatePlan((plan) => ({ ...plan, polarization }))}
      />
    </View>
  );
}

export function ThresholdField(): ReactElement {
  const hasRadio = useDraft(({ plan }) => plan.radio !== undefined);
  return (
    <PlanField
      isOptional
      fieldPath="rxThresholdDbm"
      quantity="rxThresholdDbm"
      label="Receiver threshold"
      placeholder={hasRadio ? 'From radio' : undefined}
    />
  );
}

export function TargetFields(): ReactElement {
  const overridesRadio = useDraft(
    ({ plan }) => plan.radio !== undefined && typeof plan.rxThresholdDbm === 'number',
  );
  return (
    <>
      <FieldRow minFieldWidth={140}>
        <ThresholdField />
        <PlanField
          isOptional
          fieldPath="targetAvailabilityPct"
          quantity="targetAvailabilityPct"
          label="Target availability"
          placeholder={String(PLAN_DEFAULTS.targetAvailabilityPct)}
        />
      </FieldRow>
      {overridesRadio && <InlineMessage tone="neutral" message={TYPED_THRESHOLD_NOTE} />}
      <PolarizationField />
    </>
  );
}
