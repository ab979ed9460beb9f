import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Line, Svg } from 'react-native-svg';

import type { MapLine, MapViewProps } from '@/context/mapView';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { MapRegion } from '@/lib/map/region';

import { BaseLayer } from './BaseLayer';
import { FakeMarker } from './FakeMarker';
import { createProjection, type Projection } from './projection';

/** Inside the sample terrain, so that long-pressed sites get a profile. */
const DEFAULT_REGION: MapRegion = {
  center: { lat: 36.3, lng: -84.2 },
  latSpanDeg: 0.08,
  lngSpanDeg: 0.08,
};

const DEVICE_DOT_COLOR = '#2F6FED';

function DeviceDot({ projection }: { projection: Projection }): ReactNode {
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    const watchId = navigator.geolocation.watchPosition(({ coords }) =>
      setPosition({ lat: coords.latitude, lng: coords.longitude }),
    );
    return () => navigator.geolocation.clearWatch(watchId);
  }, []);
  if (position === null) return null;

  const { x, y } = projection.toPoint(position);
  return (
    <>
      <Circle cx={x} cy={y} r={20} fill={DEVICE_DOT_COLOR} opacity={0.3} />
      <Circle cx={x} cy={y} r={7.5} fill={DEVICE_DOT_COLOR} stroke="white" strokeWidth={2.5} />
    </>
  );
}

function FakeLine({ line, projection }: { line: MapLine; projection: Projection }): ReactNode {
  if (line.endpoints === null) return null;
  const [start, end] = line.endpoints.map(projection.toPoint);
  return (
    <Line
      x1={start.x}
      y1={start.y}
      x2={end.x}
      y2={end.y}
      stroke={line.color}
      strokeWidth={line.width}
    />
  );
}

/** Replaces Google's map in the preview: a fixed view of `region`, without pan or zoom. */
export function FakeMapView({
  layer,
  region,
  padding,
  markers,
  lines,
  showsDevicePosition,
  onLongPress,
}: MapViewProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const projection = createProjection(region ?? DEFAULT_REGION, size, padding);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .onStart((point) => {
      if (projection) onLongPress(projection.toPosition(point));
    });

  return (
    <View
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }]}
    >
      <GestureDetector gesture={longPress}>
        <View role="img" aria-label="Map of the link" style={StyleSheet.absoluteFill}>
          {projection && (
            <Svg width={size.width} height={size.height}>
              <BaseLayer layer={layer} projection={projection} />
              {lines.map((line) => (
                <FakeLine key={line.id} line={line} projection={projection} />
              ))}
              {showsDevicePosition && <DeviceDot projection={projection} />}
            </Svg>
          )}
        </View>
      </GestureDetector>
      {markers.map(
        (marker) =>
          projection &&
          marker.position && (
            <FakeMarker
              key={marker.id}
              marker={marker}
              position={marker.position}
              projection={projection}
            />
          ),
      )}
    </View>
  );
}
