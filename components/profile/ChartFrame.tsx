import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { useSettings } from '@/context/settings';
import { describeProfileChart } from '@/lib/clearance/describeClearance';
import type { ClearanceAnalysis } from '@/lib/clearance/pathAnalysis';

interface ChartFrameProps {
  pathAnalysis: ClearanceAnalysis;
  height: number;
  children: (width: number) => ReactElement;
}

/** Measures the width that a chart can fill, and gives the chart its text alternative. */
export function ChartFrame({ pathAnalysis, height, children }: ChartFrameProps): ReactElement {
  const settings = useSettings();
  const [width, setWidth] = useState<number | null>(null);

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers may report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={describeProfileChart(pathAnalysis, settings)}
      onLayout={updateWidth}
      style={{ height }}
    >
      {width !== null && children(width)}
    </View>
  );
}
