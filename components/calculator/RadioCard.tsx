import type { ReactElement } from 'react';

import { PlanField } from '@/components/draft/PlanField';
import { Card, CardHeader } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';

import { RadioMoreFields } from './RadioMoreFields';

export function RadioCard(): ReactElement {
  return (
    <Card>
      <CardHeader title="Radio" />
      <FieldRow>
        <PlanField fieldPath="freqGHz" quantity="freqGHz" label="Frequency" />
        <PlanField fieldPath="txPowerDbm" quantity="txPowerDbm" label="Transmit power" />
      </FieldRow>
      <PlanField
        fieldPath="extraLossDb"
        quantity="extraLossDb"
        label="Extra losses (cables and connectors, both ends)"
        accessibilityLabel="Extra losses"
      />
      <RadioMoreFields />
    </Card>
  );
}
