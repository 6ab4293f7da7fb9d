import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { hideKeyboard, showKeyboard } from '../../test/keyboardActions';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

function createElement(rect) {
  return { getBoundingClientRect: () => rect };
}

/** Returns the `scrollTo` of a scroll view that spans y = 100 to 400 and is scrolled by 50. */
function renderScrollView({ inputBottom, containsInput = true }) {
  const input = createElement({ bottom: inputBottom });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollView = {
    ...createElement({ bottom: 400, height: 300 }),
    getInnerViewRef: () => ({ ...createElement({ top: 50 }), contains: () => containsInput }),
    scrollTo: jest.fn(),
  };
  const scrollRef = { current: { getNativeScrollRef: () => scrollView } };
  renderHook(() => useScrollToFocusedInput(scrollRef));
  return scrollView.scrollTo;
}

describe('useScrollToFocusedInput', () => {
  afterEach(hideKeyboard);

  test('scrolls a covered input to 16 points above the bottom edge', () => {
    const scrollTo = renderScrollView({ inputBottom: 500 });

    showKeyboard(300);

    expect(scrollTo).toHaveBeenCalledWith({ y: 50 + 100 + 16 });
  });

  test('does not scroll while the input is visible', () => {
    const scrollTo = renderScrollView({ inputBottom: 384 });

    showKeyboard(300);

    expect(scrollTo).not.toHaveBeenCalled();
  });

  test('ignores an input outside the scroll view', () => {
    const scrollTo = renderScrollView({ inputBottom: 500, containsInput: false });

    showKeyboard(300);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
