import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns whether the window, relative to the text size, is too narrow for two columns of text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_TWO_COLUMN_WIDTH;
}
