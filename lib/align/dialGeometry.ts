import range from 'lodash/range';

import { toRadians } from '@/lib/geo/angles';

/** The side of the dial's square view box. All lengths below are in its units. */
export const DIAL_SIZE = 320;
export const LABEL_RADIUS = 104;
export const MARKER_RADIUS = 146;

const SCALE_RADIUS = 132;
const ARC_RADIUS = 127;

/** `angleDeg` runs clockwise from the top of the dial. */
export function projectDialPoint(angleDeg: number, radius: number): { x: number; y: number } {
  const angleRad = toRadians(angleDeg);
  return {
    x: DIAL_SIZE / 2 + radius * Math.sin(angleRad),
    y: DIAL_SIZE / 2 - radius * Math.cos(angleRad),
  };
}

function formatPoint(angleDeg: number, radius: number): string {
  const { x, y } = projectDialPoint(angleDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildRadialLine(angleDeg: number, innerRadius: number, outerRadius: number): string {
  return `M${formatPoint(angleDeg, innerRadius)}L${formatPoint(angleDeg, outerRadius)}`;
}

function buildTicksPath(stepDeg: number, length: number): string {
  return range(0, 360, stepDeg)
    .map((angleDeg) => buildRadialLine(angleDeg, SCALE_RADIUS - length, SCALE_RADIUS))
    .join('');
}

export const MINOR_TICKS_PATH = buildTicksPath(5, 7);
export const MAJOR_TICKS_PATH = buildTicksPath(30, 13);
/** The fixed line that stands for the phone's top edge. */
export const HEADING_LINE_PATH = buildRadialLine(0, SCALE_RADIUS - 17, SCALE_RADIUS + 18);

/** The arc from the top of the dial through `turnDeg`, which is within ±180°. */
export function buildTurnArcPath(turnDeg: number): string {
  const sweepFlag = turnDeg > 0 ? 1 : 0;
  const radii = `${ARC_RADIUS} ${ARC_RADIUS}`;
  return `M${formatPoint(0, ARC_RADIUS)}A${radii} 0 0 ${sweepFlag} ${formatPoint(turnDeg, ARC_RADIUS)}`;
}
