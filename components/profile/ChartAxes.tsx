import { memo, type ReactElement, useId } from 'react';
import { ClipPath, Defs, Path, Rect } from 'react-native-svg';

import { useSettings } from '@/context/settings';
import { useThemeColors } from '@/context/theme';
import { buildAxes } from '@/lib/chart/axes';
import type { ProfileChartGeometry } from '@/lib/chart/profileChart';
import type { ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';

import { ChartText } from './ChartText';

interface ChartAxesProps {
  chart: ProfileChartGeometry;
  pathAnalysis: ClearanceAnalysis;
}

export const ChartAxes = memo(function ChartAxes({
  chart,
  pathAnalysis,
}: ChartAxesProps): ReactElement {
  const settings = useSettings();
  const colors = useThemeColors();
  const clipId = useId();
  const { left, right, top, bottom } = chart.plot;
  const { distanceTicks, elevationTicks, gridPath } = buildAxes(chart, pathAnalysis, settings);
  const [labelX, labelY] = [left - 10, bottom + 18];

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect x={left} y={top - 1} width={right - left} height={bottom - top + 1} />
        </ClipPath>
      </Defs>
      <Path d={gridPath} fill="none" stroke={colors.border} clipPath={`url(#${clipId})`} />
      <ChartText x={labelX} y={top - 12} text={settings.heightUnit} variant="tick" anchor="end" />
      {elevationTicks.map(({ coordinate, label }) => (
        <ChartText
          key={label}
          x={labelX}
          y={coordinate + 4}
          text={label}
          variant="tick"
          anchor="end"
        />
      ))}
      <ChartText x={labelX} y={labelY} text={settings.distUnit} variant="tick" anchor="end" />
      {distanceTicks.map(({ coordinate, label }) => (
        <ChartText key={label} x={coordinate} y={labelY} text={label} variant="tick" />
      ))}
    </>
  );
});
