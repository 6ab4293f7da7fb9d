import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announceMessage(message) {
  // VoiceOver interrupts an announcement with the next one unless that is queued.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useScreenReaderMessage(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
