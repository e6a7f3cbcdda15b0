import { useWindowDimensions } from 'react-native';

/** The narrowest screen, in points at the usual text size, on which words fit side by side. */
const LEAST_WIDTH = 280;

/** Whether text is so large for the screen that what stands beside it must go below it. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
