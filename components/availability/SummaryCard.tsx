import Info from 'lucide-react-native/icons/info';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { InlineMessage } from '@/components/ui/InlineMessage';
import { KeyFigures } from '@/components/ui/KeyFigures';
import { Text } from '@/components/ui/Text';
import { useDeferredAnalysis } from '@/context/analysis';
import { useDraft } from '@/context/draft';
import type { AnnualAvailability } from '@/lib/availability/annualAvailability';
import { listAvailabilityNotes } from '@/lib/availability/describeAvailability';
import {
  formatAvailability,
  formatDowntime,
  formatTargetStatus,
} from '@/lib/availability/formatAvailability';
import { formatFigure } from '@/lib/format/figures';

import { RadioChoiceRow } from './RadioChoiceRow';
import { InvalidTargetNotice, StatusNotice } from './StatusNotice';
import { TARGET_BADGES } from './targetBadges';
import { ThresholdField } from './TargetFields';
import { UnusedGainWarning } from './UnusedGainWarning';

function Headline({ annual }: { annual: AnnualAvailability | null }): ReactElement {
  const text = formatAvailability(annual);
  const figureIndex = text.lastIndexOf(' ') + 1;
  const target = annual?.target;
  return (
    <View>
      <View className="min-h-7 flex-row flex-wrap-reverse content-center items-center justify-between gap-1">
        <Text variant="label" color="muted">
          Over an average year
        </Text>
        {target && <Badge {...TARGET_BADGES[target.status]} label={formatTargetStatus(target)} />}
      </View>
      <View
        accessible
        aria-label={`Annual availability: ${text}`}
        className="flex-row flex-wrap items-baseline"
      >
        {figureIndex > 0 && (
          <Text variant="cardTitle" color="muted">
            {text.slice(0, figureIndex)}
          </Text>
        )}
        <Text isTabular variant="display" color={annual ? 'foreground' : 'muted'}>
          {text.slice(figureIndex)}
        </Text>
      </View>
    </View>
  );
}

function ThresholdPrompt(): ReactNode {
  const usesRadio = useDraft(
    ({ plan }) => plan.radio !== undefined && plan.rxThresholdDbm === undefined,
  );
  const hasThreshold = useDraft(({ plan }) => typeof plan.rxThresholdDbm === 'number');
  // The field stays once its text is valid, since "−75" may be the start of "−75.5".
  const [wasMissing, setWasMissing] = useState(false);
  if (!usesRadio && !hasThreshold && !wasMissing) setWasMissing(true);
  if (usesRadio || !wasMissing) return null;

  return (
    <View className="gap-2 border-t border-border pt-3">
      <Text role="heading" weight="semibold">
        How weak a signal can the radio receive?
      </Text>
      <Text variant="detail" color="muted">
        Type the threshold from its datasheet, or choose a radio.
      </Text>
      <ThresholdField />
      <RadioChoiceRow />
    </View>
  );
}

export function SummaryCard(): ReactElement {
  const analysis = useDeferredAnalysis();
  const { annual, status, targetPct } = analysis.availability;
  return (
    <Card>
      <Headline annual={annual} />
      <KeyFigures
        figures={[
          { label: 'Fade margin', text: formatFigure(analysis.budget.fadeMarginDb, 'dB', 1) },
          { label: 'Rain', text: formatDowntime(annual?.rainOutage) },
          { label: 'Multipath', text: formatDowntime(annual?.multipathOutage) },
        ]}
      />
      {status !== 'blocked' && status !== 'incomplete' && <ThresholdPrompt />}
      <StatusNotice status={status} />
      {targetPct === null && <InvalidTargetNotice />}
      <UnusedGainWarning />
      {listAvailabilityNotes(analysis).map((note) => (
        <InlineMessage key={note} tone="neutral" icon={Info} message={note} />
      ))}
    </Card>
  );
}
