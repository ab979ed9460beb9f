import type { PathGeometry } from '@/lib/clearance/pathAnalysis';
import { formatCompactNumber } from '@/lib/format/numbers';
import { KILOMETERS_PER_DISTANCE_UNIT, METERS_PER_HEIGHT_UNIT } from '@/lib/format/units';
import { computeEarthBulgeM } from '@/lib/propagation/clearance';
import type { DisplaySettings } from '@/lib/settings/settings';

import type { ProfileChartGeometry } from './profileChart';
import { computeTickValues, type Scale } from './scale';
import { formatPoint } from './svgPath';

const MIN_DISTANCE_TICK_SPACING = 42;
const MIN_ELEVATION_TICK_SPACING = 26;

interface Tick {
  /** x for a distance, y for an elevation. */
  coordinate: number;
  /** The value in the display unit, without that unit. */
  label: string;
}

export interface ChartAxes {
  distanceTicks: Tick[];
  elevationTicks: Tick[];
  /** Lines of equal elevation. They follow the earth's bulge, so clip them to the plot. */
  gridPath: string;
}

function buildTicks(scale: Scale, unitSize: number, minSpacing: number): Tick[] {
  const { min, max } = scale.domain;
  const maxStepCount = Math.max(2, Math.abs(scale.project(max) - scale.project(min)) / minSpacing);
  const values = computeTickValues({ min: min / unitSize, max: max / unitSize }, maxStepCount);
  return values.map((value) => ({
    coordinate: scale.project(value * unitSize),
    label: formatCompactNumber(value, 4),
  }));
}

export function buildAxes(
  { plot, xScale, yScale }: ProfileChartGeometry,
  { points, distanceKm, kFactor }: PathGeometry,
  { distUnit, heightUnit }: DisplaySettings,
): ChartAxes {
  const elevationTicks =
    points.length === 0
      ? []
      : buildTicks(yScale, METERS_PER_HEIGHT_UNIT[heightUnit], MIN_ELEVATION_TICK_SPACING);
  const bulgeM = computeEarthBulgeM(distanceKm / 2, distanceKm, kFactor);
  // The bulge is a parabola: a quadratic Bézier curve whose control point is twice as high.
  const controlOffset = yScale.project(2 * bulgeM) - yScale.project(0);
  const gridLines = elevationTicks.map(({ coordinate: y }) => {
    const control = formatPoint({ x: (plot.left + plot.right) / 2, y: y + controlOffset });
    return `M${formatPoint({ x: plot.left, y })}Q${control} ${formatPoint({ x: plot.right, y })}`;
  });

  return {
    distanceTicks: buildTicks(
      xScale,
      KILOMETERS_PER_DISTANCE_UNIT[distUnit],
      MIN_DISTANCE_TICK_SPACING,
    ),
    elevationTicks,
    gridPath: gridLines.join(''),
  };
}
