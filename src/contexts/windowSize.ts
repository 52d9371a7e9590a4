import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.35;
const COMPACT_HEIGHT = 720;

/** True when the system text size is too large for side-by-side layouts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

/** True when decoration must give way to content: on a short window or with large text. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}
