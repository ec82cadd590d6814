import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.15;

/** Whether the phone's text size is so large that a row on a small phone must leave out its optional parts. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
