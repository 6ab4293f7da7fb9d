import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(onChange) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((eventName) =>
    Keyboard.addListener(eventName, onChange),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function getKeyboardHeight() {
  return Keyboard.isVisible() ? Keyboard.metrics().height : 0;
}

export function useKeyboardHeight() {
  return useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
}
