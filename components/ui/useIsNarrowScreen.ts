import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH_PT = 370;

/** Whether text has little room, on a small phone or at a large text size. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH_PT;
}
