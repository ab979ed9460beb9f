import { useWindowDimensions } from 'react-native';

const MIN_SCREEN_WIDTH_PT = 320;

/** Whether text has less room than on the narrowest phone at the default text size. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCREEN_WIDTH_PT;
}
