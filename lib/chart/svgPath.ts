export interface ChartPoint {
  x: number;
  y: number;
}

/** A tenth of a point is finer than any phone's pixels, and keeps path strings short. */
export function formatPoint({ x, y }: ChartPoint): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function buildLinePath(points: readonly ChartPoint[]): string {
  return points.length === 0 ? '' : `M${points.map(formatPoint).join('L')}`;
}

/** The closed shape between two lines that run in the same direction. */
export function buildBandPath(upper: readonly ChartPoint[], lower: readonly ChartPoint[]): string {
  return upper.length === 0 ? '' : `${buildLinePath([...upper, ...[...lower].reverse()])}Z`;
}

/** The closed shape between a line of at least one point and the horizontal at `baseY`. */
export function buildAreaPath(points: readonly ChartPoint[], baseY: number): string {
  const base = [points[0], points[points.length - 1]].map(({ x }) => ({ x, y: baseY }));
  return buildBandPath(points, base);
}
