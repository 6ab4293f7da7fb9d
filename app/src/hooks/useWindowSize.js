import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;

/** The two breakpoints at which small phones get a tighter layout. */
export function useWindowSize() {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < NARROW_WIDTH, isShort: height < SHORT_HEIGHT };
}
