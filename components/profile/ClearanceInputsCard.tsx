import type { ReactElement } from 'react';

import { PlanField } from '@/components/draft/PlanField';
import { Card, CardHeader } from '@/components/ui/Card';
import { FieldRow } from '@/components/ui/FieldRow';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/context/settings';
import { getNumberFormat } from '@/lib/input/numberFormats';
import { PLAN_DEFAULTS } from '@/lib/link/defaults';

const FIELDS = [
  { name: 'clutterHeightM', label: 'Tree allowance' },
  { name: 'clearanceMarginM', label: 'Height margin' },
] as const;

export function ClearanceInputsCard(): ReactElement {
  const settings = useSettings();
  return (
    <Card>
      <CardHeader title="Allowances" />
      <FieldRow>
        {FIELDS.map(({ name, label }) => (
          <PlanField
            key={name}
            isOptional
            label={label}
            fieldPath={name}
            quantity={name}
            placeholder={getNumberFormat(name, settings).format(PLAN_DEFAULTS[name])}
          />
        ))}
      </FieldRow>
      <Text variant="label" color="muted">
        The tree allowance covers the whole path. The height margin is the extra clearance that
        Clear needs, because terrain heights are uncertain.
      </Text>
    </Card>
  );
}
