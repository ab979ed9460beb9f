import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CardHeader } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RowList } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useDeferredAnalysis } from '@/context/analysis';
import { useDraft } from '@/context/draft';
import type { ModeAvailability } from '@/lib/availability/analyzeAvailability';
import { formatCapacity } from '@/lib/format/figures';
import { formatCompactNumber } from '@/lib/format/numbers';

import { AvailabilityCell, describeCell } from './AvailabilityCell';

/** A bar counts nines, so that 99.9 % and 99.99 % differ visibly. It is full at 99.999 %. */
const FULL_BAR_NINE_COUNT = 5;

function computeBarFraction(availabilityPct: number): number {
  return Math.min(1, -Math.log10(1 - availabilityPct / 100) / FULL_BAR_NINE_COUNT);
}

function CapacityRow({
  mode,
  isPowerCapped,
  fadeMarginDb,
  annual,
}: ModeAvailability): ReactElement {
  const capacity = formatCapacity(mode.capacityMbps);
  const detail =
    isPowerCapped && mode.maxTxPowerDbm !== undefined
      ? `${mode.modulation} · limited to ${formatCompactNumber(mode.maxTxPowerDbm)} dBm`
      : mode.modulation;
  return (
    <View
      accessible
      aria-label={`${capacity}, ${detail}: ${describeCell({ annual, fadeMarginDb })}`}
      className="py-2"
    >
      <View className="flex-row items-center gap-2">
        <Text isTabular weight="semibold" className="min-w-[92px]">
          {capacity}
        </Text>
        <View aria-hidden className="flex-1">
          <ProgressBar
            accessibilityLabel={capacity}
            fraction={annual ? computeBarFraction(annual.pct) : 0}
            color={annual?.target?.status === 'met' ? 'success' : 'primary'}
          />
        </View>
        <View className="min-w-[92px]">
          <AvailabilityCell annual={annual} fadeMarginDb={fadeMarginDb} />
        </View>
      </View>
      <Text variant="label" color="muted">
        {detail}
      </Text>
    </View>
  );
}

export function CapacityCard(): ReactNode {
  const radioName = useDraft(({ plan }) => plan.radio?.name);
  const { modes, fadingParameters } = useDeferredAnalysis().availability;
  if (modes.length === 0 || !fadingParameters) return null;
  return (
    <Card variant="rows">
      <RowList>
        <CardHeader title="Capacity" className="min-h-12">
          <Text variant="label" color="muted" numberOfLines={1} className="flex-1 text-right">
            {radioName}
          </Text>
        </CardHeader>
        {modes.map((modeAvailability, index) => (
          <CapacityRow key={index} {...modeAvailability} />
        ))}
      </RowList>
    </Card>
  );
}
