import type { ReactNode } from 'react';
import { Circle, Line } from 'react-native-svg';

import { useThemeColors } from '@/context/theme';
import type { ChartMarker } from '@/lib/chart/profileChart';

/** A dot on the surface, joined to the line of sight. */
export function ClearanceMarker({
  marker: { x, surfaceY, rayY },
}: {
  marker: ChartMarker;
}): ReactNode {
  const colors = useThemeColors();
  if (surfaceY === null) return null;
  return (
    <>
      {rayY !== null && (
        <Line
          x1={x}
          x2={x}
          y1={surfaceY}
          y2={rayY}
          stroke={colors.foreground}
          strokeDasharray="2 2"
        />
      )}
      <Circle cx={x} cy={surfaceY} r={3} fill={colors.foreground} />
    </>
  );
}
