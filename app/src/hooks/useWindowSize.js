import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
// The fraction of a screen's height that is text, and therefore grows with fontScale.
const TEXT_HEIGHT_FRACTION = 0.5;

/** The two breakpoints at which small phones, and phones with large text, get a tighter layout. */
export function useWindowSize() {
  const { width, height, fontScale } = useWindowDimensions();
  const textGrowth = Math.max(fontScale - 1, 0);
  return {
    isNarrow: width < NARROW_WIDTH * (1 + textGrowth),
    isShort: height < SHORT_HEIGHT * (1 + textGrowth * TEXT_HEIGHT_FRACTION),
  };
}
