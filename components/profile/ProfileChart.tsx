import clamp from 'lodash/clamp';
import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';

import { useSettings } from '@/context/settings';
import {
  buildProfileChart,
  type ChartMarker,
  type ProfileChartGeometry,
  projectMarker,
} from '@/lib/chart/profileChart';
import { formatObstructionDepth } from '@/lib/clearance/describeClearance';
import type { ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';
import { formatHeight } from '@/lib/format/figures';

import { ChartFrame } from './ChartFrame';
import { ChartLayers } from './ChartLayers';
import { ChartText } from './ChartText';
import { ClearanceMarker } from './ClearanceMarker';

const PADDING = { left: 14, right: 14, top: 22, bottom: 0 };

/** Half the width of the longest clearance label, and the room that a mast needs beside it. */
const LABEL_INSET_PT = 70;

interface ProfileChartProps {
  pathAnalysis: ClearanceAnalysis;
  height: number;
}

interface ClearanceLabelProps {
  chart: ProfileChartGeometry;
  marker: ChartMarker;
  clearanceM: number;
}

/** Sits above both the critical point and the sloping line of sight. */
function ClearanceLabel({ chart, marker, clearanceM }: ClearanceLabelProps): ReactElement {
  const settings = useSettings();
  const [start, end] = chart.masts.map((mast) => mast.antenna);
  const slope = (end.y - start.y) / (end.x - start.x);
  const x = clamp(
    marker.x + Math.sign(slope) * LABEL_INSET_PT * 0.5,
    start.x + LABEL_INSET_PT,
    end.x - LABEL_INSET_PT,
  );
  const rayTopY = start.y + slope * (x - start.x) - Math.abs(slope) * LABEL_INSET_PT;
  const y = Math.max(Math.min(rayTopY, marker.surfaceY ?? rayTopY), chart.plot.top) - 9;
  const text =
    clearanceM < 0
      ? `Blocked by ${formatObstructionDepth(clearanceM, settings)}`
      : `${formatHeight(clearanceM, settings, 1)} clearance`;
  return (
    <ChartText
      x={x}
      y={y}
      text={text}
      variant="label"
      color={clearanceM < 0 ? 'danger' : 'muted'}
    />
  );
}

function ChartDrawing({
  pathAnalysis,
  width,
  height,
}: ProfileChartProps & { width: number }): ReactElement {
  const { clearanceStatus, criticalPoint } = pathAnalysis;
  const chart = buildProfileChart(pathAnalysis, {
    width,
    height,
    padding: PADDING,
    isFullBleed: true,
  });
  const marker = criticalPoint && projectMarker(chart, pathAnalysis, criticalPoint);
  return (
    <Svg width={width} height={height}>
      <ChartLayers chart={chart} status={clearanceStatus} />
      {/* While the status is unknown, the path's real clearance may be lower. */}
      {marker && clearanceStatus !== 'unknown' && (
        <>
          <ClearanceMarker marker={marker} />
          <ClearanceLabel chart={chart} marker={marker} clearanceM={criticalPoint.clearanceM} />
        </>
      )}
    </Svg>
  );
}

/** The compact chart, without axes, that fills the width of a card. */
export const ProfileChart = memo(function ProfileChart({
  pathAnalysis,
  height,
}: ProfileChartProps): ReactElement {
  return (
    <ChartFrame pathAnalysis={pathAnalysis} height={height}>
      {(width) => <ChartDrawing pathAnalysis={pathAnalysis} width={width} height={height} />}
    </ChartFrame>
  );
});
