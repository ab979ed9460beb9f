import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives the returned `onLayout` handler; null until it has one. */
export function useLayoutWidth(): [number | null, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState<number | null>(null);

  function updateWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers may report a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }
  return [width, updateWidth];
}
