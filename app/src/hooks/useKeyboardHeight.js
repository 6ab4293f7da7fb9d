import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The distance from the bottom of the window to the top of the keyboard, or 0 while it is closed.
 * Unlike KeyboardAvoidingView, it includes a keyboard that was open before the caller mounted.
 */
export function useKeyboardHeight() {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(Keyboard.isVisible() ? Keyboard.metrics().height : 0);

  useEffect(() => {
    function animateHeight(event, nextHeight) {
      Keyboard.scheduleLayoutAnimation(event);
      setHeight(nextHeight);
    }

    // Only iOS emits the "will" events, which let the layout move together with the keyboard.
    const subscriptions = Object.entries({
      keyboardWillShow: (event) => animateHeight(event, event.endCoordinates.height),
      keyboardWillHide: (event) => animateHeight(event, 0),
      keyboardDidShow: (event) => setHeight(event.endCoordinates.height),
      keyboardDidHide: () => setHeight(0),
    }).map(([eventName, listener]) => Keyboard.addListener(eventName, listener));
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  if (height <= 0) return 0;
  // Android subtracts the navigation bar from the height that it reports.
  return Platform.OS === 'android' ? height + insets.bottom : height;
}
