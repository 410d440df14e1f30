import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns true where a small phone or enlarged text leaves room for the essentials only. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_REGULAR_WIDTH || fontScale > 1;
}
