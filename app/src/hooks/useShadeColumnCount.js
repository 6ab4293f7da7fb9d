import { useWindowDimensions } from 'react-native';

// Below this width, three tiles would break names in the middle of a word.
const MIN_THREE_COLUMN_WIDTH = 340;

export function useShadeColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_THREE_COLUMN_WIDTH ? 2 : 3;
}
