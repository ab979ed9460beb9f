import type { ReactNode } from 'react';

import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapRegion } from '@/lib/map/region';
import type { EdgeInsets, Size } from '@/lib/map/viewport';

export type MapLayer = 'road' | 'satellite';

export interface MapMarker {
  id: string;
  /** Null hides the marker. */
  position: Coordinates | null;
  accessibilityLabel: string;
  /** Fixed, because Android draws `content` into a bitmap. */
  size: Size;
  /** The point that lies on `position`, in fractions of `size` from the top left. */
  anchor: { x: number; y: number };
  content: ReactNode;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Coordinates) => void;
}

export interface MapLine {
  id: string;
  /** Null hides the line. */
  endpoints: [Coordinates, Coordinates] | null;
  color: string;
  width: number;
}

/** The base map and its gestures. It fills its parent. */
export interface MapViewProps {
  layer: MapLayer;
  /** The region to keep in view. Null leaves the camera where it is. */
  region: MapRegion | null;
  /** The edges that overlays cover. The region and the map's logo stay clear of them. */
  padding: EdgeInsets;
  /** Topmost last. The ids and their order never change. */
  markers: MapMarker[];
  /** Topmost last. The ids and their order never change. */
  lines: MapLine[];
  /** Set only once location is allowed: otherwise iOS prompts and Android ignores it. */
  showsDevicePosition: boolean;
  onLongPress: (position: Coordinates) => void;
  /** Called when the user starts to pan or zoom. */
  onCameraGesture: () => void;
}
