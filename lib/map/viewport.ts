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

/** Room for a site's name, which is centered above or below it. */
const MARGIN_PT = { horizontal: 72, vertical: 58 };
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

  const horizontal = Math.min(MARGIN_PT.horizontal, Math.floor(width * MAX_MARGIN_FRACTION));
  const vertical = Math.min(MARGIN_PT.vertical, Math.floor(height * MAX_MARGIN_FRACTION));
  return { top: vertical, right: horizontal, bottom: vertical, left: horizontal };
}
