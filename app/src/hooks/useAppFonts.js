import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from '../constants/theme';

const FONT_FILES = {
  ...Ionicons.font,
  [fonts.serif]: require('../../assets/fonts/Fraunces-SemiBold.ttf'),
  [fonts.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fonts.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fonts.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fonts.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_FILES);
  return isLoaded || error !== null;
}
