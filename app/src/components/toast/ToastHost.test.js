import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { useToast } from '../../context/ToastContext';
import ToastHost from './ToastHost';

function showToast(message, options) {
  const { result } = renderHook(useToast, { wrapper: ToastHost });
  act(() => result.current(message, options));
}

function advanceTime(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a toast', () => {
  test.each([
    ['success', 3000],
    ['error', 6000],
  ])('with the tone %s closes after %i ms', (tone, durationMs) => {
    showToast('Message', { tone });
    advanceTime(durationMs - 1);
    expect(screen.getByText('Message')).toBeOnTheScreen();

    advanceTime(1000);

    expect(screen.queryByText('Message')).toBeNull();
  });

  test('closes when its action is pressed', () => {
    showToast('Line removed', { action: { title: 'Undo', onPress: jest.fn() } });

    fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

    expect(screen.queryByText('Line removed')).toBeNull();
  });
});
