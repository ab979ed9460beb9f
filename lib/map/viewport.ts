/** In points. */
export interface Size {
  width: number;
  height: number;
}

/** In points. */
export interface EdgeInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** Room for a site's marker, and for its label below and to both sides. */
const MARKER_MARGIN = { top: 28, side: 72, bottom: 60 };
const MAX_MARGIN_FRACTION = 0.3;

export function subtractInsets({ width, height }: Size, insets: EdgeInsets): Size {
  return { width: width - insets.left - insets.right, height: height - insets.top - insets.bottom };
}

/**
 * The margin between a fitted region and the map's `padding`. Null when `padding` leaves no area,
 * as before the first layout: a fit then throws on Android.
 */
export function computeFitMargin(mapSize: Size, padding: EdgeInsets): EdgeInsets | null {
  const { width, height } = subtractInsets(mapSize, padding);
  if (width < 1 || height < 1) return null;

  const side = Math.min(MARKER_MARGIN.side, Math.floor(width * MAX_MARGIN_FRACTION));
  const maxVertical = Math.floor(height * MAX_MARGIN_FRACTION);
  return {
    top: Math.min(MARKER_MARGIN.top, maxVertical),
    right: side,
    bottom: Math.min(MARKER_MARGIN.bottom, maxVertical),
    left: side,
  };
}
