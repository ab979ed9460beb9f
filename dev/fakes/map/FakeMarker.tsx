import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { MapMarker } from '@/context/mapView';
import type { Coordinates } from '@/lib/geo/coordinates';

import type { Projection } from './projection';

const NO_TRANSLATION = { translationX: 0, translationY: 0 };

interface FakeMarkerProps {
  marker: MapMarker;
  position: Coordinates;
  projection: Projection;
}

/** Unlike Google's markers, it can also be dragged without a long press. */
export function FakeMarker({ marker, position, projection }: FakeMarkerProps): ReactElement {
  const { accessibilityLabel, size, anchor, content, onPress, onDragEnd } = marker;
  const [{ translationX, translationY }, setTranslation] = useState(NO_TRANSLATION);
  const { x, y } = projection.toPoint(position);
  const style = {
    ...size,
    position: 'absolute',
    left: x + translationX - anchor.x * size.width,
    top: y + translationY - anchor.y * size.height,
  } as const;

  if (onPress) {
    return (
      <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress} style={style}>
        {content}
      </Pressable>
    );
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate((event) => setTranslation(event))
    .onEnd((event) =>
      onDragEnd?.(projection.toPosition({ x: x + event.translationX, y: y + event.translationY })),
    )
    .onFinalize(() => setTranslation(NO_TRANSLATION));
  return (
    <GestureDetector gesture={drag}>
      <View
        role="img"
        aria-label={accessibilityLabel}
        style={[style, { pointerEvents: onDragEnd ? 'auto' : 'none' }]}
      >
        {content}
      </View>
    </GestureDetector>
  );
}
