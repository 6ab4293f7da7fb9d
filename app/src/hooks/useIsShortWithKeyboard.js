import { useKeyboardHeight } from './useKeyboardHeight';
import { useWindowSize } from './useWindowSize';

/** True while the keyboard is open on a short screen, which then has space for essentials only. */
export function useIsShortWithKeyboard() {
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return useWindowSize().isShort && isKeyboardOpen;
}
