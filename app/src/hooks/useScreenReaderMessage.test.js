import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useScreenReaderMessage } from './useScreenReaderMessage';

describe('useScreenReaderMessage', () => {
  test('announces the message, in a queue on iOS', () => {
    const [announceMessage, ...expectedOptions] = Platform.select({
      ios: [AccessibilityInfo.announceForAccessibilityWithOptions, { queue: true }],
      android: [AccessibilityInfo.announceForAccessibility],
    });

    renderHook(() => useScreenReaderMessage('Order placed'));

    expect(announceMessage).toHaveBeenCalledWith('Order placed', ...expectedOptions);
  });
});
