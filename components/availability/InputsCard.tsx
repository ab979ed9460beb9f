import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';

import { Card, CardHeader } from '@/components/ui/Card';
import { Row, RowList } from '@/components/ui/Row';
import { useDeferredAnalysis } from '@/context/analysis';
import { getClimateValue } from '@/lib/availability/climate';
import { formatTarget } from '@/lib/availability/formatAvailability';
import { formatCompactNumber } from '@/lib/format/numbers';
import type { LinkAnalysis } from '@/lib/link/analyzeLink';
import { getThresholdDbm } from '@/lib/link/budget';
import type { DraftPlan } from '@/lib/link/draftPlan';
import { getPolarization } from '@/lib/link/polarization';

import { RadioChoiceRow } from './RadioChoiceRow';
import { useShowInputSheet } from './useShowInputSheet';

function summarizeTarget(plan: DraftPlan, { budget, availability }: LinkAnalysis): string {
  const thresholdDbm = getThresholdDbm(plan, budget);
  return [
    thresholdDbm === null ? 'No threshold' : `${formatCompactNumber(thresholdDbm)} dBm`,
    formatTarget(availability.targetPct),
    getPolarization(plan),
  ].join(' · ');
}

function summarizeClimate(plan: DraftPlan): string {
  const rainRateMmH = getClimateValue(plan, 'rainRateMmH');
  if (rainRateMmH === null) return 'Not known yet';
  const source = plan.manualClimate ? 'with typed figures' : 'from the ITU maps';
  return `Rain ${formatCompactNumber(rainRateMmH, 1)} mm/h · ${source}`;
}

export function InputsCard(): ReactElement {
  const analysis = useDeferredAnalysis();
  const { plan } = analysis;
  const showInputSheet = useShowInputSheet();
  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Based on" className="min-h-12" />
        <RadioChoiceRow />
        <Row
          icon={Target}
          label="Threshold and target"
          detail={summarizeTarget(plan, analysis)}
          onPress={() => showInputSheet('target')}
        />
        <Row
          icon={CloudRain}
          label="Climate"
          detail={summarizeClimate(plan)}
          onPress={() => showInputSheet('climate')}
        />
      </RowList>
    </Card>
  );
}
