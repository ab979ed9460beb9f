import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/context/theme';
import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';
import { formatNumber } from '@/lib/format/numbers';

import { getClearanceColor } from './clearanceTones';

interface ChartLegendProps {
  status: ClearanceStatus;
  worstCaseKFactor: number;
}

function LegendEntry({ label, ...lineProps }: LineProps & { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Svg width={15} height={8}>
        <Line x1={0} x2={15} y1={4} y2={4} {...lineProps} />
      </Svg>
      <Text variant="unit" weight="regular" color="muted">
        {label}
      </Text>
    </View>
  );
}

export const ChartLegend = memo(function ChartLegend({
  status,
  worstCaseKFactor,
}: ChartLegendProps): ReactElement {
  const colors = useThemeColors();
  const statusColor = colors[getClearanceColor(status)];
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1">
      <LegendEntry label="Fresnel zone" stroke={statusColor} strokeOpacity={0.4} strokeWidth={6} />
      <LegendEntry
        label={`Worst-case earth, k = ${formatNumber(worstCaseKFactor)}`}
        stroke={colors.muted}
        strokeDasharray="3 3"
      />
    </View>
  );
});
