import { act, renderHook } from '@testing-library/react-native';
import { createShadeIndex } from '../utils/shadeIndex';
import { useShadeIndex } from './useShadeIndex';

function renderShadeIndex(shadeCount) {
  const shades = Array.from({ length: shadeCount }, () => ({}));
  const computeEntry = jest.fn();
  const shadeIndex = createShadeIndex(computeEntry);
  return { computeEntry, ...renderHook(() => useShadeIndex(shadeIndex, shades)) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('useShadeIndex', () => {
  test('computes nothing during the first render', () => {
    const { computeEntry, result } = renderShadeIndex(2000);

    expect(computeEntry).not.toHaveBeenCalled();
    expect(result.current).toBe(false);
  });

  test('computes one batch per timer', () => {
    const { computeEntry } = renderShadeIndex(2000);

    jest.runOnlyPendingTimers();

    expect(computeEntry).toHaveBeenCalledTimes(400);
  });

  test('becomes ready once its timers have run', () => {
    const { result } = renderShadeIndex(2000);

    act(() => jest.runAllTimers());

    expect(result.current).toBe(true);
  });

  test('is ready at once for shades that fit in one batch', () => {
    expect(renderShadeIndex(240).result.current).toBe(true);
  });

  test('stops computing when it unmounts', () => {
    const { computeEntry, unmount } = renderShadeIndex(2000);

    unmount();
    jest.runAllTimers();

    expect(computeEntry).not.toHaveBeenCalled();
  });
});
