import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { hideKeyboard, showKeyboard } from '../../test/keyboardActions';
import { useKeyboardHeight } from './useKeyboardHeight';

function renderKeyboardHeight({ bottomInset = 0 } = {}) {
  useSafeAreaInsets.mockReturnValue({ top: 0, right: 0, bottom: bottomInset, left: 0 });
  return renderHook(useKeyboardHeight).result;
}

describe('useKeyboardHeight', () => {
  afterEach(hideKeyboard);

  test('adds the bottom inset on Android only', () => {
    const result = renderKeyboardHeight({ bottomInset: 48 });

    showKeyboard(300);

    expect(result.current).toBe(Platform.select({ ios: 300, android: 348 }));
  });

  test('includes a keyboard that opened before the caller mounted', () => {
    showKeyboard(300);

    const result = renderKeyboardHeight();

    expect(result.current).toBe(300);
  });

  test('returns 0 after the keyboard closes', () => {
    const result = renderKeyboardHeight({ bottomInset: 48 });
    showKeyboard(300);

    hideKeyboard();

    expect(result.current).toBe(0);
  });

  test('returns 0 for a floating keyboard, whose reported height is negative', () => {
    const result = renderKeyboardHeight({ bottomInset: 48 });

    showKeyboard(-48);

    expect(result.current).toBe(0);
  });
});
