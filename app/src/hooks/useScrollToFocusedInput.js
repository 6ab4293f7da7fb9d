import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';
import { spacing } from '../constants/theme';

function scrollToInput(scrollView, input) {
  const content = scrollView.getInnerViewRef();
  if (!content.contains(input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const inputBottom = input.getBoundingClientRect().bottom + spacing.lg;
  if (inputBottom > viewport.bottom) {
    scrollView.scrollTo({ y: inputBottom - content.getBoundingClientRect().top - viewport.height });
  }
}

/**
 * Keeps the focused input visible after the keyboard has shortened the ScrollView or FlashList of
 * `scrollRef`. Android's scroll view does this when it is resized, and iOS's does not.
 */
export function useScrollToFocusedInput(scrollRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollRef.current?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (scrollView && input) scrollToInput(scrollView, input);
    });
    return () => subscription.remove();
  }, [scrollRef]);
}
