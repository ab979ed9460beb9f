import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text, type TextVariant } from '@/components/ui/Text';
import {
  type AnnualAvailability,
  hasSufficientMargin,
} from '@/lib/availability/annualAvailability';
import { formatAvailability, formatTargetStatus } from '@/lib/availability/formatAvailability';

interface CellValues {
  annual: AnnualAvailability | null;
  fadeMarginDb: number | null;
}

function formatCell({ annual, fadeMarginDb }: CellValues): string {
  return fadeMarginDb !== null && fadeMarginDb <= 0
    ? 'No margin'
    : formatAvailability(annual, 'symbol');
}

/** The cell's part of its row's accessibility label. */
export function describeCell(values: CellValues): string {
  const target = values.annual?.target;
  return target ? `${formatCell(values)}, ${formatTargetStatus(target)}` : formatCell(values);
}

/** An availability in a table, with a tick where it meets the target: muted if only provisionally. */
export function AvailabilityCell({
  variant,
  ...values
}: CellValues & { variant?: TextVariant }): ReactElement {
  const { annual } = values;
  const tickColor = annual?.target?.status === 'met' ? 'success' : 'muted';
  return (
    <View className="flex-row items-center justify-end gap-0.5">
      {hasSufficientMargin(annual) && <Icon icon={Check} color={tickColor} size={14} />}
      <Text isTabular variant={variant} weight="semibold" color={annual ? 'foreground' : 'muted'}>
        {formatCell(values)}
      </Text>
    </View>
  );
}
