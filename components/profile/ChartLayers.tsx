import { memo, type ReactElement, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/context/theme';
import type { ProfileChartGeometry } from '@/lib/chart/profileChart';
import type { ClearanceStatus } from '@/lib/clearance/pathAnalysis';

import { ChartText } from './ChartText';
import { getClearanceColor } from './clearanceTones';

const MIN_GAP_WIDTH_PT = 2;
const MIN_LABELED_GAP_WIDTH_PT = 48;

interface LayerProps {
  chart: ProfileChartGeometry;
}

function GapLayer({ chart: { gaps, plot } }: LayerProps): ReactElement[] {
  const colors = useThemeColors();
  return gaps.map(({ x, width }) => (
    <G key={x}>
      <Rect
        x={x}
        y={plot.top}
        width={Math.max(width, MIN_GAP_WIDTH_PT)}
        height={plot.bottom - plot.top}
        fill={colors.warningSubtle}
      />
      {width >= MIN_LABELED_GAP_WIDTH_PT && (
        <ChartText
          x={x + width / 2}
          y={plot.bottom - 10}
          text="No data"
          variant="tick"
          color="warning"
        />
      )}
    </G>
  ));
}

function TerrainLayer({ chart }: LayerProps): ReactElement {
  const colors = useThemeColors();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.terrain} stopOpacity={0.55} />
          <Stop offset="1" stopColor={colors.terrain} stopOpacity={0.1} />
        </LinearGradient>
      </Defs>
      {chart.terrainAreaPath !== '' && (
        <Path d={chart.terrainAreaPath} fill={`url(#${gradientId})`} />
      )}
      <Path d={chart.clutterAreaPath} fill={colors.success} fillOpacity={0.3} />
      <Path d={chart.worstCaseLinePath} stroke={colors.muted} strokeDasharray="3 3" />
      <Path d={chart.terrainLinePath} stroke={colors.terrain} strokeWidth={1.5} />
      {chart.obstacles.map(({ obstacle, path }) => (
        <Path
          key={obstacle.id}
          d={path}
          stroke={obstacle.kind === 'trees' ? colors.success : colors.muted}
          strokeWidth={6}
        />
      ))}
    </>
  );
}

function MastLayer({ chart }: LayerProps): ReactElement[] {
  const colors = useThemeColors();
  return chart.masts.map(({ siteId, antenna, path }) => (
    <G key={siteId}>
      <Path d={path} stroke={colors[`site${siteId}`]} strokeWidth={1.6} strokeLinecap="round" />
      <Circle
        cx={antenna.x}
        cy={antenna.y}
        r={5}
        fill={colors[`site${siteId}`]}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
      <ChartText
        x={antenna.x}
        y={antenna.y - 10}
        text={siteId}
        variant="label"
        color={`site${siteId}`}
      />
    </G>
  ));
}

/** Everything that the compact and the large chart have in common. Place it inside an `Svg`. */
export const ChartLayers = memo(function ChartLayers({
  chart,
  status,
}: LayerProps & { status: ClearanceStatus }): ReactElement {
  const statusColor = useThemeColors()[getClearanceColor(status)];
  return (
    <G fill="none" strokeLinejoin="round">
      <GapLayer chart={chart} />
      <TerrainLayer chart={chart} />
      <Path
        d={chart.fresnelZonePath}
        fill={statusColor}
        fillOpacity={0.14}
        stroke={statusColor}
        strokeOpacity={0.4}
      />
      <Path d={chart.lineOfSightPath} stroke={statusColor} strokeWidth={1.8} />
      <MastLayer chart={chart} />
    </G>
  );
});
