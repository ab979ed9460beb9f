import clamp from 'lodash/clamp';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';

import { useThemeColors } from '@/context/theme';
import { buildProfileChart, projectMarker } from '@/lib/chart/profileChart';
import type { ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';
import type { Readout } from '@/lib/clearance/readout';

import { ChartAxes } from './ChartAxes';
import { ChartLayers } from './ChartLayers';
import { ClearanceMarker } from './ClearanceMarker';

const PADDING = { left: 48, right: 20, top: 30, bottom: 24 };

/** A mostly vertical drag scrolls the screen instead. */
const PAN_THRESHOLD_PT = 8;
const LONG_PRESS_DURATION_MS = 200;

interface InteractiveChartProps {
  pathAnalysis: ClearanceAnalysis;
  width: number;
  height: number;
  readout: Readout | null;
  onSelect: (distKm: number) => void;
}

/** The large chart, with axes, the worst-case earth and a cursor that follows a finger. */
export function InteractiveChart({
  pathAnalysis,
  width,
  height,
  readout,
  onSelect,
}: InteractiveChartProps): ReactElement {
  const colors = useThemeColors();
  const chart = useMemo(
    () => buildProfileChart(pathAnalysis, { width, height, padding: PADDING, hasWorstCase: true }),
    [pathAnalysis, width, height],
  );
  const marker = readout && projectMarker(chart, pathAnalysis, readout);

  function selectDistance({ x }: { x: number }): void {
    onSelect(clamp(chart.xScale.invert(x), 0, pathAnalysis.distanceKm));
  }
  // Neither selects in `onBegin`, which also fires for a touch that goes on to scroll the screen.
  const pan = Gesture.Pan()
    .activeOffsetX([-PAN_THRESHOLD_PT, PAN_THRESHOLD_PT])
    .failOffsetY([-PAN_THRESHOLD_PT, PAN_THRESHOLD_PT])
    .withTestId('chartPan')
    .runOnJS(true)
    .onUpdate(selectDistance);
  const tap = Gesture.Tap()
    .maxDistance(PAN_THRESHOLD_PT)
    .withTestId('chartTap')
    .runOnJS(true)
    .onStart(selectDistance);
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_DURATION_MS)
    .maxDistance(PAN_THRESHOLD_PT)
    .withTestId('chartLongPress')
    .runOnJS(true)
    .onStart(selectDistance);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, tap, longPress)} touchAction="pan-y">
      <View collapsable={false}>
        <Svg width={width} height={height}>
          <ChartAxes chart={chart} pathAnalysis={pathAnalysis} />
          <ChartLayers chart={chart} status={pathAnalysis.clearanceStatus} />
          {marker && (
            <>
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={chart.plot.top - 6}
                y2={chart.plot.bottom}
                stroke={colors.muted}
                strokeOpacity={0.5}
              />
              <ClearanceMarker marker={marker} />
            </>
          )}
        </Svg>
      </View>
    </GestureDetector>
  );
}
